import { listVisits } from "@tendbook/domain/features/visits/visits.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { openSyncedDevice } from "../../../test/support/device.js";
import { exportOf, restoreTo } from "../../../test/support/exports.js";
import { newFirm, verdictOf } from "../../../test/support/firm.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer();

const MONDAY = "2040-03-05T17:00:00.000Z";
const THURSDAY = "2040-03-08T22:30:00.000Z";

/** A firm in Portland with a job on Monday at 9:00, which is the admin's. */
const bookJob = async (fields) => {
  const admin = await server.signIn({ timeZone: "America/Los_Angeles" });
  const firm = await newFirm(server, { admin });
  const booking = { scheduledAt: MONDAY, technicianId: admin.user.id, ...fields };
  const job = await firm.jobAt("requested", booking);
  await server.parts.worker.runBackgroundJobs();
  return { ...firm, job };
};

/** The same, with a second visit on Thursday, which is a technician's. */
const bookTwoVisits = async () => {
  const firm = await bookJob();
  const technician = await firm.addTechnician();
  const visit = { visitId: newId(), scheduledAt: THURSDAY, technicianId: technician.user.id };
  const job = await firm.step(firm.job, "add-visit", visit);
  await server.parts.worker.runBackgroundJobs();
  return { ...firm, job, technician, visit };
};

const listTimes = (job) => listVisits(job).map(({ scheduledAt }) => scheduledAt);

describe("visits", () => {
  test("the first visit of a request schedules it", async () => {
    const { job, step } = await bookJob({ scheduledAt: null });
    expect(await step(job, "add-visit", { scheduledAt: MONDAY })).toMatchObject({
      status: "scheduled",
      scheduledAt: MONDAY,
      furtherVisits: [],
    });
  });

  test("a repeated request adds one visit", async () => {
    const { job, step, visit } = await bookTwoVisits();
    expect(listTimes(await step(job, "add-visit", visit))).toEqual([MONDAY, THURSDAY]);
  });

  test("schedule moves only the first visit", async () => {
    const { job, step } = await bookTwoVisits();
    const scheduledAt = "2040-03-06T17:00:00.000Z";
    expect(listTimes(await step(job, "schedule", { scheduledAt }))).toEqual([
      scheduledAt,
      THURSDAY,
    ]);
  });

  test("removing the first visit, even twice, makes the second the job's own", async () => {
    const { job, step, technician } = await bookTwoVisits();
    await step(job, "remove-visit", { visitId: job.id });
    expect(await step(job, "remove-visit", { visitId: job.id })).toMatchObject({
      status: "scheduled",
      scheduledAt: THURSDAY,
      technicianId: technician.user.id,
    });
  });

  test("a visit takes only the firm's people", async () => {
    const { admin, job, visit } = await bookTwoVisits();
    const input = { ...visit, technicianId: (await server.signIn()).user.id };
    const post = (action, values) => verdictOf(admin.post(`/jobs/${job.id}/${action}`, values));
    const expected = "400 invalid_input technicianId";
    expect(await post("edit-visit", input)).toBe(expected);
    expect(await post("add-visit", { ...input, visitId: newId() })).toBe(expected);
  });

  test("the report has the firm's dates of earlier visits, and none that is to come", async () => {
    const { admin, job, step, sign } = await bookTwoVisits();
    await step(job, "schedule", { scheduledAt: "2026-03-06T02:00:00Z" });
    await sign(await step(job, "start"));
    await step(job, "complete");
    await admin.get(`/jobs/${job.id}/report`).expect(200);
    expect(server.parts.printer.pages.at(-1)).toContain("<p>Also on Mar 5, 2026</p>");
  });

  test("a firm that is restored with no time zone takes its admin's", async () => {
    const { admin, business } = await newFirm(server);
    await admin.update(`/businesses/${business.id}`, { timeZone: null });
    const other = await server.signIn({ timeZone: "Asia/Amman" });
    await restoreTo(other, (await exportOf(admin)).bytes).expect(200);
    expect(await other.list("/businesses")).toMatchObject([{ timeZone: "Asia/Amman" }]);
  });

  test("two offline devices that change different fields of a visit keep both", async () => {
    const { admin, technician, job, visit } = await bookTwoVisits();
    const office = await openSyncedDevice(server, admin);
    const van = await openSyncedDevice(server, technician);
    const ids = { id: job.id, visitId: visit.visitId };
    await office.run("editVisit", { ...ids, technicianId: null });
    await van.run("editVisit", { ...ids, durationMinutes: 90 });
    for (const device of [van, office]) await device.sync();
    expect((await admin.read(`/jobs/${job.id}`)).furtherVisits).toMatchObject([
      { technicianId: null, durationMinutes: 90 },
    ]);
  });
});

describe("the technician of a second visit", () => {
  test("is told of the job, and of a new time", async () => {
    const { job, step, technician, visit } = await bookTwoVisits();
    await step(job, "edit-visit", { ...visit, scheduledAt: "2040-03-09T17:00:00Z" });
    await server.parts.worker.runBackgroundJobs();
    const notices = await technician.list(`/notices?recordId=${job.id}`);
    expect(notices.map(({ kind }) => kind).sort()).toEqual(["jobAssigned", "visitChanged"]);
  });

  test("is named on the invoice, after the first", async () => {
    const { admin, job, step, sign, technician, visit } = await bookTwoVisits();
    await admin.push("editProfile", { displayName: "Rosa" });
    await technician.push("editProfile", { displayName: "Theo" });
    await step(job, "edit-visit", { ...visit, scheduledAt: server.parts.clock.now() });
    await sign(await step(job, "start"));
    for (const name of ["complete", "invoice"]) await step(job, name);
    const [{ content }] = await admin.list("/invoices");
    expect(content.technicianName).toBe("Rosa, Theo");
  });

  const openCalendar = async (account) => {
    const { pathname } = new URL((await account.create("/calendar-link")).url);
    return async () => (await server.anonymous.get(pathname)).text;
  };

  test("has only that visit in their calendar", async () => {
    const readCalendar = await openCalendar((await bookTwoVisits()).technician);
    expect((await readCalendar()).match(/^(DTSTART|DTEND|LOCATION).*/gm)).toEqual([
      "DTSTART:20400308T223000Z",
      "DTEND:20400308T233000Z",
      "LOCATION:12 Quay Road",
    ]);
  });

  test("loses it from their calendar when they are removed", async () => {
    const { admin, technician } = await bookTwoVisits();
    const readCalendar = await openCalendar(technician);
    await admin.delete(`/memberships/${technician.membership.id}`);
    expect(await readCalendar()).not.toContain("VEVENT");
  });
});

describe("confirmations", () => {
  const readMails = async ({ email }) => {
    await server.parts.worker.runBackgroundJobs();
    return server.parts.mailer.to(email);
  };

  test("none is sent unless it is asked for", async () =>
    expect(await readMails((await bookJob()).customer)).toEqual([]));

  test("one gives the time in the firm's zone, wherever it is booked", async () => {
    const { job, customer, addTechnician } = await bookJob();
    await (await addTechnician()).update(`/jobs/${job.id}`, { confirmsVisits: true });
    const [mail] = await readMails(customer);
    expect(mail.text).toMatch(/Monday, March 5, 2040 at 9:00\sAM PST/);
  });

  test("a moved visit is mailed with its new and its old time", async () => {
    const { job, customer, step } = await bookJob({ confirmsVisits: true });
    await step(job, "schedule", { scheduledAt: THURSDAY });
    const [, mail] = await readMails(customer);
    expect(mail.text).toMatch(/now come on:\s+Thursday.*no longer come on:\s+Monday/s);
  });

  test("a change that moves no visit sends nothing", async () => {
    const { admin, job, customer, step } = await bookJob({ confirmsVisits: true });
    await admin.update(`/jobs/${job.id}`, { technicianId: null, problem: "Noisy" });
    await step(job, "start");
    expect(await readMails(customer)).toHaveLength(1);
  });

  test.each([["cancelJob"], ["deleteJob"], ["cancelJob deleteJob"]])(
    "%s cancels a confirmed visit once",
    async (names) => {
      const { admin, job, customer } = await bookJob({ confirmsVisits: true });
      const toOperation = (name) => ({ id: newId(), name, input: { id: job.id }, editedAt: 0 });
      await admin.create("/sync", { operations: names.split(" ").map(toOperation) });
      const [, ...mails] = await readMails(customer);
      expect(mails).toMatchObject([{ subject: expect.stringMatching(/is cancell?ed$/) }]);
    },
  );

  test("a visit that is booked and moved offline is one mail, with the last time", async () => {
    const { admin, job, customer } = await bookJob();
    const device = await openSyncedDevice(server, admin);
    await device.runAll([
      { name: "editJob", input: { id: job.id, confirmsVisits: true } },
      { name: "editVisit", input: { id: job.id, visitId: job.id, scheduledAt: THURSDAY } },
    ]);
    await device.sync();
    const mails = await readMails(customer);
    expect(mails.map(({ text }) => text.match(/Monday|Thursday/g))).toEqual([["Thursday"]]);
  });
});
