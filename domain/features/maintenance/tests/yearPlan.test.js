import { buildYearPlan } from "../yearPlan.js";

const listDueMonths = (task) =>
  buildYearPlan([task], "2027-03-20")
    .filter(({ tasks }) => tasks.length)
    .map(({ startDate }) => startDate.slice(0, 7));

test.each([
  ["a one-off task", { nextDueDate: "2027-06-01" }, ["2027-06"]],
  ["a task that is over a year away", { nextDueDate: "2028-03-01", intervalDays: 30 }, []],
  ["a calendar task", { nextDueDate: "2027-08-31", intervalMonths: 6 }, ["2027-08", "2028-02"]],
  [
    "an overdue task, counted from today",
    { nextDueDate: "2026-01-05", intervalDays: 180 },
    ["2027-03", "2027-09"],
  ],
])("the months of %s", (_, task, expected) => expect(listDueMonths(task)).toEqual(expected));

test("a weekly task is in each month once", () => {
  const months = buildYearPlan([{ nextDueDate: "2027-03-21", intervalDays: 7 }], "2027-03-20");
  expect(months.map(({ tasks }) => tasks.length)).toEqual(Array(12).fill(1));
});
