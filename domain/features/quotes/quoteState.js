import { sortedBy } from "../../utils/lists.js";

export const QUOTE_LINK_KIND = "quote";

export const sortQuotes = (quotes) => sortedBy(quotes, ({ revision }) => revision);

export const isAnswered = ({ status }) => status === "approved" || status === "declined";

/** Returns the error code of why `job` cannot be quoted, or null. */
export const getObstacleToQuoting = ({ status, startedAt }) => {
  if (status === "cancelled") return "job_cancelled";
  return startedAt ? "job_started" : null;
};

/**
 * Returns the status of `quote` or, for an open one, "waiting" or what has overtaken it: the job
 * was "cancelled" or "started", or the quote is "outdated" by other charges, or "expired".
 */
export const getQuoteState = (quote, job, today) => {
  if (quote.status !== "open") return quote.status;
  if (job.status === "cancelled") return "cancelled";
  if (job.startedAt) return "started";
  if (quote.contentDigest !== job.contentDigest) return "outdated";
  return quote.validUntil < today ? "expired" : "waiting";
};

const OBSTACLES_BY_STATE = {
  approved: "quote_answered",
  declined: "quote_answered",
  withdrawn: "quote_withdrawn",
  cancelled: "job_cancelled",
  started: "job_started",
  outdated: "quote_outdated",
  expired: "quote_expired",
};

/** Returns the error code of why a quote in `state` cannot be sent or answered by link, or null. */
export const getQuoteLinkObstacle = (state) => OBSTACLES_BY_STATE[state] ?? null;
