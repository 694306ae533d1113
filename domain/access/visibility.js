import { ENTITIES } from "../schema/registry.js";
import { selectFields } from "../schema/selectRecords.js";
import { selectAuthoredValues } from "./disclosures.js";
import { findGuests } from "./guests.js";
import { mergeGuestViews } from "./mergeGuestViews.js";

/** Returns what the row's own scope sees: every declared field, and no server field. */
export const buildFullView = (table, row) => {
  const view = { ...ENTITIES[table].blankRow, id: row.id, scope: row.scope };
  for (const name in ENTITIES[table].fields) view[name] = row[name] ?? null;
  return view;
};

/** Returns what one of the row's guests sees. */
export const buildGuestView = (table, row, { reader, userId, values }) => ({
  id: row.id,
  scope: row.scope,
  ...selectFields(table, row, reader),
  ...(userId && selectAuthoredValues(table, row, userId)),
  ...values,
});

/** Returns all that a viewer may see of a row, or null. */
export const visibleTo = async (db, viewer, table, row) => {
  if (!row) return null;
  if (viewer.audiences.includes(row.scope)) return buildFullView(table, row);
  const views = (await findGuests(db, table, row))
    .filter(({ audience }) => viewer.audiences.includes(audience))
    .map((guest) => buildGuestView(table, row, guest));
  return mergeGuestViews(table, views);
};
