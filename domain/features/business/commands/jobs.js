import { z } from "zod";
import { loadPermitted } from "../../../access/permissions.js";
import { defineCreateCommand, defineUpdateCommand } from "../../../commands/define.js";
import { mergeFields, purge, withoutPhoto, withPhoto } from "../../../commands/rows.js";
import { notFound, refused } from "../../../errors/refusal.js";
import { id, ids, optional, recentInstant, text } from "../../../schema/fieldRules.js";
import { MAX_PHOTOS } from "../../../schema/fieldTypes.js";
import { ENTITIES } from "../../../schema/registry.js";
import { declineRequests } from "../../serviceRequests/commands/followJob.js";
import { notifyJobDeletion } from "../../visits/commands/notifyVisitChanges.js";
import { MAX_NOTE_LENGTH, MAX_NOTES } from "../inputRules.js";
import { PRICING_FIELDS } from "../invoice.js";
import { isPhotoFrozen } from "../jobStatus.js";
import { withCheckedDetails } from "./jobDetails.js";
import { mergeList } from "./mergeList.js";
import { appendNotes } from "./noteWriting.js";
import { saveJob } from "./saveJob.js";

const jobInput = ENTITIES.jobs.inputSchema.extend({
  notes: optional(text(MAX_NOTES * MAX_NOTE_LENGTH)),
  photoKeys: ids(MAX_PHOTOS).optional(),
});

export const addJob = defineCreateCommand({
  table: "jobs",
  capability: "edit",
  input: jobInput.extend({ businessId: optional(id), customerId: id }),
  run: async (ctx, { notes, itemIds = [], photoKeys = [], ...input }) => {
    const { scope, businessId } = await loadPermitted(ctx, "customers", input.customerId);
    if (input.businessId && input.businessId !== businessId) throw notFound();
    const firm = await ctx.db.get("businesses", businessId);
    const { taxRate = firm.taxRate, currency = firm.currency } = input;
    const given = { ...input, scope, businessId, itemIds, photoKeys, taxRate, currency };
    const row = await withCheckedDetails(ctx, { ...given, status: "requested" });
    await appendNotes(ctx, row, notes);
    return saveJob(ctx, row);
  },
});

/** Notes and photos only ever add to a job's own, and a closed job still takes them. */
const applyEdit = async (ctx, row, { notes, photoKeys = [], itemIds, ...changes }) => {
  const merged = mergeList(ctx, mergeFields(ctx, row, changes), "itemIds", itemIds);
  const edited = photoKeys.reduce(withPhoto, merged);
  const differs = (field) => JSON.stringify(edited[field]) !== JSON.stringify(row[field]);
  const checked = ["itemIds", ...Object.keys(changes)].some(differs)
    ? await withCheckedDetails(ctx, edited, row)
    : edited;
  await appendNotes(ctx, row, notes);
  // A rate or currency that was chosen for this job is not undone by a late signature.
  return saveJob(ctx, PRICING_FIELDS.some(differs) ? { ...checked, formerPricings: [] } : checked);
};

export const editJob = defineUpdateCommand({
  table: "jobs",
  capability: "edit",
  input: jobInput,
  run: applyEdit,
});

export const scheduleJob = defineUpdateCommand({
  table: "jobs",
  capability: "edit",
  input: ENTITIES.jobs.inputSchema
    .pick({ technicianId: true, durationMinutes: true, confirmsVisits: true })
    .extend({ scheduledAt: recentInstant }),
  run: applyEdit,
});

export const deleteJob = defineUpdateCommand({
  table: "jobs",
  capability: "administer",
  run: async (ctx, row) => {
    if (row.startedAt) throw refused("job_has_work");
    const payments = await ctx.db.find("payments", { jobId: row.id });
    if (payments.length) throw refused("job_has_payments");
    await notifyJobDeletion(ctx, row);
    if (row.request) await declineRequests(ctx, { jobId: row.id });
    return purge(ctx, "jobs", [row]);
  },
});

const photo = z.object({ mediaKey: id });

export const addJobPhoto = defineUpdateCommand({
  table: "jobs",
  capability: "edit",
  input: photo,
  run: (ctx, row, { mediaKey }) => saveJob(ctx, withPhoto(row, mediaKey)),
});

export const removeJobPhoto = defineUpdateCommand({
  table: "jobs",
  capability: "edit",
  input: photo,
  run: (ctx, row, { mediaKey }) => {
    if (isPhotoFrozen(row, mediaKey)) throw refused("job_invoiced");
    return saveJob(ctx, withoutPhoto(row, mediaKey));
  },
});
