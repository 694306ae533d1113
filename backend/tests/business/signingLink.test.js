import { DAY } from "@tendbook/domain/utils/dates.js";
import { buildLine } from "../../../test/support/billing.js";
import { IGNITER, newFirm, verdictOf } from "../../../test/support/firm.js";
import { findLinkUrl, openLink, signLink } from "../../../test/support/publicLinks.js";
import { STORES, useServer } from "../../../test/support/server.js";

describe.each(STORES)("signing a job by link on %s", (store) => {
  const server = useServer(store);

  const sendLink = async (body, given) => {
    const firm = await newFirm(server, given);
    const job = await firm.jobAt("in_progress", { scheduledAt: server.parts.clock.now() });
    const { url } = await firm.step(job, "signing-link", body);
    await server.parts.worker.runBackgroundJobs();
    return {
      ...firm,
      job,
      url,
      signByLink: (fields, linkUrl = url) =>
        signLink(server, linkUrl, { contentDigest: job.contentDigest, ...fields }),
      readJob: () => firm.admin.read(`/jobs/${job.id}`),
    };
  };

  test("the link gives the digest and the total as JSON", async () => {
    const { job, url } = await sendLink();
    const { body } = await openLink(server, url).accept("json");
    expect(body).toEqual({ contentDigest: job.contentDigest, total: "33.00" });
  });

  test("the page shows the report, and no internal note", async () => {
    const { admin, job, url } = await sendLink();
    await admin.create("/job-notes", { jobId: job.id, text: "Igniter was cracked" });
    await admin.create("/job-notes", { jobId: job.id, text: "Slow to pay", internal: true });
    const { text } = await openLink(server, url);
    expect(text).toMatch(/No heat.*Furnace.*Igniter was cracked.*\$15\.00.*\$33\.00/s);
    expect(text).not.toContain("Slow to pay");
  });

  test("a signature completes the job, and its sender is told", async () => {
    const { admin, job, signByLink, readJob } = await sendLink();
    expect(await verdictOf(signByLink())).toBe("200");
    expect(await readJob()).toMatchObject({ status: "completed", signerName: "Dana at home" });
    await server.parts.worker.runBackgroundJobs();
    expect(await admin.list("/notices")).toMatchObject([{ kind: "jobSigned", recordId: job.id }]);
  });

  test("with sendsInvoice, it also invoices the job and mails the report", async () => {
    const { customer, signByLink, readJob } = await sendLink({ sendsInvoice: true });
    await signByLink();
    await server.parts.worker.runBackgroundJobs();
    expect(await readJob()).toMatchObject({ status: "invoiced", invoiceNumber: "INV-0001" });
    expect(server.parts.mailer.to(customer.email).map(({ subject }) => subject)).toEqual([
      "Please sign the service report from Harbor Heating",
      "Service report and invoice INV-0001 from Harbor Heating",
    ]);
  });

  test("the report says how it was signed", async () => {
    const { admin, job, jobAt, signByLink } = await sendLink({ sendsInvoice: true });
    await signByLink();
    const readReport = async ({ id }) => {
      await admin.get(`/jobs/${id}/report`).expect(200);
      return server.parts.printer.pages.at(-1);
    };
    await server.parts.worker.runBackgroundJobs();
    expect(await readReport(job)).toContain("Signed remotely, by link");
    expect(await readReport(await jobAt("completed"))).toContain("Signed in person");
  });

  test("the firm cannot mark a signature of its own as made by link", async () => {
    const { admin, job } = await sendLink();
    const input = { signatureKey: job.id, method: "link" };
    expect(await verdictOf(admin.post(`/jobs/${job.id}/sign`, input))).toBe(
      "400 invalid_input method",
    );
  });

  test("of two signatures at once, one counts", async () => {
    const { job, url, signByLink } = await sendLink({ sendsInvoice: true });
    const verdicts = await Promise.all([signByLink(), signByLink()].map(verdictOf));
    expect(verdicts.sort()).toEqual(["200", "410 link_used"]);
    expect(await server.rows("jobSignatures", { jobId: job.id })).toHaveLength(1);
    await openLink(server, url).expect(410, /Thank you/);
  });

  test("a change of the charges ends the link, and a new one has the new total", async () => {
    const { admin, job, url, step, signByLink, readJob } = await sendLink();
    await admin.create("/job-lines", { jobId: job.id, ...IGNITER });
    const { contentDigest } = await readJob();
    expect(await verdictOf(signByLink())).toBe("410 link_outdated");
    expect(await verdictOf(signByLink({ contentDigest }))).toBe("410 link_outdated");
    await openLink(server, url).expect(410, /The charges have changed/);

    const next = await step(job, "signing-link");
    expect(await verdictOf(signByLink({}, next.url))).toBe("409 link_content_changed");
    expect((await signByLink({ contentDigest }, next.url)).body.total).toBe("66.00");
  });

  test("a note that arrives while the page is open must be read before signing", async () => {
    const { admin, job, url, signByLink } = await sendLink();
    const [, workDigest] = /name="workDigest" value="(\w+)"/.exec(
      (await openLink(server, url)).text,
    );
    await admin.create("/job-notes", { jobId: job.id, text: "Flue is blocked" });
    const { status, text } = await signByLink({ workDigest, accept: "html" });
    expect(status).toBe(409);
    expect(text).toMatch(/Please read it again.*Flue is blocked/s);
  });

  test("a new link withdraws the one before", async () => {
    const { job, url, step } = await sendLink();
    await step(job, "signing-link");
    await openLink(server, url).expect(404);
  });

  test.each([
    ["410 job_cancelled", ({ job, step }) => step(job, "cancel")],
    ["410 job_signed", ({ job, sign }) => sign(job)],
  ])("the link answers %s", async (verdict, changeJob) => {
    const sent = await sendLink();
    await changeJob(sent);
    expect(await verdictOf(sent.signByLink())).toBe(verdict);
  });

  test.each([
    ["scheduled", "409 job_not_started"],
    ["signed", "409 job_signed"],
    ["invoiced", "409 job_invoiced"],
  ])("a job that is %s gets no link", async (stage, verdict) => {
    const { admin, jobAt } = await newFirm(server);
    const job = await jobAt(stage);
    expect(await verdictOf(admin.post(`/jobs/${job.id}/signing-link`))).toBe(verdict);
  });

  test("a first link that is sent days later dates the visit by the work", async () => {
    server.parts.clock.set("2027-02-20T15:00:00Z");
    const { jobAt, step } = await newFirm(server);
    const job = await jobAt("in_progress", { scheduledAt: "2027-02-19T15:00:00Z" });
    server.parts.clock.advance(3 * DAY);
    expect((await step(job, "signing-link")).params.visitDate).toBe("2027-02-20");
  });

  test("the visit is dated by the work, and the signature by its own day", async () => {
    server.parts.clock.set("2027-03-01T15:00:00Z");
    const { job, step, signByLink, readJob } = await sendLink();
    server.parts.clock.advance(3 * DAY);
    await signByLink({}, (await step(job, "signing-link")).url);
    expect((await readJob()).completedDate).toBe("2027-03-01");
    expect(await server.rows("jobSignatures", { jobId: job.id })).toMatchObject([
      { date: "2027-03-04" },
    ]);
  });

  test.each([
    [
      "a discount",
      "2027-03-11",
      ({ admin, job }) => admin.create("/job-lines", buildLine("Goodwill", -5, { jobId: job.id })),
    ],
    [
      "another visit",
      "2027-03-14",
      ({ job, step }) => step(job, "add-visit", { scheduledAt: "2027-03-14T12:00:00Z" }),
    ],
  ])("after %s, a new link dates the visit %s", async (_, expected, changeJob) => {
    server.parts.clock.set("2027-03-11T15:00:00Z");
    const sent = await sendLink();
    server.parts.clock.advance(3 * DAY);
    await changeJob(sent);
    expect((await sent.step(sent.job, "signing-link")).params.visitDate).toBe(expected);
  });

  test("a mail that is retried days later gives the link's own expiry date", async () => {
    server.parts.clock.set("2027-04-01T15:00:00Z");
    server.parts.mailer.refusal = "550 Mailbox full";
    const { admin, customer } = await sendLink();
    server.parts.mailer.refusal = null;
    server.parts.clock.advance(12 * DAY);
    const [{ mailId }] = await admin.list("/public-links");
    await admin.create(`/mails/${mailId}/retry`);
    await server.parts.worker.runBackgroundJobs();
    expect(server.parts.mailer.to(customer.email)[0].text).toContain("expires on Apr 15, 2027");
  });

  test("a link that a device queued is mailed when it syncs", async () => {
    const { jobAt, addTechnician, customer } = await newFirm(server);
    const job = await jobAt("in_progress");
    await (await addTechnician()).push("sendSigningLink", { jobId: job.id });
    await server.parts.worker.runBackgroundJobs();
    await openLink(server, findLinkUrl(server.parts.mailer.to(customer.email)[0])).expect(200);
  });

  test("a customer with no address can sign a shared link", async () => {
    const { signByLink, readJob } = await sendLink(
      { sendsInvoice: true },
      { customer: { email: null } },
    );
    await signByLink();
    expect((await readJob()).status).toBe("invoiced");
  });
});
