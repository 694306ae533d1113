import { listPermittedScopes } from "../../access/permissions.js";
import { derivedId } from "../../utils/ids.js";
import { groupBy, sortedBy } from "../../utils/lists.js";
import { trashCutoff } from "../trash/retention.js";
import { keyOf, pairByLikeness, pairByNotes } from "./likeness.js";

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

/** Records of one import share a `createdAt`, so the order of like rows comes from their ids. */
const sortByImportOrder = (rows, { kind, placeId }) => {
  const entries = rows.map((record) => ({ record }));
  const positions = new Map(withIds(entries, kind, placeId).map(({ id }, index) => [id, index]));
  const inSheetOrder = sortedBy(rows, ({ id }) => positions.get(id) ?? Infinity);
  return sortedBy(inSheetOrder, ({ createdAt }) => createdAt);
};

const getNameKey = ({ name }) => keyOf({ name });

/** Sets each entry's `saved` to what `pair` finds among the live records whose id `isFree`. */
const pairEntries = (entries, place, { pair, isFree }) => {
  const records = entries.map(({ record }) => record);
  // Sorting hashes each record, so only those that could match are sorted.
  const names = new Set(records.map(getNameKey));
  const rows = [...place.saved.values()].filter((row) => names.has(getNameKey(row)));
  const candidates = sortByImportOrder(rows, place).filter(
    (row) => isFree(row.id) && !row.deletedAt && !row.retiredDate,
  );
  const pairs = pair(records, candidates, place.kind);
  for (const entry of entries) entry.saved = pairs.get(entry.record);
};

/**
 * Like rows swap ids when one is moved or gains a value, so equal notes outrank an id that derives
 * from content. Sets `saved` on the entries that are matched this way.
 */
const matchByNotes = (entries, place, elsewhere) => {
  const { saved } = place;
  const isIdentified = ({ id, exportedId, tag, record }) => {
    if (saved.has(exportedId) || elsewhere.has(exportedId)) return true;
    return saved.has(id) && (exportedId || tag || saved.get(id).notes === record.notes);
  };
  const reservedIds = new Set(
    entries.filter(isIdentified).flatMap(({ id, exportedId }) => [id, exportedId]),
  );
  const open = entries.filter((entry) => entry.record.notes && !isIdentified(entry));
  pairEntries(open, place, { pair: pairByNotes, isFree: (id) => !reservedIds.has(id) });
};

/**
 * A row takes the next id if its own is gone for good. If another row has claimed the record with
 * its id, it takes that row's id from `vacatedIds`.
 */
const passSpentIds = async (db, entries, { isExpired, vacatedIds }) => {
  for (let open = entries; open.length;) {
    const purged = byId(await db.find("tombstones", { id: open.map(({ id }) => id) }));
    open = open.filter(({ id }) => purged.has(id) || isExpired(id) || vacatedIds.has(id));
    for (const entry of open) {
      entry.wasPurged ||= !vacatedIds.has(entry.id);
      entry.id = vacatedIds.get(entry.id) ?? derivedId(entry.id);
    }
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
  return byId(await db.find(table, { id: others, scope: listPermittedScopes(viewer, "edit") }));
};

/**
 * Says what became of each entry's earlier import, if it had one: the record is `saved` here
 * (perhaps in the trash), `isElsewhere` in the user's records, or `wasPurged`.
 */
export const matchEntries = async (ctx, kind, placeId, given) => {
  const entries = given.map((entry) => ({ ...entry }));
  const unclaimed = await loadSaved(ctx.db, kind, placeId);
  const elsewhere = await findElsewhere(ctx, kind, entries, unclaimed);
  const place = { kind, placeId, saved: new Map(unclaimed) };
  matchByNotes(entries, place, elsewhere);
  const matched = entries.filter(({ saved }) => saved);
  const vacatedIds = new Map(matched.map(({ saved, id }) => [saved.id, id]));
  for (const id of vacatedIds.keys()) unclaimed.delete(id);

  const unmatched = entries.filter(({ saved }) => !saved);
  const cutoff = trashCutoff(ctx.now);
  const isExpired = (id) => (unclaimed.get(id)?.deletedAt ?? cutoff) < cutoff;
  await passSpentIds(ctx.db, unmatched, { isExpired, vacatedIds });

  // A copied row repeats its original's exported id, which goes to the one that kept the name.
  const isRenamed = ({ exportedId, record }) => unclaimed.get(exportedId)?.name !== record.name;
  for (const entry of sortedBy(unmatched, isRenamed)) {
    const id = [entry.exportedId, entry.id].find((one) => unclaimed.has(one) && !isExpired(one));
    entry.saved = unclaimed.get(id);
    entry.isElsewhere = !unclaimed.delete(id) && elsewhere.delete(entry.exportedId);
  }

  const open = entries.filter(({ saved, isElsewhere }) => !saved && !isElsewhere);
  pairEntries(open, place, { pair: pairByLikeness, isFree: (id) => unclaimed.has(id) });
  return entries;
};
