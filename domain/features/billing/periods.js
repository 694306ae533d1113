import { z } from "zod";
import { date, optional } from "../../schema/fieldRules.js";
import { plusDays, plusMonths } from "../../utils/dates.js";

/** Each named period's length in months, and how many of them back it lies. */
const PERIODS = {
  thisMonth: { months: 1, offset: 0 },
  lastMonth: { months: 1, offset: -1 },
  thisQuarter: { months: 3, offset: 0 },
  lastQuarter: { months: 3, offset: -1 },
  thisYear: { months: 12, offset: 0 },
  lastYear: { months: 12, offset: -1 },
};

export const PERIOD_NAMES = Object.keys(PERIODS);

/** Returns the first and last day of the period `name`, as `{ from, to }`. */
export const getPeriodDates = (name, today) => {
  const { months, offset } = PERIODS[name];
  const index = Math.floor((Number(today.slice(5, 7)) - 1) / months) + offset;
  const from = plusMonths(`${today.slice(0, 4)}-01-01`, index * months);
  return { from, to: plusDays(plusMonths(from, months), -1) };
};

export const invoicePeriod = z
  .object({ from: optional(date), to: optional(date) })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ["to"],
    error: "ends_before_start",
  });

export const getInvoiceCsvName = ({ from, to }) =>
  `${["invoices", from, to].filter(Boolean).join("_")}.csv`;
