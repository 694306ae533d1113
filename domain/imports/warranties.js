import { date } from "../records/fields.js";
import { warranty } from "../records/household.js";
import { plusMonths } from "../rules/dates.js";
import { asciiDigits } from "../rules/numbers.js";
import { squash } from "../rules/search.js";
import { checked, textOf, wordList, yesOrNo } from "./cells.js";
import { anyDate } from "./dates.js";

const TERM_FIELDS = ["warrantyEnd", "warrantyTerm", "warrantyYears", "warrantyMonths"];

const LIFETIME = /lifetime|lebenslang|à vie|de por vida|مدى الحياة/i;
const LENGTH = /^(\d{1,3}(?:[.,]\d{1,2})?)[\s-]*(\p{L}*)\.?$/u;
const YEARS = wordList("y, yr, yrs, year, years, jahr, jahre, an, ans, año, años, سنة, سنوات");
const MONTHS = wordList("m, mo, mos, month, months, monat, monate, mois, mes, meses, شهر, أشهر");

const lasting = (months) => {
  if (!Number.isInteger(months)) return { error: "import_not_a_term" };
  return months ? { value: { months } } : {};
};

const readLength = ([, number, word], unit) => {
  const count = Number(number.replace(",", "."));
  const readings = { years: lasting(count * 12), months: lasting(count) };
  if (YEARS.includes(squash(word))) return readings.years;
  if (MONTHS.includes(squash(word)) || !count) return readings.months;
  if (word) return { error: "import_not_a_term" };
  return readings[unit] ?? { question: "warrantyUnit", readings };
};

/** Reads an end date, a length or "lifetime". `unit` is what the title says a bare number counts. */
export const termIn = (unit) => (cell, context) => {
  const text = asciiDigits(textOf(cell));
  const length = LENGTH.exec(text);
  if (length) return readLength(length, unit);
  if (LIFETIME.test(text)) return { value: { lifetime: true } };
  if (yesOrNo(cell).value === false) return {};
  const end = anyDate(cell, context);
  return end.error === "import_not_a_date" ? { error: "import_not_a_term" } : end;
};

const datesOf = (terms, knownStart, today) => {
  const lifetime = terms.some((term) => term.lifetime);
  if (lifetime) return { startDate: knownStart ?? today, endDate: null, lifetime };
  const months = terms.reduce((sum, term) => sum + (term.months ?? 0), 0);
  const endDate =
    terms.find((term) => typeof term === "string") ??
    (knownStart && plusMonths(knownStart, months));
  if (!endDate) return { error: "import_no_warranty_start" };
  if (endDate < knownStart) return { error: "import_warranty_backwards" };
  if (checked(date, endDate).error) return { error: "import_not_a_term" };
  return { startDate: knownStart ?? (endDate < today ? endDate : today), endDate, lifetime };
};

/** The row's warranty, in a list that is empty if it has none. */
export const warrantiesOf = (row, { today }) => {
  const { values } = row;
  const given = [...TERM_FIELDS, "lifetime"].filter((field) => values[field]);
  const terms = given.map((field) => (field === "lifetime" ? { lifetime: true } : values[field]));
  const knownStart = values.warrantyStart ?? values.purchaseDate ?? values.installDate;
  const { error, ...dates } = given.length ? datesOf(terms, knownStart, today) : {};

  if (!dates.startDate) {
    for (const field of given) row.flag(field, error, "noted");
    row.note("warrantyStart", "provider");
    return [];
  }
  if (!knownStart) row.flag(given[0], "import_no_warranty_start", "started");
  const provider = values.provider ?? values.brand ?? values.vendor;
  return [{ provider: checked(warranty.shape.provider, provider).value ?? null, ...dates }];
};
