import { loadPermitted } from "../../../access/permissions.js";
import { defineCreateCommand, defineUpdateCommand, wasQueued } from "../../../commands/define.js";
import { insert, mergeFields, purge } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { id } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { MAX_AMOUNT } from "../../../utils/money.js";
import { recordPriceUse, removeAddedPrice } from "../../billing/commands/priceUpdates.js";
import { MAX_LINES } from "../inputRules.js";
import { amountOf, totalsOf } from "../invoice.js";
import { afterStep } from "../jobStatus.js";
import { saveJob } from "./saveJob.js";

const TABLE = "jobLines";

const loadOpenJob = async (ctx, jobId) =>
  afterStep("change", await loadPermitted(ctx, "jobs", jobId));

/**
 * Refuses to put `newLines` in the place of the line `lineId` if that makes the discounts exceed the
 * charges, or exceed them further. A queued change is kept, and the total stops at zero.
 */
const checkDiscounts = async (ctx, job, lineId, newLines) => {
  if (wasQueued(ctx)) return;
  const getExcess = (lines) => Number(totalsOf({ ...job, lines }).unusedDiscount ?? 0);
  const before = await ctx.db.find(TABLE, { jobId: job.id });
  const after = [...before.filter((line) => line.id !== lineId), ...newLines];
  if (getExcess(after) > getExcess(before)) throw refused("total_negative");
};

/** A line for equipment that has left the job is the whole job's. */
const saveLine = async (ctx, job, line) => {
  if (Math.abs(amountOf(line)) > MAX_AMOUNT) throw refused("total_too_big");
  await checkDiscounts(ctx, job, line.id, [line]);
  const itemId = job.itemIds.includes(line.itemId) && (await ctx.db.get("items", line.itemId))?.id;
  const row = insert(ctx, TABLE, { ...line, itemId: itemId || null });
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
    const position = Math.max(0, ...lines.map((other) => other.position)) + 1;
    const line = await saveLine(ctx, job, { ...input, scope: job.scope, position });
    await recordPriceUse(ctx, job, line);
    return line;
  },
});

export const editJobLine = defineUpdateCommand({
  table: TABLE,
  capability: "edit",
  input: ENTITIES.jobLines.inputSchema.partial(),
  run: async (ctx, line, changes) => {
    const job = await loadOpenJob(ctx, line.jobId);
    const edited = await saveLine(ctx, job, mergeFields(ctx, line, changes));
    if (await removeAddedPrice(ctx, job, line)) await recordPriceUse(ctx, job, edited);
    return edited;
  },
});

export const deleteJobLine = defineUpdateCommand({
  table: TABLE,
  capability: "delete",
  run: async (ctx, line) => {
    const job = await loadOpenJob(ctx, line.jobId);
    await checkDiscounts(ctx, job, line.id, []);
    await removeAddedPrice(ctx, job, line);
    await purge(ctx, TABLE, [line]);
    await saveJob(ctx, job);
  },
});
