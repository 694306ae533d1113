import { createRowSet } from "@tendbook/domain/store/rowSet.js";
import { selectTechnicianName, selectUnbooked } from "../src/selectors/business";

const createView = (records) => {
  const view = createRowSet();
  for (const [table, rows] of Object.entries(records))
    rows.forEach((row) => view.set(table, row.id, row));
  return view;
};

test("an open job books only the tasks that it plans to do", () => {
  const job = { id: "job", scope: "firm", status: "scheduled", completedDate: null };
  const view = createView({
    jobs: [{ ...job, itemIds: ["boiler"] }],
    jobWork: [{ id: "work", jobId: "job", itemId: "boiler", taskIds: ["planned"] }],
  });
  const tasks = ["planned", "overdue"].map((id) => ({ id, itemId: "boiler" }));
  expect(selectUnbooked(view, tasks, "firm")).toMatchObject([{ id: "overdue" }]);
});

test("a started job names a technician whose account is deleted", () => {
  const job = { startedAt: "2027-01-06T09:00:00.000Z", technicianId: null, technicianName: "Sam" };
  expect(selectTechnicianName(createView({}), job)).toBe("Sam");
});
