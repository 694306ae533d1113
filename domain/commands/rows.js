import { invalidField, refused } from "../errors/refusal.js";
import { MAX_PHOTOS } from "../records/household.js";
import { BLANK_ROWS, referrersOf, TABLES } from "../schema/registry.js";
import { later } from "../utils/dates.js";
import { unique } from "../utils/lists.js";

/** Returns a new row. Declared fields that `values` leaves out are null. */
export const createRow = (ctx, table, values) => {
  const row = { ...BLANK_ROWS[table] };
  for (const field in values) row[field] = values[field] ?? null;
  row.createdAt ??= ctx.now;
  return row;
};

export const insert = (ctx, table, values) => ctx.db.put(table, createRow(ctx, table, values));

/**
 * The row with an edit merged in, field by field. An editor who saw the current value wins;
 * otherwise the later edit does. The server keeps the times in `editedAt`.
 */
export const merged = (ctx, row, { id, ...changes }) => {
  const result = { ...row, editedAt: { ...row.editedAt } };
  for (const [field, value] of Object.entries(changes)) {
    const lastEdit = row.editedAt?.[field] ?? "";
    const wins = ctx.seen[field] === row[field] || ctx.now >= lastEdit;
    if (value === undefined || !wins) continue;
    result[field] = value;
    result.editedAt[field] = later(ctx.now, lastEdit);
  }
  return result;
};

/** Like `merged`, for `changes` computed from `row` itself, which therefore always win. */
export const overwrite = (ctx, row, changes) => merged({ ...ctx, seen: row }, row, changes);

export const edit = (ctx, table, row, changes) => ctx.db.put(table, merged(ctx, row, changes));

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

/** Removes rows for good, with all that belongs to them. Their ids can never be used again. */
export const purge = async (ctx, table, rows) => {
  const ids = rows.map(({ id }) => id);
  if (!ids.length) return;
  for (const id of ids) {
    ctx.db.remove(table, id);
    ctx.db.put("tombstones", { id });
  }
  for (const child of referrersOf(table, "parents")) {
    await purge(ctx, child.table, await ctx.db.find(child.table, { [child.field]: ids }));
  }
  for (const link of referrersOf(table, "links")) {
    const linking = await ctx.db.find(link.table, { [link.field]: ids });
    for (const row of linking) ctx.db.put(link.table, { ...row, [link.field]: null });
  }
};

/** Purges everything that a property, a business or a user owns. */
export const purgeScope = async (ctx, scope) => {
  for (const table of Object.keys(TABLES)) {
    await purge(ctx, table, await ctx.db.find(table, { scope }));
  }
};
