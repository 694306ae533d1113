import { entryOf } from "../utils/lists.js";

const RIGHT_TO_LEFT = ["ar"];

/** Takes a language or a locale. */
export const directionOf = (language) =>
  RIGHT_TO_LEFT.includes(language?.split("-")[0]) ? "rtl" : "ltr";

/** Counts, typed values and serial numbers have Latin digits in every region, so dates do too. */
export const buildLocale = (language, region) =>
  `${/^[A-Z]{2}$/.test(region) ? `${language}-${region}` : language}-u-ca-gregory-nu-latn`;

const DATE = { year: "numeric", month: "short", day: "numeric", timeZone: "UTC" };
const PERIODS = { month: { ...DATE, day: undefined }, year: { year: "numeric", timeZone: "UTC" } };

const ESTIMATE_PREFIXES = { en: "about", ar: "نحو" };

/**
 * CLDR puts a left-to-right mark before a minus sign, which also draws the currency code into the
 * number's run. A right-to-left mark ends that run, so the code stays where a positive amount has it.
 */
const endNegativeRun = (text) => text.replace(/\u200e-[\d.,]+/, "$&\u200f");

const createFormat = (locale) => {
  const [language] = locale.split("-");
  const calendar = new Intl.DateTimeFormat(locale, DATE);
  const decimal = new Intl.NumberFormat(locale, { maximumFractionDigits: 6 });
  // Right to left, a symbol such as US$ comes apart.
  const currencyDisplay = directionOf(language) === "rtl" ? "code" : "symbol";
  const monthFormats = new Map();
  const periodFormats = new Map();
  const currencies = new Map();
  const inCurrency = (currency) =>
    entryOf(currencies, currency, () => {
      // Amounts are kept to two places in every currency, so that is what shows.
      const places = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
      return new Intl.NumberFormat(locale, {
        style: "currency",
        currency,
        currencyDisplay,
        ...places,
      });
    });
  const formatMoney = (amount, currency) =>
    endNegativeRun(inCurrency(currency).format(Number(amount)));
  const formatMonth = (date, width) =>
    entryOf(
      monthFormats,
      width,
      () => new Intl.DateTimeFormat(locale, { month: width, timeZone: "UTC" }),
    ).format(new Date(date));
  const markEstimate = (text, isEstimate) =>
    isEstimate ? `${ESTIMATE_PREFIXES[language]} ${text}` : text;
  const getCalendar = (precision) =>
    PERIODS[precision]
      ? entryOf(periodFormats, precision, () => new Intl.DateTimeFormat(locale, PERIODS[precision]))
      : calendar;

  return {
    language,
    /** A YYYY-MM-DD date, which reads the same in every time zone. */
    date: (date) => calendar.format(new Date(date)),
    /** The name of a date's month. `width` is "long" or "short". */
    month: formatMonth,
    /** A month's shortest label. Arabic month names share their initials, so it is the number. */
    monthTick: (date) => formatMonth(date, language === "ar" ? "numeric" : "narrow"),
    number: (value) => decimal.format(Number(value)),
    money: formatMoney,
    /** The date in `field` of `row`, no more exactly than the row's `precision` allows. */
    dateOf: (row, field) => {
      const precision = row.precision?.[field];
      return markEstimate(
        getCalendar(precision).format(new Date(row[field])),
        precision === "estimate",
      );
    },
    /** The amount in `field` of `row`, marked if the row's `precision` calls it an estimate. */
    moneyOf: (row, field) =>
      markEstimate(formatMoney(row[field], row.currency), row.precision?.[field]),
    /** Totals from `sumByCurrency`, which are never added to each other. */
    totals: (totals) =>
      totals
        .map(({ amount, currency, isEstimate }) =>
          markEstimate(formatMoney(amount, currency), isEstimate),
        )
        .join(" + "),
  };
};

const formats = new Map();

export const formatFor = (locale) => entryOf(formats, locale, () => createFormat(locale));

/** The formats of a firm's document. A firm may have no `country`. */
export const formatForCountry = (language, country) =>
  formatFor(country ? buildLocale(language, country) : language);
