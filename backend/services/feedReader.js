import { groupBy } from "@tendbook/domain/rules/lists.js";
import { joinJsonArray, joinJsonObject } from "../utils/joinJson.js";

const PAGE_ROWS = 5000;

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
    removed[table] = tableEntries.filter((entry) => entry.removed).map(({ rowId }) => rowId);
  }
  return joinJsonObject({
    cursor: JSON.stringify(cursor),
    rows: joinJsonObject(rows),
    removed: JSON.stringify(removed),
  });
};

/**
 * Reads up to `PAGE_ROWS` changes after `cursors`, across all of the viewer's audiences. `pages`
 * maps each audience that has changes to its page, as JSON text.
 */
export const readFeeds = async (tx, viewer, cursors) => {
  const pages = {};
  let limit = PAGE_ROWS;
  for (const head of await tx.find("feedHeads", { id: viewer.audiences })) {
    const startPosition = readCursor(cursors[head.id]).position;
    if (startPosition === head.position || limit === 0) continue;
    const where = { audience: head.id, position: { gt: startPosition } };
    const entries = await tx.find("feedEntries", where, { order: "position", limit });
    const endPosition = entries.length < limit ? head.position : entries.at(-1).position;
    pages[head.id] = serializePage(`${endPosition}.${head.mark}`, entries);
    limit -= entries.length;
  }
  const lost = Object.keys(cursors).filter((audience) => !viewer.audiences.includes(audience));
  return { pages, lost, more: limit === 0 };
};
