import { MAX_STREAMED_ROWS } from "@tendbook/backend/sync/feedReader.js";
import { readChangeStream } from "@tendbook/mobile/src/offline/changeStream.js";
import { openDevice, openSyncedDevice } from "./support/device.js";
import { newHousehold } from "./support/household.js";
import { newRental } from "./support/rental.js";
import { useServer } from "./support/server.js";
import { waitUntil } from "./support/waitUntil.js";

const server = useServer();

/** Opens a synced device and its stream. `readChange()` resolves to the stream's next change. */
const openListeningDevice = async (account) => {
  await server.parts.worker.runBackgroundJobs();
  const device = await openSyncedDevice(server, account);
  const changes = [];
  const onEvent = (event) => event.type === "change" && changes.push(event);
  readChangeStream(device.api, { signal: new AbortController().signal, onEvent });
  const readChange = () => waitUntil(() => changes.length > 0).then(() => changes.shift());
  await readChange();
  device.link.requests = 0;
  return { ...device, readChange, takeChange: () => readChange().then(device.receiveChange) };
};

test("a small change is shown and stored with no request", async () => {
  const { owner, item } = await newHousehold(server);
  const device = await openListeningDevice(owner);
  await owner.update(`/items/${item.id}`, { room: "غرفة\nAttic" });
  const { room } = await owner.read(`/items/${item.id}`);
  await device.takeChange();

  const restarted = await openDevice(server, owner, { disk: device.disk });
  for (const { view } of [device, restarted]) expect(view.get("items", item.id).room).toBe(room);
  expect(device.link.requests).toBe(0);
});

test("a device's own change costs it no second request", async () => {
  const { owner, item } = await newHousehold(server);
  const device = await openListeningDevice(owner);
  await device.run("editItem", { id: item.id, room: "Attic" });
  await Promise.all([device.sync(), device.takeChange()]);
  expect(device.link.requests).toBe(1);
});

test("a device that missed an event syncs at the next", async () => {
  const { owner, home } = await newHousehold(server);
  const device = await openListeningDevice(owner);
  await owner.create("/items", { propertyId: home.id, name: "Missed" });
  await device.readChange();
  await owner.create("/items", { propertyId: home.id, name: "Received" });
  await device.takeChange();
  expect([device.view.find("items").length, device.link.requests]).toEqual([3, 1]);
});

test("a large change is fetched by a sync", async () => {
  const { owner, home } = await newHousehold(server);
  const [device, writer] = [
    await openListeningDevice(owner),
    await openSyncedDevice(server, owner),
  ];
  const request = { name: "addItem", input: { propertyId: home.id, name: "Fan" } };
  await writer.runAll(Array(MAX_STREAMED_ROWS + 1).fill(request));
  await writer.sync();
  await device.takeChange();
  expect(device.view.find("items", { name: "Fan" })).toHaveLength(MAX_STREAMED_ROWS + 1);
  expect(device.link.requests).toBe(1);
});

test("a tenant's event holds only the tenant's view", async () => {
  const { landlord, tenant, shared } = await newRental(server);
  const device = await openListeningDevice(tenant);
  await landlord.update(`/items/${shared.id}`, { name: "Washer" });
  const { page } = await device.readChange();
  expect(page.rows.items).toEqual([await tenant.read(`/items/${shared.id}`)]);
  expect(JSON.stringify(page)).not.toContain(shared.price);
});

test("a removed member's device drops the home", async () => {
  const { owner, addCoOwner } = await newHousehold(server);
  const partner = await addCoOwner();
  const device = await openListeningDevice(partner);
  await owner.delete(`/memberships/${partner.membership.id}`);
  await device.takeChange();
  expect(device.view.find("items")).toEqual([]);
});
