import { compareWork } from "@tendbook/domain/features/business/workSnapshot.js";
import { loadSheet } from "@tendbook/domain/features/reports/reportSheet.js";
import { readSnapshot } from "../../backend/database/reader.js";
import { useUpgradedServer } from "./version1.js";

const server = useUpgradedServer();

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
