import { groupBy } from "@tendbook/domain/utils/lists.js";
import { formatCursor, parseCursor } from "./cursors.js";
import { joinJsonArray, joinJsonObject } from "./joinJson.js";

export const PAGE_ROWS = 5000;
export const MAX_STREAMED_ROWS = 20;
const ENTRY_QUERY_OPTIONS = { columns: ["table", "rowId", "json"], order: "position" };

/** Serializes `{ cursor, rows, removed }`. The entries already hold their rows as JSON. */
const serializePage = (cursor, entries) => {
  const rows = {};
  const removed = {};
  for (const [table, tableEntries] of groupBy(entries, (entry) => entry.table)) {
    rows[table] = joinJsonArray(tableEntries.map(({ json }) => json).filter(Boolean));
    removed[table] = tableEntries.filter(({ json }) => json === null).map(({ rowId }) => rowId);
  }
  return joinJsonObject({
    cursor: JSON.stringify(cursor),
    rows: joinJsonObject(rows),
    removed: JSON.stringify(removed),
  });
};

/**
 * Reads the feed after `start` until it ends or `minCount` entries are read. Each query has
 * an upper bound: with only a LIMIT and stale statistics, PostgreSQL sorts the rest of the feed.
 */
const readEntries = async (tx, head, start, minCount) => {
  const entries = [];
  let endPosition = start.position;
  while (endPosition < head.position && entries.length < minCount) {
    // The device has never had the rows that were removed before its first sync began.
    const skipsRemovals = endPosition < start.horizon;
    const maxPosition = Math.min(head.position, skipsRemovals ? start.horizon : Infinity);
    const position = { gt: endPosition, lte: Math.min(endPosition + PAGE_ROWS, maxPosition) };
    const where = { audience: head.id, position, ...(skipsRemovals && { json: { not: null } }) };
    entries.push(...(await tx.find("feedEntries", where, ENTRY_QUERY_OPTIONS)));
    endPosition = position.lte;
  }
  return { entries, endPosition };
};

/**
 * Reads about `PAGE_ROWS` changes after `cursors`, across the `heads` of the viewer's feeds. `pages`
 * maps each audience that has changes to its page, as JSON text.
 */
export const readFeeds = async (tx, viewer, { heads, cursors }) => {
  const pages = {};
  let remainingCount = PAGE_ROWS;
  for (const head of heads) {
    const cursor = cursors[head.id];
    const start = cursor ? parseCursor(cursor) : { position: 0, horizon: head.position };
    if (start.position === head.position || remainingCount <= 0) continue;
    const { entries, endPosition } = await readEntries(tx, head, start, remainingCount);
    const endCursor = formatCursor({ ...start, position: endPosition, mark: head.mark });
    pages[head.id] = serializePage(endCursor, entries);
    remainingCount -= entries.length;
  }
  const lost = Object.keys(cursors).filter((audience) => !viewer.audiences.includes(audience));
  return { pages, lost, more: remainingCount <= 0 };
};

/** Returns the page of one commit's `advance` as JSON text, or null if it is large or outdated. */
export const readAdvance = async (store, { audience, previousCursor = "0", cursor }) => {
  const position = { gt: parseCursor(previousCursor).position, lte: parseCursor(cursor).position };
  const rowCount = position.lte - position.gt;
  if (rowCount > MAX_STREAMED_ROWS) return null;
  const entries = await store.read((tx) =>
    tx.find("feedEntries", { audience, position }, ENTRY_QUERY_OPTIONS),
  );
  // A later commit moves the entry of each row that it changes.
  return entries.length === rowCount ? serializePage(cursor, entries) : null;
};
