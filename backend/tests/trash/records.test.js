import { DAY } from "@tendbook/domain/utils/dates.js";
import { openDevice } from "../../../test/support/device.js";
import { exportOf, restoreTo } from "../../../test/support/exports.js";
import { newFurnishedHome } from "../../../test/support/furnished.js";
import { sellHome } from "../../../test/support/handover.js";
import { everythingSyncedTo, newRental } from "../../../test/support/rental.js";
import { useServer } from "../../../test/support/server.js";
import { emptyOldTrash } from "../../services/trash/trash.js";

const server = useServer();

const PATHS = ["/documents", "/warranties", "/tasks", "/service-records"];

/** A furnished home, with one record for each of `PATHS`. The warranty names the document. */
const createHome = async () => {
  const home = await newFurnishedHome(server);
  const { owner, receipt, task, entry } = home;
  const [warranty] = await owner.list("/warranties");
  const getId = (path) => [receipt, warranty, task, entry][PATHS.indexOf(path)].id;
  return {
    ...home,
    trash: (path) => owner.delete(`${path}/${getId(path)}`).expect(204),
    restore: (path) => owner.post(`/trashed-records/${getId(path)}/restore`),
    readAll: () => Promise.all(PATHS.map((path) => owner.list(path))),
  };
};

test.each([
  ["link targets first, restored in that order", PATHS, PATHS],
  ["link targets first, restored in reverse", PATHS, PATHS.toReversed()],
  ["link targets last, restored in that order", PATHS.toReversed(), PATHS.toReversed()],
  ["link targets last, restored in reverse", PATHS.toReversed(), PATHS],
])("records come back whole when deleted %s", async (_, deletionOrder, restoreOrder) => {
  const { owner, manual, trash, restore, readAll } = await createHome();
  const expected = await readAll();
  for (const path of deletionOrder) await trash(path);
  expect((await readAll()).flat()).toEqual([manual]);
  for (const path of restoreOrder) await restore(path).expect(204);
  expect(await readAll()).toEqual(expected);
  expect(await owner.list("/trashed-records")).toEqual([]);
});

test("a task's due date follows its entry into the trash and out of it", async () => {
  const { owner, item, task } = await createHome();
  const values = { itemId: item.id, taskId: task.id, date: "2027-01-09", summary: "Done" };
  const { id } = await owner.create("/service-records", values);
  const readDueDate = async () => (await owner.read(`/tasks/${task.id}`)).nextDueDate;
  await owner.delete(`/service-records/${id}`);
  expect(await readDueDate()).toBe("2026-04-15");
  await owner.post(`/trashed-records/${id}/restore`);
  expect(await readDueDate()).toBe("2027-04-09");
});

test("work logged for a trashed task completes it once it is restored", async () => {
  const { owner, item, task, trash, restore } = await createHome();
  await trash("/tasks");
  const values = { itemId: item.id, taskId: task.id, date: "2027-01-09", summary: "Done" };
  await owner.create("/service-records", values);
  await restore("/tasks");
  expect(await owner.read(`/tasks/${task.id}`)).toMatchObject({ lastDoneDate: "2027-01-09" });
});

test("a second restore changes nothing", async () => {
  const { owner, trash, restore } = await createHome();
  await trash("/tasks");
  await restore("/tasks");
  await restore("/tasks").expect(204);
  expect(await owner.list("/tasks")).toHaveLength(1);
});

test("a co-owner deletes and restores another's document offline", async () => {
  const { owner, receipt, addCoOwner } = await createHome();
  const device = await openDevice(server, await addCoOwner());
  await device.sync();
  await device.run("deleteDocument", { id: receipt.id });
  await device.run("restoreRecord", { id: receipt.id });
  await device.sync();
  await server.parts.worker.runBackgroundJobs();
  expect(device.unsent()).toEqual([]);
  await owner.get(`/media/${receipt.mediaKey}`).expect(200);
});

test.each([
  [29, 1, 200],
  [31, 0, 404],
])(
  "after %i days the trash holds %i documents, and the file gets %i",
  async (days, count, status) => {
    const { owner, receipt, trash } = await createHome();
    await trash("/documents");
    server.parts.clock.advance(days * DAY);
    await emptyOldTrash(server.parts);
    await server.parts.worker.runBackgroundJobs();
    expect(await owner.list("/trashed-records")).toHaveLength(count);
    expect(await server.rows("media", { id: receipt.mediaKey })).toHaveLength(count);
    await owner.get(`/media/${receipt.mediaKey}`).expect(status);
  },
);

test("a tenant gets nothing of a trashed record", async () => {
  const { landlord, tenant, shared } = await newRental(server);
  const values = { itemId: shared.id, date: "2027-01-05", summary: "Drain pump" };
  await landlord.delete(
    `/service-records/${(await landlord.create("/service-records", values)).id}`,
  );
  expect(await everythingSyncedTo(tenant)).not.toContain("Drain pump");
});

test("a buyer gets nothing of a trashed record", async () => {
  const seller = await createHome();
  await seller.trash("/service-records");
  const { buyer } = await sellHome(server, seller, { extras: ["costs"] });
  expect(await everythingSyncedTo(buyer)).not.toContain("New filter");
});

test("an export holds a trashed document's file, and restores", async () => {
  const { owner, trash } = await createHome();
  await trash("/documents");
  const { bytes, entries } = await exportOf(owner);
  expect(Object.keys(entries)).toContain("files/Alder Street/Furnace/Trash/Receipt.pdf");
  expect((await restoreTo(await server.signIn(), bytes)).body.propertyIds).toHaveLength(1);
});
