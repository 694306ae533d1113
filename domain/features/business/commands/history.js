import { insert } from "../../../commands/rows.js";
import { unique } from "../../../utils/lists.js";
import { refreshSchedule } from "../../maintenance/commands/schedule.js";
import { loadReportContent } from "../../reports/reportContent.js";
import { entriesFor, NO_COST } from "../../reports/serviceEntries.js";
import { amendTrashedRecord } from "../../trash/commands/amendTrashedRecord.js";
import { deriveJobRecordId } from "../derivedIds.js";
import { rewriteFirmWarranties } from "./warrantyRows.js";

const TABLE = "serviceRecords";

const recordsOf = (ctx, job) => ctx.db.find(TABLE, { jobId: job.id, scope: job.scope });

const rewrite = async (ctx, job) => {
  const content = await loadReportContent(ctx.db, job);
  const records = content.equipment.flatMap((piece) =>
    entriesFor(content, piece).map((entry, index) => ({
      ...entry,
      id: deriveJobRecordId(job.id, piece.itemId, index),
      scope: job.scope,
      jobId: job.id,
      itemId: piece.itemId,
    })),
  );
  const earlier = await recordsOf(ctx, job);
  for (const { id } of earlier) ctx.db.remove(TABLE, id);
  for (const record of records) {
    const { createdAt = ctx.now } = earlier.find(({ id }) => id === record.id) ?? {};
    await amendTrashedRecord(ctx, record.id, record);
    // One that somebody deleted stays deleted.
    if (!(await ctx.db.get("tombstones", record.id))) insert(ctx, TABLE, { ...record, createdAt });
  }
  for (const taskId of unique([...earlier, ...records].map((record) => record.taskId))) {
    await refreshSchedule(ctx, taskId);
  }
  await rewriteFirmWarranties(ctx, job, content);
};

/** An item's first record is the visit, which alone has the notes, photos and cost. */
const amendVisits = async (ctx, job, changes) => {
  const values = { notes: job.notes || null, photoKeys: job.photoKeys, ...changes };
  for (const itemId of job.itemIds) {
    await amendTrashedRecord(ctx, deriveJobRecordId(job.id, itemId, 0), values);
  }
  for (const record of await recordsOf(ctx, job)) {
    if (record.id !== deriveJobRecordId(job.id, record.itemId, 0)) continue;
    ctx.db.put(TABLE, { ...record, ...values });
  }
};

/**
 * Keeps the service records and warranties of a job's equipment in line with the job. Signed work
 * was done and warranted even if the job is cancelled afterwards, but nothing was charged for it.
 */
export const updateHistory = async (ctx, job) => {
  const { status } = job;
  if (status === "completed") await rewrite(ctx, job);
  if (status === "invoiced") await amendVisits(ctx, job);
  if (status === "cancelled") await amendVisits(ctx, job, NO_COST);
};
