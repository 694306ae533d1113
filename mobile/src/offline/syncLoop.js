import { readChangeStream } from "./changeStream.js";

const MIN_RETRY_DELAY_MS = 1000;
const MIN_RETRY_WINDOW_MS = 4000;

/**
 * Syncs `client` when the server reports a change, and when a retry is due. Returns a function that
 * stops it. `shareAcrossTabs` is the platform's, from `device/tabs.js`.
 */
export const startSyncLoop = (client, shareAcrossTabs) => {
  const { user, api, status, sync, receiveChange, getRetryDelay } = client;
  const lifetime = new AbortController();
  const { signal } = lifetime;
  let retryWindowMs = 0;
  let isListening = false;
  let reconnectTimer;
  let syncTimer;

  /** Random, so that a restarted server's devices do not all return at once. */
  const pickRetryDelay = () =>
    MIN_RETRY_DELAY_MS + Math.random() * Math.max(retryWindowMs, MIN_RETRY_WINDOW_MS);

  const scheduleSync = (delayMs) => {
    clearTimeout(syncTimer);
    if (Number.isFinite(delayMs)) syncTimer = setTimeout(sync, delayMs);
  };

  const handleEvent = (event) => {
    if (event.type === "timeout") return status.failed("offline");
    retryWindowMs = event.retryWindowMs;
    if (event.type === "change") receiveChange(event);
    else if (status.get().connection === "offline") sync();
  };

  const listen = async () => {
    isListening = true;
    const hasOpened = await shareAcrossTabs(
      `tendbook-changes/${user.id}`,
      (onEvent) => readChangeStream(api, { signal, onEvent }),
      { signal, onEvent: handleEvent, onJoin: sync },
    ).catch(() => false);
    isListening = false;
    if (signal.aborted) return;
    // The sync finds out why. It also fetches changes where a proxy or an old server has no stream.
    if (!hasOpened) sync();
    reconnectTimer = setTimeout(listen, pickRetryDelay());
  };

  const handleFailure = () => {
    if (status.get().connection === "signedOut") return stop();
    // Without a stream, the next attempt to open one leads to a sync.
    scheduleSync(isListening ? pickRetryDelay() : Infinity);
  };

  const unsubscribers = [
    status.onSynced(() => scheduleSync(getRetryDelay())),
    status.onFailed(handleFailure),
  ];

  const stop = () => {
    lifetime.abort();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    clearTimeout(reconnectTimer);
    clearTimeout(syncTimer);
  };

  listen();
  return stop;
};
