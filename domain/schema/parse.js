import { invalid } from "../errors/refusal.js";

const fallbackCode = ({ input }) => (input == null || input === "" ? "required" : "invalid_value");

/** Returns the cleaned input, or refuses it with the first problem of each field. */
export const parse = (schema, input) => {
  const result = schema.safeParse(input ?? {});
  if (result.success) return result.data;
  // The error map goes only to a second pass, because passing options slows every parse down.
  const { error } = schema.safeParse(input ?? {}, { error: fallbackCode });
  const fields = {};
  for (const { path, message } of error.issues) fields[path.join(".") || "body"] ??= message;
  throw invalid("invalid_input", fields);
};
