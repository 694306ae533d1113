import { listRolesWith } from "@tendbook/domain/access/roles.js";
import { loadSettings } from "@tendbook/domain/features/reminders/settings.js";
import { instantAt } from "@tendbook/domain/features/reminders/timing.js";
import { dateIn, MINUTE, plusDays, shiftInstant } from "@tendbook/domain/utils/dates.js";
import { unique } from "@tendbook/domain/utils/lists.js";
import { LRUCache } from "lru-cache";
import { createBatchingStore } from "../../database/batchingStore.js";
import { readSnapshot } from "../../database/reader.js";
import { sendDigest } from "./digest.js";
import { sendReminders } from "./notices.js";
import { amendUser } from "./userState.js";

// A round is one look at one user's reminders. It comes each day at their hour, and again when
// their homes or settings change, so a quiet minute reads no task at all.

/** The rounds of a batch share their transactions. */
const BATCH_SIZE = 100;
const MAX_USERS_PER_RUN = 30_000;
const CLAIM_MINUTES = 10;
/** Over a minute, so that no change falls between two runs. One missed waits for the daily round. */
const RECENT_MINUTES = 2;
const RETRY_MINUTES = { least: 5, most: 120 };

const LISTED = { columns: ["id", "scope", "nextRoundAt"] };

// Finding a local hour's instant is slow, and most users share theirs.
const instants = new LRUCache({ max: 1000, memoMethod: (key) => instantAt(...JSON.parse(key)) });
const getRoundInstant = (date, hour, timeZone) =>
  instants.memo(JSON.stringify([date, hour, timeZone]));

const findAssigneeIds = async (tx, scope) => {
  if (!scope.length) return [];
  const assigned = { scope, active: true, assigneeId: { not: null } };
  const tasks = await tx.find("tasks", assigned, { columns: ["assigneeId"] });
  return tasks.map(({ assigneeId }) => assigneeId);
};

const usersWithNews = async (tx, now) => {
  const changedAt = { gt: shiftInstant(now, -RECENT_MINUTES * MINUTE) };
  const scope = (await tx.find("feedHeads", { changedAt })).map(({ id }) => id);
  const atHome = { scope, status: "active", role: listRolesWith("receiveReminders") };
  const residentIds = (await tx.find("memberships", atHome)).map(({ userId }) => userId);
  const id = unique([...residentIds, ...(await findAssigneeIds(tx, scope))]);
  return [
    ...(await tx.find("users", { scope }, LISTED)),
    ...(await tx.find("users", { id }, LISTED)),
  ];
};

const usersToVisit = ({ store, clock }) =>
  store.read(async (tx) => {
    const now = clock.now();
    const page = { order: "nextRoundAt", limit: MAX_USERS_PER_RUN, ...LISTED };
    const users = [
      ...(await usersWithNews(tx, now)),
      ...(await tx.find("users", { nextRoundAt: { lte: now } }, page)),
      ...(await tx.find("users", { nextRoundAt: null }, page)),
    ];
    return [...new Map(users.map((user) => [user.id, user])).values()];
  });

/** Null if another process has the user's round, or has finished it since they were listed. */
const claim = (parts, listed, now) =>
  amendUser(parts, listed, ({ roundClaimedUntil, nextRoundAt }) =>
    roundClaimedUntil > now || nextRoundAt !== listed.nextRoundAt
      ? null
      : { roundClaimedUntil: shiftInstant(now, CLAIM_MINUTES * MINUTE) },
  );

/** Waits as long again as the round is late already, so that tries grow further apart. */
const retryAt = (now, dueAt) => {
  const late = (Date.parse(now) - Date.parse(dueAt)) / MINUTE;
  const minutes = Math.min(Math.max(late, RETRY_MINUTES.least), RETRY_MINUTES.most);
  return shiftInstant(now, minutes * MINUTE);
};

/** Sends what is due, and resolves to when the next round should be. */
const runRound = async (parts, user, now) => {
  const { hour, byEmail } = await readSnapshot(parts.store, (db) => loadSettings(db, user));
  const today = dateIn(now, user.timeZone);
  const dueAt = getRoundInstant(today, hour, user.timeZone);
  if (now < dueAt) return dueAt;
  try {
    await sendReminders(parts, user, today);
    await sendDigest(parts, user, { today, byEmail });
    return getRoundInstant(plusDays(today, 1), hour, user.timeZone);
  } catch (error) {
    parts.logger.error({ err: error, userId: user.id }, "reminders failed");
    return retryAt(now, dueAt);
  }
};

const visit = async (parts, listed) => {
  const now = parts.clock.now();
  const user = await claim(parts, listed, now);
  if (!user) return;
  const nextRoundAt = await runRound(parts, user, now);
  await amendUser(parts, user, () => ({ nextRoundAt, roundClaimedUntil: null }));
};

/** Runs every round that is due, unless the server is stopping. */
export const remindUsers = async (dependencies) => {
  const users = await usersToVisit(dependencies);
  const batching = { ...dependencies, store: createBatchingStore(dependencies.store) };
  batching.push = dependencies.createPush(batching);
  while (users.length && !dependencies.shutdownSignal.aborted) {
    await Promise.all(users.splice(0, BATCH_SIZE).map((user) => visit(batching, user)));
  }
};
