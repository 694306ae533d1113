import { listPermittedScopes } from "../../../access/permissions.js";
import { derivedId } from "../../../utils/ids.js";
import { groupBy, sortedBy } from "../../../utils/lists.js";
import { trashCutoff } from "../../trash/retention.js";
import { withIds } from "./ids.js";
import { keyOf, pairByLikeness, pairByNotes } from "./likeness.js";
import { pairByCorrection } from "./nearMatches.js";
import { loadParts } from "./parts.js";

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

/** The place's records by id, each with its parts. */
const loadSaved = async (db, { type, place, loadRows }, placeId, entries) => {
  const rows = await (loadRows?.(db, placeId) ?? db.find(type.table, { [place.field]: placeId }));
  const records = entries.map(({ record }) => record);
  return byId(await loadParts(db, type, rows, records));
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
  if (!entries.length || !place.saved.size) return;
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
const findElsewhere = async ({ db, viewer }, table, entries, saved) => {
  const ids = entries.flatMap(({ exportedId }) => exportedId ?? []);
  const others = ids.filter((id) => !saved.has(id));
  if (others.length === ids.length) return new Map();
  return byId(await db.find(table, { id: others, scope: listPermittedScopes(viewer, "edit") }));
};

/** Sets `saved` on each entry that shares a key, such as a serial, with exactly one of `rows`. */
const matchByKey = (entries, rows, getKey) => {
  const rowsByKey = groupBy(rows, getKey);
  for (const [key, group] of groupBy(entries, ({ record }) => getKey(record))) {
    const matches = (key && rowsByKey.get(key)) || [];
    const liveMatches = matches.filter(({ deletedAt }) => !deletedAt);
    const candidates = liveMatches.length ? liveMatches : matches;
    if (group.length === 1 && candidates.length === 1) [group[0].saved] = candidates;
  }
};

/** Matches the entries that no id has matched with the `unclaimed` records, the surest first. */
const matchByContent = (entries, place, { unclaimed, isExpired }) => {
  const listOpenEntries = () => {
    for (const { saved } of entries) unclaimed.delete(saved?.id);
    return entries.filter(({ saved, isElsewhere }) => !saved && !isElsewhere);
  };
  const listFreeRows = () => [...unclaimed.values()].filter(({ id }) => !isExpired(id));
  for (const getKey of place.kind.type.matchKeys) {
    matchByKey(listOpenEntries(), listFreeRows(), getKey);
  }
  pairEntries(listOpenEntries(), place, {
    pair: pairByLikeness,
    isFree: (id) => unclaimed.has(id),
  });

  const open = listOpenEntries().filter(({ wasPurged }) => !wasPurged);
  const isSameSheet = open.length <= entries.length / 2;
  const numbered = new Set(open.filter(({ isNumbered }) => isNumbered).map(({ record }) => record));
  const pairs = pairByCorrection(
    open.filter(({ tag }) => !tag).map(({ record }) => record),
    listFreeRows().filter(({ deletedAt }) => !deletedAt),
    place.kind,
    (record) => isSameSheet || numbered.has(record),
  );
  for (const entry of open) entry.saved = pairs.get(entry.record);
};

/**
 * Says what became of each entry's earlier import, if it had one: the record is `saved` here
 * (perhaps in the trash), `isElsewhere` in the user's records, or `wasPurged`.
 */
export const matchEntries = async (ctx, kind, placeId, given) => {
  const unclaimed = await loadSaved(ctx.db, kind, placeId, given);
  const entries = given.map(({ row, id, formerId, exportedId, tag, isNumbered, record }) => ({
    id: unclaimed.has(formerId) ? formerId : id,
    row,
    exportedId,
    tag,
    isNumbered,
    record,
  }));
  const elsewhere = await findElsewhere(ctx, kind.type.table, entries, unclaimed);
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

  if (unclaimed.size) matchByContent(entries, place, { unclaimed, isExpired });
  return entries;
};
