import { z } from "zod";
import { businessAudience } from "../../../access/audiences.js";
import {
  currency,
  email,
  id,
  optional,
  text,
  timeZone,
  wholeNumber,
} from "../../../schema/fieldRules.js";
import { notesRule, OPTIONAL_FILE } from "../../../schema/fieldTypes.js";
import { DEFAULT_CURRENCY } from "../../../utils/money.js";
import {
  country,
  DEFAULT_PAYMENT_DAYS,
  invoiceSequence,
  namedTaxes,
} from "../../billing/inputRules.js";
import { MAX_TERMS_LENGTH, taxRate } from "../inputRules.js";
import { warrantyMonths } from "../jobWarranties.js";
import { defineFirmEntity } from "./defineFirmEntity.js";

const phone = optional(text(40));

export const businesses = defineFirmEntity({
  // An older export has no time zone.
  restore: { override: ({ timeZone }, { user }) => ({ timeZone: timeZone ?? user.timeZone }) },
  fields: {
    name: { rule: text(80), input: true },
    currency: { rule: currency, input: true, default: DEFAULT_CURRENCY },
    taxRate: { rule: taxRate, input: true, default: "0" },
    workWarrantyMonths: { rule: warrantyMonths, input: true },
    taxes: { rule: namedTaxes, input: true },
    // Whether the app starts a new labour line out taxed.
    isLabourTaxed: { rule: z.boolean(), input: true, default: true },
    country: { rule: optional(country), input: true },
    paymentDays: { rule: wholeNumber(0, 365), input: true, default: DEFAULT_PAYMENT_DAYS },
    // Set to continue the numbers of another system. The invoice that takes it clears it.
    nextInvoiceNumber: { rule: optional(invoiceSequence), input: true },
    logoKey: { ...OPTIONAL_FILE, input: true },
    address: { rule: optional(text(200)), input: true },
    phone: { rule: phone, input: true },
    email: { rule: optional(email), input: true },
    // Mails and reports give the times and dates of visits in it.
    timeZone: { rule: optional(timeZone), input: true },
    acceptsRequests: { rule: z.boolean(), input: true, default: true },
    licenseNumber: { rule: optional(text(60)), input: true },
    taxNumber: { rule: optional(text(60)), input: true },
    invoiceTerms: { rule: optional(text(MAX_TERMS_LENGTH)), input: true },
  },
  serverFields: ["lastInvoice", "lastQuote"],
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
    billingAddress: { rule: optional(text(200)), input: true },
    notes: { rule: notesRule, input: true },
  },
  getExportPath: ({ name }) => [name],
});
