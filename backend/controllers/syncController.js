import { parseSyncRequest } from "@tendbook/domain/features/sync/protocol.js";
import { synchronize } from "../sync/synchronize.js";
import { hashToken } from "../utils/tokens.js";

// A compressor, or nginx's default buffering, would hold the events back.
const EVENT_STREAM_HEADERS = {
  "Content-Type": "text/event-stream",
  "Cache-Control": "no-store, no-transform",
  "X-Accel-Buffering": "no",
};

const MAX_UNSENT_BYTES = 64 * 1024;

export const handleSync = async (req, res) => {
  const body = await synchronize(req.parts, req.viewer, parseSyncRequest(req.body));
  if (body) res.type("json").send(body);
  else res.status(204).end();
};

const createSubscriber = (res, userId, sessionId) => ({
  userId,
  sessionId,
  send: (event, json) => {
    // A client that does not read must not fill the memory. It syncs when it reconnects.
    if (res.writableLength > MAX_UNSENT_BYTES) res.destroy();
    else res.write(`event: ${event}\ndata: ${json}\n\n`);
  },
  end: () => res.end(),
});

export const streamChanges = async (req, res) => {
  const { store, subscriptions } = req.parts;
  const subscriber = createSubscriber(res, req.viewer.user.id, hashToken(req.token));
  // The request stays open for hours, and must not keep the user's memberships in memory.
  req.viewer = null;
  // The client may have left during authentication, and then no "close" event follows.
  if (res.closed) return;

  res.set(EVENT_STREAM_HEADERS).on("close", () => subscriptions.remove(subscriber));
  await subscriptions.add(subscriber);
  // The session may have ended between authentication and the subscription.
  const [session] = await store.read((tx) => tx.find("sessions", { id: subscriber.sessionId }));
  if (!session) subscriptions.remove(subscriber);
};
