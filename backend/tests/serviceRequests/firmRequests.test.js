import { newId } from "@tendbook/domain/utils/ids.js";
import { deleteAccount } from "../../../test/support/deletion.js";
import { exportOf, restoreTo } from "../../../test/support/exports.js";
import { IGNITER, newFirm, verdictOf } from "../../../test/support/firm.js";
import { sellHome } from "../../../test/support/handover.js";
import { everythingSyncedTo, tenantOf, uploadPhoto } from "../../../test/support/rental.js";
import { useServer } from "../../../test/support/server.js";
import { newFirmWithFiledReport } from "../../../test/support/serviceRequests.js";

const VISIT_TIME = "2099-03-04T09:00:00.000Z";

const server = useServer();
let firm, admin, owner;

beforeEach(async () => {
  firm = await newFirmWithFiledReport(server);
  ({ admin, owner } = firm);
});

const listNoticeKinds = async (account) => {
  await server.parts.worker.runBackgroundJobs();
  return (await account.list("/notices")).map(({ kind }) => kind);
};

const listEntries = (job) => owner.list(`/service-records?jobId=${job.id}`);

const failNextInsert = (failingTable) => {
  const { store } = server.parts;
  const { write } = store;
  const failure = { hasOccurred: false };
  const wrapTransaction = (tx) => ({
    ...tx,
    insert: (table, rows) => {
      if (table !== failingTable || !rows.length) return tx.insert(table, rows);
      store.write = write;
      failure.hasOccurred = true;
      throw new Error(`Simulated failure of an insert into "${table}".`);
    },
  });
  store.write = (locks, work) => write(locks, (tx) => work(wrapTransaction(tx)));
  return failure;
};

test("a request arrives as a requested job on the firm's own records, and its admin is told", async () => {
  const photoKeys = [await uploadPhoto(owner)];
  const { request, job } = await firm.askFirm({ photoKeys, preferredTimes: "Mornings" });
  expect(request).toMatchObject({ status: "sent", recipientName: "Harbor Heating" });
  expect(job).toMatchObject({
    status: "requested",
    customerId: firm.customer.id,
    propertyId: firm.site.id,
    itemIds: [firm.item.id],
    problem: "It rattles",
    request: { preferredTimes: "Mornings", senderEmail: owner.user.email },
  });
  await admin.get(`/media/${photoKeys[0]}`).expect(200);
  expect(await listNoticeKinds(admin)).toContain("serviceRequested");
  expect(server.parts.mailer.to(admin.user.email).at(-1).text).toContain("It rattles");
});

test("the firm gets the chosen history, and no cost, note, name or id of the home", async () => {
  const { home, ownItem } = firm;
  const itemId = ownItem.id;
  await owner.update(`/items/${itemId}`, {
    name: "Furnace $900",
    price: "987.65",
    notes: "Private",
  });
  await owner.create("/warranties", {
    itemId,
    startDate: "2020-01-01",
    lifetime: true,
    policyNumber: "Private",
  });
  const details = {
    itemId,
    date: "2026-01-01",
    cost: "987.65",
    notes: "Private",
    provider: "Private",
  };
  const chosen = await owner.create("/service-records", { ...details, summary: "New blower" });
  await owner.create("/service-records", { ...details, summary: "Private" });

  const { request, job } = await firm.askFirm({ historyIds: [chosen.id] });
  await owner.update(`/service-records/${chosen.id}`, { summary: "Private" });

  expect(job.request.equipment).toEqual(request.equipment);
  expect(request.equipment).toMatchObject({
    warranties: [{ lifetime: true }],
    history: [{ date: "2026-01-01", summary: "New blower" }],
  });
  const secrets = [
    "Private",
    "987.65",
    "$900",
    home.name,
    home.id,
    itemId,
    request.id,
    owner.user.id,
  ];
  const synced = await everythingSyncedTo(admin);
  expect(secrets.filter((secret) => synced.includes(secret))).toEqual([]);
});

test("the sender sees the booked time, and the report files itself and completes the task", async () => {
  const task = await owner.create("/tasks", {
    itemId: firm.ownItem.id,
    title: "Tune-up",
    intervalDays: 365,
  });
  const { path, job } = await firm.askFirm({ taskId: task.id });
  await firm.step(job, "schedule", { scheduledAt: VISIT_TIME });
  expect(await owner.read(path)).toMatchObject({ status: "booked", scheduledAt: VISIT_TIME });
  expect(await listNoticeKinds(owner)).toContain("requestAnswered");

  await firm.finishJob(job);
  const [entry] = await listEntries(job);
  expect(entry).toMatchObject({ itemId: firm.ownItem.id, taskId: task.id, origin: "firm" });
  expect(await owner.read(path)).toMatchObject({ status: "done", serviceRecordId: entry.id });
  expect(await owner.read(`/tasks/${task.id}`)).toMatchObject({ lastDoneDate: entry.date });
  expect(await owner.list(`/deliveries?jobId=${job.id}`)).toMatchObject([{ status: "claimed" }]);
});

test("a voided invoice takes the cost off, and leaves the request and its task done", async () => {
  const task = await owner.create("/tasks", {
    itemId: firm.ownItem.id,
    title: "Tune-up",
    intervalDays: 365,
  });
  const { path, job } = await firm.askFirm({ taskId: task.id });
  await admin.create("/job-lines", { jobId: job.id, ...IGNITER });
  await firm.finishJob(job);
  await firm.step(job, "cancel");
  await server.parts.worker.runBackgroundJobs();
  expect(await listEntries(job)).toMatchObject([{ cost: null, taskId: task.id, origin: "firm" }]);
  expect(await owner.read(path)).toMatchObject({ status: "done" });
});

test("the report resolves a tenant's problem with no item, and the tenant sees no request or cost", async () => {
  const building = await owner.create("/properties", {
    name: "Maple",
    address: "40 Maple St",
    kind: "rental",
  });
  const unit = await owner.create("/units", { propertyId: building.id, label: "2A" });
  const tenant = await server.signIn();
  await owner.admit(tenant, tenantOf(unit));
  const problem = await tenant.create("/problems", { unitId: unit.id, description: "Cold" });
  const { job } = await firm.askFirm({ itemId: null, problemId: problem.id });
  expect(job.request).toMatchObject({ address: "40 Maple St", unitLabel: "2A" });

  await admin.create("/job-lines", { jobId: job.id, ...IGNITER });
  await firm.finishJob(job);
  expect(await tenant.read(`/problems/${problem.id}`)).toMatchObject({ status: "resolved" });
  expect(await tenant.list("/service-requests")).toEqual([]);
  expect(await everythingSyncedTo(tenant)).not.toContain('"33.00"');
  expect(await everythingSyncedTo(admin)).not.toContain(tenant.user.email);
});

test("a report whose mail is refused is filed all the same", async () => {
  const { job } = await firm.askFirm();
  await firm.step(job, "start");
  await firm.sign(job);
  await firm.step(job, "complete");
  server.parts.mailer.refusal = "550 No such user";
  await admin.post(`/jobs/${job.id}/report`).expect(502);
  expect(await listEntries(job)).toHaveLength(1);
});

test("a report that cannot be filed counts as sent at once, and is filed by a background job", async () => {
  const { path, job } = await firm.askFirm();
  const failure = failNextInsert("deliveries");
  await firm.finishJob(job);
  await server.parts.worker.runBackgroundJobs();
  expect(failure.hasOccurred).toBe(true);
  expect(await owner.read(path)).toMatchObject({ serviceRecordId: expect.any(String) });
});

test.each([
  ["cancels the job", (job) => firm.step(job, "cancel")],
  ["deletes the job", (job) => admin.delete(`/jobs/${job.id}`)],
  [
    "closes",
    () => admin.create(`/businesses/${firm.business.id}/close`, { name: "Harbor Heating" }),
  ],
])("a request is declined when the firm %s", async (_, decline) => {
  const { path, job } = await firm.askFirm();
  await decline(job);
  expect(await owner.read(path)).toMatchObject({ status: "declined" });
});

test("a withdrawal cancels the job, and a report that follows anyway waits on Home", async () => {
  const { path, job } = await firm.askFirm();
  await owner.create(`${path}/withdraw`);
  expect(await admin.read(`/jobs/${job.id}`)).toMatchObject({ status: "cancelled" });
  expect(await listNoticeKinds(admin)).toContain("requestWithdrawn");

  await firm.step(job, "reissue");
  await firm.finishJob(job);
  expect(await owner.read(path)).toMatchObject({ status: "withdrawn" });
  expect(await owner.list(`/deliveries?jobId=${job.id}`)).toMatchObject([{ status: "waiting" }]);
});

test.each([
  ["its item is deleted", () => owner.delete(`/items/${firm.ownItem.id}`)],
  ["its home is sold", () => sellHome(server, { owner, home: firm.home, item: firm.ownItem })],
  ["its home's last owner deletes their account", () => deleteAccount(server, owner)],
])("a booked request is withdrawn when %s", async (_, removeSubject) => {
  const { job } = await firm.askFirm();
  await firm.step(job, "schedule", { scheduledAt: VISIT_TIME });
  await removeSubject();
  expect(await admin.read(`/jobs/${job.id}`)).toMatchObject({ status: "cancelled" });
  expect(await listNoticeKinds(admin)).toContain("requestWithdrawn");
});

test("a sender gets no notice of their own withdrawal", async () => {
  await owner.create(`${(await firm.askFirm()).path}/withdraw`);
  expect(await listNoticeKinds(owner)).not.toContain("requestAnswered");
});

test("an export restores an open request as withdrawn", async () => {
  await firm.askFirm();
  const account = await server.signIn();
  await restoreTo(account, (await exportOf(owner)).bytes).expect(200);
  expect(await account.list("/service-requests")).toMatchObject([
    { status: "withdrawn", description: "It rattles", jobId: null },
  ]);
});

test("a request whose work has begun can be neither withdrawn nor deleted", async () => {
  const { path, job } = await firm.askFirm();
  await firm.step(job, "start");
  expect(await verdictOf(owner.post(`${path}/withdraw`))).toBe("409 request_started");
  expect(await verdictOf(owner.delete(path))).toBe("409 request_open");
});

test("the same request sent twice makes one job", async () => {
  const { request } = await firm.askFirm();
  expect((await firm.askFirm()).request.id).toBe(request.id);
  expect(await admin.list("/jobs")).toHaveLength(2);
});

test("a firm that has sent no report cannot be asked, although it has the sender as a customer", async () => {
  const { business } = await newFirm(server, { customer: { email: owner.user.email } });
  const input = { itemId: firm.ownItem.id, businessId: business.id, description: "It rattles" };
  await owner.post("/service-requests", input).expect(404);
});

test("with requests turned off, a new one is refused and one from offline is declined", async () => {
  await admin.update(`/businesses/${firm.business.id}`, { acceptsRequests: false });
  const input = {
    itemId: firm.ownItem.id,
    businessId: firm.business.id,
    description: "It rattles",
  };
  expect(await verdictOf(owner.post("/service-requests", input))).toBe("409 firm_unavailable");

  const operations = [{ id: newId(), name: "requestService", input, editedAt: 0 }];
  await owner.create("/sync", { operations, sentAt: 1000 });
  expect(await owner.list("/service-requests")).toMatchObject([
    { status: "declined", isFirmUnavailable: true },
  ]);
  expect(await admin.list("/jobs")).toHaveLength(1);
});
