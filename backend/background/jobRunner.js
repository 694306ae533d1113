import { EventEmitter, once } from "node:events";
import { entryOf } from "@tendbook/domain/utils/lists.js";
import { createFairQueue } from "../adapters/fairQueue.js";
import { createBatchingStore } from "../database/batchingStore.js";
import { createBatcher } from "../utils/batcher.js";
import { claimJobs, listAccountsWithDueJobs, runJob } from "./backgroundJobs.js";

const CONCURRENCY = 130;
/** An account whose jobs all hang leaves the other slots free. */
const ACCOUNT_CONCURRENCY = 8;
/** The server's own jobs are mostly digests, and the more run at once, the more share a statement. */
const SERVER_CONCURRENCY = 100;

/**
 * Runs background jobs. An account with due jobs has a few consumers, each of which takes a turn in
 * one fair queue, claims a job and runs it, until there is none or `signal` aborts.
 */
export const createJobRunner = (dependencies, signal) => {
  const enqueue = createFairQueue({ concurrency: CONCURRENCY });
  const accounts = new Map();
  const events = new EventEmitter();

  const logFailure = (error) => {
    dependencies.logger.error({ err: error }, "running background jobs failed");
  };

  const createAccount = (accountId) => {
    const store = createBatchingStore(dependencies.store);
    const getDependencies = () => ({ ...dependencies, store, accountId });
    const claimJob = createBatcher(({ length }) => claimJobs(getDependencies(), length));
    const runNextJob = async () => {
      const job = !signal.aborted && (await claimJob());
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
    const concurrency = accountId ? ACCOUNT_CONCURRENCY : SERVER_CONCURRENCY;
    while (account.consumerCount < concurrency) consume(account);
  };

  return {
    wakeAccount,
    wakeDueAccounts: async () => (await listAccountsWithDueJobs(dependencies)).forEach(wakeAccount),
    waitUntilIdle: async () => {
      if (accounts.size) await once(events, "idle");
    },
  };
};
