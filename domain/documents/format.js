import { entryOf } from "../rules/lists.js";

const RIGHT_TO_LEFT = ["ar"];

export const directionOf = (language) => (RIGHT_TO_LEFT.includes(language) ? "rtl" : "ltr");

const createFormat = (locale) => {
  const calendar = new Intl.DateTimeFormat(locale, { dateStyle: "medium", timeZone: "UTC" });
  const decimal = new Intl.NumberFormat(locale, { maximumFractionDigits: 6 });
  const currencies = new Map();
  const inCurrency = (currency) =>
    entryOf(currencies, currency, () => {
      // Amounts are kept to two places in every currency, so that is what shows.
      const places = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
      return new Intl.NumberFormat(locale, { style: "currency", currency, ...places });
    });

  return {
    /** A YYYY-MM-DD date, which reads the same in every time zone. */
    date: (date) => calendar.format(new Date(date)),
    number: (value) => decimal.format(Number(value)),
    money: (amount, currency) => inCurrency(currency).format(Number(amount)),
  };
};

const formats = new Map();

export const formatFor = (locale) => entryOf(formats, locale, () => createFormat(locale));
