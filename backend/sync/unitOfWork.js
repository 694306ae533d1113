import { createDraft } from "@tendbook/domain/store/draft.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { unique } from "@tendbook/domain/utils/lists.js";
import { getQueueName } from "../background/queues.js";
import { createBatchingReader } from "../database/batchingReader.js";
import { writeWithLocks } from "./audienceLocks.js";
import { saveDraft } from "./changeWriter.js";

const runUnitOfWork = async (tx, { locks, now, accountId }, work) => {
  const reader = createBatchingReader(tx);
  const draft = createDraft(reader);
  const backgroundJobs = [];
  const emit = (event, payload) =>
    backgroundJobs.push({
      id: newId(),
      queue: getQueueName(event),
      accountId,
      event,
      payload,
      heardBy: [],
      attempts: 0,
      runAt: now,
    });
  const hooks = [];
  const beforeCommit = (hook) => hooks.push(hook);

  const result = await work({
    tx,
    db: draft,
    prefetch: reader.prefetch,
    emit,
    now,
    accountId,
    beforeCommit,
  });
  const changes = await saveDraft(tx, { reader, draft, locks, now, emit });
  await tx.insert("errands", backgroundJobs);
  for (const hook of hooks) await hook(tx, { changes });
  return { result, backgroundJobs };
};

/**
 * The one way that records are written. `work({ db, emit, now, prefetch })` edits a draft; its
 * rows, file links, feed entries and events then commit together. It may also use:
 *
 * - `tx`, for tables that have no feed.
 * - `accountId`, the account that its background jobs and mail count against.
 * - `beforeCommit(hook)`, to add `hook(tx, { changes })` to the end of the transaction.
 *
 * A write must hold the lock of every audience that it touches. `locks` is the caller's guess:
 * when the work turns out to need more, it runs again under those too, so it must have no
 * effect outside the transaction, and must reach the same audiences each time.
 */
export const writeRecords = async ({ store, clock, signals, accountId = null }, locks, work) => {
  const { result, backgroundJobs } = await writeWithLocks(store, locks, (tx, heldLocks) =>
    runUnitOfWork(tx, { locks: heldLocks, now: clock.now(), accountId }, work),
  );
  const queues = unique(backgroundJobs.map(({ queue }) => queue));
  for (const queue of queues) signals.emit("backgroundJobs", queue, accountId);
  return result;
};
