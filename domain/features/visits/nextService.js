import { plusDays, plusMonths } from "../../utils/dates.js";
import { sortedBy } from "../../utils/lists.js";
import { firstDueFrom, isRecurring } from "../maintenance/dueDates.js";
import { isItemInUse } from "./servicesDue.js";

/** A task that recurs more often, such as a filter change, is not a firm's regular service. */
const MIN_SERVICE_DAYS = 150;
/** A job that was done up to this long before a service was due may have been that service. */
const EARLY_SERVICE_DAYS = 90;

const planYearlyService = (item, completedDate) => {
  const date = plusMonths(completedDate, 12);
  const task = { suggestionKey: "checkUp", intervalMonths: 12, nextDueDate: date, active: true };
  return { date, request: { name: "acceptSuggestion", input: { ...task, itemId: item.id } } };
};

const postponeService = (task, completedDate) => {
  const date = firstDueFrom(task, completedDate);
  return { date, task, request: { name: "editTask", input: { id: task.id, nextDueDate: date } } };
};

/**
 * Returns the next services of an `item` on which a job did the tasks `doneTaskIds`.
 * Each is `{ date, task, request }`. If the item's plan lacks it, or has it on another date, the
 * command `request` puts it there.
 */
export const listNextServices = ({ item, tasks, doneTaskIds, completedDate }) => {
  if (!isItemInUse(item)) return [];
  const recurringTasks = sortedBy(
    tasks.filter((task) => task.active && isRecurring(task)),
    ({ nextDueDate }) => nextDueDate,
  );
  const followsJob = (task) =>
    doneTaskIds.includes(task.id) || task.nextDueDate === firstDueFrom(task, completedDate);
  const plannedTasks = recurringTasks.filter(followsJob);
  if (plannedTasks.length) return plannedTasks.map((task) => ({ date: task.nextDueDate, task }));

  const service = recurringTasks.find(
    (task) => firstDueFrom(task, completedDate) >= plusDays(completedDate, MIN_SERVICE_DAYS),
  );
  if (!service) return [planYearlyService(item, completedDate)];
  const wasDue = service.nextDueDate <= plusDays(completedDate, EARLY_SERVICE_DAYS);
  return wasDue ? [postponeService(service, completedDate)] : [];
};
