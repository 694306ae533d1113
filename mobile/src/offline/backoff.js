import { MINUTE } from "@tendbook/domain/utils/dates.js";

const FIRST_DELAY_MS = 15_000;
const MAX_DELAY_MS = 5 * MINUTE;

/**
 * Exponential backoff for each outbox entry. `onChange` gets the error code of each failing entry by
 * its id. A delay ends only at the start of a sync round, so a round tries an entry once.
 */
export const createBackoff = (onChange, now) => {
  const failures = new Map();
  let roundTime = 0;

  const publish = () =>
    onChange(Object.fromEntries([...failures].map(([id, { code }]) => [id, code])));

  const endDelays = () => {
    for (const failure of failures.values()) failure.retryTime = -Infinity;
  };

  return {
    startRound: () => {
      // A clock that was set back must not prolong the delays.
      if (now() < roundTime) endDelays();
      roundTime = now();
    },
    isDelayed: ({ id }) => failures.get(id)?.retryTime > roundTime,
    /** Returns the milliseconds until the next delay ends, or Infinity. */
    getRetryDelay: () => {
      const retryTimes = [...failures.values()].map(({ retryTime }) => retryTime);
      return Math.min(...retryTimes.filter((time) => time > roundTime)) - now();
    },
    /** Delays the entry, and returns how many of its attempts have failed in a row. */
    recordFailure: ({ id }, code) => {
      const count = (failures.get(id)?.count ?? 0) + 1;
      const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (count - 1), MAX_DELAY_MS);
      failures.set(id, { code, count, retryTime: now() + delayMs });
      publish();
      return count;
    },
    reset: ({ id }) => {
      if (failures.delete(id)) publish();
    },
    endDelays,
  };
};
