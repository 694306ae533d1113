import { describe } from "./messages.js";

/** A request that Tendbook declines, with a code that the app can translate. */
export class Refusal extends Error {
  constructor(status, code, fields) {
    super(describe(code));
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  /** The most telling code: the first field's problem, where there is one. */
  get reason() {
    return Object.values(this.fields ?? {})[0] ?? this.code;
  }

  toJSON() {
    const { code, message } = this;
    if (!this.fields) return { code, message };
    const fields = Object.entries(this.fields).map(([name, cause]) => [name, describe(cause)]);
    return { code, message, fields: Object.fromEntries(fields) };
  }
}

/** Bad input. `fields` maps each field's name to the code of its problem. */
export const invalid = (code, fields) => new Refusal(400, code, fields);

export const invalidField = (name, code) => invalid("invalid_input", { [name]: code });

/** Also the answer for a record that exists but that the user may not see. */
export const notFound = () => new Refusal(404, "not_found");

/** A well-formed change that the rules do not allow. */
export const refused = (code) => new Refusal(409, code);
