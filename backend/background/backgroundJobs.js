import { MINUTE, shiftInstant } from "@tendbook/domain/utils/dates.js";
import { listenersOf } from "./areas/index.js";

// A background job is an event that committed with its change, and that listeners have yet to hear.

const AT_ONCE = 4;
const CLAIM_MINUTES = 5;
const MAX_ATTEMPTS = 12;

/** Moves due jobs into the future, so that no other process takes them unless this one dies. */
const claim = ({ store, clock }) =>
  store.write(["errands"], async (tx) => {
    const now = clock.now();
    const due = await tx.find(
      "errands",
      { runAt: { lte: now } },
      { order: "runAt", limit: AT_ONCE },
    );
    const runAt = shiftInstant(now, CLAIM_MINUTES * MINUTE);
    const claimed = due.map((job) => ({ ...job, runAt, attempts: job.attempts + 1 }));
    await tx.put("errands", claimed);
    return claimed;
  });

const run = async (parts, job) => {
  const listeners = listenersOf(job.event);
  const heardBy = [...job.heardBy];
  const isLastAttempt = job.attempts >= MAX_ATTEMPTS;
  for (const [name, listener] of Object.entries(listeners)) {
    if (heardBy.includes(name)) continue;
    try {
      await listener(parts, job.payload, { isLastAttempt });
      heardBy.push(name);
    } catch (error) {
      parts.logger.error(
        { err: error, listener: name, attempts: job.attempts },
        "background job failed",
      );
    }
  }
  const over = Object.keys(listeners).every((name) => heardBy.includes(name)) || isLastAttempt;
  const runAt = shiftInstant(parts.clock.now(), 2 ** (job.attempts - 1) * MINUTE);
  await parts.store.write([], (tx) =>
    over ? tx.remove("errands", [job.id]) : tx.put("errands", [{ ...job, heardBy, runAt }]),
  );
};

/** Runs every job that is due. */
export const runBackgroundJobs = async (parts) => {
  for (let batch = await claim(parts); batch.length; batch = await claim(parts)) {
    await Promise.all(batch.map((job) => run(parts, job)));
  }
};
