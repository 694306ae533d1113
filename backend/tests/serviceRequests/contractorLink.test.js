import { DAY } from "@tendbook/domain/utils/dates.js";
import { newEmail } from "../../../test/support/account.js";
import { exportOf, restoreTo } from "../../../test/support/exports.js";
import { makePdf, makePhoto } from "../../../test/support/files.js";
import { verdictOf } from "../../../test/support/firm.js";
import { newHousehold } from "../../../test/support/household.js";
import { openLink } from "../../../test/support/publicLinks.js";
import { newRental, uploadPhoto } from "../../../test/support/rental.js";
import { useServer } from "../../../test/support/server.js";
import { getToday, mailRequest, submitWork } from "../../../test/support/serviceRequests.js";

const server = useServer();
let owner, home, item, addCoOwner;

beforeEach(async () => {
  ({ owner, home, item, addCoOwner } = await newHousehold(server));
});

const ask = async (input, sender = owner) => {
  const { request, url } = await mailRequest(server, sender, { itemId: item.id, ...input });
  return { request, url, path: `/service-requests/${request.id}` };
};

const listOwnFiles = () => server.rows("media", { uploaderId: owner.user.id });

test("the page shows the snapshot as text, and only the request's own photos", async () => {
  await owner.update(`/items/${item.id}`, { serial: "4519A", notes: "Private note" });
  const [sentKey, otherKey] = [await uploadPhoto(owner), await uploadPhoto(owner)];
  const { url } = await ask({ description: "<b>Cold</b>", photoKeys: [sentKey] });
  await owner.update(`/items/${item.id}`, { serial: "CHANGED", coverKey: otherKey });

  const { text } = await openLink(server, url).expect(200);
  expect(text).toMatch(/&lt;b&gt;Cold.*4519A/s);
  expect(text).not.toMatch(/Private note|CHANGED|Alder Street/);
  await openLink(server, `${url}/pictures/${sentKey}`).expect(200);
  await openLink(server, `${url}/pictures/${otherKey}`).expect(404);
});

test("submitted work enters the history, with its files, only once it is approved", async () => {
  const task = await owner.create("/tasks", {
    itemId: item.id,
    title: "Tune-up",
    intervalDays: 365,
  });
  const { url, path } = await ask({ taskId: task.id });
  await submitWork(server, url, { cost: "1.000,45" })
    .attach("photos", await makePhoto(), "after.jpg")
    .attach("bill", makePdf("Bill"), "bill.pdf")
    .expect(200);
  expect(await owner.list("/service-records")).toEqual([]);
  await server.parts.worker.runBackgroundJobs();
  expect(await owner.list("/notices")).toMatchObject([{ kind: "requestAnswered" }]);

  await owner.create(`${path}/approve`);
  expect(await owner.create(`${path}/approve`)).toMatchObject({ status: "done" });
  await server.parts.worker.runBackgroundJobs();
  const entries = await owner.list("/service-records");
  expect(entries).toMatchObject([
    { origin: "contractor", cost: "1000.45", currency: "USD", taskId: task.id },
  ]);
  expect(await owner.read(`/tasks/${task.id}`)).toMatchObject({ lastDoneDate: getToday(server) });
  await owner.get(`/media/${entries[0].photoKeys[0]}`).expect(200);
  await owner.get(`/media/${entries[0].billKey}`).expect(200);
});

describe("work that an owner could have entered has no origin", () => {
  const approveAndReadEntry = async (account) => {
    const [{ id }] = await account.list("/service-requests");
    const { serviceRecordId } = await account.create(`/service-requests/${id}/approve`);
    return account.read(`/service-records/${serviceRecordId}`);
  };
  const shareLink = async () => {
    await ask();
    const [link] = await owner.list("/public-links");
    return owner.create(`/public-links/${link.id}/url`);
  };

  test.each([
    ["mailed to the sender", () => ask({ email: owner.user.email })],
    ["mailed to their subaddress", () => ask({ email: owner.user.email.replace("@", "+rosa@") })],
    ["mailed to a co-owner", async () => ask({ email: owner.user.email }, await addCoOwner())],
    ["shared from the app", shareLink],
    ["in the reply to a resend", async () => owner.create(`${(await ask()).path}/resend`)],
  ])("through a URL %s", async (_, createLink) => {
    await submitWork(server, (await createLink()).url).expect(200);
    expect(await approveAndReadEntry(owner)).toMatchObject({ origin: null });
  });

  test("in an export, which restores it with its bill", async () => {
    const { url } = await ask();
    await submitWork(server, url).attach("bill", makePdf("Bill"), "bill.pdf").expect(200);
    const account = await server.signIn();
    await restoreTo(account, (await exportOf(owner)).bytes).expect(200);
    const { origin, billKey } = await approveAndReadEntry(account);
    expect(origin).toBeNull();
    await account.get(`/media/${billKey}`).expect(200);
  });
});

test("a photographed bill is kept as a PDF", async () => {
  const { url } = await ask();
  await submitWork(server, url)
    .attach("bill", await makePhoto(), "bill.jpg")
    .expect(200);
  expect(await listOwnFiles()).toMatchObject([{ mime: "application/pdf", name: "bill.pdf" }]);
});

test("an approved entry resolves the tenant's problem", async () => {
  const { landlord, tenant, unit, shared } = await newRental(server);
  const problem = await tenant.create("/problems", {
    unitId: unit.id,
    itemId: shared.id,
    description: "Leaks",
  });
  const { url, path } = await ask({ itemId: null, problemId: problem.id }, landlord);
  await submitWork(server, url).expect(200);
  await landlord.create(`${path}/approve`);
  expect(await tenant.read(`/problems/${problem.id}`)).toMatchObject({ status: "resolved" });
});

test("an approved contractor is a contact, with their address", async () => {
  const { request, url, path } = await ask();
  await submitWork(server, url).expect(200);
  await owner.create(`${path}/approve`);
  expect(await owner.list("/contacts")).toMatchObject([
    { name: "Rosa Delgado", email: request.email },
  ]);
});

test.each([
  ["viewer", "409 read_only"],
  ["maintainer", "404 not_found"],
])("a %s of the home cannot get the link's URL", async (role, verdict) => {
  const member = await server.signIn();
  await owner.admit(member, { scopeType: "property", scopeId: home.id, role });
  await ask();
  const [link] = await owner.list("/public-links");
  expect(await verdictOf(member.post(`/public-links/${link.id}/url`))).toBe(verdict);
});

test("a share link takes no submission, at either path", async () => {
  const { url } = await owner.create("/share-links", { itemIds: [item.id] });
  await submitWork(server, url).expect(404);
  await submitWork(server, url.replace("/share/", "/request/")).expect(404);
});

test("a link takes one submission", async () => {
  const { url } = await ask();
  const replies = await Promise.all([submitWork(server, url), submitWork(server, url)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 410]);
});

test("a rejected submission is erased, and a late approval of it does not reach the next", async () => {
  const { url, path } = await ask();
  await submitWork(server, url)
    .attach("photos", await makePhoto(), "after.jpg")
    .expect(200);
  const submissionId = (await owner.read(path)).submission.id;
  await owner.create(`${path}/reject`);
  await server.parts.worker.runBackgroundJobs();
  expect(await listOwnFiles()).toEqual([]);

  await submitWork(server, (await owner.create(`${path}/resend`)).url).expect(200);
  expect(await verdictOf(owner.post(`${path}/approve`, { submissionId }))).toBe(
    "409 submission_missing",
  );
});

test.each([
  [{ cost: "lots" }, [], "Enter an amount"],
  [{ date: "2150-01-01" }, [], "Enter today or an earlier date"],
  [{ "notes[nested]": "text" }, [], "That could not be saved"],
  [{}, [["photos", makePdf("Bill")]], "Choose a photo here"],
  [{}, [["bill", Buffer.from("<html></html>")]], "not a PDF or a photo"],
  [{}, [["bill", Buffer.alloc(0)]], "That file is empty"],
  [{}, Array(10).fill(["photos", Buffer.from("x")]), "at most 10 files"],
])(
  "bad input %# is explained, keeps what was typed and stores no file",
  async (fields, files, message) => {
    const { url } = await ask();
    const post = submitWork(server, url, fields).attach("photos", await makePhoto(), "good.jpg");
    for (const [field, bytes] of files) post.attach(field, bytes, "file.pdf");
    const { text } = await post.expect(400);
    expect(text).toContain(message);
    expect(text).toContain('value="Replaced the igniter"');
    expect(await listOwnFiles()).toEqual([]);
    await submitWork(server, url).expect(200);
  },
);

test("a cost with two readings in the home's currency is asked about", async () => {
  await owner.update(`/properties/${home.id}`, { currency: "KWD" });
  const { text } = await submitWork(server, (await ask()).url, { cost: "45,500" }).expect(400);
  expect(text).toContain("thousands or decimals");
});

test("a withdrawal ends the link and tells the contractor", async () => {
  const { request, url, path } = await ask();
  await owner.create(`${path}/withdraw`);
  await server.parts.worker.runBackgroundJobs();
  await openLink(server, url).expect(404);
  expect(server.parts.mailer.to(request.email).at(-1).subject).toMatch(/withdrew their request$/);
});

test("a corrected address ends the link that went to the wrong one", async () => {
  const { url, path } = await ask();
  const resent = await owner.create(`${path}/resend`, { email: newEmail() });
  await openLink(server, url).expect(404);
  await openLink(server, resent.url).expect(200);
});

test("a link ends when its sender is removed from the home", async () => {
  const partner = await addCoOwner();
  const { url } = await ask({}, partner);
  await owner.delete(`/memberships/${partner.membership.id}`);
  await openLink(server, url).expect(404);
});

test("a link ends after 90 days", async () => {
  const { url } = await ask();
  server.parts.clock.advance(90 * DAY);
  await openLink(server, url).expect(404);
});
