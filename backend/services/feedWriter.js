import { randomBytes } from "node:crypto";
import { groupBy } from "@tendbook/domain/rules/lists.js";

/**
 * Numbers announcements within their audience's feed. The caller holds each audience's lock, so
 * positions commit in order and a reader can never step over one. A feed keeps one entry a row.
 */
export const appendToFeeds = async (tx, announcements, changedAt) => {
  if (!announcements.length) return;
  const byAudience = groupBy(announcements, ({ audience }) => audience);
  const oldHeads = await tx.find("feedHeads", { id: [...byAudience.keys()] });
  const positions = new Map(oldHeads.map(({ id, position }) => [id, position]));
  const entries = [];
  const heads = [];

  for (const [audience, news] of byAudience) {
    let position = positions.get(audience) ?? 0;
    for (const { table, id: rowId, json } of news) {
      position += 1;
      entries.push({
        id: `${audience}/${table}/${rowId}`,
        audience,
        position,
        table,
        rowId,
        json,
      });
    }
    heads.push({ id: audience, position, changedAt, mark: randomBytes(9).toString("base64url") });
  }

  const marks = heads.map(({ id, mark }) => ({ id: mark, audience: id }));
  await tx.put("feedEntries", entries);
  await tx.put("feedHeads", heads);
  await tx.put("feedMarks", marks);
};
