import { refused } from "../../../errors/refusal.js";
import { getObstacleToQuoting } from "../quoteState.js";

/** Refuses a job that is cancelled or started. What was done offline before its start is kept. */
export const checkQuotable = (ctx, job) => {
  const obstacle = getObstacleToQuoting(job);
  const predatesStart = obstacle === "job_started" && ctx.now < job.startedAt;
  if (obstacle && !predatesStart) throw refused(obstacle);
};
