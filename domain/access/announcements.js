import { referrersOf, TABLES } from "../tables/index.js";
import { audiencesOf, GUEST_RULES, viewFor } from "./visibility.js";

/** The audiences whose devices hold a row. */
const holdersOf = async (db, table, row) =>
  !row || (await TABLES[table].archived?.(db, row)) ? [] : audiencesOf(db, table, row);

const looksChanged = (audience, { table, before, after }) =>
  JSON.stringify(viewFor(audience, table, before)) !==
  JSON.stringify(viewFor(audience, table, after));

const childrenOf = async (db, parentTable, id) => {
  const children = [];
  for (const { table, field } of referrersOf(parentTable, "parents")) {
    for (const row of await db.find(table, { [field]: id })) children.push({ table, row });
  }
  return children;
};

/**
 * Who must hear of a draft's changes, as `{ audience, table, id, removed }`. A row that appears
 * to an audience or vanishes from it takes its children along, changed or not.
 */
export const announcementsOf = async ({ base, draft, changes }) => {
  const announcements = [];
  const pending = new Map();
  const consider = (change) => {
    const key = `${change.table}/${change.id}`;
    if (change.table in TABLES && !pending.has(key)) pending.set(key, change);
  };
  const reconsider = ({ table, row }) => consider({ table, id: row.id, before: row, after: row });
  changes.forEach(consider);

  // A Map's iterator also visits the entries added on the way.
  for (const change of pending.values()) {
    const { table, id, before, after } = change;
    const held = await holdersOf(base, table, before);
    const holding = await holdersOf(draft, table, after);
    const left = held.filter((audience) => !holding.includes(audience));
    const told = holding.filter((one) => !held.includes(one) || looksChanged(one, change));
    for (const audience of left) announcements.push({ audience, table, id, removed: true });
    for (const audience of told) announcements.push({ audience, table, id, removed: false });

    const moved = before && after && (left.length > 0 || held.length !== holding.length);
    if (moved) (await childrenOf(draft, table, id)).forEach(reconsider);
    if (before !== after) {
      (await GUEST_RULES[table]?.reveals?.(draft, after ?? before))?.forEach(reconsider);
    }
  }
  return announcements;
};
