import { z } from "zod";
import { businessAudience } from "../../../access/audiences.js";
import { defineEntity } from "../../../schema/defineEntity.js";
import { NO_COPIES, NO_READERS } from "../../../schema/destinations.js";
import { amount, currency, email, id, optional, text } from "../../../schema/fieldRules.js";
import { notesRule, OPTIONAL_FILE } from "../../../schema/fieldTypes.js";
import { DEFAULT_CURRENCY } from "../../../utils/money.js";
import { LINE_KINDS, MAX_TERMS_LENGTH, taxRate } from "../inputRules.js";

const phone = optional(text(40));

export const businesses = defineEntity({
  readers: NO_READERS,
  copies: NO_COPIES,
  exported: true,
  fields: {
    name: { rule: text(80), input: true },
    currency: { rule: currency, input: true, default: DEFAULT_CURRENCY },
    taxRate: { rule: taxRate, input: true, default: "0" },
    logoKey: { ...OPTIONAL_FILE, input: true },
    address: { rule: optional(text(200)), input: true },
    phone: { rule: phone, input: true },
    email: { rule: optional(email), input: true },
    licenseNumber: { rule: optional(text(60)), input: true },
    taxNumber: { rule: optional(text(60)), input: true },
    invoiceTerms: { rule: optional(text(MAX_TERMS_LENGTH)), input: true },
  },
  serverFields: ["lastInvoice"],
  listOwnAudiences: (business) => [businessAudience(business.id)],
  getExportPath: ({ name }) => [name],
});

export const customers = defineEntity({
  parents: { businessId: "businesses" },
  readers: NO_READERS,
  copies: NO_COPIES,
  exported: true,
  fields: {
    businessId: { rule: id },
    name: { rule: text(80), input: true },
    email: { rule: optional(email), input: true },
    phone: { rule: phone, input: true },
    notes: { rule: notesRule, input: true },
  },
  getExportPath: ({ name }) => [name],
});

export const linePrices = defineEntity({
  parents: { businessId: "businesses" },
  readers: NO_READERS,
  copies: NO_COPIES,
  exported: true,
  fields: {
    businessId: { rule: id },
    kind: { rule: z.enum(LINE_KINDS) },
    description: { rule: text(200) },
    unitPrice: { rule: amount },
    currency: { rule: currency },
    uses: { rule: z.int() },
  },
});
