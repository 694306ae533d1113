import { everythingSyncedTo, tenantOf } from "../../../test/support/rental.js";
import { useServer } from "../../../test/support/server.js";
import { mailRequest, newFirmWithFiledReport } from "../../../test/support/serviceRequests.js";

const server = useServer();

const scheduledAt = "2099-01-06T09:00:00.000Z";

const reportProblem = async () => {
  const firm = await newFirmWithFiledReport(server);
  const { owner, home } = firm;
  const unit = await owner.create("/units", { propertyId: home.id, label: "2A" });
  const tenant = await server.signIn();
  await owner.admit(tenant, tenantOf(unit));
  const problem = await tenant.create("/problems", { unitId: unit.id, description: "No heat" });
  return { ...firm, tenant, problemId: problem.id };
};

const bookFirm = async () => {
  const rental = await reportProblem();
  const { job, path } = await rental.askFirm({ problemId: rental.problemId });
  await rental.step(job, "schedule", { scheduledAt });
  await server.parts.worker.runBackgroundJobs();
  return { ...rental, job, path };
};

test("the tenant is mailed the request, the firm's booking and the resolution", async () => {
  const { tenant, admin, job, finishJob } = await bookFirm();
  await finishJob(job);
  const mails = server.parts.mailer
    .to(tenant.user.email)
    .filter(({ text }) => /No heat/.test(text));
  expect(mails.map(({ subject }) => subject).sort()).toEqual([
    expect.stringMatching(/^Harbor Heating is coming Tue, Jan 6/),
    "Resolved: No heat",
    "Service was requested",
  ]);
  expect(await everythingSyncedTo(tenant)).not.toContain(admin.user.id);
});

test.each([
  ["the firm cancels", ({ step, job }) => step(job, "cancel")],
  [
    "the firm closes",
    ({ admin, business: { id, name } }) => admin.create(`/businesses/${id}/close`, { name }),
  ],
  ["the landlord withdraws", ({ owner, path }) => owner.create(`${path}/withdraw`)],
])("the tenant sees that the visit is off when %s", async (_, cancelVisit) => {
  const rental = await bookFirm();
  await cancelVisit(rental);
  expect(await rental.tenant.list("/problem-steps")).toContainEqual(
    expect.objectContaining({ kind: "visitCancelled", visitorName: "Harbor Heating" }),
  );
});

test("of a mailed request, the tenant gets no name, address or text", async () => {
  const { owner, tenant, problemId } = await reportProblem();
  const texts = { recipientName: "Landlord only", description: "Landlord only" };
  const { request } = await mailRequest(server, owner, { ...texts, problemId });
  expect(await tenant.list("/problem-steps")).toMatchObject([{ kind: "requested" }]);
  expect(await everythingSyncedTo(tenant)).not.toMatch(
    new RegExp(`Landlord only|${request.email}`),
  );
});
