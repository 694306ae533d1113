import { ENTITIES, listReferrers } from "../schema/registry.js";
import { findGuests } from "./guests.js";
import { buildFullView, buildGuestView } from "./visibility.js";

/** Maps each audience whose devices hold `row` to its view of the row. */
export const buildViews = async (db, table, row) => {
  const views = new Map();
  if (!row || (await ENTITIES[table].isArchived?.(db, row))) return views;
  for (const guest of await findGuests(db, table, row)) {
    views.set(guest.audience, buildGuestView(table, row, guest));
  }
  return views.set(row.scope, buildFullView(table, row));
};

const isSameValue = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b);

const isSameView = (a = {}, b = {}) => {
  const names = Object.keys(a);
  return (
    names.length === Object.keys(b).length && names.every((name) => isSameValue(a[name], b[name]))
  );
};

const findChildren = async (db, parentTable, id) => {
  const children = {};
  for (const { table, field } of listReferrers(parentTable, "parents")) {
    children[table] = (children[table] ?? []).concat(await db.find(table, { [field]: id }));
  }
  return children;
};

/**
 * Returns the feed updates for a draft's `changes`, as `{ audience, table, id, json }`. `json` is
 * the audience's view of the row, or null if the audience no longer sees it. When a row's
 * audiences change, so may its children's, whether or not they changed.
 */
export const listFeedUpdates = async ({ base, draft, changes }) => {
  const updates = [];
  const queue = new Map();
  const enqueue = (change) => {
    const key = `${change.table}/${change.id}`;
    if (change.table in ENTITIES && !queue.has(key)) queue.set(key, change);
  };
  const enqueueUnchanged = (records = {}) => {
    for (const [table, rows] of Object.entries(records)) {
      for (const row of rows) enqueue({ table, id: row.id, before: row, after: row });
    }
  };
  changes.forEach(enqueue);

  // A Map's iterator also visits the entries added on the way.
  for (const { table, id, before, after } of queue.values()) {
    const oldViews = await buildViews(base, table, before);
    const newViews = await buildViews(draft, table, after);
    const audiences = new Set([...oldViews.keys(), ...newViews.keys()]);
    for (const audience of audiences) {
      const view = newViews.get(audience);
      if (isSameView(view, oldViews.get(audience))) continue;
      updates.push({ audience, table, id, json: view ? JSON.stringify(view) : null });
    }
    const hasOtherAudiences = audiences.size > Math.min(oldViews.size, newViews.size);
    if (before && after && hasOtherAudiences) {
      enqueueUnchanged(await findChildren(draft, table, id));
    }
    if (before !== after) {
      enqueueUnchanged(await ENTITIES[table].findDependents?.(draft, after ?? before));
    }
  }
  return updates;
};
