// A notification tells every server process that some users' devices have something to fetch. It
// commits with its transaction, and is the JSON of `{ userIds, advance?, endedSessionId? }`.
import { addressAudience } from "@tendbook/domain/access/audiences.js";
import { listRolesWith } from "@tendbook/domain/access/roles.js";
import { getMemberAudience } from "@tendbook/domain/access/viewer.js";
import { groupBy, splitIntoBatches } from "@tendbook/domain/utils/lists.js";

/** PostgreSQL limits a notification to 8,000 bytes. */
const USERS_PER_NOTIFICATION = 150;

const getKind = (audience) => audience.slice(0, audience.indexOf(":"));

const getKey = (audience) => audience.slice(audience.indexOf(":") + 1);

const findMembers = async (tx, where) => {
  const options = { columns: ["id", "userId", "scope", "role", "status", "tenancyId"] };
  const memberships = await tx.find("memberships", { ...where, status: "active" }, options);
  return memberships.map((row) => ({ userId: row.userId, audience: getMemberAudience(row) }));
};

const findAddressees = async (tx, email) => {
  const users = await tx.find("users", { email }, { columns: ["id", "email"] });
  return users.map((user) => ({ userId: user.id, audience: addressAudience(user.email) }));
};

/** Returns each `{ userId, audience }` of `audiences`, all of one `kind`. The inverse of `toViewer`. */
const findReaders = (tx, kind, audiences) => {
  const keys = audiences.map(getKey);
  switch (kind) {
    case "user":
      return audiences.map((audience) => ({ userId: getKey(audience), audience }));
    case "address":
      return findAddressees(tx, keys);
    case "tenancy":
      return findMembers(tx, { tenancyId: keys });
    case "maintainer":
      return findMembers(tx, { id: keys });
    default:
      return findMembers(tx, { scope: audiences, role: listRolesWith("readAll") });
  }
};

const serializeNotifications = ({ userIds, ...fields }) =>
  splitIntoBatches(userIds, USERS_PER_NOTIFICATION).map((batch) =>
    JSON.stringify({ userIds: batch, ...fields }),
  );

/** Returns the ids of the users whom a change may take into an audience, or out of one. */
const listMovedUserIds = ({ table, id, before, after }) => {
  if (table === "users") return before?.email === after?.email ? [] : [id];
  return table === "memberships" ? [before?.userId, after?.userId].filter(Boolean) : [];
};

/**
 * Notifies the readers of the feeds that a commit's `advances` name. The writer looks them up, so a
 * listener costs the same however many audiences it has. A user gets the `advance` itself if it is
 * all that the commit means to them.
 */
export const notifyReaders = async (tx, { advances, changes }) => {
  const audiences = advances.map(({ audience }) => audience);
  const lookups = [...groupBy(audiences, getKind)].map(([kind, group]) =>
    findReaders(tx, kind, group),
  );
  const readers = (await Promise.all(lookups)).flat();

  const syncingUserIds = new Set(changes.flatMap(listMovedUserIds));
  for (const [userId, userReaders] of groupBy(readers, (reader) => reader.userId)) {
    // Any database role can listen, so a notification must not hold an e-mail address.
    const isAddress = getKind(userReaders[0].audience) === "address";
    if (userReaders.length > 1 || isAddress) syncingUserIds.add(userId);
  }
  const otherReaders = readers.filter(({ userId }) => !syncingUserIds.has(userId));
  const readersByAudience = groupBy(otherReaders, ({ audience }) => audience);
  const toNotification = (advance) => ({
    userIds: readersByAudience.get(advance.audience)?.map(({ userId }) => userId) ?? [],
    advance,
  });
  const notifications = [{ userIds: [...syncingUserIds] }, ...advances.map(toNotification)];
  await tx.notify(notifications.flatMap(serializeNotifications));
};

export const notifyEndedSessions = (tx, sessions) =>
  tx.notify(
    sessions.flatMap(({ id, userId }) =>
      serializeNotifications({ userIds: [userId], endedSessionId: id }),
    ),
  );
