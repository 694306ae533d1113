import { isUnpaid } from "@tendbook/domain/features/billing/balance.js";
import { digestOf, termsOf } from "@tendbook/domain/features/business/invoice.js";
import { compareWork } from "@tendbook/domain/features/business/workSnapshot.js";
import { loadSheet } from "@tendbook/domain/features/reports/reportSheet.js";
import { reportPage } from "@tendbook/domain/features/reports/templates/index.js";
import { readSnapshot } from "../../backend/database/reader.js";
import { useUpgradedServer } from "./version1.js";

const server = useUpgradedServer(({ businesses }) => {
  businesses[0].invoiceTerms = "Guaranteed for 90 days. Payable within 14 days.";
});

const readSheet = (jobId) =>
  readSnapshot(server.parts.store, async (db) => loadSheet(db, await db.get("jobs", jobId)));

test.each(["jobSignatures", "reports"])("version 1 %s show a later change only", async (table) => {
  const { jobId, work } = (await server.rows(table, {})).find((row) => row.work);
  const sheet = await readSheet(jobId);
  expect(compareWork(work, { ...sheet, notes: `${sheet.notes}\n\nLater` })).toMatchObject({
    added: [{ text: "Later" }],
    removed: [],
  });
});

test("a version 1 invoice has a fixed signing date", async () => {
  const [{ content }] = await server.rows("invoices", {});
  expect(content.signature.date).toBe(content.signature.signedAt.slice(0, 10));
});

test("a version 1 invoice that was sent counts as mailed", async () => {
  const [{ invoiceId, sentAt }] = await server.rows("reports", { status: "sent" });
  expect(await server.rows("invoices", { id: invoiceId })).toMatchObject([{ mailedAt: sentAt }]);
});

test("a version 1 signature still covers its job's lines", async () => {
  const [job] = await server.rows("jobs", { status: "invoiced" });
  const lines = await server.rows("jobLines", { jobId: job.id });
  expect(digestOf(termsOf(job, lines))).toBe(job.signedDigest);
});

test("a version 1 invoice is not presumed unpaid", async () => {
  expect((await server.rows("invoices", {})).filter(isUnpaid)).toEqual([]);
});

test("a version 1 invoice prints on A4, with no due date, billing address or balance", async () => {
  const [{ id }] = await server.rows("jobs", { status: "invoiced" });
  const page = reportPage(await readSheet(id), { language: "en", pictures: {} });
  expect(page).toMatch(/size: A4.*Parts and labour/s);
  expect(page).not.toMatch(/Due \w+ \d|Bill to|Balance due/);
});

test("a version 1 firm's days to pay are those that its terms name", async () => {
  expect(await server.rows("businesses", {})).toMatchObject([{ paymentDays: 14 }]);
});
