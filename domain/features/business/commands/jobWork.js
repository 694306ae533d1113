import { z } from "zod";
import { defineUpdateCommand } from "../../../commands/define.js";
import { insert, mergeFields, overwrite } from "../../../commands/rows.js";
import { id } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { deriveWorkId } from "../derivedIds.js";
import { afterStep } from "../jobStatus.js";
import { withCheckedDetails } from "./jobDetails.js";
import { mergeList } from "./mergeList.js";
import { saveJob } from "./saveJob.js";

const saveWork = async (ctx, job, { itemId, taskIds: tickedIds, ...changes }) => {
  const workId = deriveWorkId(job.id, itemId);
  const blank = { id: workId, scope: job.scope, jobId: job.id, itemId, summary: null, taskIds: [] };
  const existing = (await ctx.db.get("jobWork", workId)) ?? blank;
  const work = mergeList(ctx, mergeFields(ctx, existing, changes), "taskIds", tickedIds);
  const tasks = await ctx.db.find("tasks", { itemId });
  const taskIds = work.taskIds.filter((taskId) => tasks.some((task) => task.id === taskId));
  insert(ctx, "jobWork", { ...work, taskIds });
};

const includeItem = (ctx, job, itemId) =>
  job.itemIds.includes(itemId) ? job : overwrite(ctx, job, { itemIds: [...job.itemIds, itemId] });

/** Puts an item on a job, with what was done to it and which of its tasks that completes. */
export const recordWork = defineUpdateCommand({
  table: "jobs",
  capability: "edit",
  input: ENTITIES.jobWork.inputSchema.extend({ itemId: id }),
  run: async (ctx, row, input) => {
    const job = await withCheckedDetails(ctx, includeItem(ctx, row, input.itemId), row);
    if (job.itemIds.includes(input.itemId)) await saveWork(ctx, job, input);
    return saveJob(ctx, job);
  },
});

/** What was written about the item is kept, and shows again if the item is put back. */
export const removeJobItem = defineUpdateCommand({
  table: "jobs",
  capability: "edit",
  input: z.object({ itemId: id }),
  run: (ctx, job, { itemId }) => {
    const itemIds = job.itemIds.filter((other) => other !== itemId);
    return saveJob(ctx, overwrite(ctx, afterStep("change", job), { itemIds }));
  },
});
