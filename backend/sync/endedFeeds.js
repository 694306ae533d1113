import { listOwnAudiences } from "@tendbook/domain/schema/registry.js";

export const removeWhere = async (tx, table, where) =>
  tx.remove(
    table,
    (await tx.find(table, where)).map(({ id }) => id),
  );

const listEndedAudiences = ({ table, before, after }) =>
  before && !after ? listOwnAudiences(table, before) : [];

/** Erases the feed of each audience whose row `changes` purge. */
export const eraseEndedFeeds = async (tx, changes) => {
  const audience = changes.flatMap(listEndedAudiences);
  if (!audience.length) return;
  await removeWhere(tx, "feedEntries", { audience });
  await removeWhere(tx, "feedMarks", { audience });
  await tx.remove("feedHeads", audience);
};
