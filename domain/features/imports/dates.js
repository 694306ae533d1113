import { date } from "../../schema/fieldRules.js";
import { plusDays } from "../../utils/dates.js";
import { asciiDigits } from "../../utils/numbers.js";
import { toCompactKey } from "../search/search.js";
import { checked, textOf } from "./cells.js";
import { markAsEstimate, stripEstimateMarker } from "./estimates.js";

const monthNames = (locale, month) => {
  const format = new Intl.DateTimeFormat(locale, { month, timeZone: "UTC" });
  const nameOf = (index) => toCompactKey(format.format(Date.UTC(2000, index)));
  return Array.from({ length: 12 }, (_, index) => [nameOf(index), String(index + 1)]);
};

const MONTHS = new Map(
  ["en", "de", "fr", "es", "ar-EG", "ar-JO"].flatMap((locale) => [
    ...monthNames(locale, "long"),
    ...monthNames(locale, "short"),
  ]),
).set("sept", "9");

const PARTS_OF_YEAR = ["early", "mid", "late", "spring", "summer", "autumn", "fall", "winter"];

const LONGEST_DATE = 80;
const TIME = /[T\s,]+\d{1,2}:\d{2}.*$/;
const FILLER = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th|er)\b|\b(of|de)\b/gi;
/** How other apps write "no date". */
const UNSET = /^000[01]-0[01]-0[01]$/;
/** A spreadsheet counts days from here, and shows the count once a cell loses its format. */
const DAY_ZERO = "1899-12-30";

const UNREADABLE = { error: "import_not_a_date" };
const PARTIAL = { error: "import_partial_date" };

/** A two-digit year is the last such year up to `latestYear`. */
const toDate = ([year, month, day], latestYear) => {
  const full = year.length === 2 ? latestYear - ((latestYear - Number(year)) % 100) : year;
  const { value } = checked(date, `${full}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`);
  return value ? { value } : UNREADABLE;
};

const inEitherOrder = ([first, second, year], latestYear) => {
  const dmy = toDate([year, second, first], latestYear);
  const mdy = toDate([year, first, second], latestYear);
  if (dmy.value === mdy.value) return dmy;
  if (dmy.value && mdy.value) return { question: "dateOrder", readings: { dmy, mdy } };
  return dmy.value ? { ...dmy, hint: "dmy" } : { ...mdy, hint: "mdy" };
};

const MAX_SHORT_YEAR_AGE = 39;

/** "22-10-23" may also begin with its year, if that is `minLeadingYear` or later. */
const inAnyOrder = ([first, second, third], latestYear, minLeadingYear) => {
  const ymd = toDate([first, second, third], latestYear);
  const dmy = toDate([third, second, first], latestYear);
  const mdy = toDate([third, first, second], latestYear);
  if (!(parseInt(ymd.value) >= minLeadingYear)) return undefined;
  const readings = Object.entries({ dmy, mdy, ymd }).filter(([, { value }]) => value);
  const isClear = readings.every(([, { value }]) => value === ymd.value);
  return isClear ? ymd : { question: "dateOrder", readings: Object.fromEntries(readings) };
};

/** A month or a year is stored as its first day. */
const toPeriod = (year, month, latestYear) => {
  const { value } = toDate([year, month ?? "1", "1"], latestYear);
  return value ? { value, precision: month ? "month" : "year" } : UNREADABLE;
};

/** "Mar-19" is how a spreadsheet writes March 2019, but "March 19" may be a day with no year. */
const isYear = (number, text) => number.length === 4 || /\p{L}\.? ?['’-]\d\d$/u.test(text);

const withMonthName = (month, numbers, latestYear) => {
  const [year, day] = numbers[0].length === 4 ? numbers : numbers.reverse();
  return toDate([year, month, day], latestYear);
};

const withWord = (text, word, numbers, latestYear) => {
  const month = MONTHS.get(word);
  const isPeriod = numbers.length === 1 && isYear(numbers[0], text);
  if (isPeriod && (month || PARTS_OF_YEAR.includes(word))) {
    return toPeriod(numbers[0], month, latestYear);
  }
  if (!month || numbers.length > 2) return UNREADABLE;
  return numbers.length < 2 ? PARTIAL : withMonthName(month, numbers, latestYear);
};

const inNumbers = (numbers, latestYear) => {
  const startsWithYear = numbers[0]?.length === 4;
  if (numbers.length === 3) return (startsWithYear ? toDate : inEitherOrder)(numbers, latestYear);
  const [year, month] = startsWithYear ? numbers : numbers.reverse();
  return numbers.length < 3 && year?.length === 4 ? toPeriod(year, month, latestYear) : UNREADABLE;
};

const readDate = (written, latestYear, minLeadingYear) => {
  if (written.length > LONGEST_DATE) return UNREADABLE;
  const exactText = stripEstimateMarker(written);
  if (exactText !== written) return markAsEstimate(readDate(exactText, latestYear, minLeadingYear));
  const text = asciiDigits(written)
    .replace(TIME, "")
    .replace(FILLER, "")
    .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3");
  if (UNSET.test(text)) return {};
  if (/^[2-7]\d{4}([.,]\d+)?$/.test(text)) return { value: plusDays(DAY_ZERO, parseInt(text)) };
  const numbers = text.match(/\d+/g) ?? [];
  const shortDate =
    /^\d\d-\d\d-\d\d$/.test(text) && inAnyOrder(numbers, latestYear, minLeadingYear);
  if (shortDate) return shortDate;
  const word = toCompactKey(text.replace(/[\d年月日]/g, ""));
  return word ? withWord(text, word, numbers, latestYear) : inNumbers(numbers, latestYear);
};

const dateWithin =
  (yearsAhead) =>
  (cell, { today }) =>
    readDate(textOf(cell), parseInt(today) + yearsAhead, parseInt(today) - MAX_SHORT_YEAR_AGE);

export const pastDate = dateWithin(1);

export const anyDate = dateWithin(50);

/** Like `pastDate`, for a receipt, where a two-digit year comes last. */
export const parsePrintedDate = (text, today) => readDate(text, parseInt(today) + 1, Infinity);
