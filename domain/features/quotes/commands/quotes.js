import { z } from "zod";
import { loadPermitted } from "../../../access/permissions.js";
import { defineCreateCommand, defineUpdateCommand } from "../../../commands/define.js";
import { insert } from "../../../commands/rows.js";
import { invalidField, refused } from "../../../errors/refusal.js";
import { date, id, optional, text } from "../../../schema/fieldRules.js";
import { daysBetween, plusDays } from "../../../utils/dates.js";
import { MAX_AMOUNT } from "../../../utils/money.js";
import { sendJobLink } from "../../business/commands/sendJobLink.js";
import { jobTerms } from "../../business/entities/signatures.js";
import { describeCharges, digestOf } from "../../business/invoice.js";
import { defineLinkCommand } from "../../links/defineLinkCommand.js";
import { revokePublicLinks } from "../../links/publicLinks.js";
import { loadReportContent } from "../../reports/reportContent.js";
import { DEFAULT_VALID_DAYS, quoteNote } from "../inputRules.js";
import { formatQuoteNumber, parseQuoteSequence } from "../quoteNumbers.js";
import { getQuoteLinkObstacle, getQuoteState, isAnswered, QUOTE_LINK_KIND } from "../quoteState.js";
import { checkQuotable } from "./checkQuotable.js";

/** For this long after a quote has expired, its link still says so and whom to ask. */
const LINK_GRACE_DAYS = 30;

/** After a database restore the counter has skipped ahead, so a replay can keep its number. */
const allocateNumber = async ({ db }, businessId, originalNumber) => {
  const business = await db.get("businesses", businessId);
  const lastQuote = business.lastQuote ?? 0;
  const sequence = parseQuoteSequence(originalNumber);
  if (sequence > 0 && sequence <= lastQuote) {
    const [holder] = await db.find("quotes", { number: originalNumber, businessId });
    if (!holder) return originalNumber;
  }
  db.put("businesses", { ...business, lastQuote: lastQuote + 1 });
  return formatQuoteNumber(lastQuote + 1);
};

const buildContent = async (ctx, job, { terms, note = null }) => {
  const report = await loadReportContent(ctx.db, job, ctx.getToday());
  const { firm, customer, site, problem, equipment } = report;
  const quotedTerms = terms ?? report;
  const charges = describeCharges(quotedTerms, quotedTerms.lines);
  if (!charges.lines.length) throw refused("quote_empty");
  if (Number(charges.totals.total) > MAX_AMOUNT) throw refused("total_too_big");
  const equipmentNames = equipment.map(({ name }) => name);
  return { firm, customer, site, problem, equipmentNames, note, ...charges };
};

const closeQuote = async (ctx, quote) => {
  await revokePublicLinks(ctx, { jobId: quote.jobId, kind: QUOTE_LINK_KIND });
  return quote.status === "open" ? ctx.db.put("quotes", { ...quote, status: "withdrawn" }) : quote;
};

/**
 * Quotes a job's lines, and withdraws its open quote. `terms` are the charges that the user was
 * shown, by default the job's as they stand.
 */
export const issueQuote = defineCreateCommand({
  table: "quotes",
  capability: "edit",
  input: z.object({
    jobId: id,
    validUntil: optional(date),
    note: quoteNote,
    terms: jobTerms.optional(),
    originalNumber: text(20).optional(),
  }),
  run: async (ctx, input) => {
    const job = await loadPermitted(ctx, "jobs", input.jobId);
    checkQuotable(ctx, job);
    const issueDate = ctx.getToday();
    const validUntil = input.validUntil ?? plusDays(issueDate, DEFAULT_VALID_DAYS);
    if (validUntil < issueDate) throw invalidField("validUntil", "quote_ends_in_past");
    const content = await buildContent(ctx, job, input);

    const { id: jobId, scope, businessId } = job;
    const earlierQuotes = await ctx.db.find("quotes", { jobId });
    for (const quote of earlierQuotes) await closeQuote(ctx, quote);
    return insert(ctx, "quotes", {
      id: input.id,
      scope,
      businessId,
      jobId,
      number: ctx.onServer ? await allocateNumber(ctx, businessId, input.originalNumber) : null,
      revision: earlierQuotes.length + 1,
      issueDate,
      validUntil,
      createdBy: ctx.viewer.user.id,
      content,
      contentDigest: digestOf(content),
      status: "open",
    });
  },
  getReplayInput: (db, quote) => ({ originalNumber: quote.number }),
});

/** Replaces the quote's link, and mails it with the PDF if the customer has an address. */
export const sendQuote = defineLinkCommand({
  capability: "edit",
  input: z.object({ quoteId: id }),
  run: async (ctx, input) => {
    const quote = await loadPermitted(ctx, "quotes", input.quoteId);
    const job = await ctx.db.get("jobs", quote.jobId);
    const obstacle = getQuoteLinkObstacle(getQuoteState(quote, job, ctx.getToday()));
    if (obstacle) throw refused(obstacle);
    return sendJobLink(ctx, job, {
      id: input.id,
      kind: QUOTE_LINK_KIND,
      params: { quoteId: quote.id },
      expiresInDays: daysBetween(ctx.getToday(), quote.validUntil) + LINK_GRACE_DAYS,
    });
  },
});

export const withdrawQuote = defineUpdateCommand({
  table: "quotes",
  capability: "edit",
  run: (ctx, quote) => {
    if (isAnswered(quote)) throw refused("quote_answered");
    return quote.status === "open" ? closeQuote(ctx, quote) : quote;
  },
});
