import { getSuggestionKey } from "../equipment/catalog/taskTitles.js";

/** The value of `task.active` on `item`, in a home that has not been sold. */
export const isTaskActive = (task, item) => !task.paused && !item.retiredDate;

const getWorkKey = (task) => getSuggestionKey(task) ?? task.title.toLowerCase();

/** True for two tasks with one title, or from one suggestion. */
export const isSameWork = (task, other) => getWorkKey(task) === getWorkKey(other);
