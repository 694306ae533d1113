import { asciiDigits } from "../../utils/numbers.js";

const REPLACEMENTS = {
  ß: "ss",
  ø: "o",
  ł: "l",
  đ: "d",
  æ: "ae",
  œ: "oe",
  ı: "i",
  ς: "σ",
  ة: "ه",
  ى: "ي",
  "×": "x",
  // The Arabic tatweel, which only stretches a word.
  "\u0640": "",
};
const REPLACED_CHARACTER = new RegExp(`[${Object.keys(REPLACEMENTS).join("")}]`, "g");

const normalizeUnicodeLines = (text) =>
  asciiDigits(text)
    .normalize("NFKD")
    .toLowerCase()
    .replace(REPLACED_CHARACTER, (character) => REPLACEMENTS[character])
    .replace(/[^\p{L}\p{N}\n\0]+/gu, "");

/** Keeps only letters, digits, line feeds and NULs, and removes case and accents. */
export const normalizeLines = (text) =>
  /[^ -~\n\0]/.test(text)
    ? normalizeUnicodeLines(text)
    : text.toLowerCase().replace(/[^a-z0-9\n\0]+/g, "");

/** Letters and digits alone, without case or accents: "RG240T6-1" becomes "rg240t61". */
export const toCompactKey = (text) => normalizeLines(text).replace(/[\n\0]/g, "");
