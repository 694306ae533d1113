import { DAY, plusDays } from "@tendbook/domain/utils/dates.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { buildLine, parseCsv, readInvoiceCsv, runOffline } from "../../../test/support/billing.js";
import { openSyncedDevice } from "../../../test/support/device.js";
import { exportOf, restoreTo } from "../../../test/support/exports.js";
import { IGNITER, newFirm, verdictOf } from "../../../test/support/firm.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer();

const date = "2027-01-07";

/** A firm with one invoice, by default of 33.00. */
const issueInvoice = async (given, jobFields) => {
  const firm = await newFirm(server, given);
  const job = await firm.jobAt("invoiced", jobFields);
  const path = `/invoices/${job.invoiceId}`;
  const readInvoice = () => firm.admin.read(path);
  const markPaid = (body) => firm.admin.create(`${path}/mark-paid`, { date, ...body });
  const reissue = async () => {
    await firm.step(job, "reissue");
    return firm.admin.read(`/invoices/${(await firm.step(job, "invoice")).invoiceId}`);
  };
  return { ...firm, job, path, readInvoice, markPaid, reissue };
};

describe("an invoice", () => {
  test("starts unpaid, and is due after the firm's days to pay", async () => {
    const invoice = await (await issueInvoice({ business: { paymentDays: 14 } })).readInvoice();
    const dueDate = plusDays(invoice.issueDate, 14);
    expect(invoice).toMatchObject({ dueDate, paidAmount: "0.00", paidDate: null });
  });

  test("is paid in part, then in full", async () => {
    const { markPaid } = await issueInvoice();
    expect(await markPaid({ amount: 10 })).toMatchObject({ paidAmount: "10.00", paidDate: null });
    expect(await markPaid()).toMatchObject({ paidAmount: "33.00", paidDate: date });
  });

  test.each([{}, { amount: "10" }])("is paid once by a repeated request with %j", async (body) => {
    const { markPaid } = await issueInvoice();
    expect(await markPaid(body)).toEqual(await markPaid(body));
  });

  test("takes two equal payments that have their own ids", async () => {
    const { markPaid } = await issueInvoice();
    await markPaid({ amount: 10, paymentId: newId() });
    expect((await markPaid({ amount: 10, paymentId: newId() })).paidAmount).toBe("20.00");
  });

  test("is paid once when a colleague has marked it paid offline", async () => {
    const { admin, job, markPaid, readInvoice } = await issueInvoice();
    const input = { id: job.invoiceId, date, paymentId: newId(), amount: 33, isFullPayment: true };
    const reconnect = await runOffline(server, admin, "markInvoicePaid", input);
    await markPaid();
    expect(await reconnect()).toEqual([]);
    expect((await readInvoice()).paidAmount).toBe("33.00");
  });

  test("takes only what was received offline, if more is owed by the time that syncs", async () => {
    const { admin, job, readInvoice } = await issueInvoice();
    const bounced = await admin.create("/payments", { jobId: job.id, date, amount: 10 });
    const input = { id: job.invoiceId, date, amount: 23, isFullPayment: true };
    const reconnect = await runOffline(server, admin, "markInvoicePaid", input);
    await admin.delete(`/payments/${bounced.id}`).expect(204);
    await reconnect();
    expect(await readInvoice()).toMatchObject({ paidAmount: "23.00", paidDate: null });
  });

  test.each([
    [{ date, amount: "33.01" }, "amount"],
    [{ date, amount: 0 }, "amount"],
    [{ date, amount: "" }, "amount"],
    [{}, "date"],
  ])("refuses the payment %j", async (body, field) => {
    const { admin, path } = await issueInvoice();
    const reply = admin.post(`${path}/mark-paid`, body);
    expect(await verdictOf(reply)).toBe(`400 invalid_input ${field}`);
  });

  test("is unpaid again once its payment is deleted", async () => {
    const { admin, markPaid, readInvoice } = await issueInvoice();
    const unpaid = await readInvoice();
    const paymentId = newId();
    await markPaid({ paymentId });
    await admin.delete(`/payments/${paymentId}`).expect(204);
    expect(await readInvoice()).toEqual(unpaid);
  });

  test("counts a deposit, which needs no new signature", async () => {
    const { admin, jobAt, step } = await newFirm(server);
    const job = await jobAt("completed");
    await admin.create("/payments", { jobId: job.id, date, amount: 20 });
    const invoice = await admin.read(`/invoices/${(await step(job, "invoice")).invoiceId}`);
    expect(invoice).toMatchObject({ paidAmount: "20.00", content: { totals: { total: "33.00" } } });
  });

  test("passes its payments to the invoice that replaces it", async () => {
    const { markPaid, readInvoice, reissue } = await issueInvoice();
    await markPaid();
    expect(await reissue()).toMatchObject({ paidAmount: "33.00", paidDate: date });
    expect(await readInvoice()).toMatchObject({ paidAmount: "0.00", paidDate: null });
  });

  test("cannot be marked paid once it is void", async () => {
    const { admin, path, reissue } = await issueInvoice();
    await reissue();
    expect(await verdictOf(admin.post(`${path}/mark-paid`, { date }))).toBe("409 invoice_void");
  });

  test("that was paid offline while the office replaced it pays its replacement", async () => {
    const { admin, job, reissue } = await issueInvoice();
    const input = { id: job.invoiceId, date };
    const reconnect = await runOffline(server, admin, "markInvoicePaid", input);
    const { id } = await reissue();
    await reconnect();
    expect((await admin.read(`/invoices/${id}`)).paidDate).toBe(date);
  });

  test("stays on devices while it is unpaid, and for two weeks after", async () => {
    const { admin, markPaid } = await issueInvoice();
    const device = await openSyncedDevice(server, admin);
    const countInvoicesAfter = async (days) => {
      server.parts.clock.advance(days * DAY);
      await server.parts.worker.runPeriodicJobs();
      await device.sync();
      return device.view.find("invoices").length;
    };
    expect([await countInvoicesAfter(60), await countInvoicesAfter(60)]).toEqual([1, 1]);
    await markPaid();
    expect([await countInvoicesAfter(13), await countInvoicesAfter(2)]).toEqual([1, 0]);
  });
});

test("a job with a deposit cannot be deleted", async () => {
  const { admin, jobAt } = await newFirm(server);
  const job = await jobAt("requested");
  await admin.create("/payments", { jobId: job.id, date, amount: 10 });
  expect(await verdictOf(admin.delete(`/jobs/${job.id}`))).toBe("409 job_has_payments");
});

describe("a payment reminder", () => {
  const listMails = async ({ customer }) => {
    await server.parts.worker.runBackgroundJobs();
    return server.parts.mailer.to(customer.email);
  };
  const remind = async (firm) => {
    await firm.admin.create(`${firm.path}/remind`);
    return listMails(firm);
  };

  test("names what is still owed, and carries the invoice", async () => {
    const firm = await issueInvoice();
    await firm.markPaid({ amount: 10 });
    expect(await remind(firm)).toMatchObject([
      {
        subject: "Reminder: invoice INV-0001 from Harbor Heating",
        text: expect.stringContaining("$23.00 is still to be paid"),
        attachments: [{ filename: "INV-0001 Harbor Heating.pdf" }],
      },
    ]);
  });

  test("goes once a day", async () => {
    const firm = await issueInvoice();
    await remind(firm);
    expect(await remind(firm)).toHaveLength(1);
    server.parts.clock.advance(DAY);
    expect(await remind(firm)).toHaveLength(2);
  });

  test("can be sent again at once after a refusal", async () => {
    const firm = await issueInvoice();
    server.parts.mailer.refusal = "550 Mailbox full";
    await remind(firm);
    server.parts.mailer.refusal = null;
    expect(await remind(firm)).toHaveLength(1);
  });

  test("that was queued offline is dropped if the invoice was paid meanwhile", async () => {
    const firm = await issueInvoice();
    const input = { id: firm.job.invoiceId };
    const reconnect = await runOffline(server, firm.admin, "sendPaymentReminder", input);
    await firm.markPaid();
    expect([await reconnect(), await listMails(firm)]).toEqual([[], []]);
  });

  test("is followed by a notice if the invoice is voided", async () => {
    const firm = await issueInvoice();
    await remind(firm);
    await firm.step(firm.job, "reissue");
    expect((await listMails(firm)).at(-1).subject).toContain("is void");
  });
});

describe("the accountant's CSV", () => {
  test("has one flat row for each invoice, and counts a payment once", async () => {
    const firm = await issueInvoice();
    await firm.markPaid({ amount: 10 });
    const { issueDate, dueDate } = await firm.reissue();
    const amounts = { currency: "USD", subtotal: "30.00", tax: "3.00", total: "33.00" };
    const common = { ...amounts, issueDate, dueDate, customer: "Dana Dvořák" };
    expect(await readInvoiceCsv(firm, "from=&to=")).toMatchObject([
      { ...common, number: "INV-0001", paid: "0.00", balance: "0.00", void: "true" },
      { ...common, number: "INV-0002", paid: "10.00", balance: "23.00", void: "false" },
    ]);
  });

  test("lists a cancelled job's payment in the period of its date", async () => {
    const firm = await issueInvoice();
    await firm.markPaid({ amount: 10, date: "2026-12-01" });
    await firm.step(firm.job, "cancel");
    const payment = { number: "", customer: "Dana Dvořák", currency: "USD", total: "" };
    expect(await readInvoiceCsv(firm, "to=2026-12-01")).toMatchObject([
      { ...payment, paid: "10.00", balance: "-10.00", paidDate: "2026-12-01" },
    ]);
    expect(await readInvoiceCsv(firm, "from=2026-12-02")).toMatchObject([
      { number: "INV-0001", paid: "0.00", void: "true" },
    ]);
  });

  test("includes both ends of its period", async () => {
    const firm = await issueInvoice();
    const { issueDate } = await firm.readInvoice();
    const countRows = async (query) => (await readInvoiceCsv(firm, query)).length;
    expect(await countRows(`from=${issueDate}&to=${issueDate}`)).toBe(1);
    expect(await countRows(`from=${plusDays(issueDate, 1)}`)).toBe(0);
    expect(await countRows(`to=${plusDays(issueDate, -1)}`)).toBe(0);
  });

  test("escapes a formula, but not a negative number", async () => {
    const lines = Array(3).fill(buildLine("Pipe", 95, { quantity: "0.333" }));
    const given = { business: { taxRate: 0 }, customer: { name: "=1+1" } };
    const rows = await readInvoiceCsv(await issueInvoice(given, { lines }));
    expect(rows).toMatchObject([{ customer: "'=1+1", rounding: "-0.01", total: "94.91" }]);
  });

  test.each([
    ["from=yesterday", "400 invalid_input from"],
    ["from=2027-02-01&to=2027-01-01", "400 invalid_input to"],
  ])("refuses %s", async (query, expected) => {
    const { admin, business } = await newFirm(server);
    const reply = admin.get(`/businesses/${business.id}/invoices.csv?${query}`);
    expect(await verdictOf(reply)).toBe(expected);
  });

  test("is for admins only", async () => {
    const { business, addTechnician } = await newFirm(server);
    const reply = (await addTechnician()).get(`/businesses/${business.id}/invoices.csv`);
    expect(await verdictOf(reply)).toBe("409 admins_only");
  });
});

describe("the account's export", () => {
  let firm;
  let exported;
  beforeAll(async () => {
    firm = await issueInvoice({}, { lines: [IGNITER, buildLine("Off", -5, { taxable: false })] });
    await firm.markPaid({ amount: 10 });
    exported = await exportOf(firm.admin);
  });

  test("has an invoice's amounts as columns", () => {
    expect(parseCsv(String(exported.entries["csv/invoices.csv"]))).toMatchObject([
      { subtotal: "25.00", tax: "3.00", total: "28.00", paidAmount: "10.00" },
    ]);
  });

  test("restores discounts and payments", async () => {
    const admin = await server.signIn();
    await restoreTo(admin, exported.bytes);
    const [business] = await admin.list("/businesses");
    expect(await readInvoiceCsv({ admin, business })).toEqual(await readInvoiceCsv(firm));
  });
});
