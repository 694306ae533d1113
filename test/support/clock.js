/** A clock that runs, and that a test can move. */
export const createTestClock = () => {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset).toISOString(),
    set: (instant) => {
      offset = Date.parse(instant) - Date.now();
    },
    advance: (milliseconds) => {
      offset += milliseconds;
    },
    reset: () => {
      offset = 0;
    },
  };
};
