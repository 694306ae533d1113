import { newId } from "@tendbook/domain/utils/ids.js";
import { useUpgradedServer } from "./version1.js";

/** Replaces the fixture's background jobs with one for each event that version 1 sent a mail for. */
const addPendingEvents = (rows) => {
  const findUserId = (name) => rows.users.find(({ email }) => email.startsWith(`${name}@`)).id;
  const findMembershipId = (name) =>
    rows.memberships.find(({ inviteEmail }) => inviteEmail.startsWith(`${name}@`)).id;
  const [ownerId, tenantId] = ["owner", "tenant"].map(findUserId);
  const handoverId = rows.handovers[0].id;
  const inspectionId = rows.inspections.find(({ lockedAt }) => lockedAt).id;
  const problemId = rows.problems.find(({ status }) => status === "open").id;
  const report = rows.reports.find(({ email }) => email.startsWith("customer@"));
  Object.assign(report, { status: "queued", sentAt: null, attempt: 2 });

  rows.errands = [
    ["invited", { membershipId: findMembershipId("next-tenant"), language: "ar" }],
    ["invited", { membershipId: findMembershipId("partner") }, ["mailInvitation"]],
    ["handoverOffered", { handoverId }],
    ["handoverMoved", { handoverId, status: "offered", ownerId }],
    ["inspectionShared", { inspectionId, userId: tenantId }],
    ["problemReported", { problemId, userId: ownerId }],
    ["problemReported", { problemId: newId(), userId: ownerId }],
    ["tenantRemoved", { userId: tenantId, scopeName: "Birch House" }],
    ["reportQueued", { jobId: report.jobId, attempt: 2 }],
  ].map(([event, payload, heardBy = []]) => ({
    ...rows.errands[0],
    id: newId(),
    event,
    payload,
    heardBy,
  }));
};

const server = useUpgradedServer(addPendingEvents);

beforeAll(() => server.parts.worker.runBackgroundJobs());

test.each([
  ["invitation", "next-tenant"],
  ["handoverOffer", "buyer"],
  ["handoverUpdate", "owner"],
  ["inspection", "tenant"],
  ["problem", "owner"],
  ["tenancyEnd", "tenant"],
  ["report", "customer"],
])("a pending version 1 %s mail goes to the %s, once", async (kind, name) => {
  const mails = await server.rows("mails", { kind, status: "sent" });
  const messages = server.parts.mailer.sent.filter(({ messageId }) =>
    mails.some(({ id }) => messageId.includes(id)),
  );
  expect(messages.map(({ to }) => to)).toEqual([`${name}@example.test`]);
});

test("a mail that version 1 had sent is not sent again", () => {
  expect(server.parts.mailer.to("partner@example.test")).toEqual([]);
});

test("a pending mail about a deleted record does not show as failed or queued", async () => {
  expect(await server.rows("mails", { status: ["queued", "failed"] })).toEqual([]);
});

test("a report that version 1 had queued reads as sent", async () => {
  expect(await server.rows("reports", { attempt: 2 })).toMatchObject([{ status: "sent" }]);
});
