import arabicNames from "./names/ar.js";
import englishNames from "./names/en.js";

const TITLES_BY_LANGUAGE = { en: englishNames.suggestions, ar: arabicNames.suggestions };

const KEYS_BY_TITLE = new Map(
  Object.values(TITLES_BY_LANGUAGE).flatMap((titles) =>
    Object.entries(titles).map(([key, title]) => [title, key]),
  ),
);

/** True if `title` is that of a suggested task, in any language. */
export const isCatalogTaskTitle = (title) => KEYS_BY_TITLE.has(title);

export const getSuggestionTitle = (key, language) =>
  (TITLES_BY_LANGUAGE[language] ?? TITLES_BY_LANGUAGE.en)[key];

/** Returns the key of the suggestion that a task was made from, or whose title it has. */
export const getSuggestionKey = ({ suggestionKey, title }) =>
  suggestionKey ?? KEYS_BY_TITLE.get(title);
