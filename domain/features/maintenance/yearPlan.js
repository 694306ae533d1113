import { later, plusMonths } from "../../utils/dates.js";
import { entryOf } from "../../utils/lists.js";
import { dueAfterSkip, isRecurring } from "./dueDates.js";

const MONTH_COUNT = 12;

const getMonthStart = (date) => `${date.slice(0, 7)}-01`;

/** Assumes that overdue work is done today, and all other work on its day. */
const listDueMonths = (task, today, endDate) => {
  // A tenant's view of a task has no `firstDueDate`.
  const schedule = { ...task, firstDueDate: task.firstDueDate ?? task.nextDueDate };
  const months = new Set();
  while (schedule.nextDueDate < endDate) {
    months.add(getMonthStart(later(schedule.nextDueDate, today)));
    if (!isRecurring(task)) break;
    schedule.nextDueDate = dueAfterSkip(schedule, today);
  }
  return months;
};

/** Returns this month and the next eleven as `{ startDate, tasks }`. A task is in each of its months. */
export const buildYearPlan = (tasks, today) => {
  const getStartDate = (index) => plusMonths(getMonthStart(today), index);
  const endDate = getStartDate(MONTH_COUNT);
  const tasksByMonth = new Map(
    Array.from({ length: MONTH_COUNT }, (_, index) => [getStartDate(index), []]),
  );
  // Thousands of tasks share a few hundred schedules.
  const monthsBySchedule = new Map();
  for (const task of tasks) {
    const { nextDueDate, intervalDays, intervalMonths, firstDueDate } = task;
    const key = [nextDueDate, intervalDays, intervalMonths, intervalMonths && firstDueDate].join();
    const months = entryOf(monthsBySchedule, key, () => listDueMonths(task, today, endDate));
    for (const month of months) tasksByMonth.get(month).push(task);
  }
  return [...tasksByMonth].map(([startDate, monthTasks]) => ({ startDate, tasks: monthTasks }));
};
