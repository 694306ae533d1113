import { ageOf } from "../../features/equipment/age.js";
import { warrantyStatus } from "../../features/equipment/warranty.js";
import { dueAfterSkip, scheduleOf, urgencyOn } from "../../features/maintenance/dueDates.js";
import { dateIn, plusDays, plusMonths } from "../dates.js";

const TODAY = "2027-01-07";

const dueAfter = (task, ...dates) =>
  scheduleOf(
    task,
    dates.map((date, id) => ({ id, date })),
  ).nextDueDate;

test.each([
  ["Pacific/Honolulu", "2027-01-06"],
  ["Europe/Berlin", "2027-01-07"],
  ["Pacific/Auckland", "2027-01-07"],
])("the date in %s", (zone, date) => expect(dateIn("2027-01-06T23:30:00Z", zone)).toBe(date));

test("a 36-month warranty keeps its day", () =>
  expect(plusMonths("2024-01-15", 36)).toBe("2027-01-15"));

test.each([
  [-1, "expired"],
  [0, "expiring"],
  [30, "expiring"],
  [31, "active"],
])("a warranty that ends in %i days is %s", (days, status) =>
  expect(warrantyStatus({ endDate: plusDays(TODAY, days) }, TODAY)).toBe(status),
);

test.each([
  [
    { installDate: "2024-01-07", purchaseDate: "2020-01-01" },
    { years: 3, months: 0, estimated: false },
  ],
  [
    { purchaseDate: "2024-01-08", manufactureDate: "2005-08-01" },
    { years: 2, months: 11, estimated: false },
  ],
  [{ manufactureDate: "2005-08-01" }, { years: 21, months: 5, estimated: true }],
  [{ installDate: "2027-03-01" }, { years: 0, months: 0, estimated: false }],
  [{}, null],
])("the age of %j", (item, age) => expect(ageOf(item, TODAY)).toEqual(age));

test.each([
  [-1, "overdue"],
  [0, "soon"],
  [30, "soon"],
  [31, "later"],
])("a task due in %i days is %s", (days, urgency) =>
  expect(urgencyOn(TODAY)(plusDays(TODAY, days))).toBe(urgency),
);

describe("a task that repeats in days", () => {
  const task = { intervalDays: 90, firstDueDate: "2027-04-01" };

  test("counts from its latest completion, in whatever order they were logged", () => {
    expect(dueAfter(task)).toBe("2027-04-01");
    expect(dueAfter(task, "2027-03-31")).toBe("2027-06-29");
    expect(dueAfter(task, "2027-03-31", "2026-12-01")).toBe("2027-06-29");
    expect(dueAfter(task, TODAY, TODAY)).toBe("2027-04-07");
  });

  test("keeps a new date until it is next done, and old history cannot pull it back", () => {
    const moved = { ...task, move: { to: "2027-02-01", on: TODAY, entryIds: [0] } };
    expect(dueAfter(moved, TODAY)).toBe("2027-02-01");
    expect(dueAfter(moved, TODAY, "2025-01-01")).toBe("2027-02-01");
    expect(dueAfter(moved, TODAY, TODAY)).toBe("2027-04-07");
  });

  test("is due after today once skipped, however overdue it was", () =>
    expect(dueAfterSkip({ intervalDays: 30, nextDueDate: "2026-10-01" }, TODAY)).toBe(
      "2027-02-06",
    ));
});

describe("a calendar task", () => {
  const yearly = { intervalMonths: 12, firstDueDate: "2027-10-01" };

  test.each([
    ["on the day", ["2027-10-01"], "2028-10-01"],
    ["early", ["2027-09-12"], "2028-10-01"],
    ["late", ["2027-12-24"], "2028-10-01"],
    ["by two people a day apart", ["2027-10-02", "2027-10-03"], "2028-10-01"],
    ["years late", ["2030-01-01"], "2030-10-01"],
    ["last autumn", ["2026-10-05"], "2027-10-01"],
  ])("done %s keeps its date", (_, dates, due) => expect(dueAfter(yearly, ...dates)).toBe(due));

  test.each([
    ["late", "2026-12-24", ["2027-01-09"], "2027-01-24"],
    ["early", "2027-01-26", ["2027-01-09"], "2027-02-26"],
    ["early, after a punctual turn", "2026-12-26", ["2026-12-26", "2027-01-09"], "2027-02-26"],
    ["months late", "2026-09-24", ["2027-01-09"], "2027-01-24"],
    ["late, then on time", "2026-12-24", ["2027-01-20", "2027-01-24"], "2027-02-24"],
    ["late by two people on one day", "2026-12-24", ["2027-01-09", "2027-01-09"], "2027-01-24"],
    ["late by two people a day apart", "2026-12-24", ["2027-01-09", "2027-01-10"], "2027-01-24"],
    ["early by two people weeks apart", "2027-01-26", ["2027-01-09", "2027-01-27"], "2027-02-26"],
  ])("that is monthly and done %s advances once", (_, firstDueDate, dates, due) =>
    expect(dueAfter({ intervalMonths: 1, firstDueDate }, ...dates)).toBe(due),
  );

  test("returns to the 31st after a short month", () => {
    const monthly = { intervalMonths: 1, firstDueDate: "2027-01-31" };
    expect(dueAfter(monthly, "2027-01-31")).toBe("2027-02-28");
    expect(dueAfter(monthly, "2027-01-31", "2027-02-28")).toBe("2027-03-31");
  });
});

test("an entry older than the last completion leaves a rescheduled date alone", () => {
  const move = { to: "2027-02-01", on: TODAY, entryIds: [0] };
  expect(dueAfter({ intervalDays: 90, move }, "2027-01-05", "2026-12-20")).toBe("2027-02-01");
});

test("a yearly task done a week before its next date is not due again that week", () => {
  const task = { intervalMonths: 12, firstDueDate: "2026-01-15" };
  expect(dueAfter(task, "2027-01-08")).toBe("2028-01-15");
});
