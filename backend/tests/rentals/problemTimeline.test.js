import { openSyncedDevice } from "../../../test/support/device.js";
import { exportOf } from "../../../test/support/exports.js";
import { createPushLog } from "../../../test/support/reminders.js";
import { everythingSyncedTo, newStaffedRental } from "../../../test/support/rental.js";
import { useServer } from "../../../test/support/server.js";

const pushes = createPushLog();
const server = useServer("postgres", pushes.given);

const scheduledAt = "2099-01-06T09:00:00.000Z";
const repair = { date: "2099-01-07", summary: "New igniter" };

const reportProblem = async (fields) => {
  const rental = await newStaffedRental(server);
  const { id } = await rental.tenant.create("/problems", {
    unitId: rental.unit.id,
    description: "No heat",
    ...fields,
  });
  await server.parts.worker.runBackgroundJobs();
  const path = `/problems/${id}`;
  const assignProblem = () =>
    rental.landlord.create(`${path}/plan-visit`, { assigneeId: rental.maintainer.user.id });
  const reply = (account, text) => account.create("/problem-steps", { problemId: id, text });
  return { ...rental, id, path, assignProblem, reply };
};

const listMails = async ({ user }) => {
  await server.parts.worker.runBackgroundJobs();
  return server.parts.mailer.to(user.email).filter(({ text }) => text.includes("/app/problems/"));
};

const listSubjects = async (account) => (await listMails(account)).map(({ subject }) => subject);

const listSteps = async (account) =>
  (await account.list("/problem-steps")).sort((a, b) => a.createdAt.localeCompare(b.createdAt));

describe("urgency", () => {
  test("shows in the landlord's mail and notice", async () => {
    const { landlord } = await reportProblem({ urgency: "emergency" });
    expect(await listSubjects(landlord)).toEqual(["Emergency: No heat"]);
    expect(pushes.to(landlord)).toEqual(["Emergency: No heat (Maple Court · Unit 101)"]);
  });

  test("that is raised twice is told once", async () => {
    const { landlord, tenant, path } = await reportProblem();
    await tenant.update(path, { urgency: "urgent" });
    await tenant.update(path, { urgency: "urgent" });
    expect(await listSubjects(landlord)).toEqual([
      "Problem reported: No heat",
      "Tomás marked it urgent",
    ]);
  });
});

describe("a reply", () => {
  test("is a mail and a notice for the other side only", async () => {
    const { landlord, tenant, maintainer, reply } = await reportProblem();
    await reply(landlord, "Is the <b>pilot</b> lit?");
    expect(await listMails(tenant)).toMatchObject([
      { subject: "Lena replied", html: expect.stringContaining("&lt;b&gt;pilot") },
    ]);
    expect(pushes.to(tenant)).toContain("Lena replied (Is the <b>pilot</b> lit? · No heat)");
    expect(await listSubjects(landlord)).toEqual(["Problem reported: No heat"]);
    expect(await listSubjects(maintainer)).toEqual([]);
  });

  test("from each of two offline devices is kept, though the problem was resolved meanwhile", async () => {
    const { landlord, tenant, id, path } = await reportProblem();
    const devices = [
      await openSyncedDevice(server, tenant),
      await openSyncedDevice(server, landlord),
    ];
    await devices[0].run("replyToProblem", { problemId: id, text: "Still cold" });
    await devices[1].run("replyToProblem", { problemId: id, text: "On my way" });
    await landlord.create(`${path}/resolve`, repair);
    for (const device of [...devices, devices[0]]) await device.sync();

    for (const { view } of devices) {
      expect(
        view
          .find("problemSteps")
          .map(({ text }) => text)
          .sort(),
      ).toEqual(["On my way", "Still cold"]);
    }
  });

  test("from the landlord keeps the tenant from withdrawing the report", async () => {
    const { landlord, tenant, path, reply } = await reportProblem();
    await reply(landlord, "On my way");
    expect((await tenant.delete(path)).body.code).toBe("problem_answered");
  });

  test("reaches no former tenant, next tenant or neighbour", async () => {
    const { landlord, tenant, addTenant, addUnit, reply } = await reportProblem();
    await reply(tenant, "Private words");
    await landlord.create(`/tenancies/${tenant.membership.tenancyId}/end`);
    const outsiders = [tenant, await addTenant(), await addTenant(await addUnit("102"))];
    await reply(landlord, "Private words");
    for (const outsider of outsiders) {
      expect(await listSubjects(outsider)).toEqual([]);
      expect(await everythingSyncedTo(outsider)).not.toContain("Private words");
    }
  });
});

describe("a maintainer", () => {
  test("who is given a problem is told, and so is the tenant, once", async () => {
    const { tenant, maintainer, assignProblem } = await reportProblem();
    await assignProblem();
    await assignProblem();
    expect(await listSubjects(maintainer)).toEqual(["Hal will look at it"]);
    expect(await listSubjects(tenant)).toEqual(["Hal will look at it"]);
  });

  test("tells both sides when they are coming, and sees the state of those mails", async () => {
    const { landlord, tenant, maintainer, path } = await reportProblem();
    await maintainer.create(`${path}/plan-visit`, { scheduledAt });
    for (const account of [landlord, tenant]) {
      expect((await listSubjects(account)).at(-1)).toMatch(/^Hal is coming Tue, Jan 6/);
    }
    expect(await maintainer.list("/mails")).toMatchObject([{ status: "sent" }, { status: "sent" }]);
  });

  test("cannot name another visitor, or take over or cancel another member's visit", async () => {
    const { landlord, maintainer, path } = await reportProblem();
    const getCode = async (action, body) =>
      (await maintainer.post(`${path}/${action}`, body)).body.code;
    expect(await getCode("plan-visit", { visitorName: "Rosa, for $90" })).toBe("read_only");
    await landlord.create(`${path}/plan-visit`, { scheduledAt });
    expect(await getCode("plan-visit")).toBe("read_only");
    expect(await getCode("cancel-visit")).toBe("read_only");
  });

  test("is told when someone else is coming instead", async () => {
    const { landlord, maintainer, path, assignProblem } = await reportProblem();
    await assignProblem();
    await landlord.create(`${path}/plan-visit`, { visitorName: "Rosa" });
    expect(await listSubjects(maintainer)).toContain("Rosa will look at it");
  });

  test("who is removed is no longer coming", async () => {
    const { landlord, tenant, maintainer, path, assignProblem } = await reportProblem();
    await assignProblem();
    await landlord.delete(`/memberships/${maintainer.membership.id}`);
    expect(await listSubjects(tenant)).toContain("Hal is no longer coming");
    expect(await landlord.read(path)).toMatchObject({ assigneeId: null });
  });
});

test("a tenant cannot plan or cancel a visit for their own problem", async () => {
  const { tenant, path } = await reportProblem();
  for (const action of ["plan-visit", "cancel-visit"]) {
    expect((await tenant.post(`${path}/${action}`)).body.code).toBe("read_only");
  }
});

describe("reopening", () => {
  test("by two flatmates is one step, and keeps the words of both", async () => {
    const { landlord, tenant, addTenant, path } = await reportProblem();
    await landlord.create(`${path}/resolve`, repair);
    await tenant.create(`${path}/reopen`, { text: "Cold again" });
    await (await addTenant()).create(`${path}/reopen`, { text: "Freezing" });
    expect(await listSteps(landlord)).toMatchObject([
      { kind: "reopened", text: "Cold again", resolvedDate: repair.date },
      { kind: "reply", text: "Freezing" },
    ]);
    expect(await listSubjects(landlord)).toContain("Tomás reopened it");
  });

  test("by deleting the repair is told to the tenant", async () => {
    const { landlord, tenant, shared, path } = await reportProblem();
    const resolved = await landlord.create(`${path}/resolve`, { ...repair, itemId: shared.id });
    await landlord.delete(`/service-records/${resolved.serviceRecordId}`);
    expect(await listSubjects(tenant)).toContain("Lena reopened it");
  });

  test("and resolving again on the same day is told again", async () => {
    const { landlord, tenant, path } = await reportProblem();
    await landlord.create(`${path}/resolve`, repair);
    await server.parts.worker.runBackgroundJobs();
    await tenant.create(`${path}/reopen`);
    await landlord.create(`${path}/resolve`, repair);
    expect(await listSubjects(tenant)).toEqual(["Resolved: No heat", "Resolved: No heat"]);
    expect(pushes.to(tenant).filter((line) => line.startsWith("Resolved"))).toHaveLength(2);
  });
});

test("a cost reaches the tenant by no mail, notice, reply, feed or export", async () => {
  const { landlord, tenant, path } = await reportProblem();
  const cost = "187.45";
  const texts = { summary: `Igniter, ${cost}`, provider: `Rosa, ${cost}`, notes: cost };
  await landlord.create(`${path}/resolve`, { ...repair, ...texts, cost });
  const received = [
    await listMails(tenant),
    pushes.to(tenant),
    await tenant.create(`${path}/reopen`),
    await everythingSyncedTo(tenant),
    Object.values((await exportOf(tenant)).entries).map(String),
  ];
  expect(received[0]).toHaveLength(1);
  expect(JSON.stringify(received)).not.toContain(cost);
  expect(await landlord.read(path)).toMatchObject({ earlierRepairs: [{ cost }] });
});

test("an emergency number that cannot be dialled is refused", async () => {
  const { landlord, building } = await newStaffedRental(server);
  const { body } = await landlord.patch(`/properties/${building.id}`, {
    emergencyPhone: "Ask Hal",
  });
  expect(body.fields).toHaveProperty("emergencyPhone");
});
