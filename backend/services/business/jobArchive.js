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

/** Takes long-closed jobs off their firms' devices. The server keeps them for good. */
export const archiveOldJobs = async (parts) => {
  const cutoff = shiftInstant(parts.clock.now(), -ARCHIVE_DAYS * DAY);
  const due = { archived: false, closedAt: { lt: cutoff } };
  const jobs = await parts.store.read((tx) => tx.find("jobs", due, { limit: BATCH }));
  for (const [scope, ofFirm] of groupBy(jobs, (job) => job.scope)) {
    await writeRecords(parts, [scope], async ({ db }) => {
      const stillDue = await db.find("jobs", { id: ofFirm.map(({ id }) => id), ...due });
      for (const job of stillDue) db.put("jobs", { ...job, archived: true });
    });
  }
  if (jobs.length === BATCH) await archiveOldJobs(parts);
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
