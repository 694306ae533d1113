import { newFurnishedHome } from "../support/furnished.js";
import { newHousehold } from "../support/household.js";
import { day, expect, test } from "./fixtures.js";

test("the trash lists and restores what was deleted in either of two homes", async ({
  server,
  person,
}) => {
  const { owner, task } = await newFurnishedHome(server);
  const cabin = await owner.create("/properties", { name: "Cabin" });
  const stove = await owner.create("/items", { propertyId: cabin.id, name: "Stove" });
  await owner.delete(`/items/${stove.id}`);
  await owner.delete(`/tasks/${task.id}`);
  await person.signIn(owner.user.email, "trash");
  await person.sees("Old fan");
  await person.tap("Restore Stove");
  await person.tap("Restore Replace filter");
  await expect.poll(() => owner.list("/tasks")).toHaveLength(1);
});

test("items ticked before and after a search move to another home, offline", async ({
  server,
  person,
}) => {
  const { owner } = await newFurnishedHome(server);
  const cabin = await owner.create("/properties", { name: "Cabin" });
  await person.signIn(owner.user.email, "equipment");
  await person.tap("Move several items");
  await person.setOffline(true);
  await person.byRole("checkbox", /^Furnace/).click();
  await person.byRole("searchbox").fill("washer");
  await person.seesNo("Furnace");
  await person.byRole("checkbox", /^Washer/).click();
  await person.tap("Move 2 items");
  await person.select("Property", "Cabin");
  await person.tap("Move");
  await person.sees("No equipment yet – scan a label");
  await person.setOffline(false);
  await expect.poll(() => owner.list(`/items?propertyId=${cabin.id}`)).toHaveLength(2);
});

test("an entry moves to another item", async ({ server, person }) => {
  const { owner, entry, washer } = await newFurnishedHome(server);
  await person.signIn(owner.user.email, `history/${entry.id}`);
  await person.tap("Move to another item");
  await person.select("Item", "Washer");
  await person.tap("Move");
  await expect.poll(() => owner.list(`/service-records?itemId=${washer.id}`)).toHaveLength(1);
});

test("a duplicate is merged after a preview", async ({ server, person }) => {
  const { owner, home } = await newFurnishedHome(server);
  const kept = await owner.create("/items", { propertyId: home.id, name: "Heater" });
  await person.signIn(owner.user.email, `items/${kept.id}`);
  await person.tap(/^Merge a duplicate/);
  await person.tap("Choose the duplicate");
  await person.tap(/^Furnace/);
  await person.sees(/^Merged with “Furnace”/);
  await person.tap("Merge");
  await person.sees("Merge “Furnace” into “Heater”?");
  await person.tap("Merge");
  await person.openTab("History");
  await person.sees("New filter");
});

test("Home lists ending warranties soonest first, and See all shows the rest", async ({
  server,
  person,
}) => {
  const { owner, home } = await newHousehold(server);
  for (const days of [6, 2, 5, 1, 4, 3]) {
    const item = await owner.create("/items", { propertyId: home.id, name: `Pump ${days}` });
    await owner.create("/warranties", { itemId: item.id, startDate: day(-9), endDate: day(days) });
  }
  await person.signIn(owner.user.email);
  await expect(person.text(/^Pump/)).toHaveText(["Pump 1", "Pump 2", "Pump 3", "Pump 4"]);
  await person.tap("See all");
  await expect(person.text(/^Pump/)).toHaveCount(6);
});

test("rooms that differ only in case share one filter", async ({ server, person }) => {
  const { owner, home } = await newHousehold(server);
  await owner.create("/items", { propertyId: home.id, name: "Pump 1", room: "basement" });
  await owner.create("/items", { propertyId: home.id, name: "Pump 2", room: "Basement" });
  await person.signIn(owner.user.email, "equipment");
  await person.choose("Basement");
  await person.seesNo("Furnace");
  await expect(person.text(/^Pump/)).toHaveCount(2);
  await expect(person.byRole("radio", "basement")).toHaveCount(0);
});

test("tasks ticked before and after a search are all marked done", async ({ server, person }) => {
  const { owner, item } = await newHousehold(server);
  for (const title of ["Oil fan", "Sweep flue"]) {
    await owner.create("/tasks", { itemId: item.id, title, intervalDays: 90 });
  }
  await person.signIn(owner.user.email, "tasks");
  await person.tap("Mark several done");
  await person.byRole("checkbox", /^Oil fan/).click();
  await person.fill({ "Filter by title": "sweep" });
  await person.seesNo("Oil fan");
  await person.byRole("checkbox", /^Sweep flue/).click();
  await person.tap("Mark 2 tasks done");
  await person.tap("Save");
  await expect.poll(() => owner.list("/service-records")).toHaveLength(2);
});

test("an adjusted suggestion shows as accepted, with its adjustments", async ({
  server,
  person,
}) => {
  const { owner, item } = await newHousehold(server);
  await person.signIn(owner.user.email, `items/${item.id}/plan`);
  await person.tap(/^Adjust.*Replace filter/);
  await person.fill({ "Interval in days": "60" });
  await person.tap("Save");
  await person.sees("Replace filter every 60 days");
  await expect(person.byRole("button", /^Accept.*Replace filter/)).toHaveCount(0);
});

test("a rescheduled task's form shows the due date of a shorter interval, and can keep the old one", async ({
  server,
  person,
}) => {
  const { owner, task } = await newFurnishedHome(server);
  await person.signIn(owner.user.email, `edit/task?id=${task.id}`);
  await person.fill({ "Interval in days": "30" });
  await expect(person.field("Next due date")).toHaveValue("2026-03-31");
  await person.fill({ "Next due date": "2026-04-15" });
  await person.tap("Save");
  await expect
    .poll(() => owner.read(`/tasks/${task.id}`))
    .toMatchObject({ intervalDays: 30, nextDueDate: "2026-04-15" });
});
