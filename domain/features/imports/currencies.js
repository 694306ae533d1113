import { entryOf } from "../../utils/lists.js";
import { EXPONENT } from "./cells.js";

/** Written before or after an amount. */
const SIGN_PATTERNS = String.raw`
  [a-z]{0,2}\p{Sc}
  usd euros? eur gbp cad aud nzd chf jpy cny rmb hkd sgd twd krw inr pkr bdt idr myr php thb vnd
  sek nok dkk pln czk huf uah mxn brl ars clp zar ngn kes ghs ils nis
  jod sar aed kwd qar bhd omr egp lbp iqd tnd dzd lyd syp yer
  jds? kd dhs? rs\.? rp\.? kr\.? fr\.?
  [درجل]\.\s?[\u0621-\u064a](?!\p{L})\.?
`;

const CURRENCY_SIGNS = `(?:${SIGN_PATTERNS.trim().split(/\s+/).join("|")})`;

const ISO_CODES = new Set(Intl.supportedValuesOf("currency"));

/** Common abbreviations that `Intl` does not list. */
const ABBREVIATIONS = { AED: "dh", CHF: "fr", INR: "rs", JOD: "jd", KWD: "kd" };

const CURRENCY_WORD = new RegExp(
  `^(?:${CURRENCY_SIGNS}|zł|kč|(?:dollar|pound|dinar)s?|دينار|ريال|درهم|جنيه|دولار|يورو)$`,
  "iu",
);

export const isCurrencyWord = (word) => CURRENCY_WORD.test(word);

/** Returns the words and currency symbols in `text`, without dots or the Arabic prefix "in". */
const listTokens = (text) =>
  text
    .normalize("NFKC")
    .replace(/\.|(?<!\p{L})بال/gu, "")
    .match(/(?<!\p{L})[a-z]{1,2}\p{Sc}|\p{Sc}|\p{L}+/giu) ?? [];

const formatCurrency = (currency, locale, currencyDisplay) =>
  new Intl.NumberFormat(locale, { style: "currency", currency, currencyDisplay })
    .formatToParts(0)
    .find(({ type }) => type === "currency").value;

/** Returns the lower-case tokens that can mean `code`: for CAD, "cad", "$", "c$", "dollars"… */
const listAliases = (code) => {
  const symbol = formatCurrency(code, "en", "narrowSymbol");
  const sign = /\p{Sc}/u.exec(symbol)?.[0];
  const aliases = [
    code,
    symbol,
    ABBREVIATIONS[code],
    formatCurrency(code, "ar", "symbol"),
    ...(sign ? [sign, code.slice(0, 1) + sign, code.slice(0, 2) + sign] : []),
    ...["en", "ar"].map((locale) => new Intl.DisplayNames(locale, { type: "currency" }).of(code)),
  ];
  return listTokens(aliases.join(" ").toLowerCase()).flatMap((alias) => [alias, `${alias}s`]);
};

const aliasesByCode = new Map();

const canMean = (token, code) =>
  entryOf(aliasesByCode, code, () => listAliases(code)).includes(token.toLowerCase());

/** True if a price or currency cell's `text` has any word or symbol that cannot mean `code`. */
export const hasOtherCurrency = (text, code) =>
  /[^\d.,]/.test(text) &&
  !EXPONENT.test(text) &&
  listTokens(text).some((token) => !canMean(token, code));

/** Codes that are also words, and so count only in capitals. */
const WORD_CODES = ["all", "bob", "cup", "gel", "mad", "mop", "pen", "top", "try"];

const isCurrencyCode = (token) =>
  ISO_CODES.has(WORD_CODES.includes(token.toLowerCase()) ? token : token.toUpperCase());

let symbols;

/** Returns every currency's symbol, such as "Rp" and "zł". Few sheets need them. */
const listSymbols = () =>
  (symbols ??= [...ISO_CODES].map((code) => formatCurrency(code, "en", "narrowSymbol")));

const isCurrencySign = (token) =>
  isCurrencyWord(token) || isCurrencyCode(token) || listSymbols().includes(token);

/** An amount with a word before or after it, and perhaps a dash in place of its decimals. */
const SIGNED_AMOUNT = /^(?:(\p{L}+)\.? ?)?(\d(?:[\d.,' ]*\d)?)(?:[/,.]-)?(?: ?(\p{L}+)\.?)?$/u;

/** Returns the number in a `text` such as "Rp3,000" or "500 zł", or else the whole text. */
export const stripCurrencySign = (text) => {
  const [, before, number, after] = SIGNED_AMOUNT.exec(text) ?? [];
  const isAmount = number && [before, after].every((word) => !word || isCurrencySign(word));
  return isAmount ? number : text;
};

/** The same as `hasOtherCurrency` for a column's `title`, in which only known currency words count. */
export const hasOtherCurrencyInTitle = (title, code) =>
  listTokens(title)
    .filter((token) => isCurrencyCode(token) || isCurrencyWord(token))
    .some((token) => !canMean(token, code));
