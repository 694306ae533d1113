import { newId } from "@tendbook/domain/utils/ids.js";
import { writeWithLocks } from "./audienceLocks.js";
import { createChangeWriter } from "./changeWriter.js";

const attempt = async (tx, { locks, now, work }) => {
  const errands = [];
  const emit = (event, payload) =>
    errands.push({ id: newId(), event, payload, heardBy: [], attempts: 0, runAt: now });
  const lastSteps = [];
  const beforeCommit = (step) => lastSteps.push(step);
  const { draft, ...writer } = createChangeWriter(tx, { locks, now, emit });

  const result = await work({ tx, db: draft, emit, now, beforeCommit, ...writer });
  const changes = await writer.save();
  await tx.insert("errands", errands);
  for (const step of lastSteps) await step(tx, { changes });
  return { result, errands };
};

/**
 * The one way that records are written. `work({ db, emit, now, prefetch })` edits a draft; its
 * rows, file links, feed entries and events then commit together. It may also use:
 *
 * - `flush()`, to have the database start storing the edits so far.
 * - `save()`, to store them all, after which `findSaved` finds their rows and feeds.
 * - `tx`, for tables that have no feed.
 * - `beforeCommit(step)`, to add `step(tx, { changes })` to the end of the transaction.
 *
 * A write must hold the lock of every audience that it touches. `locks` is the caller's guess:
 * when the work turns out to need more, it runs again under those too, so it must have no
 * effect outside the transaction, and must reach the same audiences each time.
 */
export const writeRecords = async ({ store, clock, signals }, locks, work) => {
  const { result, errands } = await writeWithLocks(store, locks, (tx, heldLocks) =>
    attempt(tx, { locks: heldLocks, now: clock.now(), work }),
  );
  if (errands.length) signals.emit("errands");
  return result;
};
