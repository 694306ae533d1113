import { overwrite } from "../../../commands/rows.js";
import { sortedBy } from "../../../utils/lists.js";
import { isOnTeam } from "./technicians.js";

/** Returns `job` with `visit` in its own fields. */
export const setFirstVisit = (ctx, job, { id, ...fields }) => ({
  ...overwrite(ctx, job, fields),
  firstVisitId: id,
});

/** Returns `job` with its earliest further visit in the place of a first one that was cleared. */
export const fillFirstVisit = async (ctx, job) => {
  if (job.scheduledAt || !job.furtherVisits?.length) return job;
  const [visit, ...furtherVisits] = sortedBy(job.furtherVisits, ({ scheduledAt }) => scheduledAt);
  const isStaffed = await isOnTeam(ctx, job.scope, visit.technicianId);
  const technicianId = isStaffed ? visit.technicianId : null;
  return setFirstVisit(ctx, { ...job, furtherVisits }, { ...visit, technicianId });
};
