import { DAY, MINUTE } from "@tendbook/domain/utils/dates.js";
import { openSyncedDevice } from "../../../test/support/device.js";
import { newHousehold } from "../../../test/support/household.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer();

const DUE_DATE = "2027-01-05";

let owner, maintainer, task, entryInput;

beforeEach(async () => {
  server.parts.clock.set("2027-01-09T12:00:00Z");
  const household = await newHousehold(server);
  const itemId = household.item.id;
  owner = household.owner;
  maintainer = await server.signIn();
  await owner.admit(maintainer, {
    scopeType: "property",
    scopeId: household.home.id,
    role: "maintainer",
  });
  task = await owner.create("/tasks", {
    itemId,
    title: "Flush",
    intervalDays: 90,
    nextDueDate: DUE_DATE,
  });
  entryInput = { itemId, taskId: task.id, date: "2027-01-09", summary: "Flush" };
});

const undoEntry = (account, { id }) => account.post(`/service-records/${id}/undo`);

test("a maintainer's undo restores the due date, even if it is synced days later", async () => {
  const device = await openSyncedDevice(server, maintainer, {
    now: () => Date.parse(server.parts.clock.now()),
  });
  const { id } = await device.run("logService", entryInput);
  await device.sync();
  await device.run("undoService", { id });
  server.parts.clock.advance(2 * DAY);
  await device.sync();
  expect(device.unsent()).toEqual([]);
  expect(device.view.get("tasks", task.id).nextDueDate).toBe(DUE_DATE);
});

test("an undone entry is in neither the history nor the trash", async () => {
  await undoEntry(owner, await owner.create("/service-records", entryInput));
  const { view } = await openSyncedDevice(server, owner);
  expect([...view.find("serviceRecords"), ...view.find("trashedRecords")]).toEqual([]);
});

test("another member's entry cannot be undone", async () => {
  const entry = await owner.create("/service-records", entryInput);
  expect((await undoEntry(maintainer, entry)).status).toBe(409);
});

test("an entry cannot be undone after five minutes", async () => {
  const entry = await maintainer.create("/service-records", entryInput);
  server.parts.clock.advance(6 * MINUTE);
  expect((await undoEntry(maintainer, entry)).status).toBe(409);
});

test("an entry cannot be undone once someone has added to it", async () => {
  const entry = await maintainer.create("/service-records", entryInput);
  await owner.update(`/service-records/${entry.id}`, { notes: "The valve drips" });
  expect((await undoEntry(maintainer, entry)).status).toBe(409);
});
