import ar from "./ar.js";
import en from "./en.js";

const GUIDANCE_BY_LANGUAGE = { en, ar };

/** Returns `{ why, how }` for the suggested task `key`, or undefined for any other task. */
export const getGuidance = (key, language) => (GUIDANCE_BY_LANGUAGE[language] ?? en)[key];
