const NUMBER_WORDS = "one two three four five six seven eight nine ten".split(" ");

const WARRANTY = /warrant|guarantee|garant[ií]|protection ?plan/i;

/** An advertisement, or a promise about returns and prices. */
const NO_WARRANTY = /\b(?:ask|add|buy|available|extend|upgrade|money.back|price|declined|no)\b/i;

const TERM = new RegExp(
  String.raw`(?<![\d.,])(\d\d?|\b(?:${NUMBER_WORDS.join("|")}))\)?[ -]?(?:(y(?:ea)?r|jahr|ans?\b|años?)|mo(?:nth|nat|is)|mth|meses)`,
  "i",
);

const MAX_MONTHS = 600;

/** Returns the length in months of the first warranty that `rows` state, or null. */
export const findWarrantyMonths = (rows) => {
  const sentences = rows.flatMap(({ text }) => text.split(/[.!] /));
  for (const sentence of sentences.filter((one) => WARRANTY.test(one) && !NO_WARRANTY.test(one))) {
    const [, count, yearWord] = TERM.exec(sentence) ?? [];
    const number = Number(count) || NUMBER_WORDS.indexOf(count?.toLowerCase()) + 1;
    const months = yearWord ? 12 * number : number;
    if (months > 0 && months <= MAX_MONTHS) return months;
  }
  return null;
};
