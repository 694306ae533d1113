import { newFirm } from "../support/firm.js";
import { newHousehold } from "../support/household.js";
import { day, expect, test } from "./fixtures.js";

const DISCARD_QUESTION = "Discard what you entered?";

let household;
test.beforeEach(async ({ server }) => {
  household = await newHousehold(server);
});

const openItemEditor = async (person) => {
  await person.signIn(household.owner.user.email);
  await person.tap("Add item");
};

test("the browser's Back button asks before discarding a form", async ({ person }) => {
  await openItemEditor(person);
  await person.fill({ Name: "Dryer" });
  await person.page.goBack();
  await person.tap("Keep editing");
  await expect(person.field("Name")).toHaveValue("Dryer");
  await expect(person.page).toHaveURL(/edit\/item/);
});

test("a sheet keeps its input until the discard is confirmed", async ({ person }) => {
  await person.signIn(household.owner.user.email, `people/${household.home.id}`);
  await person.tap("Invite");
  await person.fill({ "E-mail address": "sam@" });
  await person.tap("Close");
  await person.tap("Keep editing");
  await expect(person.field("E-mail address")).toHaveValue("sam@");

  await person.tap("Close");
  await person.sees(DISCARD_QUESTION);
  await person.tap("Discard");
  await expect(person.page.getByRole("dialog")).toHaveCount(0);
});

test("a double click on a select field leaves its picker open", async ({ newPerson }) => {
  const person = await newPerson({ viewport: { width: 1280, height: 800 } });
  await openItemEditor(person);
  await person.byRole("button", /^Type: /).dblclick({ position: { x: 20, y: 20 } });
  await person.sees("Refrigerator");
});

test("on a touch device, the return key focuses the next field", async ({ newPerson }) => {
  const person = await newPerson({ hasTouch: true, isMobile: true });
  await openItemEditor(person);
  await person.fill({ Name: "Dryer" });
  await person.field("Name").press("Enter");
  await expect(person.field("Room")).toBeFocused();
});

test("on a desktop, the Enter key saves the form", async ({ person }) => {
  await openItemEditor(person);
  await person.fill({ Name: "Dryer" });
  await person.field("Name").press("Enter");
  await person.sees("Cost so far");
});

test("the focused field stays visible when the viewport shrinks", async ({ person }) => {
  await openItemEditor(person);
  await person.fill({ Notes: "Vents to the north wall" });
  await person.page.setViewportSize({ width: 390, height: 420 });
  await expect(person.field("Notes")).toBeInViewport({ ratio: 1 });
});

test("the space key selects a radio button", async ({ person }) => {
  await person.signIn(household.owner.user.email, "settings");
  await person.byRole("radio", "Dark").press("Space");
  await expect(person.byRole("radio", "Dark")).toBeChecked();
});

test("work dated in the future is rejected beside the date", async ({ person }) => {
  await person.signIn(household.owner.user.email, `edit/entry?itemId=${household.item.id}`);
  await person.fill({ "What was done": "Replaced the belt", Date: day(2) });
  await person.tap("Save");
  await person.sees("Enter today or an earlier date.");
  await expect(person.field("Date")).toBeFocused();
});

test("the price field shows the property's currency", async ({ person }) => {
  await household.owner.update(`/properties/${household.home.id}`, { currency: "EUR" });
  await openItemEditor(person);
  await person.sees("Price (EUR)");
});

test("a new item's type is guessed from its name", async ({ person }) => {
  await openItemEditor(person);
  await person.fill({ Name: "Kitchen dishwasher" });
  await expect(person.byRole("button", "Type: Dishwasher")).toBeVisible();
});

test("a selected type is kept when the name changes", async ({ person }) => {
  await openItemEditor(person);
  await person.select("Type", "Tank water heater");
  await person.fill({ Name: "Old faithful" });
  await expect(person.byRole("button", "Type: Tank water heater")).toBeVisible();
});

test("tabbing through a warranty's end date keeps its length", async ({ person }) => {
  await person.signIn(household.owner.user.email, `edit/warranty?itemId=${household.item.id}`);
  await person.choose("2 years");
  await person.field("End date").focus();
  await person.field("End date").blur();
  await expect(person.byRole("radio", "2 years")).toBeChecked();
});

test("changing a task's interval suggests a due date to match", async ({ person }) => {
  const { owner, item } = household;
  const task = await owner.create("/tasks", { itemId: item.id, title: "Oil", intervalDays: 365 });
  await person.signIn(owner.user.email, `edit/task?id=${task.id}`);
  await person.fill({ "Interval in days": "30" });
  await expect(person.field("Next due date")).toHaveValue(day(30));
});

test("Back asks before discarding a drawn signature", async ({ server, person }) => {
  const firm = await newFirm(server);
  const job = await firm.jobAt("in_progress");
  await person.signIn(firm.admin.user.email, `jobs/${job.id}/sign`);
  await person.byRole("img", "Signature pad").click();
  await person.tap("Back");
  await person.sees(DISCARD_QUESTION);
});
