import { listOwnAudiences } from "@tendbook/domain/schema/registry.js";

export const removeWhere = async (tx, table, where) =>
  tx.remove(
    table,
    (await tx.find(table, where, { columns: ["id"] })).map(({ id }) => id),
  );

const listEndedAudiences = ({ table, before, after }) => {
  if (!before) return [];
  const keptAudiences = after ? listOwnAudiences(table, after) : [];
  return listOwnAudiences(table, before).filter((audience) => !keptAudiences.includes(audience));
};

/** Erases the feed of each audience that ends with a purged row, or with a user's old address. */
export const eraseEndedFeeds = async (tx, changes) => {
  const audience = changes.flatMap(listEndedAudiences);
  if (!audience.length) return;
  await removeWhere(tx, "feedEntries", { audience });
  await removeWhere(tx, "feedMarks", { audience });
  await tx.remove("feedHeads", audience);
};
