import { newHousehold } from "../support/household.js";
import { digestsTo } from "../support/reminders.js";
import { day, expect, test } from "./fixtures.js";

/** Stands in for the browser's prompt and notification centre, which a test cannot reach. */
const withNotifications = ({ page }, permission) =>
  page.context().addInitScript((answer) => {
    window.shown = [];
    window.Notification = class {
      static permission = answer;
      static requestPermission = async () => (Notification.permission = "granted");
      constructor(title, options) {
        window.shown.push(Object.assign(this, { title, ...options }));
      }
      close() {}
    };
  }, permission);

const shownIn = (page) => page.evaluate(() => window.shown.map(({ title, body }) => [title, body]));

/** A household with a task due today, whose hour for reminders has come. */
const newDueTask = async (server) => {
  const { owner, item } = await newHousehold(server);
  await owner.update("/reminder-settings", { hour: 0 });
  const task = { itemId: item.id, title: "Replace filter", intervalDays: 90, nextDueDate: day(0) };
  return { owner, task: await owner.create("/tasks", task) };
};

test("a reminder is announced once, and a tap opens its task", async ({ server, person }) => {
  const { owner, task } = await newDueTask(server);
  await withNotifications(person, "granted");
  await person.signIn(owner.user.email);
  const tabs = [person.page, await person.page.context().newPage()];
  await tabs[1].goto(person.page.url());
  await server.parts.worker.runChores();
  for (const tab of tabs) await expect(tab.getByLabel("Notifications: 1 new")).toBeVisible();
  const shownInAll = async () => (await Promise.all(tabs.map(shownIn))).flat();
  await expect.poll(shownInAll).toEqual([["Replace filter", "Due today · Furnace · Alder Street"]]);

  const tab = (await shownIn(tabs[0])).length ? tabs[0] : tabs[1];
  await tab.evaluate(() => window.shown[0].onclick());
  await expect(tab).toHaveURL(`${server.url}/app/tasks/${task.id}`);
  await expect.poll(async () => (await owner.list("/notices"))[0].readAt).toBeTruthy();
  expect(await shownInAll()).toHaveLength(1);
});

test("the bell works offline, and a task leaves it when done", async ({ server, person }) => {
  const { owner } = await newDueTask(server);
  await server.parts.worker.runChores();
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
  const permission = () => person.page.evaluate(() => Notification.permission);
  await withNotifications(person, "default");
  await person.signIn(owner.user.email, `edit/task?itemId=${item.id}`);
  await person.fill({ Title: "Replace filter" });
  expect(await permission()).toBe("default");
  await person.tap("Save");
  await expect.poll(permission).toBe("granted");
});

test("the digest's link unsubscribes, and Settings undo it", async ({ server, person }) => {
  const { owner } = await newDueTask(server);
  await server.parts.worker.runChores();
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
