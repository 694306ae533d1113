import { referrersOf, TABLES } from "../schema/registry.js";
import { audiencesOf, GUEST_RULES, viewFor } from "./visibility.js";

/** The audiences whose devices hold a row. */
const holdersOf = async (db, table, row) =>
  !row || (await TABLES[table].archived?.(db, row)) ? [] : audiencesOf(db, table, row);

const isSameValue = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b);

const isSameView = (a, b) => Object.keys(a).every((field) => isSameValue(a[field], b[field]));

const childrenOf = async (db, parentTable, id) => {
  const children = [];
  for (const { table, field } of referrersOf(parentTable, "parents")) {
    for (const row of await db.find(table, { [field]: id })) children.push({ table, row });
  }
  return children;
};

/**
 * Returns the feed updates for a draft's `changes`, as `{ audience, table, id, json }`. `json` is
 * the audience's view of the row, or null if the audience no longer sees it. When a row's
 * visibility changes, its children's does too, whether or not they changed.
 */
export const announcementsOf = async ({ base, draft, changes }) => {
  const announcements = [];
  const pending = new Map();
  const consider = (change) => {
    if (!(change.table in TABLES)) return;
    const key = `${change.table}/${change.id}`;
    if (!pending.has(key)) pending.set(key, change);
  };
  const reconsider = ({ table, row }) => consider({ table, id: row.id, before: row, after: row });
  changes.forEach(consider);

  // A Map's iterator also visits the entries added on the way.
  for (const change of pending.values()) {
    const { table, id, before, after } = change;
    const held = await holdersOf(base, table, before);
    const holding = await holdersOf(draft, table, after);
    const left = held.filter((audience) => !holding.includes(audience));
    for (const audience of left) announcements.push({ audience, table, id, json: null });
    for (const audience of holding) {
      const view = viewFor(audience, table, after);
      if (held.includes(audience) && isSameView(view, viewFor(audience, table, before))) continue;
      announcements.push({ audience, table, id, json: JSON.stringify(view) });
    }

    const moved = before && after && (left.length > 0 || held.length !== holding.length);
    if (moved) (await childrenOf(draft, table, id)).forEach(reconsider);
    if (before !== after) {
      (await GUEST_RULES[table]?.reveals?.(draft, after ?? before))?.forEach(reconsider);
    }
  }
  return announcements;
};
