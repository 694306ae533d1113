import { markAuthoredValues } from "../access/disclosures.js";
import { isPermitted } from "../access/permissions.js";
import { invalidField, refused } from "../errors/refusal.js";
import { MAX_PHOTOS } from "../schema/fieldTypes.js";
import { ENTITIES, listReferrers, listTables } from "../schema/registry.js";
import { later } from "../utils/dates.js";
import { splitIntoBatches, unique } from "../utils/lists.js";
import { buildPrecision } from "../utils/precision.js";

/** Returns a new row. A declared field that `values` leaves out has its default, or is null. */
export const createRow = (ctx, table, values) => {
  const { fields, blankRow } = ENTITIES[table];
  const row = Object.assign({ ...blankRow }, values);
  for (const name in fields) row[name] ??= fields[name].default ?? null;
  row.createdAt ??= ctx.now;
  return row;
};

export const insert = (ctx, table, values) => ctx.db.put(table, createRow(ctx, table, values));

/**
 * The row with an edit merged in, field by field. An editor who saw the current value wins;
 * otherwise the later edit does. The server keeps the times in `editedAt`. A changed value is exact,
 * unless the edit also sets `precision`.
 */
export const mergeFields = (ctx, row, { id, ...changes }) => {
  const result = { ...row, editedAt: { ...row.editedAt } };
  for (const [field, value] of Object.entries(changes)) {
    const lastEdit = row.editedAt?.[field] ?? "";
    const wins = ctx.seen[field] === row[field] || ctx.now >= lastEdit;
    if (value === undefined || !wins) continue;
    result[field] = value;
    result.editedAt[field] = later(ctx.now, lastEdit);
    if (row.precision?.[field] && value !== row[field] && changes.precision === undefined) {
      result.precision = buildPrecision({ ...result.precision, [field]: null });
    }
  }
  return result;
};

/** Like `mergeFields`, for `changes` computed from `row` itself, which therefore always win. */
export const overwrite = (ctx, row, changes) => mergeFields({ ...ctx, seen: row }, row, changes);

export const edit = (ctx, table, row, changes) => ctx.db.put(table, mergeFields(ctx, row, changes));

/** Photos come and go one at a time, so two devices that each add one keep both. */
export const withPhoto = (row, mediaKey) => {
  const photoKeys = unique([...row.photoKeys, mediaKey]);
  if (photoKeys.length > MAX_PHOTOS) throw refused(`too_many:${MAX_PHOTOS}`);
  return { ...row, photoKeys };
};

export const withoutPhoto = (row, mediaKey) => ({
  ...row,
  photoKeys: row.photoKeys.filter((key) => key !== mediaKey),
});

/**
 * Checks an optional link, such as a warranty's document, against the parent that both must
 * share. A link to a row purged meanwhile becomes null, so that offline work is still kept.
 */
export const checkLink = async (ctx, { table, field, row, sharing }) => {
  if (!row[field]) return null;
  const linked = await ctx.db.get(table, row[field]);
  if (linked?.[sharing] === row[sharing]) return linked.id;
  if (await ctx.db.get("tombstones", row[field])) return null;
  throw invalidField(field, "not_found");
};

/** A query for more ids would hold the server's event loop. */
const ROWS_PER_PURGE = 1000;

const removeRows = async ({ db }, table, rows) => {
  for (const batch of splitIntoBatches(rows, ROWS_PER_PURGE)) {
    for (const { id } of batch) {
      db.remove(table, id);
      db.put("tombstones", { id });
    }
    await db.yieldIfDue?.();
  }
};

/** Purges the children of `rows` and clears the links to them, among the rows that match `where`. */
const releaseReferrers = async (ctx, table, rows, where) => {
  for (const batch of splitIntoBatches(rows, ROWS_PER_PURGE)) {
    const ids = batch.map(({ id }) => id);
    for (const child of listReferrers(table, "parents")) {
      await purge(
        ctx,
        child.table,
        await ctx.db.find(child.table, { [child.field]: ids, ...where }),
      );
    }
    for (const link of listReferrers(table, "links")) {
      const linking = await ctx.db.find(link.table, { [link.field]: ids, ...where });
      for (const row of linking) ctx.db.put(link.table, { ...row, [link.field]: null });
    }
  }
};

/** Removes rows for good, with all that belongs to them. Their ids can never be used again. */
export const purge = async (ctx, table, rows) => {
  await removeRows(ctx, table, rows);
  await releaseReferrers(ctx, table, rows);
};

/** Purges everything that a property, a business or a user owns. */
export const purgeScope = async (ctx, scope) => {
  for (const table of listTables()) {
    const rows = await ctx.db.find(table, { scope });
    await removeRows(ctx, table, rows);
    // The scope's own referrers go with their table. Here each would be read once for every parent.
    await releaseReferrers(ctx, table, rows, { scope: { not: scope } });
  }
};

/** Saves `row`. A member who sees only part of it will also see the values that they entered. */
export const putAsAuthor = async (ctx, table, row) => {
  const { db, viewer } = ctx;
  if (isPermitted(viewer, "readAll", row)) return db.put(table, row);
  const change = { table, before: await db.get(table, row.id), after: row };
  return db.put(table, markAuthoredValues(change, viewer.user.id));
};
