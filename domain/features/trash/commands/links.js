import { ENTITIES } from "../../../schema/registry.js";
import { hasSameParent } from "../../equipment/recordParent.js";
import { canLinkToRecord, RECORD_TABLES } from "../../equipment/recordTables.js";

// Whichever end of a link is in the trash remembers it, so that any order of restores brings it back.

/** Makes the `field` of `row` name `targetId` once that is restored, if it is in the trash. */
export const deferLink = async (db, { table, field, row }, targetId) => {
  const target = await db.get("trashedRecords", targetId);
  if (!target || !canLinkToRecord(table, row, target)) return;
  const referrers = [...target.referrers, { table, field, id: row.id }];
  db.put("trashedRecords", { ...target, referrers });
};

/** Returns a restored `row` without its links to what has been deleted or moved meanwhile. */
export const resolveOutgoingLinks = async (db, table, row) => {
  const resolved = { ...row };
  for (const [field, targetTable] of Object.entries(ENTITIES[table].links)) {
    const target = await db.get(targetTable, row[field]);
    const hasMoved = target && RECORD_TABLES.includes(targetTable) && !hasSameParent(target, row);
    if (!target) await deferLink(db, { table, field, row }, row[field]);
    if (!target || hasMoved) resolved[field] = null;
  }
  return resolved;
};

/** Points `referrers` at the restored `record` again, unless they have another link by now. */
export const restoreIncomingLinks = async (db, referrers, record) => {
  for (const { table, field, id } of referrers) {
    const row = await db.get(table, id);
    if (row && !row[field] && canLinkToRecord(table, row, record)) {
      db.put(table, { ...row, [field]: record.id });
    }
    const trashed = row ? null : await db.get("trashedRecords", id);
    if (trashed && hasSameParent(trashed, record) && !trashed.values[field]) {
      db.put("trashedRecords", { ...trashed, values: { ...trashed.values, [field]: record.id } });
    }
  }
};
