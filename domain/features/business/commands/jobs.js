import { z } from "zod";
import { loadAdministered, loadManaged } from "../../../access/permissions.js";
import { changing, creating, noInput } from "../../../commands/define.js";
import { merged, purge, withoutPhoto, withPhoto } from "../../../commands/rows.js";
import { notFound, refused } from "../../../errors/refusal.js";
import { job, MAX_NOTE_LENGTH, MAX_NOTES } from "../../../records/business.js";
import { MAX_PHOTOS } from "../../../records/household.js";
import { id, ids, instant, optional, text } from "../../../schema/fieldRules.js";
import { afterStep } from "../jobStatus.js";
import { withCheckedDetails } from "./jobDetails.js";
import { appendNotes } from "./noteWriting.js";
import { saveJob } from "./saveJob.js";

const jobInput = job.extend({
  notes: optional(text(MAX_NOTES * MAX_NOTE_LENGTH)),
  photoKeys: ids(MAX_PHOTOS).optional(),
});

export const addJob = creating(
  "jobs",
  jobInput.extend({ businessId: optional(id), customerId: id }),
  async (ctx, { notes, itemIds = [], photoKeys = [], ...input }) => {
    const { scope, businessId } = await loadManaged(ctx, "customers", input.customerId);
    if (input.businessId && input.businessId !== businessId) throw notFound();
    const firm = await ctx.db.get("businesses", businessId);
    const { taxRate = firm.taxRate, currency = firm.currency } = input;
    const given = { ...input, scope, businessId, itemIds, photoKeys, taxRate, currency };
    const row = await withCheckedDetails(ctx, { ...given, status: "requested" });
    await appendNotes(ctx, row, notes);
    return saveJob(ctx, row);
  },
);

/** Notes and photos only ever add to a job's own, and a closed job still takes them. */
const applyEdit = async (ctx, row, { notes, photoKeys = [], ...changes }) => {
  const edited = photoKeys.reduce(withPhoto, merged(ctx, row, changes));
  const differs = (field) => JSON.stringify(edited[field]) !== JSON.stringify(row[field]);
  const checked = Object.keys(changes).some(differs)
    ? await withCheckedDetails(ctx, edited, row)
    : edited;
  await appendNotes(ctx, row, notes);
  return saveJob(ctx, checked);
};

export const editJob = changing("jobs", jobInput, applyEdit);

export const scheduleJob = changing(
  "jobs",
  job.pick({ technicianId: true }).extend({ scheduledAt: instant }),
  applyEdit,
);

export const deleteJob = changing(
  "jobs",
  noInput,
  (ctx, row) => {
    if (row.startedAt) throw refused("job_has_work");
    return purge(ctx, "jobs", [row]);
  },
  loadAdministered,
);

const photo = z.object({ mediaKey: id });

export const addJobPhoto = changing("jobs", photo, (ctx, row, { mediaKey }) =>
  saveJob(ctx, withPhoto(row, mediaKey)),
);

export const removeJobPhoto = changing("jobs", photo, (ctx, row, { mediaKey }) =>
  saveJob(ctx, withoutPhoto(afterStep("change", row), mediaKey)),
);
