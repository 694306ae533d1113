import { daysBetween, later, plusDays, plusMonths, wholeMonthsBetween } from "../../utils/dates.js";
import { unique } from "../../utils/lists.js";

// A task's due date is derived from its log, so devices agree whatever order entries arrive in.
// A skip or reschedule is kept as `task.move`: `{ to, on, entryIds }`, where `entryIds` are the
// entries that existed on that day and so cannot undo it.

const SOON_DAYS = 30;
const REPEAT_DAYS_PER_MONTH = 7;
export const DEFAULT_LEAD_DAYS = 7;

/** False for a one-off task, which has no interval. */
export const isRecurring = ({ intervalDays, intervalMonths }) =>
  Boolean(intervalDays || intervalMonths);

/** The first date of a calendar task after `date`. Counting from the first keeps the 31st. */
const occurrenceAfter = ({ firstDueDate, intervalMonths }, date) => {
  const passed = Math.floor(wholeMonthsBetween(firstDueDate, date) / intervalMonths);
  return plusMonths(firstDueDate, (passed + 1) * intervalMonths);
};

/**
 * True for work in the first quarter of an interval, counted from `lastDate` or the calendar date
 * before `due`. It repeats the last completion, as when two people log the same turn.
 */
const isRepeatedWork = ({ intervalMonths }, { due, lastDate, date }) => {
  const start = later(lastDate, plusMonths(due, -intervalMonths));
  const elapsedDays = daysBetween(start, date);
  return elapsedDays < Math.min(REPEAT_DAYS_PER_MONTH * intervalMonths, daysBetween(date, due));
};

/** Each of the sorted `dates` completes the due date that was showing on it, and no other. */
const dueOnCalendar = (task, dates) => {
  let due = task.move?.to ?? task.firstDueDate;
  let lastDate = "";
  for (const date of dates) {
    if (isRepeatedWork(task, { due, lastDate, date })) continue;
    // A margin of a day a month: a yearly task done 51 weeks late is not due again in a week.
    due = occurrenceAfter(task, later(due, plusDays(date, task.intervalMonths - 1)));
    lastDate = date;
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

/** A one-off task keeps its date. Rescheduling it opens it again, whatever was logged before. */
const getOneOffSchedule = ({ move, firstDueDate }, entries) => ({
  lastDoneDate: datesOf(entries.filter(({ id }) => !move?.entryIds.includes(id))).at(-1) ?? null,
  nextDueDate: move?.to ?? firstDueDate,
});

/** A task's `lastDoneDate` and `nextDueDate`, given every entry logged for it. */
export const scheduleOf = (task, entries) => {
  if (!isRecurring(task)) return getOneOffSchedule(task, entries);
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

/** Returns the due date that `task` gets with a new `interval`, unless the user names one. */
export const getDueDateForInterval = (task, interval, today) => {
  const { nextDueDate, lastDoneDate } = task;
  if (!isRecurring(interval)) return nextDueDate;
  if (!isRecurring(task)) return lastDoneDate ? firstDueFrom(interval, lastDoneDate) : nextDueDate;
  const dueFromToday = firstDueFrom(interval, today);
  const isShorter = dueFromToday < firstDueFrom(task, today);
  if (lastDoneDate && interval.intervalDays && interval.intervalDays !== task.intervalDays) {
    const dueFromLog = plusDays(lastDoneDate, interval.intervalDays);
    return isShorter ? dueFromLog : later(dueFromLog, nextDueDate);
  }
  return isShorter && dueFromToday < nextDueDate ? dueFromToday : nextDueDate;
};

export const hasSameInterval = (task, other) =>
  task.intervalDays === other.intervalDays && task.intervalMonths === other.intervalMonths;
