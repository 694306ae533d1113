import { describeCharges } from "@tendbook/domain/features/business/invoice.js";
import fc from "fast-check";
import { buildLine, runOffline } from "../../../test/support/billing.js";
import { IGNITER, newFirm, verdictOf } from "../../../test/support/firm.js";
import { chargeScenarios } from "../../../test/support/randomCharges.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer();

const TAXES = [
  { name: "GST", rate: "0.05" },
  { name: "QST", rate: "0.09975" },
];

const printReport = async (admin, job) => {
  await admin.get(`/jobs/${job.id}/report`).expect(200);
  return server.parts.printer.pages.at(-1);
};

test("random charges come to what whole-number arithmetic gives", () => {
  const property = fc.property(chargeScenarios, ({ expected, ...terms }) => {
    const { lines, totals } = describeCharges(terms, terms.lines);
    expect({ ...totals, amounts: lines.map(({ amount }) => amount) }).toMatchObject(expected);
  });
  fc.assert(property, { seed: 18, numRuns: 300 });
});

describe("a discount", () => {
  const startDiscountedJob = async () => {
    const firm = await newFirm(server);
    const job = await firm.jobAt("in_progress", { lines: [IGNITER, buildLine("Coupon", -20)] });
    const [charge, discount] = await firm.admin.list(`/job-lines?jobId=${job.id}`);
    return { ...firm, job, charge, discount };
  };

  test("lowers the total, and is taxed unless it says otherwise", async () => {
    const { job, discount } = await startDiscountedJob();
    expect([job.total, discount.unitPrice, discount.taxable]).toEqual(["11.00", "-20.00", true]);
  });

  test("cannot exceed the charges, whichever line changes", async () => {
    const { admin, job, charge, discount } = await startDiscountedJob();
    const attempts = [
      admin.post("/job-lines", buildLine("More", "-10.01", { jobId: job.id })),
      admin.patch(`/job-lines/${discount.id}`, { unitPrice: -31 }),
      admin.patch(`/job-lines/${charge.id}`, { quantity: 1 }),
      admin.delete(`/job-lines/${charge.id}`),
    ];
    expect(await Promise.all(attempts.map(verdictOf))).toEqual(Array(4).fill("409 total_negative"));
  });

  test("that was added offline is kept beside another, and the invoice stops at zero", async () => {
    const { admin, job, sign, step } = await startDiscountedJob();
    const line = buildLine("Loyalty", -8, { jobId: job.id });
    const reconnect = await runOffline(server, admin, "addJobLine", line);
    await admin.create("/job-lines", line);
    expect(await reconnect()).toEqual([]);

    await sign(job);
    await step(job, "complete");
    const { content } = await admin.read(`/invoices/${(await step(job, "invoice")).invoiceId}`);
    expect(content.lines).toHaveLength(4);
    expect(content.totals).toMatchObject({ unusedDiscount: "6.00", total: "0.00" });
  });

  test("of -45,500 in dinars is asked about", async () => {
    const { admin, jobAt } = await newFirm(server, { business: { currency: "KWD" } });
    const { id: jobId } = await jobAt("in_progress", { lines: [buildLine("Chiller", 90_000)] });
    const reply = admin.post("/job-lines", buildLine("Coupon", "-45,500", { jobId }));
    expect(await verdictOf(reply)).toBe("400 invalid_input unitPrice");
  });
});

describe("named taxes", () => {
  test("set the firm's rate, and reach its open jobs", async () => {
    const { admin, business, jobAt } = await newFirm(server);
    const job = await jobAt("in_progress", { lines: [buildLine("Pump", 300)] });
    await admin.update(`/businesses/${business.id}`, { taxes: TAXES });
    expect(await admin.read(`/jobs/${job.id}`)).toMatchObject({ taxes: TAXES, total: "344.93" });
  });

  test("are refused with another rate than their sum", async () => {
    const { admin, business } = await newFirm(server);
    const reply = admin.patch(`/businesses/${business.id}`, { taxes: TAXES, taxRate: "0.15" });
    expect(await verdictOf(reply)).toBe("400 invalid_input taxRate");
  });

  test("need no new signature while the rate is the same", async () => {
    const { admin, business, jobAt, step } = await newFirm(server);
    const job = await jobAt("completed");
    const taxes = [{ name: "VAT", rate: "0.1" }];
    await admin.update(`/businesses/${business.id}`, { taxes });
    expect(await step(job, "invoice")).toMatchObject({ taxes, total: "33.00" });
  });

  test("stay on a signed job when the firm's change", async () => {
    const firm = await newFirm(server, { business: { taxRate: undefined, taxes: TAXES } });
    const job = await firm.jobAt("completed");
    const taxes = [{ name: "HST", rate: "0.13" }];
    await firm.admin.update(`/businesses/${firm.business.id}`, { taxes });
    expect((await firm.step(job, "invoice")).taxes).toEqual(TAXES);
  });
});

describe("the price list", () => {
  const listPrices = async ({ admin }) =>
    (await admin.list("/prices")).map((price) => `${price.description} ${price.unitPrice}`);

  const savePrice = ({ admin, business }, description, unitPrice, kind = "part") =>
    admin.create("/prices", { businessId: business.id, kind, description, unitPrice });

  test("gains a job's new lines, but not its discounts", async () => {
    const firm = await newFirm(server);
    await firm.jobAt("in_progress", { lines: [IGNITER, buildLine("Coupon", -5)] });
    expect(await listPrices(firm)).toEqual(["Igniter 15.00"]);
  });

  test("follows a correction of the line that added an entry", async () => {
    const firm = await newFirm(server);
    const { id: jobId } = await firm.jobAt("requested");
    const line = await firm.admin.create("/job-lines", buildLine("Ignitr", 150, { jobId }));
    await firm.admin.update(`/job-lines/${line.id}`, { description: "Igniter", unitPrice: 15 });
    expect(await listPrices(firm)).toEqual(["Igniter 15.00"]);
  });

  test("keeps a listed price whatever one job charges", async () => {
    const firm = await newFirm(server);
    await savePrice(firm, "Igniter", 20);
    const { id: jobId } = await firm.jobAt("requested");
    const line = await firm.admin.create("/job-lines", buildLine("igniter", 0, { jobId }));
    await firm.admin.delete(`/job-lines/${line.id}`).expect(204);
    expect(await listPrices(firm)).toEqual(["Igniter 20.00"]);
  });

  test("has one entry for a description that is saved twice", async () => {
    const firm = await newFirm(server);
    await savePrice(firm, "igniter", 20);
    await savePrice(firm, "Igniter", 22);
    expect(await listPrices(firm)).toEqual(["Igniter 22.00"]);
  });

  test("refuses to rename one entry to another", async () => {
    const firm = await newFirm(server);
    await savePrice(firm, "Igniter", 20);
    const { id } = await savePrice(firm, "Valve", 30);
    const reply = firm.admin.patch(`/prices/${id}`, { description: "IGNITER" });
    expect(await verdictOf(reply)).toBe("400 invalid_input description");
  });

  test("stops taxing labour when the firm does", async () => {
    const firm = await newFirm(server);
    await savePrice(firm, "Call-out", 80, "labour");
    await firm.admin.update(`/businesses/${firm.business.id}`, { isLabourTaxed: false });
    await savePrice(firm, "Overtime", 120, "labour");
    expect(await firm.admin.list("/prices")).toMatchObject(Array(2).fill({ taxable: false }));
  });
});

describe("the next invoice number", () => {
  const setNumber = ({ admin, business }, nextInvoiceNumber) =>
    admin.patch(`/businesses/${business.id}`, { nextInvoiceNumber });

  test("can be corrected until an invoice takes it, and numbering goes on from there", async () => {
    const firm = await newFirm(server);
    await setNumber(firm, 10_420).expect(200);
    await setNumber(firm, "INV-1042").expect(200);
    const jobs = [await firm.jobAt("invoiced"), await firm.jobAt("invoiced")];
    expect(jobs.map((job) => job.invoiceNumber)).toEqual(["INV-1042", "INV-1043"]);
  });

  test("cannot be one that was issued", async () => {
    const firm = await newFirm(server, { business: { nextInvoiceNumber: 7 } });
    await firm.jobAt("invoiced");
    const { body } = await setNumber(firm, 7).expect(400);
    expect(body.fields).toEqual({ nextInvoiceNumber: "Numbers cannot go back. Enter 8 or more." });
  });
});

test.each([
  ["US", ["size: letter", "Parts and labor", "License"]],
  ["CA", ["size: letter", "Parts and labour", "Licence"]],
  ["GB", ["size: A4", "Parts and labour", "Licence"]],
  [null, ["size: A4", "Parts and labour", "Licence"]],
])("an invoice from the country %s has %j, and its lines as typed", async (country, expected) => {
  const { admin, jobAt } = await newFirm(server, { business: { country, licenseNumber: "7" } });
  const job = await jobAt("invoiced", { lines: [buildLine("Colour labour", 5)] });
  const page = await printReport(admin, job);
  for (const text of [...expected, "Colour labour"]) expect(page).toContain(text);
});

test.each([
  ["PO Box 9", /Bill to.*PO Box 9.*Site/s],
  [null, /Bill to.*12 Quay Road.*Site/s],
])("an invoice to the billing address %j prints %s", async (billingAddress, expected) => {
  const { admin, jobAt } = await newFirm(server, { customer: { billingAddress } });
  expect(await printReport(admin, await jobAt("invoiced"))).toMatch(expected);
});

test("a discount is not named as work in the item's history", async () => {
  const { admin, jobAt } = await newFirm(server);
  await jobAt("completed", {
    problem: null,
    lines: [buildLine("Valve", 20), buildLine("Coupon", -5)],
  });
  expect(await admin.list("/service-records")).toMatchObject([{ summary: "Valve" }]);
});
