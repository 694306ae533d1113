// How a firm's country shapes its documents. One with no country gets A4 and British spelling.

const AMERICAN_SPELLING_COUNTRIES = ["AS", "GU", "MP", "PH", "PR", "US", "VI"];

const LETTER_COUNTRIES = [
  ...AMERICAN_SPELLING_COUNTRIES,
  ...["BZ", "CA", "CL", "CO", "CR", "GT", "MX", "NI", "PA", "SV", "VE"],
];

/** British → American, for the starts of the words that Tendbook uses. */
const AMERICAN_SPELLINGS = {
  authoris: "authoriz",
  cancelled: "canceled",
  cancelling: "canceling",
  cheque: "check",
  colour: "color",
  labour: "labor",
  licence: "license",
};

const BRITISH_WORD = new RegExp(
  `(?<![{.])\\b(?:${Object.keys(AMERICAN_SPELLINGS).join("|")})`,
  "gi",
);

export const getPaperSize = (country) => (LETTER_COUNTRIES.includes(country) ? "letter" : "A4");

export const usesAmericanSpelling = (country) => AMERICAN_SPELLING_COUNTRIES.includes(country);

const respellWord = (word) => word[0] + AMERICAN_SPELLINGS[word.toLowerCase()].slice(1);

/**
 * Respells a tree of Tendbook's own `sentences`, but not their {{placeholders}} or the keys that
 * they nest. Never pass users' text.
 */
export const toAmericanSpelling = (sentences) =>
  Object.fromEntries(
    Object.entries(sentences).map(([key, value]) => [
      key,
      typeof value === "string"
        ? value.replace(BRITISH_WORD, respellWord)
        : toAmericanSpelling(value),
    ]),
  );
