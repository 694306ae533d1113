/** Saves the customer's `answer`, which has at least a `status` and an `answerMethod`. */
export const saveAnswer = (ctx, quote, answer) => {
  const recorderId = answer.answerMethod === "link" ? null : ctx.viewer.user.id;
  ctx.emit("quoteAnswered", { quoteId: quote.id, recorderId });
  const { signerName = null, signatureKey = null, declineReason = null } = answer;
  return ctx.db.put("quotes", {
    ...quote,
    ...answer,
    signerName,
    signatureKey,
    declineReason,
    answerDate: ctx.getToday(),
  });
};
