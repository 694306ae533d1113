import { createInstance } from "i18next";
import { isolateValue } from "./bidi.js";
import { toAmericanSpelling, usesAmericanSpelling } from "./countries.js";

/**
 * Takes a page's, mail's or PDF's sentences as `{ en, ar }`, and returns a function from a
 * language, and for a firm's document its country, to the `t`. `en` is in British spelling.
 * Values are not escaped here, because `html` escapes them. They are isolated by `isolateValue`,
 * except a `{{- value}}`: write that in a text that is stored, searched or copied.
 */
export const createWording = ({ en, ar }) => {
  const i18n = createInstance();
  i18n.init({
    resources: {
      en: { translation: en },
      "en-US": { translation: toAmericanSpelling(en) },
      ar: { translation: ar },
    },
    fallbackLng: "en",
    initAsync: false,
  });
  return (language, country) => {
    const isAmerican = language === "en" && usesAmericanSpelling(country);
    const t = i18n.getFixedT(isAmerican ? "en-US" : language);
    const interpolation = { escape: (value) => isolateValue(value, language) };
    return (key, values) => t(key, { ...values, interpolation });
  };
};
