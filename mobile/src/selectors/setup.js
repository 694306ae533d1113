import { filterUnplannedItems } from "@tendbook/domain/features/setup/housePlan.js";
import { findItems } from "./equipment";

export const selectItemsInService = (view, propertyId) =>
  findItems(view, { propertyId }).filter(({ retiredDate }) => !retiredDate);

export const selectItemsAndTasks = (view, propertyId) => {
  const items = selectItemsInService(view, propertyId);
  return { items, tasks: view.find("tasks", { itemId: items.map(({ id }) => id) }) };
};

/** The items for which the HousePlan screen proposes tasks. */
export const selectUnplannedItems = (view, propertyId) => {
  const { items, tasks } = selectItemsAndTasks(view, propertyId);
  return filterUnplannedItems(items, tasks);
};
