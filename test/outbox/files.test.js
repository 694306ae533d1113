import { listTables } from "@tendbook/domain/schema/registry.js";
import { findAttachCommand } from "@tendbook/mobile/src/offline/detachFile.js";
import { openSyncedDevice } from "../support/device.js";
import { makePhoto, pickedPhoto } from "../support/files.js";
import { newFirm } from "../support/firm.js";
import { newRental } from "../support/rental.js";
import { useServer } from "../support/server.js";
import {
  addDocument,
  listUnsentNames,
  logWork,
  openHousehold,
  pickLargePhoto,
  pickTruncatedPhoto,
  syncRepeatedly,
  useLimitingProxy,
} from "./support.js";

const server = useServer();
const proxy = useLimitingProxy(server);

test("a damaged photo is parked alone, by name, and its entry goes with the good one", async () => {
  const { owner, item, device } = await openHousehold(server);
  const [damaged, good] = [await pickTruncatedPhoto(), await pickedPhoto()];
  await logWork(device, item, [damaged, good]);
  await device.sync();

  expect(await owner.list("/service-records")).toMatchObject([{ photoKeys: [good.key] }]);
  expect(device.unsent()).toMatchObject([
    { failure: "image_damaged", failedFileKey: damaged.key, files: [{ name: "cut.jpg" }] },
  ]);
});

test("a photo that the device has lost does not take its entry", async () => {
  const { owner, item, device } = await openHousehold(server);
  await logWork(device, item, [await pickedPhoto()]);
  device.disk.blobs.clear();
  await device.sync();

  expect(await owner.list("/service-records")).toMatchObject([{ photoKeys: [] }]);
  expect(device.unsent()).toMatchObject([{ name: "addServicePhoto", failure: "media_missing" }]);
});

test("a refused document is parked whole", async () => {
  const { item, device } = await openHousehold(server);
  await addDocument(device, item, { ...(await pickedPhoto()), content: { bytes: "<html>" } });
  await device.sync();
  expect(device.unsent()).toMatchObject([{ name: "addDocument", failure: "file_type" }]);
});

test("a damaged photo does not take a tenant's report", async () => {
  const { landlord, tenant, unit } = await newRental(server);
  const device = await openSyncedDevice(server, tenant);
  const photo = await pickTruncatedPhoto();
  const input = { unitId: unit.id, description: "The sink leaks", photoKeys: [photo.key] };
  await device.run("reportProblem", input, { files: [photo] });
  await device.sync();

  expect(await landlord.list("/problems")).toHaveLength(1);
  expect(listUnsentNames(device)).toEqual(["addProblemPhoto"]);
});

test("every list of photos has a command that adds one later", () => {
  const tables = listTables(({ fileFields }) => fileFields.includes("photoKeys"));
  expect(tables.filter((table) => !findAttachCommand(table, "photoKeys"))).toEqual([]);
});

test("a refused logo leaves the old one, and the rest of the edit goes", async () => {
  const { admin, business } = await newFirm(server);
  const path = `/businesses/${business.id}`;
  const { logoKey } = await admin.update(path, { logoKey: await admin.upload(await makePhoto()) });
  const device = await openSyncedDevice(server, admin);
  const logo = await pickTruncatedPhoto();
  const input = { id: business.id, phone: "555-0100", logoKey: logo.key };
  await device.run("editBusiness", input, { files: [logo] });
  await device.sync();

  expect(await admin.read(path)).toMatchObject({ phone: "555-0100", logoKey });
});

describe("behind a proxy that answers 413", () => {
  beforeEach(() => {
    proxy.onOversize = (res) => res.writeHead(413).end("<h1>Request Entity Too Large</h1>");
  });

  test("the photo is parked with its cause, and a later edit goes", async () => {
    const { owner, item, device } = await openHousehold(server, proxy);
    await addDocument(device, item, await pickLargePhoto());
    await device.run("editItem", { id: item.id, room: "Attic" });
    await device.sync();

    expect(device.unsent()).toMatchObject([{ name: "addDocument", failure: "proxy_limit" }]);
    expect(await owner.read(`/items/${item.id}`)).toMatchObject({ room: "Attic" });
  });

  test("once the limit is lifted, Retry puts the photo on its entry", async () => {
    const { owner, item, device } = await openHousehold(server, proxy);
    const photo = await pickLargePhoto();
    await logWork(device, item, [photo]);
    await device.sync();
    proxy.onOversize = null;
    await device.retry(device.unsent()[0]);

    expect(await owner.list("/service-records")).toMatchObject([{ photoKeys: [photo.key] }]);
  });
});

describe("behind a proxy that drops large uploads", () => {
  let droppedCount;
  beforeEach(() => {
    droppedCount = 0;
    proxy.onOversize = (res) => {
      droppedCount += 1;
      res.destroy();
    };
  });

  test("only what depends on the upload waits", async () => {
    const { item, device } = await openHousehold(server, proxy);
    const { id: documentId } = await addDocument(device, item, await pickLargePhoto());
    await device.run("addWarranty", {
      itemId: item.id,
      provider: "Trane",
      lifetime: true,
      startDate: "2027-01-01",
      documentId,
    });
    await device.run("editItem", { id: item.id, room: "Attic" });
    await logWork(device, item, [await pickedPhoto()]);
    await device.sync();

    expect(listUnsentNames(device)).toEqual(["addDocument", "addWarranty"]);
    expect(device.unsent().some(({ failure }) => failure)).toBe(false);
  });

  test("the upload shows its cause, and the device is not offline", async () => {
    const { item, device } = await openHousehold(server, proxy);
    await addDocument(device, item, await pickLargePhoto());
    await device.sync();

    const stalled = { [device.unsent()[0].id]: "upload_interrupted" };
    expect(device.status.get()).toMatchObject({ connection: "online", stalled });
  });

  test("attempts back off", async () => {
    const { item, device } = await openHousehold(server, proxy);
    await addDocument(device, item, await pickLargePhoto());
    await syncRepeatedly(device, 20);
    expect(droppedCount).toBe(3);
  });

  test("after three attempts an entry goes ahead of its photo", async () => {
    const { owner, item, device } = await openHousehold(server, proxy);
    await logWork(device, item, [await pickLargePhoto()]);
    await syncRepeatedly(device, 20);

    expect(await owner.list("/service-records")).toHaveLength(1);
    expect(listUnsentNames(device)).toEqual(["addServicePhoto"]);
  });
});

test("a change that is discarded during its upload is not sent", async () => {
  const { owner, item, device } = await openHousehold(server);
  await addDocument(device, item, await pickedPhoto());
  const { upload } = device.api;
  device.api.upload = async (...request) => {
    await device.discard(device.unsent()[0]);
    return upload(...request);
  };
  await device.sync();
  expect(await owner.list("/documents")).toEqual([]);
});

test("a refused download rejects with the server's code", async () => {
  const { device } = await openHousehold(server);
  const { key } = await pickedPhoto();
  await expect(device.fetchFile(key)).rejects.toMatchObject({ code: "not_found" });
});
