import { newId } from "@tendbook/domain/utils/ids.js";
import { openDevice } from "../../../test/support/device.js";
import { newRental } from "../../../test/support/rental.js";
import { useServer } from "../../../test/support/server.js";
import { connect } from "../../database/connection.js";
import { openPostgresStore } from "../../database/postgresStore.js";
import {
  REBUILD_PAGE_ROWS,
  runScheduledFeedRebuild,
  scheduleFeedRebuild,
} from "../../sync/rebuildFeeds.js";

const server = useServer("postgres");
let knex;

beforeAll(() => {
  knex = connect(server.database.url, server.parts.logger);
});

afterAll(() => knex.destroy());

/** Opens and closes the store, as a server does when it starts. */
const openStore = async () =>
  (await openPostgresStore(server.database.url, server.parts.logger)).close();

const rebuildFeeds = () => scheduleFeedRebuild(knex).then(openStore);

/** Waits for the invitation's mail, whose status is also written to the feed. */
const createRental = async () => {
  const rental = await newRental(server);
  await server.parts.worker.runBackgroundJobs();
  return rental;
};

const openSyncedDevice = async (account) => {
  const device = await openDevice(server, account);
  await device.sync();
  return device;
};

const getFeedPosition = async (id) => (await server.rows("feedHeads", { id }))[0].position;

test("a synced device gets a value that a migration changed", async () => {
  const { landlord, shared } = await createRental();
  const device = await openSyncedDevice(landlord);
  await knex("items").where({ id: shared.id }).update({ brand: "Bosch" });

  await rebuildFeeds();
  await device.sync();

  expect(device.view.get("items", shared.id).brand).toBe("Bosch");
});

test("a synced device gets a row that it may now see", async () => {
  const { tenant, unshared } = await createRental();
  const device = await openSyncedDevice(tenant);
  await knex("items").where({ id: unshared.id }).update({ sharedWithTenant: true });

  await rebuildFeeds();
  await device.sync();

  expect(device.view.get("items", unshared.id)).toMatchObject({ sharedWithTenant: true });
});

test("a synced device loses a row that it may no longer see", async () => {
  const { tenant, shared } = await createRental();
  const device = await openSyncedDevice(tenant);
  await knex("items").where({ id: shared.id }).update({ sharedWithTenant: false });

  await rebuildFeeds();
  await device.sync();

  expect(device.view.find("items")).toEqual([]);
});

test("a synced device loses a row that a migration deleted", async () => {
  const { landlord, shared, unshared } = await createRental();
  const device = await openSyncedDevice(landlord);
  await knex("items").where({ id: unshared.id }).delete();

  await rebuildFeeds();
  await device.sync();

  expect(device.view.find("items")).toMatchObject([{ id: shared.id }]);
});

test("the entries of a table that is no longer an entity become removals", async () => {
  const { unshared } = await createRental();
  const id = `${unshared.scope}/droppedTable/${unshared.id}`;
  await knex("feedEntries").where({ rowId: unshared.id }).update({ id, table: "droppedTable" });

  await rebuildFeeds();

  expect(await server.rows("feedEntries", { id })).toMatchObject([{ json: null }]);
});

test("feeds that are up to date do not change", async () => {
  await createRental();
  const heads = await knex("feedHeads").orderBy("id");

  await rebuildFeeds();

  expect(await knex("feedHeads").orderBy("id")).toEqual(heads);
});

test("a completed rebuild does not run at the next start", async () => {
  const { shared } = await createRental();
  await rebuildFeeds();
  await knex("items").where({ id: shared.id }).update({ brand: "Bosch" });
  const position = await getFeedPosition(shared.scope);

  await openStore();

  expect(await getFeedPosition(shared.scope)).toBe(position);
});

describe("with more outdated rows than one page holds", () => {
  const itemCount = REBUILD_PAGE_ROWS + 1;
  let scope;
  let expectedPosition;

  beforeAll(async () => {
    const owner = await server.signIn();
    const home = await owner.create("/properties", { name: "Home" });
    const input = { propertyId: home.id, name: "Pump", disclosures: [] };
    const buildOperation = () => ({ id: newId(), name: "addItem", input, editedAt: 0 });
    await owner.create("/sync", { operations: Array.from({ length: itemCount }, buildOperation) });
    scope = home.scope;
  });

  beforeEach(async () => {
    expectedPosition = (await getFeedPosition(scope)) + itemCount;
    await knex("items").where({ scope }).update({ serial: newId() });
    await scheduleFeedRebuild(knex);
  });

  test("each of two servers that start together finds every entry rewritten once", async () => {
    const startServer = () => openStore().then(() => getFeedPosition(scope));

    const positions = await Promise.all([startServer(), startServer()]);

    expect(positions).toEqual([expectedPosition, expectedPosition]);
  });

  test("the next start completes an interrupted rebuild", async () => {
    const startPosition = await getFeedPosition(scope);
    const write = async (...args) => {
      if ((await getFeedPosition(scope)) > startPosition) throw new Error("Interrupted");
      return server.parts.store.write(...args);
    };
    await expect(runScheduledFeedRebuild({ write })).rejects.toThrow("Interrupted");
    expect(await getFeedPosition(scope)).toBeLessThan(expectedPosition);

    await openStore();

    expect(await getFeedPosition(scope)).toBe(expectedPosition);
  });
});
