import { createPushChannel } from "@tendbook/mobile/src/services/pushChannel.js";
import { createDisk, openDevice } from "./support/device.js";
import { newFilterPlan, tick } from "./support/reminders.js";
import { useServer } from "./support/server.js";

// Times here have no zone: they are the phone's, and its user is in the same one.
const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

const server = useServer();
const now = () => Date.parse(server.parts.clock.now());

/** The app's real channel and client, over a phone's notification centre that keeps a list. */
const openPhone = async (account, { disk = createDisk(), allowed = true, capacity = 60 } = {}) => {
  const device = await openDevice(server, account, { disk, now });
  const phone = { device, disk, waiting: [], received: [] };
  const schedule = async (messages = []) => void (phone.waiting = messages);
  const notifications = {
    capacity,
    schedule,
    clear: () => schedule(),
    permission: async () => ({ allowed }),
  };
  phone.channel = createPushChannel({ notifications, storage: disk.storage, clock: now });
  phone.token = await phone.channel.register(device);
  phone.channel.onReceive((message) => phone.received.push(message));
  phone.sync = () => device.sync().then(() => phone.channel.refresh("en-US"));
  await phone.sync();
  return phone;
};

test("a phone schedules both reminders, and moves them when the task is done offline", async () => {
  const { owner, task, item } = await newFilterPlan(server, { timeZone });
  const phone = await openPhone(owner);
  expect(phone.waiting).toMatchObject([
    { at: Date.parse("2027-03-31T09:00"), body: "Due Apr 7, 2027 · Furnace · Alder Street" },
    { at: Date.parse("2027-04-07T09:00"), body: "Due today · Furnace · Alder Street" },
  ]);

  phone.device.link.online = false;
  const work = { itemId: item.id, taskId: task.id, date: "2027-03-01", summary: "New filter" };
  await phone.device.run("logService", work);
  await phone.device.run("editReminderSettings", { hour: 18 });
  await phone.sync();
  expect(phone.waiting.map(({ at }) => at)).toEqual(
    ["2027-05-23T18:00", "2027-05-30T18:00"].map(Date.parse),
  );
});

test("the server's notice is not announced on a phone that rang for it", async () => {
  const { owner } = await newFilterPlan(server, { timeZone });
  const { disk } = await openPhone(owner);
  await tick(server, "2027-03-31T09:01");
  const restarted = await openPhone(owner, { disk });
  expect(restarted.device.view.find("notices")).toMatchObject([{ scope: restarted.token }]);
  expect(restarted.received).toEqual([]);
});

test("a notice that comes first is announced, and the phone does not ring for it", async () => {
  const { owner } = await newFilterPlan(server, { timeZone });
  const phone = await openPhone(owner);
  await tick(server, "2027-03-31T09:00");
  server.parts.clock.set("2027-03-31T08:55");
  await phone.sync();
  expect(phone.received).toMatchObject([{ about: { kind: "taskSoon" } }]);
  expect(phone.waiting).toMatchObject([{ about: { kind: "taskDue" } }]);
});

test("a device that cannot schedule announces a notice once, across tabs and reloads", async () => {
  const { owner } = await newFilterPlan(server, { timeZone });
  const browser = { disk: createDisk(), capacity: 0 };
  const tabs = [await openPhone(owner, browser), await openPhone(owner, browser)];
  await tick(server, "2027-03-31T09:00");
  await Promise.all(tabs.map((tab) => tab.sync()));
  tabs.push(await openPhone(owner, browser));
  expect(tabs.flatMap(({ received }) => received)).toMatchObject([{ title: "Replace filter" }]);
});

test("a busy day is one notification, and only the soonest wait", async () => {
  const { owner, addTask } = await newFilterPlan(server, { timeZone });
  for (const title of ["Oil", "Flush", "Descale"]) await addTask({ title });
  await addTask({ title: "Sweep", nextDueDate: "2027-03-10", leadDays: 0 });
  const { waiting } = await openPhone(owner, { capacity: 2 });
  expect(waiting.map(({ title }) => title)).toEqual(["Sweep", "4 things need your attention"]);
});

test("nothing rings without permission, when turned off or after sign-out", async () => {
  const { owner } = await newFilterPlan(server, { timeZone });
  const silent = { waiting: [], received: [] };
  const [signedOut, turnedOff] = [await openPhone(owner), await openPhone(owner)];
  await signedOut.channel.unregister();
  await tick(server, "2027-03-31T09:00");
  await signedOut.sync();
  expect(signedOut).toMatchObject(silent);
  expect(await openPhone(owner, { allowed: false })).toMatchObject(silent);
  await owner.update("/reminder-settings", { onDevice: false });
  await turnedOff.sync();
  expect(turnedOff).toMatchObject(silent);
});

test("a summary notification lists each repeated task title once", async () => {
  const { owner, addTask } = await newFilterPlan(server, { timeZone });
  await Promise.all([addTask(), addTask(), addTask()]);
  const phone = await openPhone(owner);
  expect(phone.waiting[0].body).toBe("Replace filter");
});

test("a reminder cancelled by sign-out is announced after the next sign-in", async () => {
  const { owner } = await newFilterPlan(server, { timeZone });
  const { channel, disk } = await openPhone(owner);
  await channel.unregister();
  await tick(server, "2027-03-31T09:01");
  const phone = await openPhone(owner, { disk });
  expect(phone.received).toMatchObject([{ title: "Replace filter" }]);
});
