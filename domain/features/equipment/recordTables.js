import { listTables } from "../../schema/registry.js";

/** The tables of an item's records: the rows whose only parent is the item. */
export const RECORD_TABLES = listTables(
  ({ parents }) => parents.itemId && Object.keys(parents).length === 1,
);

/** True if a `row` of `table` may link to `record`: within one item, or else within one scope. */
export const canLinkToRecord = (table, row, record) =>
  RECORD_TABLES.includes(table) ? row.itemId === record.itemId : row.scope === record.scope;
