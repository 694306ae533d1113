import { loadVisible } from "@tendbook/domain/access/permissions.js";
import { buildFullView } from "@tendbook/domain/access/visibility.js";
import { notFound } from "@tendbook/domain/errors/refusal.js";
import { readInvoiceNumber } from "@tendbook/domain/features/business/invoice.js";
import { ARCHIVE_DAYS } from "@tendbook/domain/features/business/jobStatus.js";
import { listReferrers } from "@tendbook/domain/schema/registry.js";
import { DAY, shiftInstant } from "@tendbook/domain/utils/dates.js";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { writeRecords } from "../../sync/unitOfWork.js";
import { readAs } from "../records/lists.js";

/** Small enough that a firm's own writes never wait long for its lock. */
const BATCH = 50;

/** A job whose invoice was paid late stays this much longer, so that a mistake can be undone. */
const DAYS_AFTER_PAYMENT = 14;

const archiveJobs = async ({ db, now }, where) => {
  const createdAt = { gt: shiftInstant(now, -DAYS_AFTER_PAYMENT * DAY) };
  const recentPayments = await db.find("payments", { jobId: where.id, createdAt });
  for (const job of await db.find("jobs", where)) {
    const isRecentlyPaid = recentPayments.some(({ jobId }) => jobId === job.id);
    if (!isRecentlyPaid) db.put("jobs", { ...job, archived: true });
  }
};

/** Takes long-closed jobs off their firms' devices, unless unpaid. The server keeps them for good. */
export const archiveOldJobs = async (parts, cursor = {}) => {
  const cutoff = shiftInstant(parts.clock.now(), -ARCHIVE_DAYS * DAY);
  const due = { archived: false, closedAt: { lt: cutoff }, awaitsPayment: false };
  const page = { columns: ["id", "scope"], order: "id", limit: BATCH };
  const jobs = await parts.store.read((tx) => tx.find("jobs", { ...due, ...cursor }, page));
  for (const [scope, ofFirm] of groupBy(jobs, (job) => job.scope)) {
    const where = { id: ofFirm.map(({ id }) => id), ...due };
    await writeRecords(parts, [scope], (unitOfWork) => archiveJobs(unitOfWork, where));
  }
  if (jobs.length === BATCH) await archiveOldJobs(parts, { id: { gt: jobs.at(-1).id } });
};

/** A job and every row that belongs to it, by table, whether or not devices still hold them. */
export const readJobFile = (parts, user, jobId) =>
  readAs(parts, user, async (ctx) => {
    const job = await loadVisible(ctx, "jobs", jobId);
    const file = { jobs: [job] };
    for (const { table, field } of listReferrers("jobs", "parents")) {
      const rows = await ctx.db.find(table, { [field]: jobId, scope: job.scope });
      file[table] = rows.map((row) => buildFullView(table, row));
    }
    return file;
  });

export const findInvoice = (parts, user, businessId, typedNumber) =>
  readAs(parts, user, async (ctx) => {
    await loadVisible(ctx, "businesses", businessId);
    const number = readInvoiceNumber(typedNumber);
    const [invoice] = await ctx.db.find("invoices", { number, businessId });
    if (!invoice) throw notFound();
    return buildFullView("invoices", invoice);
  });
