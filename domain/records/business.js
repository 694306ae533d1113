import Big from "big.js";
import { z } from "zod";
import {
  amount,
  currency,
  decimal,
  email,
  id,
  ids,
  instant,
  optional,
  text,
} from "../schema/fieldRules.js";
import { notes } from "./household.js";

// What a person may set on each of a firm's records.

export const LINE_KINDS = ["part", "labour"];
export const MAX_LINES = 200;
export const MAX_NOTES = 100;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_JOB_ITEMS = 50;

const phone = optional(text(40));
const taxRate = decimal({ places: 6, max: 1 });

/** A tax rate as people type it, in per cent. It is under a thousand, so a comma is its point. */
export const taxPercent = z
  .string()
  .transform((typed) => typed.replace(/[%٪]/, "").replace(/[,،]/, ".").trim() || "0")
  .pipe(decimal({ places: 4, max: 100 }))
  .transform((percent) => new Big(percent).div(100).toFixed());

export const business = z.object({
  name: text(80),
  currency: currency.optional(),
  taxRate: taxRate.optional(),
  logoKey: optional(id),
  address: optional(text(200)),
  phone,
  email: optional(email),
  licenseNumber: optional(text(60)),
  taxNumber: optional(text(60)),
  invoiceTerms: optional(text(1000)),
});

export const customer = z.object({ name: text(80), email: optional(email), phone, notes });

export const job = z.object({
  propertyId: optional(id),
  itemIds: ids(MAX_JOB_ITEMS).optional(),
  problem: optional(text(2000)),
  scheduledAt: optional(instant),
  technicianId: optional(id),
  taxRate: taxRate.optional(),
  currency: currency.optional(),
});

const charge = z.object({
  kind: z.enum(LINE_KINDS),
  description: text(200),
  quantity: decimal({ places: 4, max: 1_000_000 }).refine((value) => value !== "0", "above_zero"),
  unitPrice: amount,
});

export const jobLine = charge.extend({ itemId: optional(id) });

export const jobNote = z.object({ text: text(MAX_NOTE_LENGTH), internal: z.boolean().optional() });

export const jobWork = z.object({ summary: optional(text(500)), taskIds: ids(50).optional() });

/** What a signature agrees to. */
export const jobTerms = z.object({ lines: z.array(charge).max(MAX_LINES), taxRate, currency });
