import { createWording } from "../../templates/wording.js";

const wording = createWording({
  en: { unit: "Unit {{- label}}" },
  ar: { unit: "الوحدة {{- label}}" },
});

const WORD = /\p{L}{3}/u;

/** A bare code such as "2A" becomes "Unit 2A". A label with a word, such as "Flat 6", stays. */
export const formatUnit = (label, language) =>
  WORD.test(label) ? label : wording(language)("unit", { label });
