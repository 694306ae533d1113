/**
 * Runs `produceEvents(emit)` in one tab at a time, and passes its events to `onEvent` in each tab
 * that waits for its turn. Over HTTP/1.1 all tabs share six connections to a server, so six streams
 * would block every request. Calls `onJoin` if another tab is already producing, since its earlier
 * events are lost to this one. Rejects if `signal` aborts during the wait.
 */
export const shareAcrossTabs = async (name, produceEvents, { signal, onEvent, onJoin }) => {
  // Locks exist on HTTPS and loopback, which is everywhere but a developer's network.
  if (!navigator.locks) return produceEvents(onEvent);

  const channel = new BroadcastChannel(name);
  channel.addEventListener("message", ({ data }) => onEvent(data));
  const emit = (event) => {
    channel.postMessage(event);
    onEvent(event);
  };
  try {
    const { held } = await navigator.locks.query();
    if (held.some((lock) => lock.name === name)) onJoin();
    return await navigator.locks.request(name, { signal }, () => produceEvents(emit));
  } finally {
    channel.close();
  }
};
