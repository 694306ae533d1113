import { listFiles } from "../../../schema/files.js";

/** Applies `changes` to the record `id` if it is in the trash, so that it is restored up to date. */
export const amendTrashedRecord = async ({ db }, id, changes) => {
  const trashed = await db.get("trashedRecords", id);
  if (!trashed) return;
  const values = { ...trashed.values, ...changes };
  db.put("trashedRecords", { ...trashed, values, mediaKeys: listFiles(trashed.table, values) });
};
