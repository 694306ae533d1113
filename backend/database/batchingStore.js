import { createBatcher } from "../utils/batcher.js";
import { createBatchingTx } from "./batchingTx.js";

/** Rolls back a shared transaction in which one request has failed. */
class SharedTransactionError extends Error {}

/** Splits `requests` into groups in which no two need the same lock. */
const groupByDisjointLocks = (requests) => {
  const groups = [];
  const nextGroupIndexes = new Map();
  for (const request of requests) {
    const index = Math.max(0, ...request.lockKeys.map((key) => nextGroupIndexes.get(key) ?? 0));
    for (const key of request.lockKeys) nextGroupIndexes.set(key, index + 1);
    (groups[index] ??= []).push(request);
  }
  return groups;
};

/**
 * Gives each request whose lock is taken a group of its own, after the others. A shared transaction
 * would wait for that lock, and so would every later write that needs any of its other locks.
 */
const separateBlockedRequests = (store, requests) => {
  const isBlocked = ({ lockKeys }) => store.isLocked(lockKeys);
  const freeRequests = requests.filter((request) => !isBlocked(request));
  const blockedGroups = requests.filter(isBlocked).map((request) => [request]);
  return freeRequests.length ? [freeRequests, ...blockedGroups] : blockedGroups;
};

// These resolve to each request's result, or to a promise that has rejected with its error.

const runSeparately = async (transact, requests) => {
  const results = [];
  for (const { lockKeys, work } of requests) {
    const result = transact(lockKeys, work);
    results.push(result);
    await Promise.allSettled([result]);
  }
  return results;
};

const runTogether = async (transact, requests) => {
  if (requests.length === 1) return runSeparately(transact, requests);
  const runAll = async (tx) => {
    const batchingTx = createBatchingTx(tx);
    const outcomes = await Promise.allSettled(requests.map(async ({ work }) => work(batchingTx)));
    if (outcomes.some(({ status }) => status === "rejected")) throw new SharedTransactionError();
    return outcomes.map(({ value }) => value);
  };
  const lockKeys = requests.flatMap((request) => request.lockKeys);
  return transact(lockKeys, runAll).catch((error) => {
    // After any other error the transaction may have committed, so it must not run again.
    if (!(error instanceof SharedTransactionError)) throw error;
    return runSeparately(transact, requests);
  });
};

const createTransactionBatcher = (store, transact) =>
  createBatcher(async (requests) => {
    const results = new Map();
    const runGroup = async (group) => {
      const groupResults = runTogether(transact, group);
      const getResult = async (index) => (await groupResults)[index];
      group.forEach((request, index) => results.set(request, getResult(index)));
      await Promise.allSettled(group.map((request) => results.get(request)));
    };
    for (const disjointRequests of groupByDisjointLocks(requests)) {
      for (const group of separateBlockedRequests(store, disjointRequests)) await runGroup(group);
    }
    return requests.map((request) => results.get(request));
  });

/**
 * Wraps a fair `store` so that concurrent transactions share one (group commit), and their like statements
 * too. Code that is written for one record then costs about the same for many, on at most two
 * connections. If one `work` fails, each runs again alone, so none may have an effect outside `tx`.
 */
export const createBatchingStore = (store) => {
  const addRead = createTransactionBatcher(store, (lockKeys, work) => store.read(work));
  const addWrite = createTransactionBatcher(store, (lockKeys, work) => store.write(lockKeys, work));
  return {
    ...store,
    read: (work) => addRead({ lockKeys: [], work }),
    write: (lockKeys, work) => addWrite({ lockKeys, work }),
  };
};
