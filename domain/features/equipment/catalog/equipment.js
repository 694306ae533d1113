import { TASKS } from "./tasks.js";
import { TYPE_GROUPS } from "./types.js";

export const CATEGORIES = ["appliance", "hvac", "water_heater", "fixture", "other"];

export const TYPES = Object.assign({}, ...Object.values(TYPE_GROUPS));

const CATEGORY_TASKS = {
  appliance: ["cleanAndInspect"],
  hvac: ["replaceFilter", "checkUp", "clearOutdoorUnit"],
  water_heater: ["flushTank", "testReliefValve", "inspectAnode"],
  fixture: ["checkLeaks"],
  other: ["cleanAndInspect"],
};

const DAYS_PER_MONTH = 365 / 12;

/**
 * Returns the task `key` as it is suggested for an item. A seasonal task repeats in months, on the
 * calendar, so that late work does not move it out of its season.
 */
export const getSuggestion = ({ type }, key) => {
  const { intervalDays, minutes, isProfessional = false } = TASKS[key];
  const season = TASKS[key].season ?? TYPES[type]?.seasons?.[key];
  return {
    key,
    minutes,
    isProfessional,
    season,
    isWeatherDependent: Boolean(TASKS[key].season),
    ...(season ? { intervalMonths: Math.round(intervalDays / DAYS_PER_MONTH) } : { intervalDays }),
  };
};

export const suggestTasks = (item) =>
  (TYPES[item.type]?.tasks ?? CATEGORY_TASKS[item.category]).map((key) => getSuggestion(item, key));
