import { rename, rm, writeFile } from "node:fs/promises";
import { setTimeout as pause } from "node:timers/promises";
import { newEmail } from "./support/account.js";
import { createDeployment } from "./support/deployment.js";
import { openDevice } from "./support/device.js";
import { pickedPhoto } from "./support/files.js";

const HOMES = 50;
const DEVICES_PER_HOME = 4;

let deployment;
beforeAll(async () => void (deployment = await createDeployment()));
afterAll(() => deployment.close());

/** A home's devices are split between the two servers. */
const openHome = async (servers, account) => {
  const { id } = await account.create("/properties", { name: "Home" });
  const open = async (_, index) => {
    const device = await openDevice(servers[index % 2], account);
    await device.sync();
    return device;
  };
  return {
    id,
    account,
    items: [],
    photos: [],
    devices: await Promise.all(Array.from({ length: DEVICES_PER_HOME }, open)),
  };
};

const write = async (home, device) => {
  const { id: itemId } = await device.run("addItem", { propertyId: home.id, name: "Pump" });
  home.items.push(itemId);
  if (device !== home.devices[0]) return;
  const photo = await pickedPhoto();
  await device.run(
    "addDocument",
    { itemId, type: "photo", mediaKey: photo.key },
    { files: [photo] },
  );
  home.photos.push(photo);
};

/** Every device writes and sends. `strike` comes when a quarter of them are through. */
const writeWhile = async (homes, strike) => {
  await Promise.all(homes.flatMap((home) => home.devices.map((device) => write(home, device))));
  const devices = homes.flatMap((home) => home.devices);
  let finished = 0;
  await Promise.all(
    devices.map((device) =>
      device.sync().then(() => ++finished === devices.length / 4 && strike()),
    ),
  );
  return devices.filter((device) => device.unsent().length > 0).length;
};

/** Only lets time pass and syncs again, as the app does: nobody presses Retry. */
const syncUntilSent = async (device) => {
  for (let attempt = 0; attempt < 30 && device.unsent().length > 0; attempt++) {
    device.advanceClock(15_000);
    await device.sync().then(() => pause(100));
  }
};

test("200 devices on two servers lose and double nothing through four faults", async () => {
  const servers = await Promise.all([deployment.start(), deployment.start()]);
  const accounts = await deployment.newAccounts(servers[1], HOMES);
  const homes = await Promise.all(accounts.map((account) => openHome(servers, account)));
  const devices = homes.flatMap((home) => home.devices);
  const { root } = deployment.media;

  expect(await writeWhile(homes, () => servers[0].stop("SIGKILL"))).toBeGreaterThan(0);
  await deployment.start({ PORT: String(servers[0].port) });

  await writeWhile(homes, async () =>
    expect(await deployment.database.cutConnections()).toBeGreaterThan(0),
  );

  await rename(root, `${root}.away`);
  await writeFile(root, "not a folder");
  deployment.smtp.refusal = "Try later";
  const invitation = {
    scopeType: "property",
    scopeId: homes[0].id,
    role: "owner",
    inviteEmail: newEmail(),
  };
  expect(
    await writeWhile(homes, () => accounts[0].create("/memberships", invitation)),
  ).toBeGreaterThanOrEqual(HOMES);
  await rm(root);
  await rename(`${root}.away`, root);

  await Promise.all(devices.map(syncUntilSent));
  await Promise.all(devices.map((device) => device.sync()));
  expect(devices.flatMap((device) => device.unsent())).toEqual([]);
  for (const { account, items, photos, devices: own } of homes) {
    for (const rows of [
      await account.list("/items"),
      ...own.map(({ view }) => view.find("items")),
    ]) {
      expect(rows.map(({ id }) => id).sort()).toEqual(items.sort());
    }
    for (const { key, content } of photos)
      expect((await account.read(`/media/${key}`)).equals(content.bytes)).toBe(true);
  }
  const jobs = await deployment.withParts(({ store }) => store.read((tx) => tx.find("errands")));
  // Access changes are logged in the media folder, so its outage may have delayed some.
  const pendingJobs = jobs.filter(({ event }) => event !== "accessChanged");
  expect(pendingJobs).toMatchObject([{ event: "mailQueued" }]);
}, 600_000);
