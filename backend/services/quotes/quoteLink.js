import { invalid } from "@tendbook/domain/errors/refusal.js";
import { saveAnswer } from "@tendbook/domain/features/quotes/commands/saveAnswer.js";
import { declineReason } from "@tendbook/domain/features/quotes/inputRules.js";
import {
  getQuoteLinkObstacle,
  getQuoteState,
  QUOTE_LINK_KIND,
} from "@tendbook/domain/features/quotes/quoteState.js";
import { text } from "@tendbook/domain/schema/fieldRules.js";
import { z } from "zod";
import { renderQuoteMail } from "../../views/quoteMail.js";
import { renderQuotePage, renderQuoteResult } from "../../views/quotePage.js";
import { defineLink } from "../links/defineLink.js";
import { createLinkComposer } from "../links/linkMails.js";
import { printPdf } from "../media/printPdf.js";
import { loadQuoteToShow, typesetQuote } from "./quotePdf.js";

const loadQuote = async ({ db, link, today }) => {
  const quote = await loadQuoteToShow(db, await db.get("quotes", link.params.quoteId));
  const job = await db.get("jobs", link.jobId);
  const { firm, customer } = quote.content;
  return { quote, state: getQuoteState(quote, job, today), firm, email: customer.email };
};

const answerQuote = (ctx, { quote }, { file: signatureKey, ...answer }) => {
  const isApproval = answer.status === "approved";
  if (isApproval && !signatureKey) throw invalid("file_missing");
  saveAnswer(ctx, quote, { ...answer, ...(isApproval && { signatureKey }), answerMethod: "link" });
};

export const quoteLink = defineLink({
  kind: QUOTE_LINK_KIND,
  path: "/public/quote/:token",
  load: loadQuote,
  getObstacle: ({ state }) => getQuoteLinkObstacle(state),
  toJson: ({ quote: { number, status, validUntil, content } }) => ({
    number,
    status,
    validUntil,
    total: content.totals.total,
  }),
  renderPage: renderQuotePage,
  input: z.discriminatedUnion("status", [
    z.object({ status: z.literal("approved"), signerName: text(80) }),
    z.object({ status: z.literal("declined"), declineReason }),
  ]),
  uploads: { file: { type: "signature" } },
  isSingleUse: true,
  submit: answerQuote,
  renderResult: renderQuoteResult,
});

const buildQuoteMail = async (dependencies, { quote }, { url, language }) => {
  const { html, name } = await typesetQuote(dependencies, quote, language);
  const pdf = { name, bytes: await printPdf(dependencies, html) };
  return renderQuoteMail(quote, { pdf, url, language });
};

export const quoteComposer = createLinkComposer(quoteLink, buildQuoteMail);
