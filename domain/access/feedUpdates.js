import { ENTITIES, listReferrers } from "../schema/registry.js";
import { findGuests, findTenancyRows } from "./guests.js";
import { buildFullView, buildGuestView } from "./visibility.js";

/** Maps each audience whose devices hold `row` to its view of the row. */
export const buildViews = async (db, table, row, onlyTenancies) => {
  const views = new Map();
  if (!row || (await ENTITIES[table].isArchived?.(db, row))) return views;
  for (const guest of await findGuests(db, table, row, onlyTenancies)) {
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

const toUnchanged = (records = {}) =>
  Object.entries(records).flatMap(([table, rows]) =>
    rows.map((row) => ({ table, id: row.id, before: row, after: row })),
  );

/** Returns one row's feed `updates`, and whether the set of its audiences has changed. */
const compareViews = ({ table, id }, oldViews, newViews) => {
  const audiences = new Set([...oldViews.keys(), ...newViews.keys()]);
  const updates = [];
  for (const audience of audiences) {
    const view = newViews.get(audience);
    if (isSameView(view, oldViews.get(audience))) continue;
    updates.push({ audience, table, id, json: view ? JSON.stringify(view) : null });
  }
  return { updates, hasOtherAudiences: audiences.size > Math.min(oldViews.size, newViews.size) };
};

/**
 * Adds to `updatesByRow` those of `changes` that it lacks, and the rows that they affect: when a
 * row's audiences change, so may its children's. `tenancies` limits the tenants that are compared.
 */
const collectUpdates = async ({ base, draft, updatesByRow }, changes, tenancies) => {
  // An array's iterator also visits the entries added on the way.
  const batches = [changes];
  for (const batch of batches) {
    for (const change of batch) {
      const { table, id, before, after } = change;
      const key = `${table}/${id}`;
      if (!(table in ENTITIES) || updatesByRow.has(key)) continue;
      await draft.yieldIfDue?.();
      const { updates, hasOtherAudiences } = compareViews(
        change,
        await buildViews(base, table, before, tenancies?.before),
        await buildViews(draft, table, after, tenancies?.after),
      );
      updatesByRow.set(key, updates);
      // Of a property's children, `findTenancyRows` has already picked those that matter.
      const hasListedChildren = tenancies && table === "properties";
      if (before && after && hasOtherAudiences && !hasListedChildren) {
        batches.push(toUnchanged(await findChildren(draft, table, id)));
      }
      if (before !== after && ENTITIES[table].findDependents) {
        batches.push(toUnchanged(await ENTITIES[table].findDependents(draft, after ?? before)));
      }
    }
  }
};

/** Returns the changed tenancies that are open on one `side`: "before" or "after". */
const listOpenTenancies = (changes, side) =>
  changes
    .filter((change) => change.table === "tenancies" && change[side] && !change[side].endDate)
    .map((change) => change[side]);

/**
 * Returns the feed updates for a draft's `changes`, as `{ audience, table, id, json }`. `json` is
 * the audience's view of the row, or null if the audience no longer sees it.
 */
export const listFeedUpdates = async ({ base, draft, changes }) => {
  const context = { base, draft, updatesByRow: new Map() };
  await collectUpdates(context, changes);

  // Any other row can have changed only for a changed tenancy, so its neighbours cost nothing.
  const [before, after] = ["before", "after"].map((side) => listOpenTenancies(changes, side));
  if (before.length || after.length) {
    const records = await findTenancyRows(draft, [...before, ...after]);
    await collectUpdates(context, toUnchanged(records), { before, after });
  }
  return [...context.updatesByRow.values()].flat();
};
