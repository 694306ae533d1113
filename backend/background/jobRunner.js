import { EventEmitter, once } from "node:events";
import { entryOf } from "@tendbook/domain/utils/lists.js";
import { createFairQueue } from "../adapters/fairQueue.js";
import { createBatchingStore } from "../database/batchingStore.js";
import { createBatcher } from "../utils/batcher.js";
import { claimJobs, listAccountsWithDueJobs, runJob } from "./backgroundJobs.js";
import { QUEUES } from "./queues.js";

/**
 * Runs the background jobs of `queue`. An account with due jobs has a few consumers, each of which
 * takes its turn, claims a job and runs it, until there is none or `shutdownSignal` aborts.
 */
export const createJobRunner = (queue, dependencies, shutdownSignal) => {
  const { concurrency, accountConcurrency, serverConcurrency } = QUEUES[queue];
  const enqueue = createFairQueue({ concurrency });
  const accounts = new Map();
  const events = new EventEmitter();

  const logFailure = (error) => {
    dependencies.logger.error({ err: error }, "running background jobs failed");
  };

  const createAccount = (accountId) => {
    const store = createBatchingStore(dependencies.store);
    const getDependencies = () => ({ ...dependencies, store, accountId, shutdownSignal });
    const claimJob = createBatcher(({ length }) => claimJobs(getDependencies(), queue, length));
    const runNextJob = async () => {
      const job = !shutdownSignal.aborted && (await claimJob());
      if (job) await runJob(getDependencies(), job);
      return Boolean(job);
    };
    return { accountId, runNextJob, consumerCount: 0, wakeCount: 0 };
  };

  const consume = async (account) => {
    const { accountId, runNextJob } = account;
    account.consumerCount += 1;
    let mayHaveJobs = true;
    while (mayHaveJobs) {
      const { wakeCount } = account;
      const hasRunJob = await enqueue(runNextJob, { accountId }).catch(logFailure);
      // A claim that found nothing may have missed a job that was committed meanwhile.
      mayHaveJobs = hasRunJob || wakeCount < account.wakeCount;
    }
    account.consumerCount -= 1;
    if (!account.consumerCount) accounts.delete(accountId);
    if (!accounts.size) events.emit("idle");
  };

  const wakeAccount = (accountId) => {
    const account = entryOf(accounts, accountId, () => createAccount(accountId));
    account.wakeCount += 1;
    const maxConsumers = accountId ? accountConcurrency : serverConcurrency;
    while (account.consumerCount < maxConsumers) consume(account);
  };

  return {
    wakeAccount,
    wakeDueAccounts: async () =>
      (await listAccountsWithDueJobs(dependencies, queue)).forEach(wakeAccount),
    waitUntilIdle: async () => {
      if (accounts.size) await once(events, "idle");
    },
  };
};
