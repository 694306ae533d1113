import arabicNames from "./names/ar.js";
import englishNames from "./names/en.js";

const TITLES = new Set(
  [englishNames, arabicNames].flatMap(({ suggestions }) => Object.values(suggestions)),
);

/** True if `title` is that of a suggested task, in any language. */
export const isCatalogTaskTitle = (title) => TITLES.has(title);
