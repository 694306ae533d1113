import { invalid } from "../errors/refusal.js";

const fallbackCode = ({ input }) => (input == null || input === "" ? "required" : "invalid_value");

/** Returns the cleaned input, or refuses it with the first problem of each field. */
export const parse = (schema, input) => {
  const { data, error } = schema.safeParse(input ?? {}, { error: fallbackCode });
  if (!error) return data;
  const fields = {};
  for (const { path, message } of error.issues) fields[path.join(".") || "body"] ??= message;
  throw invalid("invalid_input", fields);
};
