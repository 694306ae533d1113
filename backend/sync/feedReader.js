import { groupBy } from "@tendbook/domain/utils/lists.js";
import { joinJsonArray, joinJsonObject } from "./joinJson.js";

const PAGE_ROWS = 5000;
const ENTRY_QUERY_OPTIONS = { columns: ["table", "rowId", "json"], order: "position" };

// A cursor is "position.mark". The mark is random for each commit, so a database restored from
// a backup does not know the marks that were handed out after it.
const readCursor = (cursor = "0") => {
  const [position, mark] = cursor.split(".");
  return { position: Number(position), mark };
};

export const knowsCursors = async (tx, viewer, cursors) => {
  const held = viewer.audiences.filter((audience) => cursors[audience]);
  const marks = held.map((audience) => readCursor(cursors[audience]).mark);
  return (await tx.find("feedMarks", { id: marks })).length === marks.length;
};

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
 * Reads the feed after `startPosition` until it ends or `minCount` entries are read. Each query has
 * an upper bound: with only a LIMIT and stale statistics, PostgreSQL sorts the rest of the feed.
 */
const readEntries = async (tx, head, startPosition, minCount) => {
  const entries = [];
  let endPosition = startPosition;
  while (endPosition < head.position && entries.length < minCount) {
    const position = { gt: endPosition, lte: Math.min(endPosition + PAGE_ROWS, head.position) };
    const where = { audience: head.id, position };
    entries.push(...(await tx.find("feedEntries", where, ENTRY_QUERY_OPTIONS)));
    endPosition = position.lte;
  }
  return { entries, endPosition };
};

/**
 * Reads about `PAGE_ROWS` changes after `cursors`, across all of the viewer's audiences. `pages`
 * maps each audience that has changes to its page, as JSON text.
 */
export const readFeeds = async (tx, viewer, cursors) => {
  const pages = {};
  let remainingCount = PAGE_ROWS;
  for (const head of await tx.find("feedHeads", { id: viewer.audiences })) {
    const startPosition = readCursor(cursors[head.id]).position;
    if (startPosition === head.position || remainingCount <= 0) continue;
    const { entries, endPosition } = await readEntries(tx, head, startPosition, remainingCount);
    pages[head.id] = serializePage(`${endPosition}.${head.mark}`, entries);
    remainingCount -= entries.length;
  }
  const lost = Object.keys(cursors).filter((audience) => !viewer.audiences.includes(audience));
  return { pages, lost, more: remainingCount <= 0 };
};
