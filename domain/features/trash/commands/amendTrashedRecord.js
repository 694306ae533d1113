/** Applies `changes` to the record `id` if it is in the trash, so that it is restored up to date. */
export const amendTrashedRecord = async ({ db }, id, changes) => {
  const trashed = await db.get("trashedRecords", id);
  if (trashed) db.put("trashedRecords", { ...trashed, values: { ...trashed.values, ...changes } });
};
