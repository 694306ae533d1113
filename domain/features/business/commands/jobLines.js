import { loadManaged } from "../../../access/permissions.js";
import { changing, creating, noInput } from "../../../commands/define.js";
import { insert, merged, purge } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { jobLine, MAX_LINES } from "../../../records/business.js";
import { id } from "../../../schema/fieldRules.js";
import { afterStep } from "../jobStatus.js";
import { releasePrice, rememberPrice } from "./linePrices.js";
import { saveJob } from "./saveJob.js";

const TABLE = "jobLines";

const loadOpenJob = async (ctx, jobId) =>
  afterStep("change", await loadManaged(ctx, "jobs", jobId));

/** A line for equipment that has left the job is the whole job's. */
const saveLine = async (ctx, job, line) => {
  const itemId = job.itemIds.includes(line.itemId) && (await ctx.db.get("items", line.itemId))?.id;
  const row = insert(ctx, TABLE, { ...line, itemId: itemId || null });
  await rememberPrice(ctx, job, row);
  await saveJob(ctx, job);
  return row;
};

export const addJobLine = creating(TABLE, jobLine.extend({ jobId: id }), async (ctx, input) => {
  const job = await loadOpenJob(ctx, input.jobId);
  const lines = await ctx.db.find(TABLE, { jobId: job.id });
  if (lines.length >= MAX_LINES) throw refused(`too_many_lines:${MAX_LINES}`);
  const position = Math.max(0, ...lines.map((line) => line.position)) + 1;
  return saveLine(ctx, job, { ...input, scope: job.scope, position });
});

export const editJobLine = changing(TABLE, jobLine.partial(), async (ctx, line, changes) => {
  const job = await loadOpenJob(ctx, line.jobId);
  await releasePrice(ctx, job, line);
  return saveLine(ctx, job, merged(ctx, line, changes));
});

export const deleteJobLine = changing(TABLE, noInput, async (ctx, line) => {
  const job = await loadOpenJob(ctx, line.jobId);
  await releasePrice(ctx, job, line);
  await purge(ctx, TABLE, [line]);
  await saveJob(ctx, job);
});
