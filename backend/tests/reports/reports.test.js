import { newId } from "@tendbook/domain/utils/ids.js";
import { readPdf } from "../../../test/pdfText.js";
import { newEmail } from "../../../test/support/account.js";
import { makePhoto } from "../../../test/support/files.js";
import { IGNITER, newFirm } from "../../../test/support/firm.js";
import { STORES, usePrintingServer } from "../../../test/support/server.js";

describe.each(STORES)("job reports on %s", (store) => {
  const server = usePrintingServer(store);
  const mailTo = ({ email }) => server.parts.mailer.to(email);

  test("the PDF shows the firm, the equipment, the work, the charges and what is due", async () => {
    const { admin, business, item, jobAt, step, sign } = await newFirm(server, {
      business: { licenseNumber: "HV-2291", invoiceTerms: "Pay within 14 days." },
    });
    await admin.update(`/businesses/${business.id}`, {
      logoKey: await admin.upload(await makePhoto()),
    });
    const task = { itemId: item.id, title: "Annual tune-up", intervalDays: 365 };
    await admin.create("/tasks", { ...task, nextDueDate: "2099-10-07" });
    const job = await jobAt("in_progress", { notes: "Гарантия <b>x</b>" });
    await step(job, "work", { itemId: item.id, summary: "Replaced the igniter" });
    await step(job, "add-photo", { mediaKey: await admin.upload(await makePhoto(80, 60, "red")) });
    await sign(job);
    await step(job, "complete");
    await step(job, "invoice");

    const reply = await admin.get(`/jobs/${job.id}/report`);
    const { text } = await readPdf(reply.body);

    expect(reply.headers["content-disposition"]).toContain("INV-0001 Harbor Heating.pdf");
    const expected = [
      "Licence HV-2291",
      "Dana Dvořák",
      "59SC5B060",
      "4519A12345",
      "Replaced the igniter",
      "Гарантия <b>x</b>",
      "Igniter Part 2 $15.00 $30.00",
      "Tax (10%) $3.00 Total $33.00",
      "Pay within 14 days.",
      "Annual tune-up Furnace Oct 7, 2099",
    ];
    expect(expected.filter((words) => !text.includes(words))).toEqual([]);
    expect(reply.body.toString("latin1")).toMatch(/\/Width 80\s+\/Height 60/);
  });

  test("a long invoice keeps every line, repeats its heads and shows its rounding", async () => {
    const { admin, jobAt } = await newFirm(server, { business: { taxRate: "0" } });
    const visit = { kind: "labour", description: "Visit", quantity: "0.333", unitPrice: "95" };
    const job = await jobAt("invoiced", { lines: Array(70).fill(visit) });
    const { text, pages } = await readPdf(await admin.read(`/jobs/${job.id}/report`));

    expect(text.match(/Visit Labour 0\.333 \$95\.00 \$31\.64/g)).toHaveLength(70);
    expect(pages).toBeGreaterThan(1);
    expect(text.match(/Unit price/g)).toHaveLength(pages);
    expect(text).toContain("Rounding -$0.35 Total $2,214.45");
  });

  test("an internal note reaches neither the PDF, the mail nor the customer's copy", async () => {
    const { admin, customer, jobAt, step } = await newFirm(server);
    const job = await jobAt("completed");
    const note = (text, internal) => admin.create("/job-notes", { jobId: job.id, text, internal });
    await note("Secret: slow payer", true);
    await step(job, "invoice");
    await note("Dictated after invoicing", false);
    await step(job, "report");

    const [{ attachments, ...mail }] = mailTo(customer);
    const { text } = await readPdf(attachments[0].content);
    const [copy] = await server.rows("deliveries", { jobId: job.id });
    expect(text).toContain("Dictated after invoicing");
    expect(copy.sheet.notes).toBe("Dictated after invoicing");
    expect(JSON.stringify([mail, text, copy])).not.toContain("Secret");
  });

  test("a voided invoice says so, and a job with no invoice does not pass for one", async () => {
    const { admin, jobAt, step } = await newFirm(server);
    const job = await jobAt("invoiced");
    await step(job, "reissue");
    const textAt = async (path) => (await readPdf(await admin.read(path))).text;

    expect(await textAt(`/invoices/${job.invoiceId}/pdf`)).toMatch(/INV-0001.*Do not pay it/);
    const report = await textAt(`/jobs/${job.id}/report`);
    expect(report).toContain("Not an invoice");
    expect(report).not.toContain("INV-0001");
  });

  test("nothing is sent for unfinished work, an unsigned total or a customer with no address", async () => {
    const { admin, customer, jobAt } = await newFirm(server);
    const refusalOf = async ({ id }) => (await admin.post(`/jobs/${id}/report`)).body.code;

    expect(await refusalOf(await jobAt("signed"))).toBe("job_not_completed");
    const changed = await jobAt("completed");
    await admin.create("/job-lines", { jobId: changed.id, ...IGNITER });
    expect(await refusalOf(changed)).toBe("signature_outdated");
    await admin.update(`/customers/${customer.id}`, { email: null });
    expect(await refusalOf(await jobAt("invoiced"))).toBe("no_customer_email");
    expect(mailTo(customer)).toEqual([]);
  });

  const pushTogether = async ({ admin }, job, names) => {
    const toOperation = (name) => ({ id: newId(), name, input: { id: job.id }, editedAt: 0 });
    await admin.create("/sync", { operations: names.map(toOperation) });
    await server.parts.worker.runBackgroundJobs();
  };

  test("a report asked for twice goes once", async () => {
    const firm = await newFirm(server);
    await pushTogether(firm, await firm.jobAt("invoiced"), ["sendReport", "sendReport"]);
    expect(mailTo(firm.customer)).toHaveLength(1);
  });

  test("a queued report goes to the address corrected in the same sync", async () => {
    const { admin, customer, jobAt } = await newFirm(server);
    const job = await jobAt("invoiced");
    const email = newEmail();
    const operations = [
      { id: newId(), editedAt: 0, name: "sendReport", input: { id: job.id } },
      { id: newId(), editedAt: 0, name: "editCustomer", input: { id: customer.id, email } },
    ];
    await admin.create("/sync", { operations });
    await server.parts.worker.runBackgroundJobs();

    expect(mailTo(customer)).toHaveLength(0);
    expect(mailTo({ email })).toHaveLength(1);
    expect(await admin.list("/reports")).toMatchObject([{ status: "sent", email }]);
  });

  test("a reissued invoice's PDF and mail name the invoice that it replaces", async () => {
    const { customer, jobAt, step } = await newFirm(server);
    const job = await jobAt("invoiced");
    for (const stepName of ["reissue", "invoice", "report"]) await step(job, stepName);

    const [mail] = mailTo(customer);
    const pdf = await readPdf(mail.attachments[0].content);
    expect(pdf.text).toContain("Replaces INV-0001");
    expect(mail.text).toContain("Replaces INV-0001");
  });

  test("an invoice that is voided while in line is not sent", async () => {
    const firm = await newFirm(server);
    await pushTogether(firm, await firm.jobAt("invoiced"), ["sendReport", "reissueJob"]);

    expect(mailTo(firm.customer)).toEqual([]);
    expect(await firm.admin.list("/reports")).toMatchObject([{ failure: "report_outdated" }]);
  });
});
