import { loadPermitted } from "@tendbook/domain/access/permissions.js";
import { loadViewer } from "@tendbook/domain/access/viewer.js";
import {
  INVOICE_COLUMNS,
  listPaymentCells,
} from "@tendbook/domain/features/billing/invoiceColumns.js";
import { parseInvoiceSequence } from "@tendbook/domain/features/business/invoice.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { createReader } from "../../database/reader.js";
import { formatCsvHeader, formatCsvRows } from "../../utils/csv.js";
import { mapInSlices } from "../../utils/timeSlices.js";

/** An invoice holds its whole report, so only this many are in memory at once. */
const PAGE_ROWS = 1000;

const toLine = (invoice) => ({
  sequence: parseInvoiceSequence(invoice.number),
  // As text, the line would stay a rope of small strings, which is slow to join.
  bytes: Buffer.from(
    formatCsvRows([Object.values(INVOICE_COLUMNS).map((getCell) => getCell(invoice))]),
  ),
});

const readLines = async (tx, where) => {
  const lines = [];
  for (let cursor = {}; ;) {
    const page = await tx.find(
      "invoices",
      { ...where, ...cursor },
      { order: "id", limit: PAGE_ROWS },
    );
    lines.push(...(await mapInSlices(page, toLine)));
    if (page.length < PAGE_ROWS) return sortedBy(lines, ({ sequence }) => sequence);
    cursor = { id: { gt: page.at(-1).id } };
  }
};

/** A cancelled job has no valid invoice to carry its payments, so each gets a line. */
const readCancelledJobLines = async (db, businessId, date) => {
  const jobs = await db.find("jobs", { businessId, status: "cancelled" });
  const payments = await db.find("payments", { jobId: jobs.map(({ id }) => id), date });
  const lines = [];
  for (const payment of sortedBy(payments, (row) => row.date + row.createdAt)) {
    const job = await db.get("jobs", payment.jobId);
    const customer = await db.get("customers", job.customerId);
    lines.push(formatCsvRows([listPaymentCells(payment, job, customer)]));
  }
  return lines;
};

/**
 * The CSV of a firm's invoices, and of the payments on its cancelled jobs, that are dated from
 * `from` to `to`, both included and optional.
 */
export const buildInvoiceCsv = ({ store }, user, businessId, { from, to }) =>
  store.read(async (tx) => {
    const db = createReader(tx);
    const viewer = await loadViewer(db, user);
    await loadPermitted({ db, viewer }, "businesses", businessId, "export");
    const period = { not: null, ...(from && { gte: from }), ...(to && { lte: to }) };
    const lines = await readLines(tx, { businessId, issueDate: period });
    const paymentLines = await readCancelledJobLines(db, businessId, period);
    return (
      formatCsvHeader(Object.keys(INVOICE_COLUMNS)) +
      Buffer.concat(lines.map(({ bytes }) => bytes)) +
      paymentLines.join("")
    );
  });
