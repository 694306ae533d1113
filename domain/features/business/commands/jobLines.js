import { loadPermitted } from "../../../access/permissions.js";
import { defineCreateCommand, defineUpdateCommand } from "../../../commands/define.js";
import { insert, mergeFields, purge } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { id } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { MAX_LINES } from "../inputRules.js";
import { afterStep } from "../jobStatus.js";
import { releasePrice, rememberPrice } from "./linePrices.js";
import { saveJob } from "./saveJob.js";

const TABLE = "jobLines";

const loadOpenJob = async (ctx, jobId) =>
  afterStep("change", await loadPermitted(ctx, "jobs", jobId));

/** A line for equipment that has left the job is the whole job's. */
const saveLine = async (ctx, job, line) => {
  const itemId = job.itemIds.includes(line.itemId) && (await ctx.db.get("items", line.itemId))?.id;
  const row = insert(ctx, TABLE, { ...line, itemId: itemId || null });
  await rememberPrice(ctx, job, row);
  await saveJob(ctx, job);
  return row;
};

export const addJobLine = defineCreateCommand({
  table: TABLE,
  capability: "edit",
  input: ENTITIES.jobLines.inputSchema.extend({ jobId: id }),
  run: async (ctx, input) => {
    const job = await loadOpenJob(ctx, input.jobId);
    const lines = await ctx.db.find(TABLE, { jobId: job.id });
    if (lines.length >= MAX_LINES) throw refused(`too_many_lines:${MAX_LINES}`);
    const position = Math.max(0, ...lines.map((line) => line.position)) + 1;
    return saveLine(ctx, job, { ...input, scope: job.scope, position });
  },
});

export const editJobLine = defineUpdateCommand({
  table: TABLE,
  capability: "edit",
  input: ENTITIES.jobLines.inputSchema.partial(),
  run: async (ctx, line, changes) => {
    const job = await loadOpenJob(ctx, line.jobId);
    await releasePrice(ctx, job, line);
    return saveLine(ctx, job, mergeFields(ctx, line, changes));
  },
});

export const deleteJobLine = defineUpdateCommand({
  table: TABLE,
  capability: "delete",
  run: async (ctx, line) => {
    const job = await loadOpenJob(ctx, line.jobId);
    await releasePrice(ctx, job, line);
    await purge(ctx, TABLE, [line]);
    await saveJob(ctx, job);
  },
});
