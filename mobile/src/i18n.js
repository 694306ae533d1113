import { MESSAGES } from "@tendbook/domain/errors/messages.js";
import { TRADE_NAMES } from "@tendbook/domain/features/contacts/tradeNames.js";
import { isolateValue } from "@tendbook/domain/templates/bidi.js";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import ar from "./locales/ar";
import en from "./locales/en";

const i18n = createInstance().use(initReactI18next);

i18n.init({
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // The API words its errors in English too, so those sentences live in the domain.
  resources: { en: { translation: { errors: { ...MESSAGES } } } },
  // `{{- value}}` is not isolated: write that in a key, or in a text that is stored.
  interpolation: { escape: (value) => isolateValue(value, i18n.language) },
});

// A language's files are merged, so any of them can add to `errors` or `commands`.
for (const [language, bundles] of Object.entries({ en, ar })) {
  for (const bundle of [...bundles, { contact: { trades: TRADE_NAMES[language] } }]) {
    i18n.addResourceBundle(language, "translation", bundle, true);
  }
}
