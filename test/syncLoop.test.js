import { setImmediate as flushPromises } from "node:timers/promises";
import { HEARTBEAT_INTERVAL_MS } from "@tendbook/domain/features/sync/protocol.js";
import { MINUTE } from "@tendbook/domain/utils/dates.js";
import { shareAcrossTabs } from "@tendbook/mobile/src/device/tabs.js";
import { SILENCE_TIMEOUT_MS } from "@tendbook/mobile/src/offline/changeStream.js";
import { startOnlineTask } from "@tendbook/mobile/src/offline/onlineTask.js";
import { createStatus } from "@tendbook/mobile/src/offline/status.js";
import { startSyncLoop } from "@tendbook/mobile/src/offline/syncLoop.js";

const SECOND = 1000;

beforeEach(() => void jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

const advanceTime = async (milliseconds) => {
  for (let elapsed = 0; elapsed < milliseconds; elapsed += SECOND) {
    await flushPromises();
    jest.advanceTimersByTime(SECOND);
  }
  await flushPromises();
};

/** Runs the loop over a scripted server. A sync fails with `app.errorCode`, if that is set. */
const startApp = ({ hasStream = true } = {}) => {
  const status = createStatus();
  const app = { status, errorCode: null, retryDelay: Infinity, syncCount: 0, streams: [] };
  const stream = (url, { signal, onText }) =>
    new Promise((end, fail) => {
      app.streams.push({ signal, onText, end, fail });
      signal.addEventListener("abort", fail);
      if (!hasStream) fail(new Error("HTTP status 404."));
    });
  const sync = () => {
    app.syncCount += 1;
    return app.errorCode ? status.failed(app.errorCode) : status.synced();
  };
  const getRetryDelay = () => app.retryDelay;
  const client = { user: { id: "user" }, api: { stream }, status, sync, getRetryDelay };
  app.stop = startSyncLoop({ ...client, receiveChange: sync }, shareAcrossTabs);
  app.receive = (event, retryWindowMs = 0) =>
    app.streams.at(-1).onText(`event: ${event}\ndata: ${JSON.stringify({ retryWindowMs })}\n\n`);
  return app;
};

test("an hour of heartbeats costs no request after the first sync", async () => {
  const app = startApp();
  app.receive("change");
  for (let elapsed = 0; elapsed < 60 * MINUTE; elapsed += HEARTBEAT_INTERVAL_MS) {
    await advanceTime(HEARTBEAT_INTERVAL_MS);
    app.receive("heartbeat");
  }
  expect([app.syncCount, app.streams.length]).toEqual([1, 1]);
});

test("a stream that goes silent shows as offline, and is replaced", async () => {
  const app = startApp();
  app.receive("change");
  await advanceTime(SILENCE_TIMEOUT_MS);
  expect(app.status.get().connection).toBe("offline");

  await advanceTime(5 * SECOND);
  expect(app.streams.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

test("an unreadable event closes its stream, which is replaced", async () => {
  const app = startApp();
  app.streams[0].fail(new SyntaxError("Unexpected token."));
  await advanceTime(5 * SECOND);
  expect(app.streams.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

test("after a restart, apps return evenly over the server's window", async () => {
  let callCount = 0;
  jest.spyOn(Math, "random").mockImplementation(() => (callCount++ + 0.5) / 100);
  const apps = Array.from({ length: 100 }, () => startApp());
  apps.forEach((app) => app.receive("heartbeat", 40 * SECOND));
  apps.forEach((app) => app.streams[0].end());
  const countReturned = () => apps.filter((app) => app.streams.length + app.syncCount > 1).length;

  await advanceTime(11 * SECOND);
  expect(countReturned()).toBe(25);
  await advanceTime(30 * SECOND);
  expect(countReturned()).toBe(100);
});

test("without a stream, as on an older server, the app syncs after each attempt", async () => {
  const app = startApp({ hasStream: false });
  await advanceTime(MINUTE);
  expect(app.syncCount).toBe(app.streams.length);
  expect(app.syncCount).toBeGreaterThanOrEqual(12);
});

test("a failed sync is tried again", async () => {
  const app = startApp();
  app.errorCode = "server_error";
  app.receive("change");
  app.errorCode = null;
  await advanceTime(20 * SECOND);
  expect([app.syncCount, app.status.get().connection]).toEqual([2, "online"]);
});

test("a delayed outbox entry gets a sync when its delay ends", async () => {
  const app = startApp();
  app.retryDelay = 15 * SECOND;
  app.receive("change");
  await advanceTime(15 * SECOND);
  expect(app.syncCount).toBe(2);
});

test.each([
  ["is stopped", (app) => app.stop()],
  ["has lost its session", (app) => app.status.failed("signed_out")],
])("a loop that %s closes its stream, and makes no more requests", async (name, endLoop) => {
  const app = startApp();
  endLoop(app);
  await advanceTime(MINUTE);
  expect(app.streams.map(({ signal }) => signal.aborted)).toEqual([true]);
  expect(app.syncCount).toBe(0);
});

test("an online task waits for a connection, and runs again only when it asks to", async () => {
  const status = createStatus();
  const task = jest.fn().mockResolvedValue(Infinity).mockResolvedValueOnce(SECOND);
  startOnlineTask(status, task);
  await advanceTime(MINUTE);
  expect(task).toHaveBeenCalledTimes(0);

  status.synced();
  await advanceTime(MINUTE);
  expect(task).toHaveBeenCalledTimes(2);
});
