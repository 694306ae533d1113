import { z } from "zod";
import { loadPermitted } from "../../../access/permissions.js";
import { defineCommand, defineUpdateCommand } from "../../../commands/define.js";
import { insert, purge } from "../../../commands/rows.js";
import { id } from "../../../schema/fieldRules.js";
import { afterRecordChange } from "../../equipment/commands/recordEffects.js";
import { pickParent } from "../../equipment/recordParent.js";
import { RECORD_TABLES } from "../../equipment/recordTables.js";
import { resolveOutgoingLinks, restoreIncomingLinks } from "./links.js";
import { takeFromTrash } from "./trashRecord.js";

const TABLE = "trashedRecords";

const findRecordTable = async (db, recordId) => {
  for (const table of RECORD_TABLES) if (await db.get(table, recordId)) return table;
  return null;
};

const reinsertRecord = async (ctx, trashed) => {
  const { db } = ctx;
  const { table, referrers } = trashed;
  const row = { ...takeFromTrash(ctx, trashed), ...pickParent(trashed) };
  const record = insert(ctx, table, await resolveOutgoingLinks(db, table, row));
  await restoreIncomingLinks(db, referrers, record);
  await afterRecordChange(ctx, table, { before: null, after: record });
};

/** Puts a trashed record back on its parent. It does nothing to one that is back already. */
export const restoreRecord = defineCommand({
  table: TABLE,
  capability: "delete",
  input: z.object({ id }),
  copiesFiles: true,
  run: async (ctx, input) => {
    const table = (await findRecordTable(ctx.db, input.id)) ?? TABLE;
    const row = await loadPermitted(ctx, table, input.id);
    if (table !== TABLE) return;
    await reinsertRecord(ctx, row);
  },
});

export const purgeRecord = defineUpdateCommand({
  table: TABLE,
  capability: "administer",
  run: (ctx, row) => purge(ctx, TABLE, [row]),
});
