import { z } from "zod";
import { amount, currency, date, id, optional, text } from "../../schema/fieldRules.js";
import { defineFirmEntity } from "../business/entities/defineFirmEntity.js";
import { INVOICE_REFERENCE, JOB_CHILD } from "../business/entities/jobs.js";
import { LINE_KINDS } from "../business/inputRules.js";
import { paymentAmount } from "./inputRules.js";

/** A firm's price list. An entry's id derives from its kind and description. */
export const linePrices = defineFirmEntity({
  parents: { businessId: "businesses" },
  fields: {
    businessId: { rule: id },
    kind: { rule: z.enum(LINE_KINDS), input: true },
    description: { rule: text(200), input: true },
    unitPrice: { rule: amount, input: true },
    taxable: { rule: z.boolean(), input: true, default: true },
    currency: { rule: currency },
    uses: { rule: z.int32() },
    // The job line that added the entry, until anything else uses or edits it.
    sourceLineId: { rule: optional(id), mapIds: (lineId, mapId) => mapId("jobLines", lineId) },
  },
});

/**
 * Money received for a job. It belongs to the job, not to an invoice, so that a deposit, a payment
 * taken before the invoice has a number, and one for a voided invoice all count for the valid one.
 */
export const payments = defineFirmEntity({
  ...JOB_CHILD,
  fields: {
    jobId: { rule: id },
    date: { rule: date, input: true },
    amount: { rule: paymentAmount, input: true },
    // The job's invoice when the payment was recorded. A deposit has none.
    invoiceId: INVOICE_REFERENCE,
  },
});
