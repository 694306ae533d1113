import { HEARTBEAT_INTERVAL_MS } from "@tendbook/domain/features/sync/protocol.js";
import { createParser } from "eventsource-parser";

export const SILENCE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS;

/**
 * Reads the server's events until the stream ends or `signal` aborts, and resolves to whether any
 * arrived. `onEvent` gets each event's data with its `type`, "change" or "heartbeat", and
 * `{ type: "timeout" }` if a working stream goes silent.
 */
export const readChangeStream = async (api, { signal, onEvent }) => {
  if (signal.aborted) return false;
  const request = new AbortController();
  const abortRequest = () => request.abort();
  let hasOpened = false;

  const handleSilence = () => {
    if (hasOpened) onEvent({ type: "timeout" });
    abortRequest();
  };
  let silenceTimer = setTimeout(handleSilence, SILENCE_TIMEOUT_MS);

  const parser = createParser({
    onEvent: ({ event, data }) => {
      hasOpened = true;
      clearTimeout(silenceTimer);
      silenceTimer = setTimeout(handleSilence, SILENCE_TIMEOUT_MS);
      onEvent({ ...JSON.parse(data), type: event });
    },
  });

  signal.addEventListener("abort", abortRequest);
  // Whatever the cause, the caller reconnects, and its next sync reports a lasting one.
  await api.stream("/sync/events", { signal: request.signal, onText: parser.feed }).catch(() => {});
  // After an unreadable event the response is still open.
  abortRequest();
  signal.removeEventListener("abort", abortRequest);
  clearTimeout(silenceTimer);
  return hasOpened;
};
