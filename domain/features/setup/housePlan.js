import { daysBetween } from "../../utils/dates.js";
import { suggestTasks } from "../equipment/catalog/equipment.js";
import { isRecurring } from "../maintenance/dueDates.js";
import { getDueWindow } from "./firstDueDate.js";
import { createWorkload } from "./workload.js";

/** Categories whose tasks are specific enough without a type. A sofa or a kettle needs no plan. */
const PLANNED_CATEGORIES = ["hvac", "water_heater"];

/** Returns the `items` in service that the catalog has tasks for, and that have no recurring one. */
export const filterUnplannedItems = (items, tasks) => {
  const plannedIds = new Set(tasks.filter(isRecurring).map(({ itemId }) => itemId));
  return items
    .filter(({ id, deletedAt, retiredDate }) => !deletedAt && !retiredDate && !plannedIds.has(id))
    .filter(({ type, category }) => type || PLANNED_CATEGORIES.includes(category));
};

const createProposal = (item, suggestion, { lastDoneDates, today, timeZone }) => {
  const id = `${item.id}/${suggestion.key}`;
  const lastDoneDate = lastDoneDates[id];
  const dueWindow = getDueWindow(suggestion, { item, lastDoneDate, today, timeZone });
  const slackDays = daysBetween(dueWindow.earliest, dueWindow.latest);
  return { id, item, suggestion, lastDoneDate, dueWindow, slackDays };
};

const compareLeastFlexibleFirst = (first, second) =>
  first.slackDays - second.slackDays || second.suggestion.minutes - first.suggestion.minutes;

/**
 * Proposes every suggested task of the unplanned `items`, each in the least busy week that its
 * window allows beside the existing `tasks`. `lastDoneDates` maps a proposal's `id` to a date.
 */
export const buildHousePlan = ({ items, tasks, lastDoneDates = {}, today, timeZone }) => {
  const proposals = filterUnplannedItems(items, tasks).flatMap((item) =>
    suggestTasks(item).map((suggestion) =>
      createProposal(item, suggestion, { lastDoneDates, today, timeZone }),
    ),
  );
  const workload = createWorkload(today);
  for (const task of tasks) if (task.active) workload.addTask(task);

  const dueDates = new Map();
  for (const { id, suggestion, dueWindow } of [...proposals].sort(compareLeastFlexibleFirst)) {
    const nextDueDate = workload.findLeastBusyDate(suggestion, dueWindow);
    workload.addTask({ ...suggestion, suggestionKey: suggestion.key, nextDueDate });
    dueDates.set(id, nextDueDate);
  }
  return proposals.map((proposal) => ({ ...proposal, dueDate: dueDates.get(proposal.id) }));
};
