import { MINUTE, shiftInstant } from "@tendbook/domain/utils/dates.js";
import { unique } from "@tendbook/domain/utils/lists.js";
import { listenersOf } from "./areas/index.js";

// A background job is an event that committed with its change, and whose listeners have yet to run.
// Its `accountId` is the account that caused it, or null for the server's own work.

const TABLE = "errands";
const LEASE_MS = 5 * MINUTE;
const MAX_ATTEMPTS = 12;

export const listAccountsWithDueJobs = ({ store, clock }, queue) =>
  store.read(async (tx) => {
    const where = { queue, runAt: { lte: clock.now() } };
    const jobs = await tx.find(TABLE, where, { columns: ["accountId"] });
    return unique(jobs.map(({ accountId }) => accountId));
  });

/** Leases up to `limit` due jobs, so that no other process takes them unless this one dies. */
export const claimJobs = ({ store, clock, accountId }, queue, limit) =>
  store.write([`backgroundJobs:${accountId}`], async (tx) => {
    const now = clock.now();
    const where = { queue, accountId, runAt: { lte: now } };
    const dueJobs = await tx.find(TABLE, where, { order: "runAt", limit });
    const runAt = shiftInstant(now, LEASE_MS);
    const jobs = dueJobs.map((job) => ({ ...job, runAt, attempts: job.attempts + 1 }));
    await tx.put(TABLE, jobs);
    return jobs;
  });

/** Runs the listeners that have not yet succeeded. If one fails, the job is retried with backoff. */
export const runJob = async (dependencies, job) => {
  const { store, clock, logger } = dependencies;
  const { event, payload, attempts } = job;
  const listeners = listenersOf(event);
  const heardBy = [...job.heardBy];
  const isLastAttempt = attempts >= MAX_ATTEMPTS;
  for (const [name, listener] of Object.entries(listeners)) {
    if (heardBy.includes(name)) continue;
    try {
      await listener(dependencies, payload, { attempts, isLastAttempt });
      heardBy.push(name);
    } catch (error) {
      logger.error({ err: error, listener: name, attempts }, "background job failed");
    }
  }
  const isFinished =
    isLastAttempt || Object.keys(listeners).every((name) => heardBy.includes(name));
  const runAt = shiftInstant(clock.now(), 2 ** (attempts - 1) * MINUTE);
  await store.write([], (tx) =>
    isFinished ? tx.remove(TABLE, [job.id]) : tx.put(TABLE, [{ ...job, heardBy, runAt }]),
  );
};
