import { newId } from "@tendbook/domain/utils/ids.js";
import { FORMAT_VERSION } from "@tendbook/mobile/src/offline/formatVersion.js";
import { openDevice } from "../support/device.js";
import { useServer } from "../support/server.js";
import { listUnsentNames, logWork, openHousehold } from "./support.js";

const server = useServer();

/** Replaces each stored value whose key matches `pattern` with `update(value)`. */
const rewriteStored = ({ texts }, pattern, update) => {
  for (const [key, text] of texts) {
    if (pattern.test(key)) texts.set(key, JSON.stringify(update(JSON.parse(text))));
  }
};

const rewriteRequests = (device, update) => {
  const { post } = device.api;
  device.api.post = (url, body) => post(url, update(body));
};

const NEWER = FORMAT_VERSION + 1;
const toNewerEntry = (entry) => ({ ...entry, version: NEWER });

test.each([
  ["cache", /\/version$/, () => NEWER],
  ["outbox", /\/outbox\//, toNewerEntry],
  ["local row", /\/local\//, toNewerEntry],
])("a newer app's %s is neither opened nor changed", async (name, pattern, update) => {
  const { owner, item, device } = await openHousehold(server);
  const { disk } = device;
  await logWork(device, item);
  await device.putLocal("recordings", { id: newId() });
  rewriteStored(disk, pattern, update);
  const expected = new Map(disk.texts);

  await expect(openDevice(server, owner, { disk })).rejects.toMatchObject({ code: "app_outdated" });
  expect(disk.texts).toEqual(expected);
});

test("an open tab stops writing once a newer one has saved the cache", async () => {
  const { owner, item, device } = await openHousehold(server);
  rewriteStored(device.disk, /\/version$/, () => NEWER);
  const expected = new Map(device.disk.texts);
  await owner.update(`/items/${item.id}`, { room: "Attic" });
  await device.sync();

  expect(device.status.get().errorCode).toBe("app_outdated");
  expect(device.disk.texts).toEqual(expected);
});

test("rows of a cache without a version get the fields that they lack", async () => {
  const { owner, item, device } = await openHousehold(server);
  const { disk } = device;
  rewriteStored(disk, /\/version$/, () => null);
  rewriteStored(disk, /\/cache\/.*\/..$/, (bucket) =>
    bucket.map(([table, { room, ...row }]) => [table, row]),
  );

  const restarted = await openDevice(server, owner, { disk, online: false });
  expect(restarted.view.get("items", item.id)).toEqual(item);
});

test("a server with an older protocol shows as that, and parks nothing", async () => {
  const { item, device } = await openHousehold(server);
  rewriteRequests(device, (body) => ({ ...body, protocolVersion: body.protocolVersion + 1 }));
  await logWork(device, item);
  for (let attempt = 0; attempt < 4; attempt++) await device.retry();

  expect(device.status.get()).toMatchObject({
    connection: "failed",
    errorCode: "protocol_too_new",
  });
  expect(device.unsent().map(({ failure }) => failure)).toEqual([undefined]);
});

test("a command that the server lacks waits with its dependents, and the rest goes", async () => {
  const { home, item, device } = await openHousehold(server);
  const rename = (operation) => ({
    ...operation,
    name: operation.name.replace("addItem", "addGadget"),
  });
  rewriteRequests(device, (body) => ({ ...body, operations: body.operations?.map(rename) }));
  await logWork(device, await device.run("addItem", { propertyId: home.id, name: "Dryer" }));
  await device.run("editItem", { id: item.id, room: "Attic" });
  await device.sync();

  expect(listUnsentNames(device)).toEqual(["addItem", "logService"]);
  expect(device.unsent().some(({ failure }) => failure)).toBe(false);
  expect(Object.values(device.status.get().stalled)).toEqual(["protocol_too_new"]);
});
