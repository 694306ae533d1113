import { getDestination } from "../access/disclosures.js";
import { insert } from "../commands/rows.js";
import { refused } from "../errors/refusal.js";
import { groupBy } from "../utils/lists.js";
import { ENTITIES } from "./registry.js";
import { filterRecords, selectFields } from "./selectRecords.js";

const createIdMapper = (records, { deriveId, targetIds }) => {
  const copiedKeys = new Set(
    Object.entries(records).flatMap(([table, rows]) => rows.map(({ id }) => `${table}/${id}`)),
  );
  return (table, id) =>
    targetIds[table] ?? (copiedKeys.has(`${table}/${id}`) ? deriveId(table, id) : null);
};

const mapRowIds = (table, row, mapId) => {
  const { fields, references } = ENTITIES[table];
  const copy = { ...row, id: mapId(table, row.id) };
  for (const [name, { mapIds }] of Object.entries(fields)) {
    if (references[name] && row[name] !== null) copy[name] = mapId(references[name], row[name]);
    if (mapIds && row[name]) copy[name] = mapIds(row[name], mapId);
  }
  return copy;
};

/** Returns the copy of one row, whose ids come from `mapId(table, id)`. See `buildCopies`. */
export const buildCopy = (table, original, mapId, options) => {
  const { recipient, scope } = options;
  const row = { id: original.id, ...selectFields(table, original, recipient, options) };
  // A literal that begins with a spread and adds a field gets a hidden class of its own for each row.
  const copy = { scope, ...mapRowIds(table, row, mapId) };
  const { override } = ENTITIES[table].policies[getDestination(recipient)];
  return Object.assign(copy, override?.(copy, options, { row }));
};

const checkIdsUnused = async (db, table, rows) => {
  const where = { id: rows.map(({ id }) => id) };
  if ((await db.find(table, where)).length || (await db.find("tombstones", where)).length) {
    throw refused("id_taken");
  }
};

/**
 * Returns the new rows that one copy makes of `records`, as `{ table, row }`. `options` also serve
 * as the context of the entities' policies.
 *
 * - `recipient`: the kind of copy, or one handover. `scope`: the scope of the new rows.
 * - `deriveId(table, id)`: the id of a copied row.
 * - `targetIds`: table → the id that every reference to that table gets, unless it is copied as
 *   null. Any other reference to a row that is not copied becomes null.
 */
export const buildCopies = async (db, records, options) => {
  const selected = filterRecords(records, getDestination(options.recipient), options);
  const mapId = createIdMapper(selected, options);
  const copies = [];
  for (const [table, rows] of Object.entries(selected)) {
    for (const row of rows) {
      copies.push({ table, row: buildCopy(table, row, mapId, options) });
      await db.yieldIfDue?.();
    }
  }
  return copies;
};

export const insertCopies = async (ctx, copies) => {
  for (const [table, tableCopies] of groupBy(copies, (copy) => copy.table)) {
    const rows = tableCopies.map(({ row }) => row);
    await checkIdsUnused(ctx.db, table, rows);
    for (const row of rows) {
      insert(ctx, table, row);
      await ctx.db.yieldIfDue?.();
    }
  }
};

export const copyRecords = async (ctx, records, options) =>
  insertCopies(ctx, await buildCopies(ctx.db, records, options));
