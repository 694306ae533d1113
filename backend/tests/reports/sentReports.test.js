import { MINUTE } from "@tendbook/domain/utils/dates.js";
import { newEmail } from "../../../test/support/account.js";
import { newFirm } from "../../../test/support/firm.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer();

const settle = () => server.parts.worker.runBackgroundJobs();
const listSubjects = (email) => server.parts.mailer.to(email).map(({ subject }) => subject);

const VOID_SUBJECT = "Invoice INV-0001 from Harbor Heating is void";

test("a retry to a corrected address prints that address", async () => {
  const { admin, customer, jobAt, step } = await newFirm(server);
  const job = await jobAt("invoiced");
  server.parts.mailer.refusal = "550 No such user";
  await admin.post(`/jobs/${job.id}/report`).expect(502);
  server.parts.mailer.refusal = null;
  await admin.update(`/customers/${customer.id}`, { email: "dana@right.test" });
  await step(job, "report");

  expect(listSubjects("dana@right.test")).toHaveLength(1);
  expect(server.parts.printer.pages.at(-1)).toContain("dana@right.test");
});

test("the mail says that the report was changed after it was signed", async () => {
  const { admin, customer, jobAt, step } = await newFirm(server);
  const job = await jobAt("invoiced");
  await admin.create("/job-notes", { jobId: job.id, text: "Flue is loose" });
  await step(job, "report");
  expect(server.parts.mailer.to(customer.email)[0].text).toContain("changed after it was signed");
});

describe("voiding an invoice", () => {
  test("that was mailed tells the customer once, with its PDF marked void", async () => {
    const { customer, jobAt, step } = await newFirm(server);
    const job = await jobAt("invoiced");
    for (const name of ["report", "reissue", "cancel"]) await step(job, name);
    await settle();

    expect(server.parts.mailer.to(customer.email).slice(1)).toMatchObject([
      {
        subject: VOID_SUBJECT,
        text: expect.stringContaining("for $33.00. It is void: do not pay it."),
        attachments: [{ filename: "INV-0001 VOID Harbor Heating.pdf" }],
      },
    ]);
  });

  test("tells the customer at the address that they have now", async () => {
    const { admin, customer, jobAt, step } = await newFirm(server);
    const job = await step(await jobAt("invoiced"), "report");
    const { email } = await admin.update(`/customers/${customer.id}`, { email: newEmail() });
    await step(job, "cancel");
    await settle();

    expect(listSubjects(email)).toEqual([VOID_SUBJECT]);
    expect(listSubjects(customer.email)).not.toContain(VOID_SUBJECT);
  });

  test("while the mail server is taking it tells the customer too", async () => {
    const { customer, jobAt, step } = await newFirm(server);
    const job = await jobAt("invoiced");
    const { mailer } = server.parts;
    const { send } = mailer;
    mailer.send = async (mail) => {
      mailer.send = send;
      await step(job, "reissue");
      return send(mail);
    };
    await step(job, "report");
    await settle();

    expect(listSubjects(customer.email).slice(1)).toEqual([VOID_SUBJECT]);
  });

  test("that was never mailed sends nothing", async () => {
    const { customer, jobAt, step } = await newFirm(server);
    await step(await jobAt("invoiced"), "reissue");
    await settle();
    expect(listSubjects(customer.email)).toEqual([]);
  });
});

describe("after a temporary mail failure", () => {
  const deferFirstAttempt = async (send) => {
    const { admin, customer, jobAt } = await newFirm(server);
    const job = await jobAt("invoiced");
    server.parts.mailer.refusal = "451 Try again later";
    await send(admin, job);
    await settle();
    server.parts.mailer.refusal = null;
    server.parts.clock.advance(2 * MINUTE);
    await settle();
    return { subjects: listSubjects(customer.email), reports: await admin.list("/reports") };
  };

  test("a report that a device queued is sent without being asked again", async () => {
    expect(
      await deferFirstAttempt((admin, { id }) => admin.push("sendReport", { id })),
    ).toMatchObject({
      subjects: [expect.any(String)],
      reports: [{ status: "sent" }],
    });
  });

  test("a report whose request got a 502 is left to its client", async () => {
    const send = (admin, { id }) => admin.post(`/jobs/${id}/report`).expect(502);
    expect(await deferFirstAttempt(send)).toMatchObject({
      subjects: [],
      reports: [{ status: "failed" }],
    });
  });
});
