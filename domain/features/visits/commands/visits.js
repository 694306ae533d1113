import { z } from "zod";
import { defineUpdateCommand } from "../../../commands/define.js";
import { mergeFields, overwrite } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { id, recentInstant } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { newId } from "../../../utils/ids.js";
import { withCheckedDetails } from "../../business/commands/jobDetails.js";
import { saveJob } from "../../business/commands/saveJob.js";
import { DEFAULT_DURATION_MINUTES, getFirstVisitId, listVisits, MAX_VISITS } from "../visits.js";
import { setFirstVisit } from "./firstVisit.js";
import { checkTechnician } from "./technicians.js";

// Visits change one at a time, so that two devices that each book one keep both.

const visitInput = ENTITIES.jobs.inputSchema
  .pick({ durationMinutes: true, technicianId: true, confirmsVisits: true })
  .extend({ scheduledAt: recentInstant });

/** `change(ctx, job, input)` returns the job with its visits changed. */
const defineVisitCommand = (input, change) =>
  defineUpdateCommand({
    table: "jobs",
    capability: "edit",
    input,
    run: async (ctx, row, { id: jobId, confirmsVisits, ...values }) => {
      const job = mergeFields(ctx, { furtherVisits: [], ...row }, { confirmsVisits });
      return saveJob(ctx, await withCheckedDetails(ctx, await change(ctx, job, values), row));
    },
  });

const findVisit = (job, visitId) => listVisits(job).find((visit) => visit.id === visitId);

/** Sent twice with one `visitId`, it adds one visit. The technician is the job's unless given. */
export const addVisit = defineVisitCommand(
  visitInput.extend({ visitId: id.default(newId) }),
  async (ctx, job, { visitId, scheduledAt, durationMinutes, technicianId = job.technicianId }) => {
    if (findVisit(job, visitId)) return job;
    if (job.status === "completed") throw refused("job_completed");
    if (listVisits(job).length >= MAX_VISITS) throw refused(`too_many_visits:${MAX_VISITS}`);
    const isJobTechnician = technicianId === job.technicianId;
    const visit = {
      id: visitId,
      scheduledAt,
      durationMinutes: durationMinutes ?? DEFAULT_DURATION_MINUTES,
      technicianId: isJobTechnician
        ? technicianId
        : await checkTechnician(ctx, job.scope, technicianId),
    };
    if (!job.scheduledAt) return setFirstVisit(ctx, job, visit);
    return { ...job, furtherVisits: [...job.furtherVisits, visit] };
  },
);

const editFurtherVisit = async (ctx, job, visit, changes) => {
  const key = `visits/${visit.id}`;
  const { editedAt, ...edited } = mergeFields(
    ctx,
    { ...visit, editedAt: job.editedAt[key] },
    changes,
  );
  if (edited.technicianId !== visit.technicianId) {
    edited.technicianId = await checkTechnician(ctx, job.scope, edited.technicianId);
  }
  return {
    ...job,
    furtherVisits: job.furtherVisits.map((other) => (other.id === visit.id ? edited : other)),
    editedAt: { ...job.editedAt, [key]: editedAt },
  };
};

export const editVisit = defineVisitCommand(
  visitInput.partial().extend({ visitId: id }),
  (ctx, job, { visitId, ...changes }) => {
    const visit = findVisit(job, visitId);
    if (!visit) throw refused("visit_removed");
    if (visitId === getFirstVisitId(job)) return mergeFields(ctx, job, changes);
    return editFurtherVisit(ctx, job, visit, changes);
  },
);

export const removeVisit = defineVisitCommand(
  z.object({ visitId: id, confirmsVisits: visitInput.shape.confirmsVisits }),
  (ctx, job, { visitId }) =>
    visitId === getFirstVisitId(job)
      ? overwrite(ctx, job, { scheduledAt: null })
      : { ...job, furtherVisits: job.furtherVisits.filter((visit) => visit.id !== visitId) },
);
