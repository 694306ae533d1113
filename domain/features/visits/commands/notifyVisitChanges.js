import { derivedId } from "../../../utils/ids.js";
import { unique } from "../../../utils/lists.js";
import { queueMail } from "../../mail/queueMail.js";
import { CONFIRMATION_KIND, findConfirmedTimes, listVisitTimes } from "../confirmations.js";
import { isAssignedTo, listVisits } from "../visits.js";

const listTimesOf = (job, userId) =>
  listVisits(job)
    .filter(({ technicianId }) => technicianId === userId)
    .map(({ scheduledAt }) => scheduledAt);

/** Returns the event that tells `userId` of the change from `before` to `job`, or null. */
const getTechnicianEvent = (before, job, userId) => {
  if (!before || !isAssignedTo(before, userId)) return "jobAssigned";
  const formerTimes = listTimesOf(before, userId);
  const hasNewTime = listTimesOf(job, userId).some((time) => !formerTimes.includes(time));
  return formerTimes.length && hasNewTime ? "visitChanged" : null;
};

const notifyTechnicians = (ctx, before, job) => {
  for (const userId of unique([job, ...job.furtherVisits].map((visit) => visit.technicianId))) {
    if (!userId || userId === ctx.viewer?.user.id) continue;
    const event = getTechnicianEvent(before, job, userId);
    if (event) ctx.emit(event, { jobId: job.id, userId, occurredAt: ctx.receivedAt });
  }
};

const queueConfirmation = async (ctx, before, job) => {
  if (!job.confirmsVisits || job.completedDate) return;
  const times = listVisitTimes(job);
  const formerTimes = before?.confirmsVisits ? listVisitTimes(before) : [];
  if (times.join() === formerTimes.join()) return;
  const { email } = await ctx.db.get("customers", job.customerId);
  if (!email) return;
  const { id: jobId, scope } = job;
  await queueMail(ctx, { kind: CONFIRMATION_KIND, scope, jobId, to: email, params: { times } });
};

/** Tells the technicians and the customer how the visits of `job` differ from those of `before`. */
export const notifyVisitChanges = async (ctx, before, job) => {
  notifyTechnicians(ctx, before, job);
  await queueConfirmation(ctx, before, job);
};

/** Cancels the confirmed visits of a job that is being deleted, by a mail that outlasts the job. */
export const notifyJobDeletion = async (ctx, { id, scope, customerId, propertyId }) => {
  // Only the server has the `params` of mails.
  if (!ctx.onServer) return;
  const { email } = await ctx.db.get("customers", customerId);
  const confirmedTimes = await findConfirmedTimes(ctx.db, { jobId: id, to: email });
  if (!confirmedTimes.length) return;
  await queueMail(ctx, {
    id: derivedId("job deletion", id),
    kind: "visitCancellation",
    scope,
    to: email,
    params: { times: [], confirmedTimes, customerId, propertyId },
  });
};
