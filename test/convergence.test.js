import { DAY, plusDays } from "@tendbook/domain/utils/dates.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import fc from "fast-check";
import { openDevice } from "./support/device.js";
import { pickedPhoto } from "./support/files.js";
import { newHousehold } from "./support/household.js";
import { useServer } from "./support/server.js";

const server = useServer();

const PATHS = { items: "/items", tasks: "/tasks", serviceRecords: "/service-records" };

const byId = (rows) => sortedBy(rows, ({ id }) => id);

/** By name and date, not by id: ids are random, and a seed must replay the same history. */
const nth = (device, table, n) => {
  const rows = sortedBy(
    device.view.find(table),
    ({ name, title, summary, date }) => `${name ?? title ?? summary}${date}`,
  );
  return rows[n % rows.length];
};

const editField = (field) => (device, n) => {
  const item = nth(device, "items", n);
  return device.run(
    "editItem",
    { id: item.id, [field]: `${field} ${n}` },
    { seen: { [field]: item[field] } },
  );
};

const dateFor = (n) => plusDays("2027-01-07", n);

/** Each step is `(device, n, made)`. What it adds to `made` must be on the server at the end. */
const STEPS = {
  addItem: async (device, n, made) =>
    made.push(
      (
        await device.run("addItem", {
          propertyId: nth(device, "properties", 0).id,
          name: `Item ${n}`,
        })
      ).id,
    ),
  rename: editField("name"),
  moveRoom: editField("room"),
  trash: (device, n) => device.run("trashItem", { id: nth(device, "items", n).id }),
  markDone: async (device, n, made) => {
    const { id: taskId, itemId } = nth(device, "tasks", n);
    made.push(
      (await device.run("logService", { itemId, taskId, date: dateFor(n), summary: "Done" })).id,
    );
  },
  reschedule: (device, n) =>
    device.run("editTask", { id: nth(device, "tasks", n).id, nextDueDate: dateFor(n) }),
  addPhoto: async (device, n, made) => {
    const photo = await pickedPhoto();
    await device.run(
      "addServicePhoto",
      { id: nth(device, "serviceRecords", n).id, mediaKey: photo.key },
      { files: [photo] },
    );
    made.push(photo.key);
  },
  sync: (device) => device.sync(),
  loseSignal: (device) => Object.assign(device.link, { online: false }),
  loseReplies: (device) =>
    Object.assign(device.link, { online: true, losesReplies: true }) && device.sync(),
  reconnect: (device) =>
    Object.assign(device.link, { online: true, losesReplies: false }) && device.sync(),
  restart: async (device) => Object.assign(device, await device.reopen()),
};

const openWithClock = async (account, skew) => {
  const now = () => Date.now() + skew;
  const device = await openDevice(server, account, { now });
  await device.sync();
  return { ...device, reopen: () => openDevice(server, account, { now, disk: device.disk }) };
};

const setUp = async (skews) => {
  const { owner, item, addCoOwner } = await newHousehold(server);
  await owner.create("/tasks", { itemId: item.id, title: "Replace filter", intervalDays: 90 });
  await owner.create("/service-records", {
    itemId: item.id,
    date: dateFor(0),
    summary: "Installed",
  });
  const accounts = [owner, owner, await addCoOwner()];
  return {
    owner,
    devices: await Promise.all(
      accounts.map((account, index) => openWithClock(account, skews[index] * DAY)),
    ),
  };
};

const serverRows = async (owner, table) =>
  byId([
    ...(await owner.list(PATHS[table])),
    ...(table === "items" ? await owner.list("/items?trashed=true") : []),
  ]);

const playOut = async (skews, steps) => {
  const { owner, devices } = await setUp(skews);
  const made = [];
  for (const [which, step, n] of steps) await STEPS[step](devices[which], n, made);
  for (const device of [...devices, ...devices]) await STEPS.reconnect(device);

  const truth = {};
  for (const table of Object.keys(PATHS)) truth[table] = await serverRows(owner, table);
  const present = [...truth.items, ...truth.serviceRecords].flatMap(({ id, photoKeys = [] }) => [
    id,
    ...photoKeys,
  ]);
  expect(present).toEqual(expect.arrayContaining(made));
  expect(present).toHaveLength(made.length + 2);

  for (const device of [...devices, await devices[0].reopen()]) {
    expect(device.unsent()).toEqual([]);
    for (const table of Object.keys(PATHS))
      expect(byId(device.view.find(table))).toEqual(truth[table]);
  }
};

test("three devices converge through offline spells, lost replies, restarts and wrong clocks", () => {
  const skews = fc.array(fc.integer({ min: -4000, max: 4000 }), { minLength: 3, maxLength: 3 });
  const step = fc.tuple(fc.nat(2), fc.constantFrom(...Object.keys(STEPS)), fc.nat(99));
  const steps = fc.array(step, { minLength: 25, maxLength: 50 });
  return fc.assert(fc.asyncProperty(skews, steps, playOut), {
    seed: 20270107,
    numRuns: 12,
    endOnFailure: true,
  });
});
