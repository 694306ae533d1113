import { newId } from "@tendbook/domain/utils/ids.js";
import pino from "pino";
import { cloneTemplateDatabase } from "../../../test/support/database.js";
import { startDatabaseProxy } from "../../../test/support/tcpProxy.js";
import { waitUntil } from "../../../test/support/waitUntil.js";
import { buildConnectionConfig, connect } from "../../database/connection.js";
import { openPostgresStore } from "../../database/postgresStore.js";
import { createWatchdog } from "../../database/watchdog.js";

const CHECK_INTERVAL_MS = 100;

/** Twice as long as a silent connection is kept. */
const SLEEP = "select pg_sleep(1)";

const logger = pino({ level: "silent" });
let database, direct, proxy, store;

beforeAll(async () => {
  database = await cloneTemplateDatabase();
  direct = connect(database.url, logger);
});

beforeEach(async () => {
  proxy = await startDatabaseProxy(database.url);
  store = await openPostgresStore(proxy.url, logger, { watchdogIntervalMs: CHECK_INTERVAL_MS });
});

afterEach(async () => {
  await store.close();
  proxy.close();
});

afterAll(async () => {
  await direct.destroy();
  await database.drop();
});

const insertRow = (tx) => tx.insert("tombstones", [{ id: newId() }]);

const countLockWaits = async () =>
  (await direct("pg_stat_activity").where({ datname: database.name, wait_event: "advisory" }))
    .length;

test("a transaction that goes silent fails, and its lock is released", async () => {
  const silentWrite = store.write(["home"], (tx) => {
    proxy.silenceConnections();
    return insertRow(tx);
  });
  await expect(silentWrite).rejects.toThrow("The database connection went silent.");
  await expect(store.write(["home"], insertRow)).resolves.toBeUndefined();
});

test("a pool full of silent connections that wait for one lock is replaced at once", async () => {
  let waitingWrites;
  let failureCount = 0;
  const silentWrite = store.write(["home"], async (tx) => {
    const write = () => store.write(["home"], insertRow).catch(() => (failureCount += 1));
    waitingWrites = Array.from({ length: 9 }, write);
    await waitUntil(async () => (await countLockWaits()) === waitingWrites.length);
    proxy.silenceConnections();
    await insertRow(tx);
  });
  await expect(silentWrite).rejects.toThrow("went silent");

  await store.read((tx) => tx.find("tombstones"));
  expect(failureCount).toBe(9);
  await expect(store.write(["home"], insertRow)).resolves.toBeUndefined();
});

test("a listener that goes silent is reported as lost", async () => {
  const onLost = jest.fn();
  await store.listen({ onNotification: jest.fn(), onLost });
  proxy.silenceConnections();
  await waitUntil(() => onLost.mock.calls.length > 0);
  expect(onLost.mock.calls).toEqual([[new Error("The database connection went silent.")]]);
});

test("a long statement, a long transaction and a long wait for its lock all finish", async () => {
  const watchdog = createWatchdog(buildConnectionConfig(proxy.url), logger, CHECK_INTERVAL_MS);
  const watchedPool = connect(proxy.url, logger, watchdog.watch);
  let waitingWrite;
  const longWrite = store.write(["home"], async (tx) => {
    waitingWrite = store.write(["home"], insertRow);
    await watchedPool.raw(SLEEP);
    await insertRow(tx);
  });

  await expect(longWrite).resolves.toBeUndefined();
  await expect(waitingWrite).resolves.toBeUndefined();
  await watchedPool.destroy().finally(watchdog.stop);
});
