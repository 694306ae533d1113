import { z } from "zod";
import { defineUpdateCommand, wasQueued } from "../../../commands/define.js";
import { refused } from "../../../errors/refusal.js";
import { id, optional, text } from "../../../schema/fieldRules.js";
import { declineReason } from "../inputRules.js";
import { checkQuotable } from "./checkQuotable.js";
import { saveAnswer } from "./saveAnswer.js";

// The firm may take an answer to an expired or outdated quote: it is to what that quote says.

const checkAnswerable = async (ctx, quote) => {
  if (quote.status === "withdrawn") throw refused("quote_withdrawn");
  checkQuotable(ctx, await ctx.db.get("jobs", quote.jobId));
};

/**
 * Records an approval, with or without a signature. A customer who declined may still approve, and
 * one who approved by phone may still sign.
 */
export const approveQuote = defineUpdateCommand({
  table: "quotes",
  capability: "edit",
  input: z.object({ signerName: optional(text(80)), signatureKey: optional(id) }),
  run: async (ctx, quote, { signerName, signatureKey }) => {
    if (quote.status === "approved" && (quote.signatureKey || !signatureKey)) return quote;
    const wasDeclinedLater = quote.status === "declined" && quote.answerDate > ctx.getToday();
    if (wasDeclinedLater && wasQueued(ctx)) throw refused("quote_answered");
    await checkAnswerable(ctx, quote);
    const answerMethod = signatureKey ? "device" : "staff";
    return saveAnswer(ctx, quote, { status: "approved", answerMethod, signerName, signatureKey });
  },
});

/** An approval is never overwritten. If the customer backs out, the job is cancelled instead. */
export const declineQuote = defineUpdateCommand({
  table: "quotes",
  capability: "edit",
  input: z.object({ declineReason }),
  run: async (ctx, quote, input) => {
    if (quote.status === "declined") return quote;
    if (quote.status === "approved") throw refused("quote_answered");
    await checkAnswerable(ctx, quote);
    return saveAnswer(ctx, quote, {
      status: "declined",
      answerMethod: "staff",
      declineReason: input.declineReason,
    });
  },
});
