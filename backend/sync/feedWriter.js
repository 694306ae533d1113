import { randomBytes } from "node:crypto";
import { unique } from "@tendbook/domain/utils/lists.js";
import { formatCursor } from "./cursors.js";

export const getEntryId = ({ audience, table, id }) => `${audience}/${table}/${id}`;

const createMark = () => randomBytes(9).toString("base64url");

/**
 * Numbers `updates` within their audience's feed. The caller holds each audience's lock, so
 * positions commit in order and a reader can never step over one. A feed keeps one entry a row.
 * Returns each feed's advance, as `{ audience, previousCursor, cursor }`.
 */
export const appendToFeeds = async (tx, updates, changedAt) => {
  if (!updates.length) return [];
  const oldHeads = await tx.find("feedHeads", {
    id: unique(updates.map(({ audience }) => audience)),
  });
  const positions = new Map(oldHeads.map(({ id, position }) => [id, position]));
  const entries = [];
  for (const update of updates) {
    const { audience, table, id: rowId, json } = update;
    const position = (positions.get(audience) ?? 0) + 1;
    positions.set(audience, position);
    entries.push({ id: getEntryId(update), audience, position, table, rowId, json });
  }
  const heads = [...positions].map(([id, position]) => ({
    id,
    position,
    changedAt,
    mark: createMark(),
  }));
  const oldMarks = oldHeads.map(({ id, mark }) => ({
    id: mark,
    audience: id,
    replacedAt: changedAt,
  }));
  await Promise.all([
    tx.put("feedEntries", entries),
    tx.put("feedHeads", heads),
    tx.put("feedMarks", oldMarks),
  ]);

  const previousCursors = new Map(oldHeads.map((head) => [head.id, formatCursor(head)]));
  return heads.map((head) => ({
    audience: head.id,
    previousCursor: previousCursors.get(head.id),
    cursor: formatCursor(head),
  }));
};
