import { createInstance } from "i18next";

/**
 * Takes a page's, mail's or PDF's sentences as `{ en, ar }`, and returns a function from a
 * language to its `t`. Values are not escaped here, because `html` escapes them.
 */
export const createWording = ({ en, ar }) => {
  const i18n = createInstance();
  i18n.init({
    resources: { en: { translation: en }, ar: { translation: ar } },
    fallbackLng: "en",
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return (language) => i18n.getFixedT(language);
};
