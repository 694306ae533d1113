import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { formatISO } from "date-fns/formatISO";

// A calendar date is a YYYY-MM-DD string everywhere, so dates compare with < and >.

/** Local noon, which no daylight-saving change can move to another day. */
export const toLocalDate = (date) => new Date(`${date}T12:00:00`);

export const fromLocalDate = (localDate) => formatISO(localDate, { representation: "date" });

export const plusDays = (date, days) => fromLocalDate(addDays(toLocalDate(date), days));

/** The instants `{ start, end }` between which `dayCount` local days from `date` lie. */
export const getLocalPeriod = (date, dayCount) => ({
  start: new Date(`${date}T00:00:00`).toISOString(),
  end: new Date(`${plusDays(date, dayCount)}T00:00:00`).toISOString(),
});

export const plusMonths = (date, months) => fromLocalDate(addMonths(toLocalDate(date), months));

export const daysBetween = (from, to) =>
  differenceInCalendarDays(toLocalDate(to), toLocalDate(from));

export const wholeMonthsBetween = (from, to) => {
  const months = differenceInCalendarMonths(toLocalDate(to), toLocalDate(from));
  return plusMonths(from, months) > to ? months - 1 : months;
};

/** The later of two dates, or of two ISO instants. */
export const later = (a, b) => (a > b ? a : b);

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

export const shiftInstant = (instant, milliseconds) =>
  new Date(Date.parse(instant) + milliseconds).toISOString();

const calendars = new Map();

/** The calendar date at an ISO instant, in an IANA time zone. */
export const dateIn = (instant, timeZone) => {
  if (!calendars.has(timeZone)) {
    const digits = { year: "numeric", month: "2-digit", day: "2-digit" };
    calendars.set(timeZone, new Intl.DateTimeFormat("en-US", { timeZone, ...digits }));
  }
  const [month, day, year] = calendars.get(timeZone).format(new Date(instant)).split("/");
  return `${year}-${month}-${day}`;
};
