import { viewFor } from "@tendbook/domain/access/visibility.js";
import { groupBy } from "@tendbook/domain/rules/lists.js";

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

const readPage = async (tx, head, { after, limit }) => {
  const where = { audience: head.id, position: { gt: after } };
  const entries = await tx.find("feedEntries", where, { order: "position", limit });
  const position = entries.length < limit ? head.position : entries.at(-1).position;
  const page = { cursor: `${position}.${head.mark}`, rows: {}, removed: {} };

  for (const [table, ofTable] of groupBy(entries, (entry) => entry.table)) {
    const idsWhere = (removed) =>
      ofTable.filter((one) => one.removed === removed).map((one) => one.rowId);
    const rows = await tx.find(table, { id: idsWhere(false) });
    page.rows[table] = rows.map((row) => viewFor(head.id, table, row));
    page.removed[table] = idsWhere(true);
  }
  return { page, size: entries.length };
};

/** One page of what is new to a device, across all that its user may see. */
export const readFeeds = async (tx, viewer, cursors) => {
  const feeds = {};
  let room = PAGE_ROWS;
  for (const head of await tx.find("feedHeads", { id: viewer.audiences })) {
    const after = readCursor(cursors[head.id]).position;
    if (after === head.position || room === 0) continue;
    const { page, size } = await readPage(tx, head, { after, limit: room });
    feeds[head.id] = page;
    room -= size;
  }
  const lost = Object.keys(cursors).filter((audience) => !viewer.audiences.includes(audience));
  return { feeds, lost, more: room === 0 };
};
