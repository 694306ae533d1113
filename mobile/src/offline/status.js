const subscribeTo = (listeners) => (listener) => {
  listeners.add(listener);
  return () => void listeners.delete(listener);
};

/** How sync stands, as a store that React can subscribe to. */
export const createStatus = () => {
  const listeners = new Set();
  const syncListeners = new Set();
  let current = {
    /** "connecting", "online", "offline" or "signedOut". */
    connection: "connecting",
    /** Counts changes to the records. */
    revision: 0,
    outbox: [],
    /** `{ id, fraction }` of the entry whose file is going up. */
    upload: null,
    /** `{ id, code }` of the entry that the server failed on, and that will be tried again. */
    stalled: null,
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
      set({ connection: "online" });
      syncListeners.forEach((listener) => listener());
    },
  };
};
