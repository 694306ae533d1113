import { getQuoteState, QUOTE_LINK_KIND } from "@tendbook/domain/features/quotes/quoteState.js";
import { useRecords } from "../../context/RecordsContext";
import { useToday } from "../../hooks/useToday";
import { selectPendingLink } from "../../selectors/links";

const selectQuoteProgress = (view, quote, job, today) => {
  const state = getQuoteState(quote, job, today);
  if (state !== "waiting") return { state };
  const link = selectPendingLink(view, { jobId: job.id, kind: QUOTE_LINK_KIND });
  if (link?.status !== "open") return { state: "unsent" };
  const hasFailed = view.get("mails", link.mailId)?.status === "failed";
  return { state: hasFailed ? "undelivered" : state, link };
};

/**
 * Returns the quote's open `link`, if it has one, and its `state`: that of `getQuoteState`, or
 * "unsent" or "undelivered" while the customer does not have it.
 */
export const useQuoteProgress = (quote, job) =>
  useRecords(selectQuoteProgress, quote, job, useToday());
