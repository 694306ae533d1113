import { addressAudience, userAudience } from "@tendbook/domain/access/audiences.js";
import { reloadViewer } from "@tendbook/domain/access/viewer.js";
import { buildFullView } from "@tendbook/domain/access/visibility.js";
import { insert } from "@tendbook/domain/commands/rows.js";
import { DAY, shiftInstant } from "@tendbook/domain/utils/dates.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { readSnapshot } from "../../database/reader.js";
import { notifyEndedSessions } from "../../sync/notifications.js";
import { writeRecords } from "../../sync/unitOfWork.js";
import { hashToken, newToken } from "../../utils/tokens.js";

/** A home's records may go unopened for a year, and signing in again needs a connection. */
const IDLE_DAYS = 400;

const findOrCreateUser = async (unitOfWork, profile) => {
  const { id, email } = profile;
  const [user] = await unitOfWork.db.find("users", { email });
  return user ?? insert(unitOfWork, "users", { ...profile, scope: userAudience(id) });
};

/** Opens a session for an address that has proved itself, making its account on first use. */
export const openSession = (dependencies, { email, language = "en", timeZone = "UTC" }) => {
  const id = newId();
  const token = newToken();
  return writeRecords(
    dependencies,
    [addressAudience(email), userAudience(id)],
    async (unitOfWork) => {
      const { db, now } = unitOfWork;
      const user = await findOrCreateUser(unitOfWork, { id, email, language, timeZone });
      db.put("sessions", { id: hashToken(token), userId: user.id, lastSeenAt: now });
      return { token, user: buildFullView("users", user) };
    },
  );
};

const keepAlive = (store, { id, userId }, now) =>
  store.write([userAudience(userId)], async (tx) => {
    const open = await tx.find("sessions", { id });
    await tx.put(
      "sessions",
      open.map((session) => ({ ...session, lastSeenAt: now })),
    );
  });

/** The viewer that a token stands for, or null. */
export const viewerOfToken = async ({ store, clock }, token) => {
  const now = clock.now();
  const { session, viewer = null } = await readSnapshot(store, async (db) => {
    const found = await db.get("sessions", hashToken(token));
    if (!found || found.lastSeenAt < shiftInstant(now, -IDLE_DAYS * DAY)) return {};
    return { session: found, viewer: await reloadViewer(db, { id: found.userId }) };
  });
  if (session?.lastSeenAt < shiftInstant(now, -DAY)) await keepAlive(store, session, now);
  return viewer;
};

/** Removes the sessions that `where` finds, and ends their event streams. */
export const endSessions = async (tx, where) => {
  const sessions = await tx.find("sessions", where);
  const ids = sessions.map(({ id }) => id);
  await tx.remove("sessions", ids);
  await notifyEndedSessions(tx, sessions);
};

export const closeSession = ({ store }, user, token) =>
  store.write([user.scope], (tx) => endSessions(tx, { id: hashToken(token) }));
