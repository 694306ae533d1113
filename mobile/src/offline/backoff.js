const FIRST_DELAY_ROUNDS = 5;
const MAX_DELAY_ROUNDS = 100;

/**
 * Exponential backoff for each outbox entry, counted in sync rounds. `onChange` gets the error code
 * of each failing entry by its id.
 */
export const createBackoff = (onChange) => {
  const failures = new Map();
  let round = 0;

  const publish = () =>
    onChange(Object.fromEntries([...failures].map(([id, { code }]) => [id, code])));

  return {
    startRound: () => {
      round += 1;
    },
    isDelayed: ({ id }) => failures.get(id)?.retryRound > round,
    /** Delays the entry, and returns how many of its attempts have failed in a row. */
    recordFailure: ({ id }, code) => {
      const count = (failures.get(id)?.count ?? 0) + 1;
      const delay = Math.min(FIRST_DELAY_ROUNDS * 2 ** (count - 1), MAX_DELAY_ROUNDS);
      failures.set(id, { code, count, retryRound: round + delay });
      publish();
      return count;
    },
    reset: ({ id }) => {
      if (failures.delete(id)) publish();
    },
    endDelays: () => {
      round += MAX_DELAY_ROUNDS;
    },
  };
};
