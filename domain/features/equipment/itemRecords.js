import { groupBy, sortedBy } from "../../utils/lists.js";

/** Makes a function from an item to those of the rows that belong to it. */
export const byItem = (rows) => {
  const groups = groupBy(rows, ({ itemId }) => itemId);
  return ({ id }) => groups.get(id) ?? [];
};

/** Service records, from the latest work back. */
export const newestFirst = (entries) =>
  sortedBy(entries, ({ date, createdAt, id }) => date + createdAt + id).reverse();
