import { getSuggestionKey } from "../equipment/catalog/taskTitles.js";
import { isRecurring } from "./dueDates.js";

/** True for a one-off task whose work has been logged. */
export const isTaskCompleted = (task) => !isRecurring(task) && Boolean(task.lastDoneDate);

/** The value of `task.active` in a home that has not been sold. A property's task has no `item`. */
export const isTaskActive = (task, item) =>
  !task.paused && !item?.retiredDate && !isTaskCompleted(task);

const getWorkKey = (task) => getSuggestionKey(task) ?? task.title.toLowerCase();

/** True for two tasks with one title, or from one suggestion. */
export const isSameWork = (task, other) => getWorkKey(task) === getWorkKey(other);
