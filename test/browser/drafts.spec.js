import { DAY } from "@tendbook/domain/utils/dates.js";
import { newHousehold } from "../support/household.js";
import { createRenter } from "../support/renter.js";
import { day, expect, photoFile, test } from "./fixtures.js";
import { listStoredKeys, waitUntilStored } from "./storage.js";

const UNFINISHED = /^Not saved yet/;
const STORED_DRAFT = expect.stringContaining("/drafts/");

let owner, item;
test.beforeEach(async ({ server }) => {
  ({ owner, item } = await newHousehold(server));
});

/** Fills in the entry form at `path`, and waits until its draft is on the disk. */
const startEntry = async (person, path = `edit/entry?itemId=${item.id}`) => {
  await person.signIn(owner.user.email, path);
  await person.pickFile("Choose photo", await photoFile("belt.jpg"));
  await expect(person.byRole("button", "Remove photo 1")).toBeVisible();
  await person.fill({ "What was done": "Replaced the belt" });
  await waitUntilStored(person, "Replaced the belt");
};

test("after a restart, Home leads back to a form, which saves with its photo", async ({
  person,
}) => {
  await startEntry(person);
  await person.visit();
  await person.tap("Continue");
  await person.tap("Save");
  await expect
    .poll(() => owner.list("/service-records"))
    .toMatchObject([{ summary: "Replaced the belt", photoKeys: [expect.any(String)] }]);
  await person.sees("Add item");
  await person.seesNo(UNFINISHED);
});

test("a reloaded form asks before its draft is discarded", async ({ person }) => {
  await startEntry(person);
  await person.page.reload();
  await expect(person.field("What was done")).toHaveValue("Replaced the belt");
  await person.tap("Back");
  await person.tap("Discard");
  await person.sees("Add item");
  await person.seesNo(UNFINISHED);
});

test("input stays readable when its record is deleted elsewhere", async ({ person }) => {
  const entry = await owner.create("/service-records", {
    itemId: item.id,
    date: "2024-05-01",
    summary: "Belt",
  });
  await startEntry(person, `edit/entry?id=${entry.id}`);
  await owner.delete(`/service-records/${entry.id}`);
  await person.sees("What you entered is kept");
  await person.sees("Replaced the belt");
  await person.tap(/^belt\.jpg/);
  await expect(person.byRole("img", "belt.jpg")).toBeVisible();
});

test("work on a task that is deleted meanwhile is saved on the item", async ({ person }) => {
  const task = await owner.create("/tasks", { itemId: item.id, title: "Oil", intervalDays: 365 });
  await startEntry(person, `edit/entry?taskId=${task.id}`);
  await owner.delete(`/tasks/${task.id}`);
  await person.sees(/^Someone deleted this task/);
  await person.tap("Save");
  await expect
    .poll(() => owner.list("/service-records"))
    .toMatchObject([{ itemId: item.id, taskId: null, summary: "Replaced the belt" }]);
});

test("work on a task that is deleted before a restart is saved on the item", async ({ person }) => {
  const task = await owner.create("/tasks", { itemId: item.id, title: "Oil", intervalDays: 365 });
  await startEntry(person, `edit/entry?taskId=${task.id}`);
  await owner.delete(`/tasks/${task.id}`);
  await person.sees(/^Someone deleted this task/);
  await person.visit();
  await person.tap("Continue");
  await person.tap("Save");
  await expect
    .poll(() => owner.list("/service-records"))
    .toMatchObject([{ itemId: item.id, kind: "maintenance", summary: "Replaced the belt" }]);
});

test("work that is resumed days later keeps the day on which it was begun", async ({ person }) => {
  await startEntry(person);
  const startDate = await person.field("Date").inputValue();
  await person.page.clock.setSystemTime(Date.now() + 3 * DAY);
  await person.page.reload();
  await expect(person.field("Date")).toHaveValue(startDate);
});

test("a text that was unticked is still unticked in the restored form", async ({ person }) => {
  await owner.create("/tasks", { itemId: item.id, title: "Key under the mat", intervalDays: 365 });
  const getCheckbox = () => person.byRole("checkbox", /^Key under the mat/);
  await person.signIn(owner.user.email, `people/${item.propertyId}`);
  await person.tap(/^Invite/);
  await person.choose("Maintainer");
  await getCheckbox().click();
  await person.fill({ "E-mail address": "handy@example.com" });
  await waitUntilStored(person, "handy@example.com");
  await person.page.reload();
  await person.tap(/^Invite/);
  await expect(getCheckbox()).not.toBeChecked();
});

test("an owner who is made a viewer gets the draft instead of a form", async ({
  server,
  person,
}) => {
  const partner = await server.signIn();
  const scope = { scopeType: "property", scopeId: item.propertyId };
  const membership = await owner.admit(partner, { ...scope, role: "owner" });
  await person.signIn(partner.user.email, `edit/entry?itemId=${item.id}`);
  await person.fill({ "What was done": "Replaced the belt" });
  await owner.update(`/memberships/${membership.id}`, { role: "viewer" });
  await person.sees("You cannot change this");
  await person.sees("Replaced the belt");
});

test("a rewording for a link outlasts a reload", async ({ person }) => {
  await owner.create("/service-records", { itemId: item.id, date: day(-1), summary: "Belt, $45" });
  await person.signIn(owner.user.email, `items/${item.id}`);
  await person.tap("Share");
  await person.tap("Reword: Belt, $45");
  await person.fill({ "What they read instead": "A new belt" });
  await waitUntilStored(person, "A new belt");
  await person.page.reload();
  await expect(person.field("What they read instead")).toHaveValue("A new belt");
});

test("Home lists a sheet's draft only once the sheet is gone", async ({ server, person }) => {
  const { renter } = await createRenter(server);
  await person.signIn(renter.user.email);
  await person.tap(/^Record your move-in/);
  await person.fill({ "Address of your home": "9 Oak Lane" });
  await waitUntilStored(person, "9 Oak Lane");
  await person.seesNo(UNFINISHED);
  await person.page.reload();
  await person.sees(UNFINISHED);
});

test("a handover's draft keeps its title at the preview step", async ({ person }) => {
  await person.signIn(owner.user.email, `properties/${item.propertyId}/hand-over`);
  await person.fill({ "Buyer's e-mail address": "buyer@example.test" });
  await person.tap("Preview");
  await person.sees("Send offer");
  await waitUntilStored(person, "buyer@example.test");
  await person.visit();
  await person.sees("Not saved yet: Hand over to a buyer");
});

test("a form that the server has accepted loses its draft before the sync ends", async ({
  person,
}) => {
  await person.signIn(owner.user.email, `people/${item.propertyId}`);
  await person.isSynced();
  await person.tap("Invite");
  await person.fill({ "E-mail address": "lee@example.com" });
  await waitUntilStored(person, "lee@example.com");
  await person.page.route("**/sync", () => {});
  await person.tap("Send invitation");
  await expect.poll(() => listStoredKeys(person.page)).not.toContainEqual(STORED_DRAFT);
});
