import { readPdf } from "../../../test/pdfText.js";
import { newFirm } from "../../../test/support/firm.js";
import { usePrintingServer } from "../../../test/support/server.js";
import { startSmtp } from "../../../test/support/smtp.js";
import { createSmtpMailer } from "../../adapters/smtpMailer.js";

const server = usePrintingServer();
let smtp;
let fakeMailer;
let firm;
let job;

beforeEach(async () => {
  firm = await newFirm(server, {
    business: { name: "Harbor <b>A/C</b>", email: "office@harbor.test", taxRate: "0.09975" },
  });
  const lines = [{ kind: "part", description: "Heat pump", quantity: 1, unitPrice: "8180.00" }];
  job = await firm.jobAt("invoiced", { lines });
  smtp = await startSmtp();
  fakeMailer = server.parts.mailer;
  server.parts.mailer = createSmtpMailer({ url: smtp.url, from: "tendbook@example.test" });
});

afterEach(async () => {
  server.parts.mailer = fakeMailer;
  await smtp.close();
});

const send = () => firm.admin.post(`/jobs/${job.id}/report`);
const reportRow = async () => (await firm.admin.list(`/reports?jobId=${job.id}`))[0];

test("the PDF arrives through a real mail server, with the same total as the mail", async () => {
  const reply = await send();
  expect(reply.body).toMatchObject({ id: job.id, total: "8995.96" });

  const [mail, ...others] = smtp.to(firm.customer.email);
  expect(others).toEqual([]);
  expect(mail.subject).toBe("Service report and invoice INV-0001 from Harbor <b>A/C</b>");
  expect(mail.replyTo.value[0].address).toBe("office@harbor.test");
  expect(mail.text).toContain("Total: $8,995.96");
  expect(mail.html).not.toContain("<b>A/C");
  expect(mail.attachments).toMatchObject([
    { filename: "INV-0001 Harbor <b>A-C<-b>.pdf", contentType: "application/pdf" },
  ]);
  expect((await readPdf(mail.attachments[0].content)).text).toContain("Total $8,995.96");
});

test("a refusal is reported with the mail server's reason, and a retry goes through", async () => {
  smtp.refusal = "5.1.1: no such mailbox";
  const { status, body } = await send();

  expect([status, body.code]).toEqual([502, "mail_refused"]);
  expect(body.message).toContain("550 5.1.1: no such mailbox");
  expect(await reportRow()).toMatchObject({
    status: "failed",
    reason: "550 5.1.1: no such mailbox",
  });
  expect(await server.rows("deliveries", { jobId: job.id })).toEqual([]);

  smtp.refusal = null;
  expect((await send()).status).toBe(200);
  expect(await reportRow()).toMatchObject({ status: "sent", failure: null, reason: null });
});

test("a mail server that is down is reported without its address", async () => {
  await smtp.close();
  const { body } = await send();

  expect(body.code).toBe("mail_unreachable");
  expect(JSON.stringify([body, await reportRow()])).not.toContain("127.0.0.1");
});
