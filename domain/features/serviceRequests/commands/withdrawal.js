import { getObstacleToWithdrawal, OPEN_REQUEST_STATUSES } from "../status.js";
import { cancelRequestedJob } from "./firmJob.js";
import { endRequestLink } from "./requestLink.js";
import { saveRequest } from "./saveRequest.js";

/** Withdraws `request`, and tells its recipient. */
export const saveWithdrawal = async (ctx, request) => {
  if (request.email) await endRequestLink(ctx, request);
  // Saved first, so that the cancelled job is not taken for the firm's answer.
  const withdrawn = await saveRequest(ctx, { ...request, status: "withdrawn", scheduledAt: null });
  if (ctx.onServer) await cancelRequestedJob(ctx, request);
  return withdrawn;
};

/** Withdraws the requests that `where` finds, as their item or home goes, unless work has begun. */
export const withdrawRequests = async (ctx, where) => {
  const requests = await ctx.db.find("serviceRequests", {
    ...where,
    status: OPEN_REQUEST_STATUSES,
  });
  for (const request of requests) {
    if (!getObstacleToWithdrawal(request)) await saveWithdrawal(ctx, request);
  }
};
