import { BOOKED_STATUSES, listVisits } from "../../visits/visits.js";
import { OPEN_REQUEST_STATUSES } from "../status.js";
import { saveAnswer } from "./saveRequest.js";

const TABLE = "serviceRequests";

/** Signed work was done, even if its invoice is voided or its job is cancelled afterwards. */
const getRequestStatus = ({ status, completedDate }) => {
  if (completedDate) return "done";
  if (status === "cancelled") return "declined";
  return BOOKED_STATUSES.includes(status) ? "booked" : "sent";
};

const getNextVisitTime = (job, now) => {
  const times = listVisits(job).map(({ scheduledAt }) => scheduledAt);
  return times.find((time) => time >= now) ?? times.at(-1) ?? null;
};

/** Returns the request that a job answers, unless its sender has withdrawn or deleted it. */
export const findJobRequest = async (db, jobId) => {
  const [request] = await db.find(TABLE, { jobId });
  return request && request.status !== "withdrawn" ? request : null;
};

/** Call after `job` is saved. Its request takes its state and the time of its next visit. */
export const followJob = async (ctx, job) => {
  const request = ctx.onServer && job.request && (await findJobRequest(ctx.db, job.id));
  if (!request) return;
  const status = getRequestStatus(job);
  const scheduledAt = status === "booked" ? getNextVisitTime(job, ctx.receivedAt) : null;
  const changes = { status, scheduledAt, startedAt: job.startedAt };
  const isChanged = Object.keys(changes).some((field) => changes[field] !== request[field]);
  if (isChanged) await saveAnswer(ctx, request, changes);
};

/** Declines the open requests that `where` finds, as their job or their firm is being deleted. */
export const declineRequests = async (ctx, where, changes) => {
  for (const request of await ctx.db.find(TABLE, { ...where, status: OPEN_REQUEST_STATUSES })) {
    await saveAnswer(ctx, request, { ...changes, status: "declined", scheduledAt: null });
  }
};
