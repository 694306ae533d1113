import { derivedId } from "../../../utils/ids.js";
import { LANGUAGES } from "../../accounts/signIn.js";
import { queueMail } from "../../mail/queueMail.js";
import { reportIdOf } from "../reportSheet.js";

/** Saves `invoice`. Once it has been both mailed and voided, the customer is told, once. */
export const saveInvoiceWithNotice = async (ctx, invoice) => {
  const { number, scope, jobId, mailedAt, voidedAt, voidNoticeId } = invoice;
  const { email } = await ctx.db.get("customers", invoice.customerId);
  if (!mailedAt || !voidedAt || voidNoticeId || !email) return ctx.db.put("invoices", invoice);

  const report = await ctx.db.get("reports", reportIdOf(jobId));
  const notice = await queueMail(ctx, {
    id: derivedId("void notice", jobId, number),
    kind: "voidNotice",
    scope,
    jobId,
    to: email,
    // An invoice that went only with a payment reminder has no report.
    language: report?.language ?? ctx.viewer?.user.language ?? LANGUAGES[0],
    params: { number },
  });
  return ctx.db.put("invoices", { ...invoice, voidNoticeId: notice.id });
};
