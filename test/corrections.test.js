import { Refusal } from "@tendbook/domain/errors/refusal.js";
import { RECORD_TABLES } from "@tendbook/domain/features/equipment/recordTables.js";
import { scheduleOf } from "@tendbook/domain/features/maintenance/dueDates.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import fc from "fast-check";
import { openDevice } from "./support/device.js";
import { newFurnishedHome } from "./support/furnished.js";
import { listItemRecords } from "./support/itemRecords.js";
import { useServer } from "./support/server.js";

const server = useServer();

const sortById = (rows) => sortedBy(rows, ({ id }) => id);

/** For each command, the table of each id in its input. */
const COMMAND_INPUTS = {
  deleteDocument: { id: "documents" },
  deleteWarranty: { id: "warranties" },
  deleteTask: { id: "tasks" },
  deleteService: { id: "serviceRecords" },
  restoreRecord: { id: "trashedRecords" },
  moveDocument: { id: "documents", itemId: "items" },
  moveService: { id: "serviceRecords", itemId: "items" },
  moveItem: { id: "items", propertyId: "properties" },
  mergeItem: { id: "items", intoId: "items" },
};

/** Ids are time-ordered, so a seed picks the same rows on every run. */
const runStep = async (device, name, indexes) => {
  if (name === "sync") return device.sync();
  const input = Object.entries(COMMAND_INPUTS[name]).map(([field, table], position) => {
    const rows = sortById(device.view.find(table));
    return [field, rows[indexes[position] % rows.length]?.id];
  });
  await device.run(name, Object.fromEntries(input)).catch((error) => {
    if (!(error instanceof Refusal)) throw error;
  });
};

const expectConsistentRecords = (view) => {
  for (const record of RECORD_TABLES.flatMap((table) => view.find(table))) {
    const linked = view.get("tasks", record.taskId) ?? view.get("documents", record.documentId);
    expect((linked ?? record).itemId).toBe(record.itemId);
    expect(record.scope).toBe(view.get("items", record.itemId).scope);
  }
  for (const task of view.find("tasks")) {
    expect(task).toMatchObject(scheduleOf(task, view.find("serviceRecords", { taskId: task.id })));
  }
};

const checkSteps = async (steps) => {
  const { owner } = await newFurnishedHome(server);
  const cabin = await owner.create("/properties", { name: "Cabin" });
  await owner.create("/items", { propertyId: cabin.id, name: "Stove" });
  const expectedIds = sortById(await listItemRecords(owner)).map(({ id }) => id);
  const devices = [await openDevice(server, owner), await openDevice(server, owner)];
  for (const device of devices) await device.sync();

  for (const [deviceIndex, name, ...indexes] of steps)
    await runStep(devices[deviceIndex], name, indexes);
  for (const device of [...devices, ...devices]) await device.sync();

  const records = sortById(await listItemRecords(owner));
  expect(records.map(({ id }) => id)).toEqual(expectedIds);
  for (const { view } of devices) {
    expect(sortById(RECORD_TABLES.flatMap((table) => view.find(table)))).toEqual(records);
    expectConsistentRecords(view);
  }
};

test("no record is lost when two devices delete, restore, move and merge in any order", () => {
  const name = fc.constantFrom("sync", "restoreRecord", ...Object.keys(COMMAND_INPUTS));
  const steps = fc.array(fc.tuple(fc.nat(1), name, fc.nat(9), fc.nat(9)), {
    minLength: 30,
    maxLength: 40,
  });
  return fc.assert(fc.asyncProperty(steps, checkSteps), {
    seed: 20270109,
    numRuns: 4,
    endOnFailure: true,
  });
});
