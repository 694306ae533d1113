const AS_DIGIT = { O: "0", Q: "0", D: "0", I: "1", L: "1", Z: "2", S: "5", G: "6", B: "8" };
const AS_LETTER = { 1: "I", 2: "Z", 4: "A", 5: "S", 6: "G", 8: "B" };

/** Capitals without accents. A small L among digits is a one, which its capital would hide. */
export const capitals = (text) =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/(\d)l(?![a-z])/g, (_, digit) => `${digit}1`)
    .toUpperCase();

/** Only the letters and digits, so that spacing and punctuation do not tell two values apart. */
export const toAlphanumeric = (text) => text.toUpperCase().replace(/[^A-Z0-9]/g, "");

/** The same for any two strings that differ only in characters that look alike. */
export const silhouette = (text) => toAlphanumeric(text).replace(/[A-Z]/g, (c) => AS_DIGIT[c] ?? c);

/** A small letter that is shaped unlike any capital or digit, so that it is no misreading. */
const DISTINCT_SMALL_LETTER = /[adefhinrt]/;

/** `value` with each word in the case that `printedText` has it in, as in `Archer C7`. */
export const restoreCase = (value, printedText) => {
  const casedWords = printedText.split(/\W/).filter((word) => DISTINCT_SMALL_LETTER.test(word));
  return value.replace(
    /\w+/g,
    (upper) => casedWords.find((word) => word.toUpperCase() === upper) ?? upper,
  );
};

/** Some makers set a model's last digit apart: `WFE505W0HB 1` is WFE505W0HB1. */
export const joinRevision = (text) =>
  text.replace(/^(?=\S*\d)([A-Z0-9]{7,}[A-Z]) (\d\d?)$/, "$1$2");

/** Makers avoid O and I beside digits, so there they are almost always a misread 0 and 1. */
export const mendLookalikes = (text) =>
  text.replace(/[A-Z0-9]*\d[A-Z0-9]*/g, (part) => {
    const [, letters, rest] = /^(.*?(?:PRO|ECO|EVO|DUO|NEO)(?=\d)|[A-Z]*?(?=O*\d))(.*)$/.exec(part);
    // An O inside a suffix of letters, as in EWF1062EOW, is a letter.
    return (
      letters +
      rest
        .replace(/(?<![A-NP-Z])O|O(?![A-NP-Z]$)/g, "0")
        .replace(/(\d)I(?=\d)/g, (_, digit) => `${digit}1`)
    );
  });

/**
 * `text` respelt to fit a mask (9 a digit, A a letter, * either), or null if it cannot fit.
 * `letterForZero` replaces a 0 in a letter's position.
 */
export const fitMask = (text, mask, letterForZero = "O") => {
  if (text.length !== mask.length) return null;
  const fitted = [...text].map((c, i) => {
    if (mask[i] === "9") return /\d/.test(c) ? c : AS_DIGIT[c];
    if (mask[i] === "A" && c === "0") return letterForZero;
    if (mask[i] === "A") return /[A-Z]/.test(c) ? c : AS_LETTER[c];
    return c === "O" ? "0" : c;
  });
  return fitted.every(Boolean) ? fitted.join("") : null;
};
