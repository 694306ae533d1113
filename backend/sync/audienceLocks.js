import { unique } from "@tendbook/domain/utils/lists.js";

const MAX_RETRIES = 5;

class MissingLocksError extends Error {
  constructor(locks) {
    super(`The transaction touches ${locks.length} audiences whose locks it does not hold.`);
    this.locks = locks;
  }
}

/** Throws unless each of `audiences` is among `locks`. */
export const requireLocks = (locks, audiences) => {
  const heldLocks = new Set(locks);
  const missingLocks = unique(audiences).filter((audience) => !heldLocks.has(audience));
  if (missingLocks.length) throw new MissingLocksError(missingLocks);
};

/**
 * Runs `work(tx, locks)` in a write transaction that holds `locks`. If its `requireLocks` throws,
 * it is rolled back and runs again with the missing locks too.
 */
export const writeWithLocks = async (store, locks, work, retriesLeft = MAX_RETRIES) => {
  try {
    return await store.write(locks, (tx) => work(tx, locks));
  } catch (error) {
    if (!(error instanceof MissingLocksError) || !retriesLeft) throw error;
    return writeWithLocks(store, [...locks, ...error.locks], work, retriesLeft - 1);
  }
};
