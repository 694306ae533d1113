import { getQuoteState, sortQuotes } from "@tendbook/domain/features/quotes/quoteState.js";
import { groupBy, sortedBy } from "@tendbook/domain/utils/lists.js";

/** Those that the office must act on come before those that wait for the customer. */
const STATE_ORDER = ["approved", "declined", "outdated", "expired", "waiting"];

export const selectLastQuote = (view, jobId) => sortQuotes(view.find("quotes", { jobId })).at(-1);

/** The last quote of each job that has not started, until it is both approved and booked. */
export const selectPendingQuotes = (view, scope, today) => {
  const jobs = view.find("jobs", { status: ["requested", "scheduled"], scope });
  const quotesByJob = groupBy(
    view.find("quotes", { jobId: jobs.map(({ id }) => id) }),
    ({ jobId }) => jobId,
  );
  const entries = jobs
    .filter(({ id }) => quotesByJob.has(id))
    .map((job) => {
      const quote = sortQuotes(quotesByJob.get(job.id)).at(-1);
      return { job, quote, state: getQuoteState(quote, job, today) };
    })
    .filter(({ job, state }) => state !== "approved" || job.status === "requested");
  const getSortKey = ({ quote, state }) => STATE_ORDER.indexOf(state) + quote.createdAt;
  return sortedBy(entries, getSortKey).map(({ quote }) => quote);
};
