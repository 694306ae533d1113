import { toViewer } from "../../../access/viewer.js";
import { createRowSet } from "../../../store/rowSet.js";
import { keyOf } from "../kinds.js";
import { currentNotices } from "../notices.js";
import { remindersIn } from "../schedule.js";
import { textOf } from "../text.js";
import { instantAt } from "../timing.js";

const scope = "property:home";

const remindersOf = ({ task, item, role = "owner" } = {}) => {
  const view = createRowSet();
  const filter = { title: "Filter", active: true, leadDays: 7, nextDueDate: "2027-04-07" };
  view.set("items", "i", { id: "i", scope, name: "Furnace", ...item });
  view.set("tasks", "t", { id: "t", scope, itemId: "i", ...filter, ...task });
  const viewer = toViewer({ id: "u" }, [{ scope, role, status: "active" }]);
  return { view, reminders: remindersIn(view, viewer) };
};

test.each([
  ["a task", {}, ["2027-03-31", "2027-04-07"]],
  ["a tenant's shared task", { role: "tenant" }, ["2027-03-31", "2027-04-07"]],
  ["a task with no lead", { task: { leadDays: 0 } }, ["2027-04-07"]],
  ["a weekly task just done", { task: { lastDoneDate: "2027-03-31" } }, ["2027-04-07"]],
  ["a paused task", { task: { active: false } }, []],
  ["an item in the trash", { item: { deletedAt: "2027-03-01T00:00:00.000Z" } }, []],
  ["a replaced item", { item: { retiredDate: "2027-03-01" } }, []],
  ["a customer's task, to a technician", { role: "technician" }, []],
  ["a customer's task, to an admin", { role: "admin" }, []],
])("the reminder dates of %s", (name, given, dates) => {
  expect(remindersOf(given).reminders.map(({ sendDate }) => sendDate)).toEqual(dates);
});

test("a reminder's key follows its due date, and nothing else", () => {
  const keys = (task) => remindersOf({ task }).reminders.map(({ key }) => key);
  expect(keys({ title: "Air filter", leadDays: 3 })).toEqual(keys());
  expect(new Set([...keys(), ...keys({ nextDueDate: "2027-04-08" })]).size).toBe(4);
});

test.each([
  ["2027-01-20", 1],
  ["2027-01-21", 0],
])("on %s a warranty that ends on 2027-01-20 has %i current notices", (today, count) => {
  const view = createRowSet();
  const kind = "warrantyEnding";
  const warranty = { id: "w", itemId: "i", endDate: "2027-01-20" };
  view.set("items", "i", { id: "i" });
  view.set("warranties", "w", warranty);
  view.set("notices", "n", { id: "n", kind, key: keyOf(kind, warranty), recordId: "w" });
  expect(currentNotices(view, { id: "u" }, today)).toHaveLength(count);
});

test("the notice of a repeated assignment replaces the first", () => {
  const view = createRowSet();
  const job = { id: "j", technicianId: "u", status: "scheduled" };
  const key = keyOf("jobAssigned", job);
  const notice = { kind: "jobAssigned", recordId: "j" };
  view.set("jobs", "j", job);
  view.set("notices", "a", { ...notice, id: "a", key, createdAt: "2027-03-01" });
  view.set("notices", "b", { ...notice, id: "b", key: `${key}/later`, createdAt: "2027-03-02" });
  expect(currentNotices(view, { id: "u" }, "2027-03-02")).toMatchObject([{ id: "b" }]);
});

test.each([
  ["en-GB", "2027-03-31", "Due 7 Apr 2027 · Furnace"],
  ["en-US", "2027-04-07", "Due today · Furnace"],
  ["en-US", "2027-04-08", "Was due Apr 7, 2027 · Furnace"],
  ["ar-EG", "2027-04-07", "\u200f\u2068الموعد اليوم\u2069 · \u200f\u2068Furnace\u2069"],
])("in %s on %s a reminder reads %s", (locale, today, body) => {
  const { view, reminders } = remindersOf();
  expect(textOf(reminders[0], view, { locale, today })).toEqual({ title: "Filter", body });
});

test.each([
  ["2027-01-07", 0, "UTC", "2027-01-07T00:00"],
  ["2027-01-07", 9, "Asia/Kathmandu", "2027-01-07T03:15"],
  ["2027-01-07", 0, "Pacific/Kiritimati", "2027-01-06T10:00"],
  ["2027-01-07", 23, "Pacific/Pago_Pago", "2027-01-08T10:00"],
  // Two o'clock is skipped on the first of these days, and comes twice on the second.
  ["2027-03-28", 2, "Europe/Berlin", "2027-03-28T01:00"],
  ["2027-10-31", 2, "Europe/Berlin", "2027-10-31T00:00"],
])("%s at %i in %s is %s UTC", (date, hour, timeZone, instant) => {
  expect(instantAt(date, hour, timeZone)).toBe(`${instant}:00.000Z`);
});

test("an Arabic notice isolates what a tenant typed", () => {
  const notice = { kind: "problemResolved", record: { description: "No heat!" } };
  const { title } = textOf(notice, remindersOf().view, { locale: "ar" });
  expect(title).toContain("\u2068No heat!\u2069");
});
