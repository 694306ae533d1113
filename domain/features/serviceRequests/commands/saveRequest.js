import { followRequest } from "../../rentals/commands/followVisitors.js";

/** Every change of a request's status or time is saved through this. */
export const saveRequest = async (ctx, request) => {
  await followRequest(ctx, request);
  return ctx.db.put("serviceRequests", request);
};

/** Saves a change that the recipient made, and tells the home's owners if it is news. */
export const saveAnswer = (ctx, request, changes) => {
  const answered = { ...request, ...changes };
  if (answered.status !== request.status || answered.scheduledAt !== request.scheduledAt) {
    ctx.emit("requestAnswered", { requestId: request.id });
  }
  return saveRequest(ctx, answered);
};
