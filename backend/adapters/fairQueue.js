import { Refusal } from "@tendbook/domain/errors/refusal.js";
import { entryOf } from "@tendbook/domain/utils/lists.js";

/**
 * Returns `enqueue(task, { accountId })`, which resolves to the result of `task()`. At most
 * `concurrency` tasks run at once, `accountConcurrency` of them for one account, and accounts take
 * turns, round-robin. `maxQueue` limits each account's waiting tasks, so that only the account that
 * overflows is refused as `busy`.
 */
export const createFairQueue = ({
  concurrency,
  accountConcurrency = concurrency,
  maxQueue = Infinity,
}) => {
  // In the order of their turns.
  const accounts = new Map();
  let runningCount = 0;

  const moveToBack = (accountId, account) => {
    accounts.delete(accountId);
    if (account.taskCount) accounts.set(accountId, account);
  };

  const startNextTask = () => {
    if (runningCount >= concurrency) return;
    for (const [accountId, account] of accounts) {
      const { waiting, taskCount } = account;
      if (!waiting.length || taskCount - waiting.length >= accountConcurrency) continue;
      const start = waiting.shift();
      runningCount += 1;
      moveToBack(accountId, account);
      return start();
    }
  };

  return async (task, { accountId } = {}) => {
    const account = entryOf(accounts, accountId, () => ({ waiting: [], taskCount: 0 }));
    if (account.taskCount >= accountConcurrency + maxQueue) throw new Refusal(503, "busy");
    account.taskCount += 1;
    await new Promise((resolve) => {
      account.waiting.push(resolve);
      startNextTask();
    });
    try {
      return await task();
    } finally {
      runningCount -= 1;
      account.taskCount -= 1;
      // An account that arrived during this task goes ahead of this account's next one.
      moveToBack(accountId, account);
      startNextTask();
    }
  };
};

/** Returns `work(input)` behind a fair queue of its own, as `(input, { accountId })`. */
export const withFairQueue = (work, limits) => {
  const enqueue = createFairQueue(limits);
  return (input, options) => enqueue(() => work(input), options);
};
