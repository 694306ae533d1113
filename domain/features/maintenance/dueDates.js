import { daysBetween, later, plusDays, plusMonths, wholeMonthsBetween } from "../../utils/dates.js";
import { unique } from "../../utils/lists.js";

// A task's due date is derived from its log, so devices agree whatever order entries arrive in.
// A skip or reschedule is kept as `task.move`: `{ to, on, entryIds }`, where `entryIds` are the
// entries that existed on that day and so cannot undo it.

const SOON_DAYS = 30;
export const DEFAULT_LEAD_DAYS = 7;

/** The first date of a calendar task after `date`. Counting from the first keeps the 31st. */
const occurrenceAfter = ({ firstDueDate, intervalMonths }, date) => {
  const passed = Math.floor(wholeMonthsBetween(firstDueDate, date) / intervalMonths);
  return plusMonths(firstDueDate, (passed + 1) * intervalMonths);
};

/** Work counts for a calendar date once it is nearer to that date than to the one before. */
const countsFor = (task, due, date) =>
  daysBetween(date, due) <= daysBetween(plusMonths(due, -task.intervalMonths), date);

const dueOnCalendar = (task, dates) => {
  let due = task.move?.to ?? task.firstDueDate;
  for (const date of dates) {
    // Work that is very late counts for the next calendar date too.
    while (countsFor(task, due, date)) due = occurrenceAfter(task, later(due, date));
  }
  return due;
};

const dueAfterDays = ({ move, firstDueDate, intervalDays }, dates) => {
  const last = dates.at(-1);
  if (!last) return move?.to ?? firstDueDate;
  const due = plusDays(last, intervalDays);
  return move && last < move.on ? later(due, move.to) : due;
};

const datesOf = (entries) => unique(entries.map(({ date }) => date)).sort();

/** An entry that is older than the last one before the move only fills in history. */
const listDatesSinceMove = ({ move }, entries) => {
  const isBeforeMove = ({ id }) => move?.entryIds.includes(id);
  const lastDateBeforeMove = datesOf(entries.filter(isBeforeMove)).at(-1) ?? "";
  return datesOf(
    entries.filter((entry) => !isBeforeMove(entry) && entry.date >= lastDateBeforeMove),
  );
};

/** A task's `lastDoneDate` and `nextDueDate`, given every entry logged for it. */
export const scheduleOf = (task, entries) => {
  const sinceMove = listDatesSinceMove(task, entries);
  return {
    lastDoneDate: datesOf(entries).at(-1) ?? null,
    nextDueDate: (task.intervalMonths ? dueOnCalendar : dueAfterDays)(task, sinceMove),
  };
};

export const dueAfterSkip = (task, today) => {
  const skipped = later(task.nextDueDate, today);
  return task.intervalMonths
    ? occurrenceAfter(task, skipped)
    : plusDays(skipped, task.intervalDays);
};

/** Makes a function that files a due date under "overdue", "soon" or "later". */
export const urgencyOn = (today) => {
  const horizon = plusDays(today, SOON_DAYS);
  return (dueDate) => (dueDate < today ? "overdue" : dueDate <= horizon ? "soon" : "later");
};

/** When a new task first falls due if nobody names a date. */
export const firstDueFrom = ({ intervalMonths, intervalDays }, today) =>
  intervalMonths ? plusMonths(today, intervalMonths) : plusDays(today, intervalDays);
