import { derivedId } from "../../rules/ids.js";
import { unique } from "../../rules/lists.js";
import { loadReportContent } from "../../rules/reportContent.js";
import { entriesFor } from "../../rules/serviceEntries.js";
import { insert } from "../rows.js";
import { refreshSchedule } from "../schedule.js";

const TABLE = "serviceRecords";

const recordsOf = (ctx, job) => ctx.db.find(TABLE, { jobId: job.id, scope: job.scope });

/** Brings the service records of a completed job's equipment into line with the job. */
export const writeHistory = async (ctx, job) => {
  const content = await loadReportContent(ctx.db, job);
  const records = content.equipment.flatMap((piece) =>
    entriesFor(content, piece).map((entry, index) => ({
      ...entry,
      id: derivedId("jobRecord", job.id, piece.itemId, index),
      scope: job.scope,
      jobId: job.id,
      itemId: piece.itemId,
    })),
  );
  const earlier = await recordsOf(ctx, job);
  for (const { id } of earlier) ctx.db.remove(TABLE, id);
  for (const record of records) {
    const { createdAt = ctx.now } = earlier.find(({ id }) => id === record.id) ?? {};
    // One that somebody deleted stays deleted.
    if (!(await ctx.db.get("tombstones", record.id))) insert(ctx, TABLE, { ...record, createdAt });
  }
  for (const taskId of unique([...earlier, ...records].map((record) => record.taskId))) {
    await refreshSchedule(ctx, taskId);
  }
};

/** Signed work was done even if the job is cancelled afterwards, but nothing was charged for it. */
export const waiveCosts = async (ctx, job) => {
  for (const record of await recordsOf(ctx, job)) {
    ctx.db.put(TABLE, { ...record, cost: null, currency: null });
  }
};
