import { z } from "zod";
import { amount, optional, text } from "../../schema/fieldRules.js";
import { taxRate } from "../business/inputRules.js";
import { parseInvoiceSequence } from "../business/invoice.js";

export const DEFAULT_PAYMENT_DAYS = 30;

const MAX_INVOICE_SEQUENCE = 899_999_999;

export const taxName = text(20);

/** The one or two taxes that a rate prints as. */
export const namedTaxes = optional(
  z
    .array(z.object({ name: taxName, rate: taxRate }))
    .min(1, "required")
    .max(2, "too_many:2"),
);

/** An ISO 3166 code. */
export const country = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, "invalid_country");

/** Takes 1042, "1042" or "INV-1042". */
export const invoiceSequence = z
  .union([z.string(), z.number()])
  .transform((typed) => parseInvoiceSequence(String(typed)))
  .refine((sequence) => sequence > 0 && sequence <= MAX_INVOICE_SEQUENCE, "invalid_invoice_number");

export const paymentAmount = amount.refine((value) => value !== "0.00", "above_zero");
