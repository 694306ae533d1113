import Big from "big.js";
import fc from "fast-check";
import { readPdf } from "../pdfText.js";
import { readInvoiceCsv } from "../support/billing.js";
import { newFirm } from "../support/firm.js";
import { chargeScenarios } from "../support/randomCharges.js";
import { day, expect, test } from "./fixtures.js";

const SCENARIOS = fc.sample(chargeScenarios, {
  seed: 18,
  numRuns: Number(process.env.AMOUNT_SCENARIOS ?? 2),
  unbiased: true,
});

const DOLLARS = new Intl.NumberFormat("en-US", { style: "currency", currency: "USD" });

/** Returns the amount that follows `label` in `text`, past a tax's base and a line's unit price. */
const findAmount = (text, label) => {
  const amount = String.raw`-?\$[\d,]+\.\d\d`;
  const details = String.raw`(?:[^$]*? on ${amount}|\s+(?:Part|Discount)[^$]*?${amount})?`;
  const match = new RegExp(String.raw`\b${label}${details}[^$]*?(${amount})`).exec(text);
  return match?.[1];
};

const expectAmounts = (text, amounts, where) => {
  const rows = Object.entries(amounts).filter(([, amount]) => Number(amount) !== 0);
  expect(
    rows.map(([label]) => [label, findAmount(text.replace(/\s+/g, " "), label)]),
    where,
  ).toEqual(rows.map(([label, amount]) => [label, DOLLARS.format(amount)]));
};

for (const [index, { lines, taxRate, taxes, expected }] of SCENARIOS.entries()) {
  test(`screen, page, PDF, mail and CSV agree on random lines ${index + 1}`, async ({
    server,
    person,
  }) => {
    const { amounts, taxAmounts, subtotal, tax, rounding, total } = expected;
    const paid = new Big(total).div(3).toFixed(2);
    const balance = new Big(total).minus(paid).toFixed(2);
    const charges = {
      ...Object.fromEntries(lines.map(({ description }, n) => [description, amounts[n]])),
      Subtotal: subtotal,
      GST: taxAmounts[0],
      PST: taxAmounts[1],
      Rounding: rounding,
      Total: total,
    };
    const due = { Total: total, "Balance due": balance };
    const firm = await newFirm(server, { business: { country: "US", taxRate, taxes } });
    const { admin, customer, step } = firm;

    const checkPage = async (url, rows, where) => {
      await person.page.goto(url);
      expectAmounts(await person.page.locator("body").innerText(), rows, where);
    };
    const checkMail = async (subject, rows) => {
      await server.parts.worker.runBackgroundJobs();
      const mail = server.parts.mailer.to(customer.email).find((one) => subject.test(one.subject));
      expectAmounts(mail.text, rows, mail.subject);
      for (const { content, filename } of mail.attachments ?? []) {
        expectAmounts((await readPdf(content)).text, { ...charges, ...rows }, filename);
      }
    };

    const job = await firm.jobAt("requested");
    for (const line of lines) await admin.create("/job-lines", { ...line, jobId: job.id });
    const quote = await admin.create("/quotes", { jobId: job.id });
    await checkPage((await admin.create(`/quotes/${quote.id}/send`)).url, charges, "quote page");
    await checkMail(/^Quote/, { Total: total });

    await admin.create("/payments", { jobId: job.id, date: day(0), amount: paid });
    await step(job, "start");
    await checkPage((await step(job, "signing-link")).url, { ...charges, ...due }, "signing page");
    await checkMail(/^Please sign/, { Total: total });

    await firm.sign(job);
    for (const name of ["complete", "invoice", "report"]) await step(job, name);
    await checkMail(/INV-0001/, due);

    await person.signIn(admin.user.email, `jobs/${job.id}/report`);
    await person.sees("Balance due");
    expectAmounts(await person.page.locator("body").innerText(), { ...charges, ...due }, "screen");

    const [tax1Amount, tax2Amount] = taxAmounts;
    expect(await readInvoiceCsv(firm)).toMatchObject([
      { subtotal, tax, tax1Amount, tax2Amount, rounding, total, paid, balance },
    ]);
  });
}
