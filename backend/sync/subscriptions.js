import { HEARTBEAT_INTERVAL_MS } from "@tendbook/domain/features/sync/protocol.js";
import { entryOf } from "@tendbook/domain/utils/lists.js";
import { readAdvance } from "./feedReader.js";
import { joinJsonObject } from "./joinJson.js";

export const MAX_SUBSCRIBERS_PER_USER = 50;

/** Devices reconnect at a random time within a window that admits 250 of them a second. */
const RETRY_WINDOW_MS_PER_SUBSCRIBER = 4;

/**
 * The open apps that this process tells of changes. A subscriber is `{ userId, sessionId,
 * send(event, json), end() }`. All of them share one listener on the store. If that is lost they are
 * ended, since they may miss a notification, and the next subscriber starts a new one.
 */
export const createSubscriptions = ({ store, logger }, heartbeatMs = HEARTBEAT_INTERVAL_MS) => {
  const heartbeatTimers = new Map();
  const subscribersByUser = new Map();
  let listener = null;
  let isClosed = false;

  /** The values of `fields` are JSON text. */
  const sendEvent = (subscriber, event, fields) => {
    const retryWindowMs = heartbeatTimers.size * RETRY_WINDOW_MS_PER_SUBSCRIBER;
    subscriber.send(event, joinJsonObject({ retryWindowMs, ...fields }));
  };

  const remove = (subscriber) => {
    const siblings = subscribersByUser.get(subscriber.userId);
    if (!siblings?.delete(subscriber)) return;
    if (!siblings.size) subscribersByUser.delete(subscriber.userId);
    clearInterval(heartbeatTimers.get(subscriber));
    heartbeatTimers.delete(subscriber);
    subscriber.end();
  };

  const removeAll = () => [...heartbeatTimers.keys()].forEach(remove);

  const listSubscribers = (userIds) =>
    userIds.flatMap((userId) => [...(subscribersByUser.get(userId) ?? [])]);

  const endSession = ({ userIds, endedSessionId }) => {
    for (const subscriber of listSubscribers(userIds)) {
      if (subscriber.sessionId !== endedSessionId) continue;
      sendEvent(subscriber, "change");
      remove(subscriber);
    }
  };

  /** One read serves every subscriber. If it gives no page, each of them syncs for itself. */
  const sendChange = async ({ userIds, advance }) => {
    if (!userIds.some((userId) => subscribersByUser.has(userId))) return;
    const page = advance && (await readAdvance(store, advance).catch(() => null));
    const fields = page && {
      audience: JSON.stringify(advance.audience),
      previousCursor: JSON.stringify(advance.previousCursor ?? null),
      page,
    };
    for (const subscriber of listSubscribers(userIds)) sendEvent(subscriber, "change", fields);
  };

  const onNotification = async (text) => {
    try {
      const notification = JSON.parse(text);
      await (notification.endedSessionId ? endSession(notification) : sendChange(notification));
    } catch (error) {
      logger.error({ err: error }, "notification failed");
    }
  };

  const onLost = (error) => {
    logger.warn({ err: error }, "not listening for changes");
    listener = null;
    removeAll();
  };

  return {
    /** Resolves once `subscriber` gets every later change, or has been ended. */
    add: async (subscriber) => {
      if (isClosed) return subscriber.end();
      const siblings = entryOf(subscribersByUser, subscriber.userId, () => new Set());
      siblings.add(subscriber);
      heartbeatTimers.set(subscriber, setInterval(sendEvent, heartbeatMs, subscriber, "heartbeat"));
      // The oldest is the likeliest to be a dead connection.
      if (siblings.size > MAX_SUBSCRIBERS_PER_USER) remove([...siblings][0]);

      listener ??= store.listen({ onNotification, onLost }).catch(onLost);
      await listener;
      // Covers whatever was committed before the subscription.
      if (heartbeatTimers.has(subscriber)) sendEvent(subscriber, "change");
    },
    remove,
    count: () => heartbeatTimers.size,
    /** An HTTP server cannot close until this has ended its open responses. */
    close: async () => {
      if (isClosed) return;
      isClosed = true;
      removeAll();
      await (await listener)?.close();
    },
  };
};
