import { createDraft } from "@tendbook/domain/store/draft.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { getQueueName } from "../background/queues.js";
import { createBatchingReader } from "../database/batchingReader.js";
import { writeWithLocks } from "./audienceLocks.js";
import { saveDraft } from "./changeWriter.js";

const runUnitOfWork = async (tx, { locks, now, accountId }, work) => {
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

  const writableAudiences = new Set(locks);
  const queues = new Set();
  const runDraft = async (edit) => {
    const reader = createBatchingReader(tx);
    const draft = createDraft(reader);
    const result = await edit({ db: draft, prefetch: reader.prefetch });
    const changes = await saveDraft(tx, { reader, draft, writableAudiences, now, emit });
    for (const { queue } of backgroundJobs) queues.add(queue);
    await tx.insert("errands", backgroundJobs.splice(0));
    return { result, changes };
  };
  const runBatch = async (edit) => (await runDraft(edit)).result;

  const { result, changes } = await runDraft((draftAccess) =>
    work({ ...draftAccess, tx, emit, now, accountId, beforeCommit, runBatch }),
  );
  for (const hook of hooks) await hook(tx, { changes });
  return { result, queues };
};

/**
 * The one way that records are written. `work({ db, emit, now, prefetch })` edits a draft; its
 * rows, file links, feed entries and events then commit together. It may also use:
 *
 * - `tx`, for tables that have no feed.
 * - `accountId`, the account that its background jobs and mail count against.
 * - `beforeCommit(hook)`, to add `hook(tx, { changes })` to the end of the transaction.
 * - `runBatch(edit)`, for more rows than fit in memory. `edit({ db, prefetch })` gets a draft of its
 *   own, which is then written but not committed. Work that uses it leaves the outer `db` unedited.
 *
 * A write must hold the lock of every audience that it touches. `locks` is the caller's guess:
 * when the work turns out to need more, it runs again under those too, so it must have no
 * effect outside the transaction, and must reach the same audiences each time.
 */
export const writeRecords = async ({ store, clock, signals, accountId = null }, locks, work) => {
  const { result, queues } = await writeWithLocks(store, locks, (tx, heldLocks) =>
    runUnitOfWork(tx, { locks: heldLocks, now: clock.now(), accountId }, work),
  );
  for (const queue of queues) signals.emit("backgroundJobs", queue, accountId);
  return result;
};
