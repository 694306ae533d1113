import { date } from "../../schema/fieldRules.js";
import { ENTITIES } from "../../schema/registry.js";
import { plusDays, plusMonths } from "../../utils/dates.js";
import { entryOf } from "../../utils/lists.js";
import { asciiDigits } from "../../utils/numbers.js";
import { buildPrecision } from "../../utils/precision.js";
import { toCompactKey } from "../search/search.js";
import { checked, textOf, wordList, yesOrNo } from "./cells.js";
import { anyDate } from "./dates.js";

/** Matches a whole compacted cell, because "10 years parts, lifetime tank" is not for life. */
const LIFETIME =
  /^(limited|full|garanti[ae]|ضمان)?(lifetime|lebenslange?|avie|deporvida|مديالحياه)(limited)?(warranty|guarantee|garantie)?$/;
const LENGTH = /^(\d{1,3}(?:[.,]\d{1,2})?)[\s-]*(\p{L}*)\.?$/u;
const YEARS = wordList("y, yr, yrs, year, years, jahr, jahre, an, ans, año, años, سنة, سنوات");
const MONTHS = wordList("m, mo, mos, month, months, monat, monate, mois, mes, meses, شهر, أشهر");
const DAYS = wordList("d, day, days, tag, tage, jour, jours, día, días, يوم, أيام");

const MAX_TERM_LENGTH = 200;
const CLAUSE_SEPARATOR = /(?<=\D)(?:[,;/+&]| and )\s*(?=\d)/;
/** One length among words that say what it covers, as in "1 yr parts". */
const COVERED_LENGTH = /^\D*(\d{1,3})[\s-]*(\p{L}+)\D*$/u;
const QUALIFIED = /lifetime|\b(not?|left|remaining|ago|after|from|if|expired|extra|more)\b/i;

const NOT_A_TERM = { error: "import_not_a_term" };

const lasting = (unit, count) => {
  if (!Number.isInteger(count)) return NOT_A_TERM;
  return count ? { value: { [unit]: count } } : {};
};

const readLength = ([, number, word], unit) => {
  const count = Number(number.replace(",", "."));
  const readings = { years: lasting("months", count * 12), months: lasting("months", count) };
  if (YEARS.includes(toCompactKey(word))) return readings.years;
  if (MONTHS.includes(toCompactKey(word)) || !count) return readings.months;
  if (DAYS.includes(toCompactKey(word)) || (!word && unit === "days"))
    return lasting("days", count);
  if (word) return NOT_A_TERM;
  return readings[unit] ?? { question: "warrantyUnit", readings };
};

/** Reads "5 years parts, 1 year labour" as a length with its `coverage`, and the `others`. */
const readCoveredLengths = (text) => {
  if (text.length > MAX_TERM_LENGTH || QUALIFIED.test(text)) return NOT_A_TERM;
  const terms = text.split(CLAUSE_SEPARATOR).map((clause) => {
    const match = COVERED_LENGTH.exec(clause);
    const length = match && readLength(match).value;
    return length && { ...length, coverage: clause.trim() };
  });
  const [first, ...others] = terms;
  return terms.every(Boolean) ? { value: { ...first, others } } : NOT_A_TERM;
};

/** A warranty that ends "in 2027" has not expired on 2 January. */
const moveToEndOfPeriod = (result) => {
  const months = { month: 1, year: 12 }[result.precision];
  return months ? { ...result, value: plusDays(plusMonths(result.value, months), -1) } : result;
};

/** Reads an end date, a length or "lifetime". `unit` is what the title says a bare number counts. */
export const termIn = (unit) => (cell, context) => {
  const text = asciiDigits(textOf(cell));
  const length = LENGTH.exec(text);
  if (length) return readLength(length, unit);
  if (LIFETIME.test(toCompactKey(text))) return { value: { lifetime: true } };
  if (yesOrNo(cell).value === false) return {};
  const end = anyDate(cell, context);
  return end.error === "import_not_a_date" ? readCoveredLengths(text) : moveToEndOfPeriod(end);
};

const isEndDate = (term) => typeof term === "string";

/** Returns `{ field, term }` for each filled column, with end dates first. */
const listTerms = ({
  warrantyEnd,
  warrantyTerm,
  warrantyYears,
  warrantyMonths,
  warrantyDays,
  lifetime,
}) => {
  // 2 years and 6 months are one length in two columns; 2 years and 24 months state it twice.
  const isSplit = warrantyYears?.months % 12 === 0 && warrantyMonths?.months < 12;
  const total = isSplit && { months: warrantyYears.months + warrantyMonths.months };
  const terms = [
    { field: "warrantyEnd", term: warrantyEnd },
    { field: "warrantyTerm", term: warrantyTerm },
    { field: "warrantyYears", term: total || warrantyYears },
    { field: "warrantyMonths", term: total || warrantyMonths },
    { field: "warrantyDays", term: warrantyDays },
    { field: "lifetime", term: lifetime && { lifetime } },
  ];
  return terms.filter(({ term }) => term).sort((a, b) => isEndDate(b.term) - isEndDate(a.term));
};

/** Returns null for a lifetime, and undefined for a length with no `knownStart`. */
const getEndDate = (term, knownStart) => {
  if (isEndDate(term)) return term;
  if (term.lifetime) return null;
  if (!knownStart) return undefined;
  return term.days ? plusDays(knownStart, term.days) : plusMonths(knownStart, term.months);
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
  if (checked(date, endDate).error) return NOT_A_TERM;
  return { startDate: knownStart ?? (endDate < today ? endDate : today), endDate, lifetime: false };
};

/** Many rows of a sheet share a term and a start, so `datesByTerm` caches their dates. */
const getDates = (term, knownStart, { today, datesByTerm }) => {
  const datesByStart = entryOf(datesByTerm, term, () => new Map());
  return entryOf(datesByStart, knownStart, () => computeDates(term, knownStart, today));
};

const skipWarranty = (row, terms, error) => {
  for (const { field } of terms) row.flag(field, error, "noted");
  row.note("warrantyStart", "provider");
  return [];
};

const START_FIELDS = ["warrantyStart", "purchaseDate", "installDate"];

/** A length that counts from an approximate start has an end that is as approximate. */
const getTermPrecision = (row, startField, { field, term }) => {
  const precision = row.getPrecision([startField, field]);
  const endField = isEndDate(term) ? field : !term.lifetime && startField;
  return (
    precision && buildPrecision({ startDate: precision[startField], endDate: precision[endField] })
  );
};

/** Returns the row's warranties. Only an end date wins a conflict. */
export const warrantiesOf = (row, context) => {
  const { values } = row;
  const terms = listTerms(values);
  if (!terms.length) return skipWarranty(row, terms);

  const [first] = terms;
  const startField = START_FIELDS.find((field) => values[field]);
  const knownStart = values[startField];
  const conflicts = findConflicts(terms, knownStart);
  if (conflicts.length && !isEndDate(first.term)) {
    return skipWarranty(row, terms, "import_warranty_conflict");
  }
  const warranties = [first.term, ...(first.term.others ?? [])].map((term) => ({
    ...getDates(term, knownStart, context),
    ...(term.coverage && { coverage: term.coverage }),
  }));
  const error = warranties.find((warranty) => warranty.error)?.error;
  if (error) return skipWarranty(row, terms, error);

  for (const { field } of conflicts) row.flag(field, "import_warranty_conflict", "noted");
  if (!knownStart) row.flag(first.field, "import_no_warranty_start", "started");
  const name = values.provider ?? values.brand ?? values.vendor;
  const provider = checked(ENTITIES.warranties.inputSchema.shape.provider, name).value ?? null;
  const precision = getTermPrecision(row, startField, first);
  return warranties.map((warranty) => ({ provider, ...warranty, ...(precision && { precision }) }));
};
