const CONNECTIONS = { offline: "offline", signed_out: "signedOut" };

const SYNC_PROBLEMS = { offline: "offline", signedOut: "syncFailed", failed: "syncFailed" };

/** Returns why nothing syncs: "offline", "syncFailed" if the server answers, or else null. */
export const getSyncProblem = ({ connection }) => SYNC_PROBLEMS[connection] ?? null;

const subscribeTo = (listeners) => (listener) => {
  listeners.add(listener);
  return () => void listeners.delete(listener);
};

/** How sync stands, as a store that React can subscribe to. */
export const createStatus = () => {
  const listeners = new Set();
  const syncListeners = new Set();
  const failureListeners = new Set();
  let current = {
    /** "connecting", "online", "offline", "signedOut", or "failed" for any other error. */
    connection: "connecting",
    /** The code of the error that ended the last sync. */
    errorCode: null,
    /** False while the view holds only the startup snapshot. */
    isLoaded: false,
    /** Counts changes to the records. */
    revision: 0,
    outbox: [],
    /** `{ id, fraction }` of the entry whose file is going up. */
    upload: null,
    /** Maps the id of each entry that failed, and will be tried again, to its error code. */
    stalled: {},
  };

  const set = (changes) => {
    if (Object.entries(changes).every(([name, value]) => current[name] === value)) return;
    current = { ...current, ...changes };
    listeners.forEach((listener) => listener());
  };

  return {
    get: () => current,
    set,
    subscribe: subscribeTo(listeners),
    /** Calls back after each sync that reached the server, whether or not anything was new. */
    onSynced: subscribeTo(syncListeners),
    synced: () => {
      set({ connection: "online", errorCode: null });
      syncListeners.forEach((listener) => listener());
    },
    /** Calls back after each failure, even if it is the same as the last. */
    onFailed: subscribeTo(failureListeners),
    failed: (errorCode) => {
      set({ connection: CONNECTIONS[errorCode] ?? "failed", errorCode });
      failureListeners.forEach((listener) => listener());
    },
  };
};
