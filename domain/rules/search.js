import { asciiDigits } from "./numbers.js";

const UNMARKED = { ß: "ss", ø: "o", ł: "l", đ: "d", æ: "ae", œ: "oe", ı: "i", ة: "ه", ى: "ي" };
const UNMARKED_LETTER = new RegExp(`[${Object.keys(UNMARKED).join("")}]`, "g");

const squashUnicode = (text) =>
  asciiDigits(text)
    .normalize("NFKD")
    .toLowerCase()
    .replace(UNMARKED_LETTER, (letter) => UNMARKED[letter])
    .replace(/[^\p{L}\p{N}]/gu, "");

/** Letters and digits alone, without case or accents: "RG240T6-1" becomes "rg240t61". */
export const squash = (text) =>
  /[^ -~]/.test(text) ? squashUnicode(text) : text.toLowerCase().replace(/[^a-z0-9]/g, "");

/** People misread O for 0 and I or L for 1 on a label. */
const blur = (text) => text.replace(/o/g, "0").replace(/[il]/g, "1");

/** Normalises a record's fields once, so that each keystroke is a plain scan. */
export const searchable = (value, fields) => {
  const exact = `\n${fields.filter(Boolean).map(squash).join("\n")}\n`;
  return { value, exact, blurred: blur(exact) };
};

const toTerm = (exact) => ({
  exact,
  blurred: blur(exact),
  start: `\n${exact}`,
  whole: `\n${exact}\n`,
  // Blurring a short or all-letter term would match nearly everything.
  forgiving: exact.length > 3 && /\d/.test(exact),
});

const [WHOLE_FIELD, FIELD_START, INSIDE, LOOK_ALIKE, NO_MATCH] = [0, 1, 2, 3, 4];

const rankTerm = (entry, term) => {
  if (!entry.exact.includes(term.exact)) {
    return term.forgiving && entry.blurred.includes(term.blurred) ? LOOK_ALIKE : NO_MATCH;
  }
  if (!entry.exact.includes(term.start)) return INSIDE;
  return entry.exact.includes(term.whole) ? WHOLE_FIELD : FIELD_START;
};

const rankEntry = (entry, terms, phrase) => {
  let rank = WHOLE_FIELD;
  for (const term of terms) {
    rank = Math.max(rank, rankTerm(entry, term));
    if (rank === NO_MATCH) return rank;
  }
  return terms.length > 1 ? Math.min(rank, rankTerm(entry, phrase)) : rank;
};

/** The values of the `searchable` entries that hold every word of the query, best first. */
export const search = (entries, query) => {
  const words = query.split(/\s+/).map(squash).filter(Boolean);
  if (!words.length) return [];
  const terms = words.map(toTerm);
  const phrase = toTerm(words.join(""));
  const ranks = [[], [], [], []];
  for (const entry of entries) {
    const rank = rankEntry(entry, terms, phrase);
    if (rank !== NO_MATCH) ranks[rank].push(entry.value);
  }
  return [].concat(...ranks);
};
