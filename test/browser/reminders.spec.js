import { newHousehold } from "../support/household.js";
import { digestsTo } from "../support/reminders.js";
import { day, expect, test } from "./fixtures.js";

/** A household with a task due today, whose hour for reminders has come. */
const newDueTask = async (server) => {
  const { owner, item } = await newHousehold(server);
  await owner.update("/reminder-settings", { hour: 0 });
  const task = { itemId: item.id, title: "Replace filter", intervalDays: 90, nextDueDate: day(0) };
  return { owner, task: await owner.create("/tasks", task) };
};

/** Runs in a page. Counts its finished calls of a browser method in `window.calls`. */
const countCalls = (name) => {
  if (!window.isSecureContext) return;
  const owner = name in Notification ? Notification : ServiceWorkerRegistration.prototype;
  window.calls = 0;
  const apply = (...call) => Reflect.apply(...call).finally(() => (window.calls += 1));
  owner[name] = new Proxy(owner[name], { apply });
};

const callsIn = (page) => page.evaluate(() => window.calls);

test("a reminder is announced once, and a tap opens its task", async ({ server, person }) => {
  const { owner, task } = await newDueTask(server);
  const context = person.page.context();
  await context.grantPermissions(["notifications"]);
  await context.addInitScript(countCalls, "showNotification");
  await person.signIn(owner.user.email);
  await person.page.evaluate(() => navigator.serviceWorker.ready);
  const tabs = [person.page, await context.newPage()];
  await tabs[1].goto(person.page.url());

  await server.parts.worker.runPeriodicJobs();
  for (const tab of tabs) await expect(tab.getByLabel("Notifications: 1 new")).toBeVisible();
  const calls = async () => (await Promise.all(tabs.map(callsIn))).sort();
  await expect.poll(calls).toContain(1);
  const [worker] = context.serviceWorkers();
  const shown = () =>
    worker.evaluate(async () =>
      (await self.registration.getNotifications()).map(({ body }) => body),
    );
  await expect.poll(shown).toEqual(["Due today · Furnace · Alder Street"]);
  expect(await calls()).toEqual([0, 1]);

  await tabs[1].close();
  await person.page.reload();
  await person.isSynced();
  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    self.dispatchEvent(new self.NotificationEvent("notificationclick", { notification }));
  });
  await expect(person.page).toHaveURL(`${server.url}/app/tasks/${task.id}`);
  await expect.poll(async () => (await owner.list("/notices"))[0].readAt).toBeTruthy();
  expect(await callsIn(person.page)).toBe(0);
});

test("the bell works offline, and a task leaves it when done", async ({ server, person }) => {
  const { owner } = await newDueTask(server);
  await server.parts.worker.runPeriodicJobs();
  await person.signIn(owner.user.email);
  await person.isSynced();
  await person.setOffline(true);
  await person.tap("Notifications: 1 new");
  await person.sees("New");
  await person.tap("Back");
  await person.tap("Notifications");
  await person.seesNo("New");
  await person.tap(/^Replace filter/);
  await person.tap("Mark done");
  await person.tap("Save");
  await person.sees("History");
  await person.tap("Back");
  await person.sees("You are all caught up");
});

test("Tasks shows a banner while notifications are denied", async ({ server, person }) => {
  const { owner } = await newDueTask(server);
  // Granting nothing denies everything.
  await person.page.context().grantPermissions([]);
  await person.signIn(owner.user.email, "tasks");
  await person.sees("Notifications are turned off");
  await person.page.context().grantPermissions(["notifications"]);
  await person.page.reload();
  await person.sees("Replace filter");
  await person.seesNo("Notifications are turned off");
});

test("permission is asked for with the first task, not at launch", async ({ server, person }) => {
  const { owner, item } = await newHousehold(server);
  await person.page.addInitScript(countCalls, "requestPermission");
  await person.signIn(owner.user.email, `edit/task?itemId=${item.id}`);
  await person.fill({ Title: "Replace filter" });
  expect(await callsIn(person.page)).toBe(0);
  await person.tap("Save");
  await expect.poll(() => callsIn(person.page)).toBe(1);
});

test("the digest's link unsubscribes, and Settings undo it", async ({ server, person }) => {
  const { owner } = await newDueTask(server);
  await server.parts.worker.runPeriodicJobs();
  await person.page.setContent(digestsTo(server, owner)[0].html);
  await person.byRole("link", "Unsubscribe from these reminders").click();
  await person.tap("Unsubscribe");
  await person.sees("You are unsubscribed");

  await person.signIn(owner.user.email, "settings");
  await expect(person.byRole("switch", "E-mail digest")).not.toBeChecked();
  await person.byRole("switch", "E-mail digest").click();
  await person.tap(/^Remind me at/);
  await person.choose(/^6:00\sPM/);
  await expect
    .poll(() => owner.read("/reminder-settings"))
    .toMatchObject({ byEmail: true, hour: 18 });
});

test("a calendar link is made in Settings, and revoked", async ({ server, person }) => {
  const { owner } = await newDueTask(server);
  await person.signIn(owner.user.email, "settings");
  await person.tap(/^Calendar feed/);
  await person.tap("Create link");
  const url = await person.text(/tendbook\.ics$/).textContent();
  expect(await (await fetch(url)).text()).toContain("SUMMARY:Replace filter: Furnace");
  await person.tap("Revoke link");
  await person.sees("End the current link?");
  await person.tap("Revoke link");
  await person.sees("Create link");
  expect((await fetch(url)).status).toBe(404);
});
