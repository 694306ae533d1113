import { formatFor } from "@tendbook/domain/templates/format.js";
import { plusMonths } from "@tendbook/domain/utils/dates.js";
import { newEmail } from "../support/account.js";
import { newHousehold } from "../support/household.js";
import { day, expect, photoFile, test } from "./fixtures.js";

const { date: written } = formatFor("en-US");

test("check 1: a fresh account opens on an empty Home", async ({ server, person }) => {
  await newHousehold(server);
  await person.signIn(newEmail());
  await person.tap("Not now");
  await person.sees("Add your first home");
  await person.sees("Create business");
  await person.seesNo("Alder Street");
});

test("check 2: a heater installed three years ago shows its age and is found", async ({
  server,
  person,
}) => {
  const { owner } = await newHousehold(server);
  await person.signIn(owner.user.email);
  await person.tap("Add item");
  await person.select("Category", "Water heater");
  await person.fill({
    Name: "Garage heater",
    Model: "RG240T6",
    "Install date": plusMonths(day(0), -36),
  });
  await person.tap("Save");
  await person.sees("3 years");

  await person.tap("Back");
  await person.tap("Search");
  await person.page.keyboard.type("garage");
  await person.sees("Garage heater");
  await person.seesNo("Furnace");

  await person.page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await person.tap("Copy RG240T6");
  await person.sees("Copied");
  expect(await person.page.evaluate(() => navigator.clipboard.readText())).toBe("RG240T6");
});

test("check 5: the suggested filter task is due in 90 days", async ({ server, person }) => {
  const { owner, item } = await newHousehold(server);
  await person.signIn(owner.user.email, `items/${item.id}`);
  await person.openTab("Maintenance");
  await person.tap("Build a plan");
  await person.sees("Replace filter every 90 days");
  await person.byRole("button", "Accept: Replace filter").dblclick();
  await person.sees(`Due ${written(day(90))}`);

  await person.isSynced();
  expect(await owner.list("/tasks")).toMatchObject([
    { title: "Replace filter", intervalDays: 90, leadDays: 7, nextDueDate: day(90) },
  ]);
});

test("check 6: a task done with a photo enters History and moves on", async ({
  server,
  person,
}) => {
  const { owner, item } = await newHousehold(server);
  const task = await owner.create("/tasks", {
    itemId: item.id,
    title: "Oil the fan",
    intervalDays: 45,
    nextDueDate: day(0),
  });
  await person.signIn(owner.user.email);
  await person.sees("Due today");
  await person.tap("Mark done: Oil the fan");
  await person.pickFile("Choose photo", await photoFile());
  await expect(person.byRole("button", "Remove photo 1")).toBeVisible();
  await person.tap("Save");
  await person.sees("All caught up");
  await person.isSynced();

  await person.visit(`items/${item.id}?tab=history`);
  await person.tap(/^Oil the fan/);
  await expect(person.byRole("button", "Photo 1")).toBeVisible();
  expect((await owner.read(`/tasks/${task.id}`)).nextDueDate).toBe(day(45));
});

test("check 11: a warranty that ends in 20 days shows as expiring", async ({ server, person }) => {
  const { owner, item } = await newHousehold(server);
  await person.signIn(owner.user.email, `items/${item.id}`);
  await person.tap("Add warranty");
  await person.fill({ "Start date": "2024-01-15" });
  await person.choose("3 years");
  await expect(person.field("End date")).toHaveValue("2027-01-15");

  await person.fill({ "End date": "2023-01-01" });
  await person.tap("Save");
  await person.sees("The end must be on or after the start.");
  await person.fill({ "End date": day(20) });
  await person.tap("Save");
  await person.sees("Expiring");
});

test("Home's first steps lead to a plan, and end once it has a task", async ({
  server,
  person,
}) => {
  const { owner } = await newHousehold(server);
  await person.signIn(owner.user.email);
  await person.tap(/^Plan for the whole house/);
  await person.tap("Accept 2 tasks");
  await person.sees("Replace filter");
  await person.seesNo("First steps");
});

test("an interval of 365 days is shown as every year", async ({ server, person }) => {
  const { owner, item } = await newHousehold(server);
  await person.signIn(owner.user.email, `items/${item.id}/plan`);
  await person.sees("Professional check-up every year");
});

test("the browser's title names the current screen", async ({ server, person }) => {
  const { owner } = await newHousehold(server);
  await person.signIn(owner.user.email, "more");
  await person.tap(/^Trash/);
  await expect(person.page).toHaveTitle("Trash · Tendbook");
  await person.tap("Back");
  await expect(person.page).toHaveTitle("More · Tendbook");
});

test("Home suggests a plan to an owner who has equipment", async ({ server, person }) => {
  const { owner } = await newHousehold(server);
  await person.signIn(owner.user.email);
  await person.sees(/^Open an item and build its plan/);
});

for (const label of ["Install date", "Purchase date"]) {
  test(`"${label}" warns only of a date in the far future`, async ({ server, person }) => {
    const { owner } = await newHousehold(server);
    await person.signIn(owner.user.email);
    await person.tap("Add item");
    await person.fill({ [label]: day(91) });
    await person.sees(/far in the future/);
    await person.fill({ [label]: day(90) });
    await person.seesNo(/far in the future/);
  });
}
