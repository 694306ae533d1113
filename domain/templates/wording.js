import { createInstance } from "i18next";
import { toAmericanSpelling, usesAmericanSpelling } from "./countries.js";

/**
 * Takes a page's, mail's or PDF's sentences as `{ en, ar }`, and returns a function from a
 * language, and for a firm's document its country, to the `t`. `en` is in British spelling.
 * Values are not escaped here, because `html` escapes them.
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
    interpolation: { escapeValue: false },
  });
  return (language, country) =>
    i18n.getFixedT(language === "en" && usesAmericanSpelling(country) ? "en-US" : language);
};
