import { createRowSet } from "@tendbook/domain/store/rowSet.js";
import { selectJobOfEntry, selectTechnicianName } from "../src/selectors/business";
import { selectFirmBookedTasks } from "../src/selectors/servicesDue";
import { selectWeek } from "../src/selectors/visits";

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
  expect([...selectFirmBookedTasks(view, "firm").keys()]).toEqual(["planned"]);
});

test("a started job names a technician whose account is deleted", () => {
  const job = { startedAt: "2027-01-06T09:00:00.000Z", technicianId: null, technicianName: "Sam" };
  expect(selectTechnicianName(createView({}), job)).toBe("Sam");
});

test("the week has a removed technician's past visit by name, and their next one unassigned", () => {
  const visit = { id: "job", scheduledAt: "2027-03-02T12:00:00.000Z", technicianId: "sam" };
  const nextVisit = { ...visit, id: "next", scheduledAt: "2027-03-05T12:00:00.000Z" };
  const job = { ...visit, scope: "firm", status: "in_progress", startedAt: visit.scheduledAt };
  const membership = { id: "membership", scope: "firm", userId: "sam", displayName: "Sam" };
  const view = createView({
    jobs: [{ ...job, furtherVisits: [nextVisit] }],
    memberships: [{ ...membership, status: "removed", endedAt: "2027-03-03T12:00:00.000Z" }],
  });
  expect(selectWeek(view, "firm", "admin", "2027-03-01", "2027-03-04")).toMatchObject([
    { name: "", entries: [{ visit: nextVisit }] },
    { name: "Sam", entries: [{ visit }] },
  ]);
});

test("an outbox entry on a job's checklist belongs to that job", () => {
  const view = createView({ jobs: [{ id: "job" }], jobChecklists: [{ id: "list", jobId: "job" }] });
  expect(selectJobOfEntry(view, { input: { id: "list" } })).toEqual({ id: "job" });
});
