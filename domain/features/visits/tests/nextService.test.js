import { listNextServices } from "../nextService.js";

const TUNE_UP = { id: "tuneUp", active: true, intervalDays: 365 };

const listAfterJob = (tasks, values) =>
  listNextServices({
    item: { id: "furnace" },
    tasks,
    doneTaskIds: [],
    completedDate: "2027-03-01",
    ...values,
  });

test("a task that the job did is next on its own due date", () => {
  const task = { ...TUNE_UP, nextDueDate: "2028-04-01" };
  expect(listAfterJob([task], { doneTaskIds: [task.id] })).toEqual([{ date: "2028-04-01", task }]);
});

test("an item with only a filter change is offered a yearly service", () => {
  const filter = { id: "filter", active: true, intervalDays: 90, nextDueDate: "2027-03-05" };
  expect(listAfterJob([filter])).toMatchObject([
    { date: "2028-03-01", request: { name: "acceptSuggestion", input: { itemId: "furnace" } } },
  ]);
});

test("a service that was due but not ticked is offered to be moved on", () =>
  expect(listAfterJob([{ ...TUNE_UP, nextDueDate: "2027-03-10" }])).toMatchObject([
    { request: { name: "editTask", input: { id: "tuneUp", nextDueDate: "2028-02-29" } } },
  ]));

test("a repair between two services offers nothing", () =>
  expect(listAfterJob([{ ...TUNE_UP, nextDueDate: "2027-10-01" }])).toEqual([]));

test("a retired item offers nothing", () =>
  expect(listAfterJob([], { item: { retiredDate: "2027-03-01" } })).toEqual([]));
