import { randomBytes } from "node:crypto";
import { matcher } from "@tendbook/domain/store/where.js";
import { unique } from "@tendbook/domain/utils/lists.js";

export const getEntryId = ({ audience, table, id }) => `${audience}/${table}/${id}`;

const createMark = () => randomBytes(9).toString("base64url");

/**
 * Numbers updates within their audience's feed. The caller holds each audience's lock, so
 * positions commit in order and a reader can never step over one. A feed keeps one entry a row.
 */
export const createFeedWriter = (tx, { db, prefetch }) => {
  const positions = new Map();
  let writtenEntries = [];

  const loadPositions = async (audiences) => {
    const newAudiences = unique(audiences).filter((audience) => !positions.has(audience));
    await prefetch("feedHeads", newAudiences);
    for (const audience of newAudiences) {
      const head = await db.get("feedHeads", audience);
      positions.set(audience, head?.position ?? 0);
    }
  };

  const createEntry = (update) => {
    const { audience, table, id: rowId, json } = update;
    const position = positions.get(audience) + 1;
    positions.set(audience, position);
    return { id: getEntryId(update), audience, position, table, rowId, json };
  };

  const append = async (updates) => {
    await loadPositions(updates.map(({ audience }) => audience));
    const entries = updates.map(createEntry);
    await tx.put("feedEntries", entries);
    writtenEntries = writtenEntries.concat(entries);
  };

  const saveHeads = async (changedAt) => {
    const heads = [...positions].map(([id, position]) =>
      db.put("feedHeads", { id, position, changedAt, mark: createMark() }),
    );
    const marks = heads.map(({ id, mark }) => ({ id: mark, audience: id }));
    await tx.put("feedHeads", heads);
    await tx.insert("feedMarks", marks);
    positions.clear();
  };

  /** Finds a `position` range of one feed, without a query if this writer filled the range. */
  const findEntries = (where, options) => {
    const entries = writtenEntries.filter(matcher(where));
    // Of two entries for one row, the table holds only the later.
    const rowCount = unique(entries.map(({ rowId }) => rowId)).length;
    const isComplete = rowCount === where.position.lte - where.position.gt;
    return isComplete ? entries : tx.find("feedEntries", where, options);
  };

  return { append, saveHeads, findEntries };
};
