import { listReferrers } from "../schema/registry.js";

/** Returns each link to one of the rows `ids` of `targetTable`, as `{ table, field, id }`. */
export const findReferrers = async (db, targetTable, ids) => {
  const referrers = [];
  for (const { table, field } of listReferrers(targetTable, "links")) {
    for (const { id } of await db.find(table, { [field]: ids }))
      referrers.push({ table, field, id });
  }
  return referrers;
};

export const setLink = async (db, { table, field, id }, targetId) =>
  db.put(table, { ...(await db.get(table, id)), [field]: targetId });
