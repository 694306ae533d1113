/** The currencies that a sign can stand for, the most common first. */
const SIGNS = {
  $: "USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU DOP BRL JMD TTD BBD BSD BZD XCD FJD NAD BND",
  "£": "GBP EGP GIP",
  "€": "EUR",
  "¥": "JPY CNY",
  "₹": "INR",
  RM: "MYR",
};

const CODES = "CHF SEK NOK DKK PLN CZK ZAR AED SAR QAR JOD KWD BHD OMR TND";

const MARKS = [...Object.keys(SIGNS), ...[...Object.values(SIGNS), CODES].join(" ").split(" ")];

const MARK = new RegExp(
  MARKS.map((mark) => (mark.length > 1 ? `(?<![A-Z])${mark}(?![A-Z])` : `[${mark}]`)).join("|"),
  "g",
);

/** Returns the currencies that the marks in the rows of `total` can mean. None if it has no mark. */
export const listCurrencies = (amounts, total) => {
  const marks = amounts
    .filter(({ value, role }) => role && value === total)
    .flatMap(({ row }) => row.text.match(MARK) ?? []);
  const code = marks.find((mark) => !SIGNS[mark]);
  return code ? [code] : (SIGNS[marks[0]]?.split(" ") ?? []);
};
