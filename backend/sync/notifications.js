// A notification tells every server process that a user's devices have something to fetch. It
// commits with its transaction. Its text is "<userId>", or "<userId>/<sessionId>" if a session ended.
import { listRolesWith } from "@tendbook/domain/access/roles.js";
import { groupBy, unique } from "@tendbook/domain/utils/lists.js";

const getKind = (audience) => audience.slice(0, audience.indexOf(":"));

const getKey = (audience) => audience.slice(audience.indexOf(":") + 1);

const findMemberIds = async (tx, where) => {
  const options = { columns: ["userId"] };
  const memberships = await tx.find("memberships", { ...where, status: "active" }, options);
  return memberships.map(({ userId }) => userId);
};

/** Returns the ids of the users in `audiences`, which are of one `kind`. The inverse of `toViewer`. */
const findUserIds = async (tx, kind, audiences) => {
  const keys = audiences.map(getKey);
  switch (kind) {
    case "user":
      return keys;
    case "address":
      return (await tx.find("users", { email: keys }, { columns: ["id"] })).map(({ id }) => id);
    case "tenancy":
      return findMemberIds(tx, { tenancyId: keys });
    case "maintainer":
      return findMemberIds(tx, { id: keys });
    default:
      return findMemberIds(tx, { scope: audiences, role: listRolesWith("readAll") });
  }
};

/**
 * Notifies the users whom `feedUpdates` reach, and those who may have left an audience through
 * `changes`. The writer looks them up, so a listener costs the same however many audiences it has.
 */
export const notifyReaders = async (tx, { feedUpdates, changes }) => {
  const audiences = unique(feedUpdates.map(({ audience }) => audience));
  const readerIds = await Promise.all(
    [...groupBy(audiences, getKind)].map(([kind, group]) => findUserIds(tx, kind, group)),
  );
  const formerMemberIds = changes
    .filter(({ table, before }) => table === "memberships" && before?.status === "active")
    .map(({ before }) => before.userId);
  await tx.notify(unique([...readerIds.flat(), ...formerMemberIds]));
};

export const notifyEndedSessions = (tx, sessions) =>
  tx.notify(sessions.map(({ id, userId }) => `${userId}/${id}`));

export const parseNotification = (text) => {
  const [userId, endedSessionId] = text.split("/");
  return { userId, endedSessionId };
};
