import { z } from "zod";
import { businessAudience } from "../../../access/audiences.js";
import { amount, currency, email, id, optional, text } from "../../../schema/fieldRules.js";
import { notesRule, OPTIONAL_FILE } from "../../../schema/fieldTypes.js";
import { DEFAULT_CURRENCY } from "../../../utils/money.js";
import { LINE_KINDS, MAX_TERMS_LENGTH, taxRate } from "../inputRules.js";
import { warrantyMonths } from "../jobWarranties.js";
import { defineFirmEntity } from "./defineFirmEntity.js";

const phone = optional(text(40));

export const businesses = defineFirmEntity({
  fields: {
    name: { rule: text(80), input: true },
    currency: { rule: currency, input: true, default: DEFAULT_CURRENCY },
    taxRate: { rule: taxRate, input: true, default: "0" },
    workWarrantyMonths: { rule: warrantyMonths, input: true },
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

export const customers = defineFirmEntity({
  restore: { isReinstated: () => true },
  parents: { businessId: "businesses" },
  fields: {
    businessId: { rule: id },
    name: { rule: text(80), input: true },
    email: { rule: optional(email), input: true },
    phone: { rule: phone, input: true },
    notes: { rule: notesRule, input: true },
  },
  getExportPath: ({ name }) => [name],
});

export const linePrices = defineFirmEntity({
  parents: { businessId: "businesses" },
  fields: {
    businessId: { rule: id },
    kind: { rule: z.enum(LINE_KINDS) },
    description: { rule: text(200) },
    unitPrice: { rule: amount },
    currency: { rule: currency },
    uses: { rule: z.int32() },
  },
});
