import dictation from "./dictation.js";
import general from "./general.js";

export const MESSAGES = { ...general, ...dictation };

/** A code may carry a limit after a colon, as in `too_long:80`. */
export const splitCode = (code) => {
  const [key, limit] = code.split(":");
  return { key, limit };
};

export const describe = (code) => {
  const { key, limit } = splitCode(code);
  return MESSAGES[key].replace("{{limit}}", limit);
};
