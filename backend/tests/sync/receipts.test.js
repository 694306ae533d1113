import { DAY } from "@tendbook/domain/utils/dates.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { createDisk, openDevice, openSyncedDevice } from "../../../test/support/device.js";
import { newHousehold } from "../../../test/support/household.js";
import { STORES, useServer } from "../../../test/support/server.js";
import { sweepFeedMarks } from "../../sync/cursors.js";
import { FULL_RECEIPT_SIZE, RECEIPT_RETENTION_DAYS } from "../../sync/receipts.js";

const buildEdit = ({ id }, room) => ({
  id: newId(),
  name: "editItem",
  input: { id, room },
  editedAt: 0,
});

const buildEdits = (item, length) => Array.from({ length }, () => buildEdit(item, "Hall"));

const copyDisk = async ({ disk: { texts } }) => {
  const disk = createDisk();
  await disk.storage.setMany([...texts]);
  return disk;
};

describe.each(STORES)("on %s", (storeKind) => {
  const server = useServer(storeKind);

  const listReceipts = ({ user }) => server.rows("receipts", { userId: user.id });

  describe("the receipts of a client that names no epoch", () => {
    /** Pushes enough edits for two full receipts and an open one, and returns them. */
    const pushEdits = async ({ owner, item }) => {
      const pushed = [];
      while (pushed.length <= 2 * FULL_RECEIPT_SIZE) {
        const operations = buildEdits(item, FULL_RECEIPT_SIZE / 2);
        await owner.create("/sync", { operations });
        pushed.push(...operations);
      }
      return pushed;
    };

    test("take three rows for 200 edits", async () => {
      const household = await newHousehold(server);
      expect(await pushEdits(household)).toHaveLength(200);
      expect(await listReceipts(household.owner)).toHaveLength(3);
    });

    test("keep any operation from being applied again a year later", async () => {
      const { owner, item } = await newHousehold(server);
      const pushed = await pushEdits({ owner, item });
      server.parts.clock.advance(365 * DAY);
      await pushEdits({ owner, item });
      await owner.update(`/items/${item.id}`, { room: "Attic" });

      for (const operations of [[pushed[0]], [pushed[100]], [pushed.at(-1)], pushed]) {
        await owner.create("/sync", { operations });
      }
      expect(await owner.read(`/items/${item.id}`)).toMatchObject({ room: "Attic" });
    });

    test("let an operation through whose id lies among applied ones", async () => {
      const { owner, item } = await newHousehold(server);
      const [first, late, last] = ["Hall", "Attic", "Hall"].map((room) => buildEdit(item, room));
      await owner.create("/sync", { operations: [first, last] });
      await owner.create("/sync", { operations: [late] });
      expect(await owner.read(`/items/${item.id}`)).toMatchObject({ room: "Attic" });
    });
  });

  test("an outboxId that another account uses sweeps none of its receipts", async () => {
    const [first, second] = [await newHousehold(server), await newHousehold(server)];
    const outboxId = newId();
    const pushInEpoch = ({ owner, item }, number) =>
      owner.create("/sync", {
        operations: buildEdits(item, FULL_RECEIPT_SIZE),
        epoch: { outboxId, number, oldestNumber: number },
      });
    await pushInEpoch(first, 1);
    server.parts.clock.advance(365 * DAY);
    await pushInEpoch(second, 2);
    expect(await listReceipts(first.owner)).toHaveLength(1);
  });

  describe("a device's receipts", () => {
    const setUpDevice = async () => {
      const { owner, home, item } = await newHousehold(server);
      const otherItem = await owner.create("/items", { propertyId: home.id, name: "Fan" });
      const device = await openSyncedDevice(server, owner);

      /** Each month, `device` fills one receipt and is started again. */
      const workForMonths = async (monthCount) => {
        for (let month = 0; month < monthCount; month++) {
          await device.runAll(buildEdits(otherItem, FULL_RECEIPT_SIZE));
          await device.sync();
          server.parts.clock.advance(31 * DAY);
          device.advanceClock(31 * DAY);
          await device.tidy();
        }
      };
      const restoreItem = () => owner.create(`/items/${item.id}/restore`);
      const isItemTrashed = async () => Boolean((await owner.read(`/items/${item.id}`)).deletedAt);
      return { owner, item, device, workForMonths, restoreItem, isItemTrashed };
    };

    /** Copies the storage of a device that is about to trash an item, which is then restored. */
    const setUpCopy = async () => {
      const context = await setUpDevice();
      await context.device.run("trashItem", { id: context.item.id });
      const disk = await copyDisk(context.device);
      await context.device.sync();
      await context.restoreItem();
      return { ...context, openCopy: () => openSyncedDevice(server, context.owner, { disk }) };
    };

    test("stop growing after the retention period", async () => {
      const { owner, workForMonths } = await setUpDevice();
      await workForMonths(12);
      expect(await listReceipts(owner)).toHaveLength(Math.ceil(RECEIPT_RETENTION_DAYS / 31));
    });

    test("outlast a year offline after a lost reply, while another device's are swept", async () => {
      const { owner, item, workForMonths, restoreItem, isItemTrashed } = await setUpDevice();
      const offlineDevice = await openSyncedDevice(server, owner);
      await offlineDevice.run("trashItem", { id: item.id });
      offlineDevice.link.losesReplies = true;
      await offlineDevice.sync();
      await restoreItem();
      await workForMonths(12);

      offlineDevice.link.losesReplies = false;
      await offlineDevice.sync();

      expect(offlineDevice.unsent()).toEqual([]);
      expect(await isItemTrashed()).toBe(false);
    });

    test("let an entry through that has waited in the outbox for a year", async () => {
      const { owner, item, device, workForMonths, isItemTrashed } = await setUpDevice();
      const waitsFor = { table: "items", where: { id: item.id, room: null } };
      await device.run("trashItem", { id: item.id }, { waitsFor });
      await workForMonths(12);
      expect(device.unsent()).toHaveLength(1);

      await owner.update(`/items/${item.id}`, { room: "Attic" });
      await device.sync();
      await device.sync();
      expect(await isItemTrashed()).toBe(true);
    });

    test("let new work through after the device's clock is set back by years", async () => {
      const { item, device, workForMonths, isItemTrashed } = await setUpDevice();
      await workForMonths(5);
      device.advanceClock(-3650 * DAY);
      await device.run("trashItem", { id: item.id });
      await device.sync();
      expect(await isItemTrashed()).toBe(true);
    });

    test("tell a recent copy of its storage what was applied", async () => {
      const { workForMonths, openCopy, isItemTrashed } = await setUpCopy();
      await workForMonths(3);
      expect((await openCopy()).unsent()).toEqual([]);
      expect(await isItemTrashed()).toBe(false);
    });

    describe("once swept", () => {
      test("park an old copy's unsent entry, which is not applied again", async () => {
        const { workForMonths, openCopy, isItemTrashed } = await setUpCopy();
        await workForMonths(5);
        expect((await openCopy()).unsent()).toMatchObject([{ failure: "receipt_swept" }]);
        expect(await isItemTrashed()).toBe(false);
      });

      test("let the user of an old copy retry its parked entry", async () => {
        const { workForMonths, openCopy, isItemTrashed } = await setUpCopy();
        await workForMonths(5);
        const copy = await openCopy();
        await copy.retry(copy.unsent()[0]);
        expect(await isItemTrashed()).toBe(true);
      });

      test("let an old copy's later work through", async () => {
        const { owner, item, workForMonths, openCopy } = await setUpCopy();
        await workForMonths(5);
        const copy = await openCopy();
        await copy.run("editItem", { id: item.id, room: "Attic" });
        await copy.sync();
        expect(await owner.read(`/items/${item.id}`)).toMatchObject({ room: "Attic" });
      });

      test("neither apply nor park what an old copy replays after a reset", async () => {
        const { owner, device, workForMonths, isItemTrashed } = await setUpCopy();
        const disk = await copyDisk(device);
        await workForMonths(5);
        await sweepFeedMarks(server.parts);

        const copy = await openDevice(server, owner, { disk });
        await copy.sync();

        expect(copy.link.requests).toBeGreaterThan(1);
        expect(copy.unsent()).toEqual([]);
        expect(await isItemTrashed()).toBe(false);
      });
    });
  });
});
