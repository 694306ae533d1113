import { daysBetween, plusDays } from "../../utils/dates.js";
import { TASKS } from "../equipment/catalog/tasks.js";
import { getSuggestionKey } from "../equipment/catalog/taskTitles.js";

const HORIZON_DAYS = 366;
const DAYS_PER_WEEK = 7;
const DAYS_PER_MONTH = 365 / 12;

/** Fetching tools takes time too, so ten short tasks weigh more than one long one. */
const OVERHEAD_MINUTES = 15;
const CUSTOM_TASK_MINUTES = 30;

/** Returns the weeks of the coming year in which a task falls due, first after `firstDay` days. */
const listWeeks = ({ intervalDays, intervalMonths }, firstDay) => {
  const step = intervalDays || intervalMonths * DAYS_PER_MONTH || Infinity;
  const weeks = [];
  for (let day = Math.max(firstDay, 0); day <= HORIZON_DAYS; day += step)
    weeks.push(Math.floor(day / DAYS_PER_WEEK));
  return weeks;
};

/** Tracks the minutes of work in each week of the year from `today`. */
export const createWorkload = (today) => {
  const minutesByWeek = Array(Math.floor(HORIZON_DAYS / DAYS_PER_WEEK) + 1).fill(0);

  const getPeakMinutes = (task, firstDay) =>
    Math.max(0, ...listWeeks(task, firstDay).map((week) => minutesByWeek[week]));

  return {
    addTask: (task) => {
      const minutes = TASKS[getSuggestionKey(task)]?.minutes ?? CUSTOM_TASK_MINUTES;
      for (const week of listWeeks(task, daysBetween(today, task.nextDueDate)))
        minutesByWeek[week] += minutes + OVERHEAD_MINUTES;
    },
    /** Returns the first date in the window from which `task` meets the least busy weeks. */
    findLeastBusyDate: (task, { earliest, latest }) => {
      const lastDay = daysBetween(today, latest);
      let bestDay = daysBetween(today, earliest);
      for (let day = bestDay; day <= lastDay; day += DAYS_PER_WEEK) {
        if (getPeakMinutes(task, day) < getPeakMinutes(task, bestDay)) bestDay = day;
      }
      return plusDays(today, bestDay);
    },
  };
};
