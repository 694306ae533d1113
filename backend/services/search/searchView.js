import { listPermittedScopes, loadVisible } from "@tendbook/domain/access/permissions.js";
import { visibleTo } from "@tendbook/domain/access/visibility.js";
import {
  buildSearchQueries,
  listSearchedFields,
  SOURCES,
} from "@tendbook/domain/features/search/sources.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { createRowSet } from "@tendbook/domain/store/rowSet.js";
import { unique } from "@tendbook/domain/utils/lists.js";
import { mapInSlices } from "../../utils/timeSlices.js";
import { guestRowIds, readAs } from "../records/lists.js";

/** `describeType` and `select` may read any field. A firm's largest tables have neither, and need few columns. */
const listColumns = (table) => {
  const { describeType, select, where = {} } = SOURCES[table];
  const fields = [...listSearchedFields(table), ...Object.keys(where), "itemId", "date"];
  const isNeeded = (field) => describeType || select || fields.includes(field);
  const columns = [...Object.keys(ENTITIES[table].fields), "createdAt"].filter(isNeeded);
  return ["id", "scope", ...unique(columns)];
};

const findOwnRows = ({ db, viewer }, table, where) =>
  db.find(
    table,
    { ...where, ...SOURCES[table].where, scope: listPermittedScopes(viewer, "readAll") },
    { columns: listColumns(table) },
  );

const findGuestViews = async (ctx, table, where) => {
  const { db, viewer } = ctx;
  const ids = await guestRowIds(ctx, table);
  const views = [];
  for (const row of ids.length ? await db.find(table, { id: ids, ...where }) : []) {
    views.push(await visibleTo(db, viewer, table, row));
  }
  return views.filter(Boolean);
};

/** Returns what `user` may see of the searched tables, or of those rows that belong to `itemId`. */
export const loadSearchView = (parts, user, itemId) =>
  readAs(parts, user, async (ctx) => {
    if (itemId) await loadVisible(ctx, "items", itemId);
    const view = createRowSet();
    for (const [table, where] of Object.entries(buildSearchQueries(itemId))) {
      // Own rows come last, so that a whole row replaces a guest's view of it.
      for (const findRows of [findGuestViews, findOwnRows]) {
        await mapInSlices(await findRows(ctx, table, where), (row) => view.set(table, row.id, row));
      }
    }
    return view;
  });
