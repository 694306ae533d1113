import { removeWhere } from "@tendbook/backend/sync/endedFeeds.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { download, sha256 } from "../support/exports.js";
import { loadDisk, MANIFEST, useUpgradedServer } from "./version1.js";

const { ids } = MANIFEST;

const PARKED_ENTRY = { failure: "not_found", input: { summary: "Emptied the tank" } };

/** Returns the parsed values that the fixture stores under the keys that match `pattern`. */
const readStoredValues = async (deviceName, pattern) => {
  const { texts } = await loadDisk(deviceName);
  return [...texts].filter(([key]) => pattern.test(key)).map(([, text]) => JSON.parse(text));
};

/** Expects the result of every waiting entry. Two of them name ids that earlier ones derived. */
const expectWaitingWork = async (find) => {
  expect(await find("items", { name: "Sump pump" })).toMatchObject([{ price: "120.00" }]);
  expect(await find("documents", { type: "photo" })).toHaveLength(1);
  expect(await find("items", { name: "Washer" })).toMatchObject([{ room: "Laundry" }]);
  expect(await find("tasks", { title: "Replace filter" })).toMatchObject([
    { nextDueDate: "2027-04-05" },
  ]);
  expect(await find("tasks", { title: "Defrost", active: true })).toMatchObject([{ leadDays: 3 }]);
  expect(await find("items", { serial: "DW-2" })).toMatchObject([{ name: "Dishwasher" }]);
  expect(await find("inspections", { id: ids.checkOut })).toMatchObject([
    { rooms: [{ note: "Scratched" }], landlordSig: expect.any(String) },
  ]);
  expect(await find("jobs", { id: ids.openJob })).toMatchObject([
    { signerName: "Dana", total: "165.00" },
  ]);
};

describe("a version 1 device that is offline", () => {
  const server = useUpgradedServer();

  test("shows every row of its cache", async () => {
    const { view } = await server.openDevice("tenant", { online: false });
    const cachedRows = (await readStoredValues("tenant", /\/cache\/.*\/[\da-f]{2}$/)).flat();
    expect(cachedRows.length).toBeGreaterThan(10);
    for (const [table, row] of cachedRows) expect(view.get(table, row.id)).toMatchObject(row);
  });

  test("keeps every entry of its outbox, in order", async () => {
    const device = await server.openDevice("owner", { online: false });
    const entries = sortedBy(await readStoredValues("owner", /\/outbox\//), ({ order }) => order);
    expect(entries).toHaveLength(15);
    expect(device.unsent()).toMatchObject(entries);
  });

  test("shows the work of its waiting entries", async () => {
    const { view } = await server.openDevice("owner", { online: false });
    await expectWaitingWork(view.find);
  });
});

describe("a version 1 device that syncs", () => {
  const server = useUpgradedServer();
  let device;

  beforeAll(async () => {
    device = await server.openDevice("owner");
    await device.sync();
  });

  test("keeps only its parked entry", () => {
    expect(device.unsent()).toMatchObject([PARKED_ENTRY]);
  });

  test("stores the work of its waiting entries on the server", () =>
    expectWaitingWork(server.rows));

  test("invoices its signed job under the next number", () => {
    expect(device.view.get("jobs", ids.openJob).invoiceNumber).toBe("INV-0003");
  });

  test("uploads the file of a waiting entry", async () => {
    const [{ mediaKey }] = await server.rows("documents", { type: "photo" });
    const storedFile = (await loadDisk("owner")).blobs.get(mediaKey);
    const uploadedBytes = await download(server.getAccount("owner"), `/media/${mediaKey}`);
    expect(sha256(uploadedBytes)).toBe(sha256(Buffer.from(await storedFile.arrayBuffer())));
  });
});

describe("a version 1 device whose server has lost a write", () => {
  const server = useUpgradedServer();

  test("sends its acknowledged entry again", async () => {
    const [cursor] = await readStoredValues("owner", new RegExp(`${ids.home}/cursor$`));
    // As after a database restore, which forgets the row, its receipt and the device's cursor.
    await server.parts.store.write([], async (tx) => {
      await removeWhere(tx, "items", { name: "Dryer" });
      await removeWhere(tx, "receipts", {});
      await removeWhere(tx, "feedMarks", { id: cursor.split(".")[1] });
    });

    await (await server.openDevice("owner")).sync();

    expect(await server.rows("items", { name: "Dryer" })).toHaveLength(1);
  });
});
