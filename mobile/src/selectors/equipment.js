import { newestFirst } from "@tendbook/domain/features/equipment/itemRecords.js";
import { isTaskCompleted } from "@tendbook/domain/features/maintenance/taskState.js";
import { groupBy, sortedBy, unique } from "@tendbook/domain/utils/lists.js";

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: "base" });

/** Returns a copy of `rows` in natural order: "Unit 2" before "Unit 10". */
export const alphabetical = (rows, getText = ({ name }) => name) => {
  const groups = groupBy(rows, getText);
  // The collator is slow, and needs few comparisons on input that is already nearly sorted.
  const texts = [...groups.keys()].sort().sort(collator.compare);
  return texts.flatMap((text) => groups.get(text));
};

/** Items outside the trash. */
export const findItems = (view, where) =>
  view.find("items", where).filter(({ deletedAt }) => !deletedAt);

/** A property's items. A renter's home also holds those that their landlord shares. */
export const findItemsAt = (view, workspaces, propertyId) => {
  const home = workspaces.find(({ id, kind }) => id === propertyId && kind === "home");
  return findItems(view, home ? { scope: home.scopes } : { propertyId });
};

/** Finds rows in a child `table` of items, excluding those whose item is in the trash. */
export const findOfItems = (view, table, where) => {
  const trashedIds = new Set(view.find("items", { deletedAt: { not: null } }).map(({ id }) => id));
  const rows = view.find(table, where);
  return trashedIds.size ? rows.filter(({ itemId }) => !trashedIds.has(itemId)) : rows;
};

/** The same for "Basement" and "basement". */
export const getRoomKey = (room) => room?.normalize().toLowerCase().replace(/\s+/g, " ");

/** Returns each room of `items` once, in a capitalized spelling if it has one. */
export const roomsOf = (items) => {
  const spellings = unique(items.map(({ room }) => room))
    .filter(Boolean)
    .sort();
  const rooms = [...groupBy(spellings, getRoomKey).values()].map(([first]) => first);
  return alphabetical(rooms, String);
};

export const soonestFirst = (tasks) => sortedBy(tasks, ({ nextDueDate, id }) => nextDueDate + id);

export const selectOpenTasks = (view, scopes) =>
  soonestFirst(findOfItems(view, "tasks", { scope: scopes, active: true }));

/** Returns the plan of an item or a property. A completed one-off task is left to the history. */
export const selectPlan = (view, parent) =>
  soonestFirst(view.find("tasks", parent).filter((task) => !isTaskCompleted(task)));

export const selectItemTasks = (view, itemId) => selectPlan(view, { itemId });

export const selectHistory = (view, field, id) =>
  newestFirst(view.find("serviceRecords", { [field]: id }));

export const selectDocuments = (view, itemId) =>
  sortedBy(view.find("documents", { itemId }), ({ createdAt }) => createdAt).reverse();

export const selectWarranties = (view, itemId) =>
  sortedBy(view.find("warranties", { itemId }), ({ startDate }) => startDate);

/** Where an item stands, from the widest name to the narrowest, as far as this device knows. */
export const selectPlace = (view, item) => {
  const property = view.get("properties", item?.propertyId);
  return {
    customer: view.get("customers", property?.customerId)?.name,
    property: property?.name,
    unit: view.get("units", item?.unitId)?.label,
  };
};
