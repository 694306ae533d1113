import { listPermittedScopes, loadVisible } from "@tendbook/domain/access/permissions.js";
import { loadViewer } from "@tendbook/domain/access/viewer.js";
import { visibleTo } from "@tendbook/domain/access/visibility.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { unique } from "@tendbook/domain/utils/lists.js";
import { readSnapshot } from "../../database/reader.js";

/** Runs `work({ db, viewer })` on one snapshot, with the rights that the user has in it. */
export const readAs = (parts, user, work) =>
  readSnapshot(parts.store, async (db) => work({ db, viewer: await loadViewer(db, user) }));

/** Other people's rows that are shown to the viewer. Their feeds say which those are. */
export const guestRowIds = async ({ db, viewer }, table) => {
  const scopes = listPermittedScopes(viewer, "readAll");
  const audience = [viewer.user.scope, ...viewer.audiences.filter((one) => !scopes.includes(one))];
  const where = { audience, table, json: { not: null } };
  const entries = await db.find("feedEntries", where, { columns: ["rowId"] });
  return entries.map(({ rowId }) => rowId);
};

/**
 * Up to `limit` rows that the viewer may see, in order of id, starting after the id `after`. With
 * `columns`, a row of which they see every field has only those.
 */
export const findVisible = async (ctx, table, where, { after, limit, columns } = {}) => {
  const { db, viewer } = ctx;
  const page = { order: "id", limit };
  const guestIds = (await guestRowIds(ctx, table)).filter((id) => !after || id > after);
  const owned = await db.find(
    table,
    {
      scope: listPermittedScopes(viewer, "readAll"),
      ...where,
      ...(after && { id: { gt: after } }),
    },
    { ...page, columns },
  );
  const shown = guestIds.length ? await db.find(table, { id: guestIds, ...where }, page) : [];
  const partialRows = new Map(columns && owned.map((row) => [row.id, row]));
  const views = [];
  for (const id of unique([...owned, ...shown].map((row) => row.id))
    .sort()
    .slice(0, limit)) {
    views.push(
      partialRows.get(id) ?? (await visibleTo(db, viewer, table, await db.get(table, id))),
    );
    await db.yieldIfDue?.();
  }
  return views.filter(Boolean);
};

/** An empty list under a parent that the user cannot see is a 403 or a 404, as the parent is. */
const checkParents = async (ctx, table, where) => {
  for (const [field, parent] of Object.entries(ENTITIES[table].parents)) {
    if (where[field]) await loadVisible(ctx, parent, where[field]);
  }
};

export const listRecords = (parts, user, table, { where, after, limit }) =>
  readAs(parts, user, async (ctx) => {
    const found = await findVisible(ctx, table, where, { after, limit: limit + 1 });
    if (!found.length) await checkParents(ctx, table, where);
    const rows = found.slice(0, limit);
    return { rows, next: found.length > limit ? rows.at(-1).id : null };
  });
