import { ENTITIES, listTables } from "../../schema/registry.js";
import { hasSameParent, RECORD_PARENTS } from "./recordParent.js";

/** The tables of records: the rows whose only parent is an item, or the property in its place. */
export const RECORD_TABLES = listTables(
  ({ parents }) => parents.itemId && Object.keys(parents).every((field) => RECORD_PARENTS[field]),
);

const PROPERTY_RECORD_TABLES = RECORD_TABLES.filter((table) => ENTITIES[table].parents.propertyId);

/** True if a `row` of `table` may link to `record`: within one parent, or else within one scope. */
export const canLinkToRecord = (table, row, record) =>
  RECORD_TABLES.includes(table) ? hasSameParent(row, record) : row.scope === record.scope;

/** True if `propertyId`, or one of a list of them, has items or records, even in the trash. */
export const hasContents = async (db, propertyId) => {
  for (const table of ["items", ...PROPERTY_RECORD_TABLES]) {
    if ((await db.find(table, { propertyId })).length) return true;
  }
  return false;
};
