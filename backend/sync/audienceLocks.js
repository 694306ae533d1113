const MAX_RETRIES = 5;

export class MissingLocksError extends Error {
  constructor(locks) {
    super(`The transaction touches ${locks.length} audiences whose locks it does not hold.`);
    this.locks = locks;
  }
}

/**
 * Runs `work(tx, locks)` in a write transaction that holds `locks`. If it throws a
 * `MissingLocksError`, it is rolled back and runs again with those locks too.
 */
export const writeWithLocks = async (store, locks, work, retriesLeft = MAX_RETRIES) => {
  try {
    return await store.write(locks, (tx) => work(tx, locks));
  } catch (error) {
    if (!(error instanceof MissingLocksError) || !retriesLeft) throw error;
    return writeWithLocks(store, [...locks, ...error.locks], work, retriesLeft - 1);
  }
};
