import {
  addressAudience,
  foundsScope,
  tenancyAudience,
} from "@tendbook/domain/access/audiences.js";

export const removeWhere = async (tx, table, where) =>
  tx.remove(
    table,
    (await tx.find(table, where)).map(({ id }) => id),
  );

const audiencesEndedBy = ({ table, before, after }) => {
  if (after || !before) return [];
  if (table === "users") return [before.scope, addressAudience(before.email)];
  if (table === "tenancies") return [tenancyAudience(before.id)];
  return foundsScope(table, before) ? [before.scope] : [];
};

/** Erases the feed of each user, property, business or tenancy that `changes` purge. */
export const eraseEndedFeeds = async (tx, changes) => {
  const audience = changes.flatMap(audiencesEndedBy);
  if (!audience.length) return;
  await removeWhere(tx, "feedEntries", { audience });
  await removeWhere(tx, "feedMarks", { audience });
  await tx.remove("feedHeads", audience);
};
