import business from "./business.js";
import dictation from "./dictation.js";
import general from "./general.js";
import imports from "./imports.js";
import portability from "./portability.js";
import rentals from "./rentals.js";
import reports from "./reports.js";
import sharing from "./sharing.js";

export const MESSAGES = {
  ...general,
  ...dictation,
  ...business,
  ...reports,
  ...rentals,
  ...sharing,
  ...imports,
  ...portability,
};

/** A code may carry a limit after a colon, as in `too_long:80`. */
export const splitCode = (code) => {
  const [key, limit] = code.split(":");
  return { key, limit };
};

export const describe = (code) => {
  const { key, limit } = splitCode(code);
  return MESSAGES[key].replace("{{limit}}", limit);
};
