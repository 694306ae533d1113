import { rename, rm, writeFile } from "node:fs/promises";
import { setTimeout as sleep } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import { createMediaFolder } from "@tendbook/backend/adapters/mediaFolder.js";
import { openPostgresStore } from "@tendbook/backend/database/postgresStore.js";
import { listTables } from "@tendbook/domain/schema/registry.js";
import { MINUTE } from "@tendbook/domain/utils/dates.js";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { shareAcrossTabs } from "@tendbook/mobile/src/device/tabs.js";
import { startSyncLoop } from "@tendbook/mobile/src/offline/syncLoop.js";
import pino from "pino";
import { EDITS } from "./convergence/edits.js";
import { listEdits, makeEdit } from "./convergence/histories.js";
import { buildSharedWorld, loadServerRecords, readDeviceRecords } from "./convergence/records.js";
import { newEmail } from "./support/account.js";
import { createDeployment } from "./support/deployment.js";
import { openDevice } from "./support/device.js";
import { createFakePrinter } from "./support/fakePrinter.js";
import { pickedPhoto } from "./support/files.js";
import { startServer } from "./support/server.js";

const HOME_COUNT = 50;
const DEVICES_PER_HOME = 4;
const PHASE_COUNT = 3;
const ADDED_ITEM = { name: "Pump", model: "SP-200" };

const MAX_CHECKS = 120;
const CHECK_INTERVAL_MS = 500;

let deployment;
/** Builds and reads records on the deployment's database. No device talks to it. */
let setupServer;
const stopLoops = [];

beforeAll(async () => {
  deployment = await createDeployment();
  setupServer = await startServer("memory", {
    store: await openPostgresStore(deployment.database.url, pino({ level: "silent" })),
    media: createMediaFolder(deployment.media.root),
    printer: createFakePrinter(),
  });
});

afterAll(async () => {
  stopLoops.forEach((stopLoop) => stopLoop());
  await setupServer.close();
  await deployment.close();
});

const buildPlainWorld = async () => {
  const account = await setupServer.signIn();
  return { account, home: await account.create("/properties", { name: "Home" }) };
};

/**
 * The first home has one of every record. A home's `createdIds` are the rows and files that its
 * devices make, and `photos` their uploads.
 */
const buildHomes = async () => {
  const plainWorlds = Array.from({ length: HOME_COUNT - 1 }, buildPlainWorld);
  const worlds = await Promise.all([buildSharedWorld(setupServer), ...plainWorlds]);
  return worlds.map((world) => ({ ...world, createdIds: [], photos: [] }));
};

/** A home's devices are split between the two servers, and each holds an event stream. */
const openDevices = (servers, { account, partner = account }) =>
  Promise.all(
    Array.from({ length: DEVICES_PER_HOME }, async (_, index) => {
      const device = await openDevice(servers[index % 2], index < 2 ? account : partner);
      stopLoops.push(startSyncLoop(device, shareAcrossTabs));
      await device.sync();
      return device;
    }),
  );

const addItem = async (home, device) => {
  const { id } = await device.run("addItem", { propertyId: home.home.id, ...ADDED_ITEM });
  home.createdIds.push(id);
  return id;
};

const addPhoto = async (home, device, itemId) => {
  const photo = await pickedPhoto();
  const input = { itemId, date: "2027-01-07", summary: "Checked", photoKeys: [photo.key] };
  await device.run("logService", input, { files: [photo] });
  home.photos.push(photo);
};

/** On the first two devices, which are the account's own and hold every record. */
const editEveryTable = async (home, phase) => {
  for (const [index, edit] of listEdits(EDITS).entries()) {
    const device = home.devices[index % 2];
    home.createdIds.push(...(await makeEdit(device, edit, home, index + phase)));
  }
};

/** Each home adds its photo in one of the phases. */
const writeRecords = async (homes, phase) => {
  for (const [index, home] of homes.entries()) {
    const [itemId] = await Promise.all(home.devices.map((device) => addItem(home, device)));
    if (index % PHASE_COUNT === phase) await addPhoto(home, home.devices[0], itemId);
  }
  await editEveryTable(homes[0], phase);
};

const setOnline = (devices, online) => devices.forEach(({ link }) => (link.online = online));

/**
 * Every device writes, then sends. `injectFault` runs when a quarter of them are through. Resolves
 * to the number of devices that are left with unsent work.
 */
const runPhase = async (homes, phase, injectFault) => {
  const devices = homes.flatMap((home) => home.devices);
  setOnline(devices, false);
  await writeRecords(homes, phase);
  setOnline(devices, true);
  let finishedCount = 0;
  const send = async (device) => {
    await device.sync();
    finishedCount += 1;
    if (finishedCount === devices.length / 4) await injectFault();
  };
  await Promise.all(devices.map(send));
  return devices.filter((device) => device.unsent().length > 0).length;
};

/** Resolves to the last result of `read()`, once that is empty or the checks have run out. */
const pollUntilEmpty = async (read) => {
  for (let count = 1; ; count++) {
    const result = await read();
    if (!result.length || count === MAX_CHECKS) return result;
    await sleep(CHECK_INTERVAL_MS);
  }
};

/** Only lets the delays pass, as in the app: nobody presses Retry. */
const sendDelayedEntries = async (devices) => {
  for (const device of devices.filter(({ unsent }) => unsent().length > 0)) {
    device.advanceClock(5 * MINUTE);
    device.sync();
  }
  return devices.flatMap(({ unsent }) => unsent());
};

const listOutdatedTables = async ({ devices }) => {
  const tables = [];
  for (const [user, userDevices] of groupBy(devices, (device) => device.user)) {
    const expected = await loadServerRecords(setupServer, user);
    for (const actual of userDevices.map(readDeviceRecords)) {
      tables.push(
        ...listTables().filter((name) => !isDeepStrictEqual(actual[name], expected[name])),
      );
    }
  }
  return tables;
};

const expectNothingLost = async ({ account, devices, createdIds, photos }) => {
  const records = readDeviceRecords(devices[0]);
  const recordsText = JSON.stringify(records);
  expect(createdIds.filter((id) => !recordsText.includes(id))).toEqual([]);
  const addedItems = records.items.filter(({ model }) => model === ADDED_ITEM.model);
  expect(addedItems).toHaveLength(PHASE_COUNT * DEVICES_PER_HOME);
  for (const { key, content } of photos) {
    expect((await account.read(`/media/${key}`)).equals(content.bytes)).toBe(true);
  }
};

test("200 devices on two servers lose and double nothing through four faults", async () => {
  const homes = await buildHomes();
  const servers = await Promise.all([deployment.start(), deployment.start()]);
  await Promise.all(homes.map(async (home) => (home.devices = await openDevices(servers, home))));
  const devices = homes.flatMap((home) => home.devices);
  const { root } = deployment.media;

  expect(await runPhase(homes, 0, () => servers[0].stop("SIGKILL"))).toBeGreaterThan(0);
  await deployment.start({ PORT: String(servers[0].port) });

  await runPhase(homes, 1, async () =>
    expect(await deployment.database.cutConnections()).toBeGreaterThan(0),
  );

  await rename(root, `${root}.away`);
  await writeFile(root, "not a folder");
  deployment.smtp.refusal = "Try later";
  const { account, home } = homes.at(-1);
  const invitation = { scopeType: "property", scopeId: home.id, role: "owner" };
  const invite = () => account.create("/memberships", { ...invitation, inviteEmail: newEmail() });
  expect(await runPhase(homes, 2, invite)).toBeGreaterThan(HOME_COUNT / PHASE_COUNT);
  await rm(root);
  await rename(`${root}.away`, root);

  expect(await pollUntilEmpty(() => sendDelayedEntries(devices))).toEqual([]);
  // No device is told to sync from here on, so only its stream can bring it the others' work.
  for (const home of homes) {
    expect(await pollUntilEmpty(() => listOutdatedTables(home))).toEqual([]);
    await expectNothingLost(home);
  }
  const [mail] = await setupServer.rows("mails", { scope: home.scope });
  const jobs = await setupServer.rows("errands", {
    accountId: account.user.id,
    event: "mailQueued",
  });
  expect([mail.status, jobs.length]).toEqual(["queued", 1]);
}, 600_000);
