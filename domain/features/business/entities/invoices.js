import { date, id, instant, optional, text } from "../../../schema/fieldRules.js";
import { defineFirmEntity } from "./defineFirmEntity.js";
import { computedAmount, INVOICE_CONTENT } from "./invoiceContent.js";
import { JOB_CHILD } from "./jobs.js";

export const invoices = defineFirmEntity({
  restore: { isReinstated: () => false },
  ...JOB_CHILD,
  parents: { businessId: "businesses", customerId: "customers", jobId: "jobs" },
  fields: {
    businessId: { rule: id },
    customerId: { rule: id },
    jobId: { rule: id },
    number: { rule: text(20) },
    issueDate: { rule: date },
    // An invoice from before payments were recorded has no `dueDate`, nor `paidAmount` until one is.
    dueDate: { rule: optional(date) },
    // The sum of the job's payments while the invoice is valid, and the day that they covered it.
    paidAmount: { rule: optional(computedAmount) },
    paidDate: { rule: optional(date) },
    mailedAt: { rule: optional(instant) },
    voidedAt: { rule: optional(instant) },
    // The mail that tells the customer of the void.
    voidNoticeId: { rule: optional(id), copies: [] },
    content: INVOICE_CONTENT,
  },
  getExportPath: ({ number }) => [number],
});
