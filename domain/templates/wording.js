import { createInstance } from "i18next";
import { entryOf } from "../utils/lists.js";
import { isolateValue } from "./bidi.js";
import { toAmericanSpelling, usesAmericanSpelling } from "./countries.js";

/** Each locale has an instance, since passing `interpolation` to `t` doubles the time of a call. */
const createTranslator = (resources, { language, locale }) => {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: locale,
    fallbackLng: "en",
    interpolation: { escape: (value) => isolateValue(value, language) },
    initAsync: false,
  });
  return (key, values) => i18n.t(key, { ...values });
};

/**
 * Takes a page's, mail's or PDF's sentences as `{ en, ar }`, and returns a function from a
 * language, and for a firm's document its country, to the `t`. `en` is in British spelling.
 * Values are not escaped here, because `html` escapes them. They are isolated by `isolateValue`,
 * except a `{{- value}}`: write that in a text that is stored, searched or copied.
 */
export const createWording = ({ en, ar }) => {
  const resources = {
    en: { translation: en },
    "en-US": { translation: toAmericanSpelling(en) },
    ar: { translation: ar },
  };
  const translators = new Map();
  return (language, country) => {
    const locale = language === "en" && usesAmericanSpelling(country) ? "en-US" : language;
    return entryOf(translators, locale, () => createTranslator(resources, { language, locale }));
  };
};
