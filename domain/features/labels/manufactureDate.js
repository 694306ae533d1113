import { addWeeks } from "date-fns/addWeeks";
import { lightFormat } from "date-fns/lightFormat";
import { toAlphanumeric } from "./spelling.js";

const MONTH_LETTERS = "ABCDEFGHJKLM";
const BRADFORD_WHITE_YEARS = "ABCDEFGHJKLMNPSTWXYZ";
const EARLIEST = "1970-01-01";

const day = (date) => lightFormat(date, "yyyy-MM-dd");

const inMonth = (year, month) =>
  month >= 1 && month <= 12 ? [day(new Date(year, month - 1))] : [];

const inWeek = (year, week) =>
  week >= 1 && week <= 53 ? [day(addWeeks(new Date(year, 0), week - 1))] : [];

const eitherCentury = (digits) => [2000 + Number(digits), 1900 + Number(digits)];

const since = (first) => (digits) => eitherCentury(digits).filter((year) => year >= first);

const everyTwentyYears = (letter) =>
  [2044, 2024, 2004, 1984].map((year) => year + BRADFORD_WHITE_YEARS.indexOf(letter));

/** Each pattern captures a `year` and a `month` or `week`; `years` spells the year out. */
const RULES = {
  water_heater: [
    {
      makers: /^BRADFORDWHITE/,
      pattern: /^(?<year>[A-HJ-NPSTW-Z])(?<month>[A-M])\d{6,9}$/,
      years: everyTwentyYears,
    },
    {
      makers: /^(?:AOSMITH|STATE|RELIANCE)/,
      pattern: /^(?<year>\d\d)(?<week>\d\d)[A-Z\d]\d{5,8}$/,
      years: since(2008),
    },
    {
      makers: /^(?:RHEEM|RUUD|RICHMOND)/,
      pattern: /^(?:R[HNU]?(?:LN|NG|LP)?)?(?<month>\d\d)(?<year>\d\d)[A-Z\d]\d{4,5}$/,
    },
    { makers: /^(?:RHEEM|RUUD|RICHMOND)/, pattern: /^[AMQ](?<week>\d\d)(?<year>\d\d)\d{4,6}$/ },
  ],
  hvac: [
    { makers: /^(?:RHEEM|RUUD)/, pattern: /^[A-Z](?<week>\d\d)(?<year>\d\d)\d{4,6}$/ },
    { makers: /^(?:CARRIER|BRYANT|PAYNE)/, pattern: /^(?<week>\d\d)(?<year>\d\d)[A-Z]\d{5}$/ },
    { makers: /^TRANE/, pattern: /^(?<year>\d\d)(?<week>\d\d)\w{6}$/, years: since(2010) },
    { makers: /^TRANE/, pattern: /^(?<year>\d)(?<week>\d\d)\w{6}$/, years: since(2002) },
    { makers: /^LENNOX/, pattern: /^\d\d(?<year>\d\d)(?<month>[A-M])\d{4,5}$/ },
    { makers: /^GOODMAN/, pattern: /^(?<year>\d\d)(?<month>\d\d)\d{6}$/ },
  ],
};

const datesBy = ({ pattern, years = eitherCentury }, serial) => {
  const { year, month, week } = pattern.exec(serial)?.groups ?? {};
  if (!year) return [];
  if (week) return years(year).flatMap((each) => inWeek(each, Number(week)));
  const number = Number(month) || MONTH_LETTERS.indexOf(month) + 1;
  return years(year).flatMap((each) => inMonth(each, number));
};

/**
 * When a serial says that its equipment was made: the first day of that month or week as
 * YYYY-MM-DD, newest first and never after `today`. Empty where no maker's rule fits; two dates
 * where the maker's code repeats.
 */
export const estimateManufactureDates = ({ brand, category, serial }, today) =>
  (RULES[category] ?? [])
    .filter(({ makers }) => makers.test(toAlphanumeric(brand ?? "")))
    .flatMap((rule) => datesBy(rule, toAlphanumeric(serial ?? "")))
    .filter((date) => date >= EARLIEST && date <= today)
    .slice(0, 2);
