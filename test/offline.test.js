import { readFile } from "node:fs/promises";
import { invalid } from "@tendbook/domain/errors/refusal.js";
import { DAY } from "@tendbook/domain/utils/dates.js";
import { createDisk, getStoredText, openDevice, openSyncedDevice } from "./support/device.js";
import { pickedPhoto } from "./support/files.js";
import { newHousehold } from "./support/household.js";
import { useServer } from "./support/server.js";

const server = useServer();

const syncedDevice = (account, options) => openSyncedDevice(server, account, options);

const logWithPhoto = async (device, item, photo) => {
  const input = {
    itemId: item.id,
    date: "2027-01-07",
    summary: "New filter",
    photoKeys: [photo.key],
  };
  return device.run("logService", input, { files: [photo] });
};

test("offline work survives a restart and lost replies, and arrives once", async () => {
  const { owner, item } = await newHousehold(server);
  const first = await syncedDevice(owner);
  const photo = await pickedPhoto();
  const entry = await logWithPhoto(first, item, photo);

  const phone = await openDevice(server, owner, { disk: first.disk, online: false });
  await phone.sync();
  expect(phone.status.get().connection).toBe("offline");
  expect(phone.view.get("items", item.id).name).toBe("Furnace");
  expect(phone.view.get("serviceRecords", entry.id).photoKeys).toEqual([photo.key]);

  Object.assign(phone.link, { online: true, losesReplies: true });
  await phone.sync();
  await phone.sync();
  phone.link.losesReplies = false;
  await phone.sync();

  expect(phone.unsent()).toEqual([]);
  expect(await owner.list("/service-records")).toMatchObject([
    { id: entry.id, photoKeys: [photo.key] },
  ]);
  expect(await server.rows("media", { uploaderId: owner.user.id })).toHaveLength(1);
});

test("a sync with nothing new is one request", async () => {
  const phone = await syncedDevice((await newHousehold(server)).owner);
  phone.link.requests = 0;
  await phone.sync();
  expect(phone.link.requests).toBe(1);
});

test("a device whose clock is a year ahead restores an item from the trash", async () => {
  const { owner, item } = await newHousehold(server);
  await owner.delete(`/items/${item.id}`);
  const phone = await syncedDevice(owner, { now: () => Date.now() + 365 * DAY });
  await phone.run("restoreItem", { id: item.id });
  await phone.sync();
  expect(await owner.list("/items")).toMatchObject([{ id: item.id }]);
});

test("the server refuses a restore after 30 days, even before the trash is emptied", async () => {
  const { owner, item } = await newHousehold(server);
  await owner.delete(`/items/${item.id}`);
  server.parts.clock.advance(31 * DAY);
  expect((await owner.post(`/items/${item.id}/restore`)).body.code).toBe("trash_expired");
});

test("edits merge by field, and the later one wins though its clock is a year behind", async () => {
  const { owner, item } = await newHousehold(server);
  let elapsed = 0;
  const fast = await syncedDevice(owner, { now: () => Date.now() + elapsed + 365 * DAY });
  const slow = await syncedDevice(owner, { now: () => Date.now() + elapsed - 365 * DAY });
  const seen = { name: "Furnace", room: null, brand: null };

  await fast.run("editItem", { id: item.id, name: "Earlier", room: "Attic" }, { seen });
  elapsed += DAY;
  server.parts.clock.advance(DAY);
  await slow.run("editItem", { id: item.id, name: "Later", brand: "Trane" }, { seen });
  await slow.sync();
  await fast.sync();

  expect(fast.view.get("items", item.id)).toMatchObject({
    name: "Later",
    room: "Attic",
    brand: "Trane",
  });
});

test("a refused change is parked with its dependants, the rest go on, and Retry resumes", async () => {
  const { owner, home, addCoOwner } = await newHousehold(server);
  const partner = await addCoOwner();
  const phone = await syncedDevice(partner);
  const dryer = await phone.run("addItem", { propertyId: home.id, name: "Dryer" });
  await logWithPhoto(phone, dryer, await pickedPhoto());
  await phone.run("addProperty", { name: "Cabin" });
  await owner.delete(`/memberships/${partner.membership.id}`);
  await phone.sync();

  expect(phone.unsent().map(({ failure }) => failure)).toEqual(["membership_lost", "not_found"]);
  expect(phone.view.find("properties")).toMatchObject([{ name: "Cabin" }]);
  expect(getStoredText(phone)).not.toContain("Furnace");
  expect(phone.disk.blobs.size).toBe(1);

  await owner.admit(partner, { scopeType: "property", scopeId: home.id, role: "owner" });
  await phone.retry(phone.unsent()[0]);
  expect(phone.unsent()).toEqual([]);
  expect(await owner.list(`/service-records?itemId=${dryer.id}`)).toHaveLength(1);
});

test("sign-out clears records, and unsent work waits for its author alone", async () => {
  const { owner, item } = await newHousehold(server);
  const phone = await syncedDevice(owner);
  await logWithPhoto(phone, item, await pickedPhoto());
  await phone.forget();
  expect([...phone.disk.texts.keys()]).toEqual([expect.stringContaining("/outbox/")]);

  const other = await syncedDevice(await server.signIn(), { disk: phone.disk });
  expect(other.unsent()).toEqual([]);
  expect(other.view.find("serviceRecords")).toEqual([]);

  const back = await syncedDevice(await server.signIn({ email: owner.user.email }), {
    disk: phone.disk,
  });
  expect(back.unsent()).toEqual([]);
  expect(await owner.list("/service-records")).toHaveLength(1);
});

test("an ended session pauses the outbox without parking anything", async () => {
  const { owner, item } = await newHousehold(server);
  const phone = await syncedDevice(owner);
  await owner.post("/auth/sign-out");
  await logWithPhoto(phone, item, await pickedPhoto());
  await phone.sync();
  expect(phone.status.get().connection).toBe("signedOut");
  expect(phone.unsent().map(({ failure }) => failure)).toEqual([undefined]);
});

test("a file that the server has swept is uploaded again", async () => {
  const { owner, home, item, addCoOwner } = await newHousehold(server);
  const partner = await addCoOwner();
  const phone = await syncedDevice(partner);
  const photo = await pickedPhoto();
  await logWithPhoto(phone, item, photo);
  await owner.delete(`/memberships/${partner.membership.id}`);
  await phone.sync();

  server.parts.clock.advance(3 * DAY);
  await server.parts.worker.runPeriodicJobs();
  expect(await server.rows("media", { id: photo.key })).toEqual([]);
  await owner.admit(partner, { scopeType: "property", scopeId: home.id, role: "owner" });
  await phone.retry(phone.unsent()[0]);

  expect(phone.unsent()).toEqual([]);
  expect((await owner.get(`/media/${photo.key}`)).status).toBe(200);
});

test("on a full disk the cache gives way to the outbox", async () => {
  const { owner, item } = await newHousehold(server);
  const phone = await syncedDevice(owner);
  phone.disk.room = getStoredText(phone).length;
  await phone.run("editItem", { id: item.id, room: "Attic" });

  phone.disk.room = 0;
  await expect(phone.run("editItem", { id: item.id, room: "Lost" })).rejects.toMatchObject({
    code: "device_full",
  });
  expect(phone.view.get("items", item.id).room).toBe("Attic");

  phone.disk.room = Infinity;
  const restarted = await syncedDevice(owner, { disk: phone.disk });
  expect(restarted.view.get("items", item.id)).toMatchObject({ name: "Furnace", room: "Attic" });
});

test("a picked file that can no longer be read does not evict the cache", async () => {
  const { owner, item } = await newHousehold(server);
  const phone = await syncedDevice(owner);
  phone.disk.fileStore.put = () => Promise.reject(invalid("file_gone"));

  const saving = logWithPhoto(phone, item, await pickedPhoto());
  await expect(saving).rejects.toMatchObject({ code: "file_gone" });
  expect(getStoredText(phone)).toContain("Furnace");
});

test("two tabs on one disk lose nothing", async () => {
  const { owner, home } = await newHousehold(server);
  const disk = createDisk();
  const tabs = [await syncedDevice(owner, { disk }), await syncedDevice(owner, { disk })];
  await tabs[0].run("addItem", { propertyId: home.id, name: "Sent" });
  await tabs[0].sync();
  await tabs[0].run("addItem", { propertyId: home.id, name: "Left" });
  await tabs[1].run("addItem", { propertyId: home.id, name: "Right" });

  const reopened = await openDevice(server, owner, { disk, online: false });
  expect(
    reopened.view
      .find("items")
      .map(({ name }) => name)
      .sort(),
  ).toEqual(["Furnace", "Left", "Right", "Sent"]);
});

test("a long outbox goes in batches, and a long feed comes in pages", async () => {
  const { owner, home } = await newHousehold(server);
  const phone = await syncedDevice(owner);
  const add = (_, index) => ({
    name: "addItem",
    input: { propertyId: home.id, name: `Item ${index}` },
  });
  await phone.runAll(Array.from({ length: 5200 }, add));
  await phone.sync();

  const tablet = await syncedDevice(owner);
  expect(tablet.link.requests).toBe(2);
  expect(tablet.view.find("items")).toHaveLength(5201);
});

test("an uploaded HEIC is replaced on the device by the server's JPEG", async () => {
  const { owner, item } = await newHousehold(server);
  const device = await syncedDevice(owner);
  const bytes = await readFile(new URL("fixtures/portrait.heic", import.meta.url));
  const photo = { ...(await pickedPhoto()), mime: "image/heif", content: { bytes } };
  await logWithPhoto(device, item, photo);

  await device.sync();

  const storedBytes = Buffer.from(await device.disk.blobs.get(photo.key).arrayBuffer());
  expect(storedBytes).toEqual(await owner.read(`/media/${photo.key}`));
});

test("a sync with nothing new gets an empty 204", async () => {
  const { owner } = await newHousehold(server);
  const { feeds } = await owner.create("/sync");
  const cursorEntries = Object.entries(feeds).map(([audience, { cursor }]) => [audience, cursor]);

  const response = await owner.post("/sync", { cursors: Object.fromEntries(cursorEntries) });

  expect(response).toMatchObject({ status: 204, text: "" });
});

test("the view shows a pulled row only once subscribers are notified", async () => {
  const { owner, item } = await newHousehold(server);
  const disk = createDisk();
  const phone = await openDevice(server, owner, { disk });
  const events = [];
  const recordEvent = (name) => events.push([name, Boolean(phone.view.get("items", item.id))]);
  disk.storage.setMany = async () => recordEvent("write");
  phone.status.subscribe(() => recordEvent("notify"));
  await phone.sync();

  expect(Object.fromEntries(events)).toEqual({ write: false, notify: true });
});

test("pages that arrived before the connection dropped are shown by the next sync", async () => {
  const { owner, item } = await newHousehold(server);
  const phone = await openDevice(server, owner);
  const { post } = phone.api;
  phone.api.post = async (...request) => {
    const reply = await post(...request);
    phone.link.online = false;
    return { ...reply, more: true };
  };
  await phone.sync();
  phone.api.post = post;
  phone.link.online = true;
  await phone.sync();

  expect(phone.view.get("items", item.id)).toMatchObject({ name: item.name });
});
