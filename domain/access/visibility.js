import tenants from "../features/rentals/parties.js";
import { BLANK_ROWS, ownerFields } from "../schema/registry.js";
import buyers from "./buyers.js";
import invitees from "./invitees.js";

/**
 * A row's `scope` sees all of it. Anyone else is a guest, and sees it only by a rule here:
 *
 * - `audiences(db, row)`: the guests who see the row.
 * - `fields`: what they see beside `id` and `scope`, or "all".
 * - `masks`: maps a field to the function that redacts its value for guests.
 * - `reveals(db, row)`: the `{ table, row }`s, children aside, whose guests depend on this row.
 */
export const GUEST_RULES = { ...invitees, ...tenants, ...buyers };

export const audiencesOf = async (db, table, row) => [
  row.scope,
  ...((await GUEST_RULES[table]?.audiences(db, row)) ?? []),
];

const fieldsFor = (audience, table, row) => {
  const fields = audience === row.scope ? "all" : GUEST_RULES[table].fields;
  return fields === "all" ? ownerFields[table] : ["id", "scope", ...fields];
};

/** What one of a row's audiences sees of it. */
export const viewFor = (audience, table, row) => {
  const view = audience === row.scope ? { ...BLANK_ROWS[table] } : {};
  for (const field of fieldsFor(audience, table, row)) view[field] = row[field] ?? null;
  if (audience === row.scope) return view;
  for (const [field, mask] of Object.entries(GUEST_RULES[table].masks ?? {})) {
    view[field] = mask(view[field]);
  }
  return view;
};

/** The most that a viewer may see of a row, or null. */
export const visibleTo = async (db, viewer, table, row) => {
  if (!row) return null;
  if (viewer.audiences.includes(row.scope)) return viewFor(row.scope, table, row);
  const audiences = await audiencesOf(db, table, row);
  const audience = audiences.find((candidate) => viewer.audiences.includes(candidate));
  return audience ? viewFor(audience, table, row) : null;
};
