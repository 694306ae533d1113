import { derivedId } from "../rules/ids.js";
import { groupBy, sortedBy } from "../rules/lists.js";
import { trashCutoff } from "../rules/trash.js";
import { keyOf, pairByLikeness } from "./likeness.js";

/**
 * Gives each entry the `id` that it gets in a place, every time that it is imported there: from
 * its exported id or tag, or else from its content, and from how many like rows came before it.
 */
export const withIds = (entries, kind, placeId) => {
  const counts = new Map();
  return entries.map((entry) => {
    const { exportedId, tag, record } = entry;
    const key = exportedId ?? keyOf(tag ? { tag, name: record.name } : kind.likenesses(record)[0]);
    counts.set(key, (counts.get(key) ?? 0) + 1);
    return { ...entry, id: derivedId("import", placeId, key, counts.get(key)) };
  });
};

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

/** The place's records by id, each with its parts. */
const loadSaved = async (db, { table, place, part }, placeId) => {
  const rows = await db.find(table, { [place.field]: placeId });
  const parts = await db.find(part.table, { [part.field]: rows.map(({ id }) => id) });
  const partsOf = groupBy(parts, (one) => one[part.field]);
  return byId(rows.map((row) => ({ ...row, [part.table]: partsOf.get(row.id) ?? [] })));
};

/** The id of a record that is gone for good can never be used again, so its row takes the next. */
const passSpentIds = async (db, entries, isExpired) => {
  for (let open = entries; open.length;) {
    const purged = byId(await db.find("tombstones", { id: open.map(({ id }) => id) }));
    open = open.filter(({ id }) => purged.has(id) || isExpired(id));
    for (const entry of open) Object.assign(entry, { id: derivedId(entry.id), wasPurged: true });
  }
};

/**
 * An export lists the records of all its owner's places. Read back into one of them, it must not
 * copy the others' records there.
 */
const findElsewhere = async ({ db, viewer }, { table }, entries, saved) => {
  const ids = entries.flatMap(({ exportedId }) => exportedId ?? []);
  const others = ids.filter((id) => !saved.has(id));
  if (others.length === ids.length) return new Map();
  return byId(await db.find(table, { id: others, scope: viewer.scopes }));
};

/**
 * Says what became of each entry's earlier import, if it had one: the record is `saved` here
 * (perhaps in the trash), `isElsewhere` in the user's records, or `wasPurged`.
 */
export const matchEntries = async (ctx, kind, placeId, given) => {
  const entries = given.map((entry) => ({ ...entry }));
  const unclaimed = await loadSaved(ctx.db, kind, placeId);
  const elsewhere = await findElsewhere(ctx, kind, entries, unclaimed);
  const cutoff = trashCutoff(ctx.now);
  const isExpired = (id) => (unclaimed.get(id)?.deletedAt ?? cutoff) < cutoff;
  await passSpentIds(ctx.db, entries, isExpired);

  // A copied row repeats its original's exported id, which goes to the one that kept the name.
  const isRenamed = ({ exportedId, record }) => unclaimed.get(exportedId)?.name !== record.name;
  for (const entry of sortedBy(entries, isRenamed)) {
    const id = [entry.exportedId, entry.id].find((one) => unclaimed.has(one) && !isExpired(one));
    entry.saved = unclaimed.get(id);
    entry.isElsewhere = !unclaimed.delete(id) && elsewhere.delete(entry.exportedId);
  }

  const open = entries.filter(({ saved, isElsewhere }) => !saved && !isElsewhere);
  const live = [...unclaimed.values()].filter((row) => !row.deletedAt && !row.retiredDate);
  const records = open.map(({ record }) => record);
  const pairs = pairByLikeness(records, live, kind);
  for (const entry of open) entry.saved = pairs.get(entry.record);
  return entries;
};
