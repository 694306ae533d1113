/** Calls `task(deadline)` in idle time. Safari has no requestIdleCallback, so it passes no `deadline`. */
export const scheduleIdleTask = (task) => (globalThis.requestIdleCallback ?? setTimeout)(task);
