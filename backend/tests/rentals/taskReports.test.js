import { openSyncedDevice } from "../../../test/support/device.js";
import { createPushLog } from "../../../test/support/reminders.js";
import { everythingSyncedTo, newStaffedRental } from "../../../test/support/rental.js";
import { useServer } from "../../../test/support/server.js";

const pushes = createPushLog();
const server = useServer("postgres", pushes.given);

const date = "2026-01-05";
const plan = { title: "Clean filter", intervalDays: 10, nextDueDate: "2026-01-01" };

const shareTask = async () => {
  const rental = await newStaffedRental(server);
  const { landlord, tenant, shared } = rental;
  const { id: taskId } = await landlord.create("/tasks", { ...plan, itemId: shared.id });
  /** Returns the path of the report. */
  const reportDone = async (account = tenant) =>
    `/task-reports/${(await account.create("/task-reports", { taskId, date })).id}`;
  const logTask = () =>
    landlord.create("/service-records", { itemId: shared.id, taskId, date, summary: "Cleaned" });
  return { ...rental, taskId, reportDone, logTask };
};

const listNotices = async (account) => {
  await server.parts.worker.runBackgroundJobs();
  return pushes.to(account).filter((line) => !line.includes("invited you"));
};

test("a report tells the landlord, and changes neither the task nor its history", async () => {
  const { landlord, reportDone } = await shareTask();
  await reportDone();
  expect(await listNotices(landlord)).toEqual([
    "Tomás says that a task is done (Clean filter · Maple Court · Unit 101)",
  ]);
  expect(await landlord.list("/tasks")).toMatchObject([plan]);
  expect(await landlord.list("/service-records")).toEqual([]);
});

test("accepting twice logs the tenant's work once, on its day, and tells them", async () => {
  const { landlord, tenant, taskId, reportDone } = await shareTask();
  const path = await reportDone();
  await landlord.create(`${path}/accept`);
  await landlord.create(`${path}/accept`);
  expect(await landlord.list("/service-records")).toMatchObject([
    { taskId, date, kind: "maintenance", doneBy: "Tomás" },
  ]);
  expect(await tenant.list("/service-records")).toMatchObject([{ summary: plan.title }]);
  expect(await tenant.list("/tasks")).toMatchObject([{ nextDueDate: "2026-01-15" }]);
  expect(await listNotices(tenant)).toEqual([expect.stringContaining("landlord accepted")]);
});

test("a declined task stays due, and can be reported again", async () => {
  const { landlord, tenant, reportDone } = await shareTask();
  const path = await reportDone();
  await landlord.create(`${path}/decline`);
  expect(await listNotices(tenant)).toEqual([expect.stringContaining("did not accept")]);
  expect(await tenant.list("/tasks")).toMatchObject([plan]);
  expect(await reportDone()).not.toBe(path);
});

test("saying it twice, or as two flatmates, is one report", async () => {
  const { landlord, addTenant, reportDone } = await shareTask();
  await reportDone();
  await reportDone();
  await reportDone(await addTenant());
  expect(await landlord.list("/task-reports")).toHaveLength(1);
});

test("a tenant cannot answer their own report", async () => {
  const { tenant, reportDone } = await shareTask();
  const path = await reportDone();
  for (const action of ["accept", "decline"]) {
    expect((await tenant.post(`${path}/${action}`)).body.code).toBe("read_only");
  }
});

test("a tenant can take a report back until it is answered", async () => {
  const { landlord, tenant, reportDone } = await shareTask();
  expect((await tenant.delete(await reportDone())).status).toBe(204);
  const path = await reportDone();
  await landlord.create(`${path}/accept`);
  expect((await tenant.delete(path)).body.code).toBe("task_report_answered");
});

describe("once the landlord has logged the task", () => {
  test("a report for that day is refused", async () => {
    const { tenant, taskId, logTask } = await shareTask();
    await logTask();
    const { body } = await tenant.post("/task-reports", { taskId, date });
    expect(body.fields).toHaveProperty("date");
  });

  test("a report that waited offline is sent, and asks nothing of them", async () => {
    const { landlord, tenant, taskId, logTask } = await shareTask();
    const device = await openSyncedDevice(server, tenant);
    await device.run("reportTaskDone", { taskId, date });
    await logTask();
    await device.sync();
    expect(device.unsent()).toEqual([]);
    expect(await listNotices(landlord)).toEqual([]);
  });

  test("accepting an earlier report adds no second entry", async () => {
    const { landlord, reportDone, logTask } = await shareTask();
    const path = await reportDone();
    await logTask();
    await landlord.create(`${path}/accept`);
    expect(await landlord.list("/service-records")).toHaveLength(1);
  });
});

test("an unshared item takes no report, and an earlier one is answered without its title", async () => {
  const { landlord, tenant, shared, taskId, reportDone } = await shareTask();
  const path = await reportDone();
  await landlord.update(`/items/${shared.id}`, { sharedWithTenant: false });
  expect((await tenant.post("/task-reports", { taskId })).status).toBe(404);
  await landlord.create(`${path}/accept`);
  expect(await listNotices(tenant)).toEqual([
    "Your landlord accepted the work (Maple Court · Unit 101)",
  ]);
});

test("a report outlasts its tenancy, and the next tenant gets the entry without the name", async () => {
  const { landlord, tenant, addTenant, reportDone } = await shareTask();
  const path = await reportDone();
  await landlord.create(`/tenancies/${tenant.membership.tenancyId}/end`);
  const nextTenant = await addTenant();
  await landlord.create(`${path}/accept`);
  expect(await nextTenant.list("/service-records")).toMatchObject([{ date }]);
  expect(await everythingSyncedTo(nextTenant)).not.toContain("Tomás");
  expect([await listNotices(tenant), await listNotices(nextTenant)]).toEqual([[], []]);
});

test("a neighbour who shares the item does not see the report", async () => {
  const { landlord, shared, addTenant, addUnit, reportDone } = await shareTask();
  await landlord.update(`/items/${shared.id}`, { unitId: null, sharedWithTenant: true });
  const neighbour = await addTenant(await addUnit("102"));
  await reportDone();
  expect(await neighbour.list("/tasks")).toHaveLength(1);
  expect(await neighbour.list("/task-reports")).toEqual([]);
});
