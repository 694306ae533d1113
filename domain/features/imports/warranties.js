import { date } from "../../schema/fieldRules.js";
import { ENTITIES } from "../../schema/registry.js";
import { plusMonths } from "../../utils/dates.js";
import { sortedBy } from "../../utils/lists.js";
import { asciiDigits } from "../../utils/numbers.js";
import { squash } from "../search/search.js";
import { checked, textOf, wordList, yesOrNo } from "./cells.js";
import { anyDate } from "./dates.js";

/** Matches a whole squashed cell, because "10 years parts, lifetime tank" is not for life. */
const LIFETIME =
  /^(limited|full|garanti[ae]|ضمان)?(lifetime|lebenslange?|avie|deporvida|مديالحياه)(limited)?(warranty|guarantee|garantie)?$/;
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
  if (LIFETIME.test(squash(text))) return { value: { lifetime: true } };
  if (yesOrNo(cell).value === false) return {};
  const end = anyDate(cell, context);
  return end.error === "import_not_a_date" ? { error: "import_not_a_term" } : end;
};

const isEndDate = (term) => typeof term === "string";

/** Returns `{ field, term }` for each filled column, with end dates first. */
const listTerms = ({ warrantyEnd, warrantyTerm, warrantyYears, warrantyMonths, lifetime }) => {
  // 2 years and 6 months are one length in two columns; 2 years and 24 months state it twice.
  const isSplit = warrantyYears?.months % 12 === 0 && warrantyMonths?.months < 12;
  const total = isSplit && { months: warrantyYears.months + warrantyMonths.months };
  const termsByField = {
    warrantyEnd,
    warrantyTerm,
    warrantyYears: total || warrantyYears,
    warrantyMonths: total || warrantyMonths,
    lifetime: lifetime && { lifetime },
  };
  const terms = Object.entries(termsByField).flatMap(([field, term]) =>
    term ? { field, term } : [],
  );
  return sortedBy(terms, ({ term }) => !isEndDate(term));
};

/** Returns null for a lifetime, and undefined for a length with no `knownStart`. */
const getEndDate = (term, knownStart) => {
  if (isEndDate(term)) return term;
  return term.lifetime ? null : knownStart && plusMonths(knownStart, term.months);
};

/** Returns the `terms` that contradict the first. */
const findConflicts = ([first, ...others], knownStart) =>
  others.filter(({ term }) => {
    const endDate = getEndDate(term, knownStart);
    if (endDate === undefined && isEndDate(first.term)) return false;
    return endDate !== getEndDate(first.term, knownStart);
  });

const computeDates = (term, knownStart, today) => {
  if (term.lifetime) return { startDate: knownStart ?? today, endDate: null, lifetime: true };
  const endDate = getEndDate(term, knownStart);
  if (!endDate) return { error: "import_no_warranty_start" };
  if (endDate < knownStart) return { error: "import_warranty_backwards" };
  if (checked(date, endDate).error) return { error: "import_not_a_term" };
  return { startDate: knownStart ?? (endDate < today ? endDate : today), endDate, lifetime: false };
};

const skipWarranty = (row, terms, error) => {
  for (const { field } of terms) row.flag(field, error, "noted");
  row.note("warrantyStart", "provider");
  return [];
};

/** The row's warranty, in a list that is empty if it has none. Only an end date wins a conflict. */
export const warrantiesOf = (row, { today }) => {
  const { values } = row;
  const terms = listTerms(values);
  if (!terms.length) return skipWarranty(row, terms);

  const [first] = terms;
  const knownStart = values.warrantyStart ?? values.purchaseDate ?? values.installDate;
  const conflicts = findConflicts(terms, knownStart);
  if (conflicts.length && !isEndDate(first.term)) {
    return skipWarranty(row, terms, "import_warranty_conflict");
  }
  const { error, ...dates } = computeDates(first.term, knownStart, today);
  if (error) return skipWarranty(row, terms, error);

  for (const { field } of conflicts) row.flag(field, "import_warranty_conflict", "noted");
  if (!knownStart) row.flag(first.field, "import_no_warranty_start", "started");
  const provider = values.provider ?? values.brand ?? values.vendor;
  return [
    {
      provider: checked(ENTITIES.warranties.inputSchema.shape.provider, provider).value ?? null,
      ...dates,
    },
  ];
};
