import { z } from "zod";
import {
  amount,
  currency,
  date,
  id,
  ids,
  instant,
  optional,
  recentInstant,
  signedAmount,
  text,
} from "../../../schema/fieldRules.js";
import { composedText, copiedName, PHOTOS } from "../../../schema/fieldTypes.js";
import { namedTaxes } from "../../billing/inputRules.js";
import { SNAPSHOT_RULES } from "../../serviceRequests/snapshot.js";
import { VISIT_FIELDS } from "../../visits/visitFields.js";
import {
  LINE_KINDS,
  lineQuantity,
  MAX_JOB_ITEMS,
  MAX_NOTE_LENGTH,
  taxRate,
} from "../inputRules.js";
import { OPEN_STATUSES } from "../jobStatus.js";
import { warrantyMonths } from "../jobWarranties.js";
import { defineFirmEntity } from "./defineFirmEntity.js";

const digest = z.hash("sha256");

const createListMapper = (table) => (values, mapId) =>
  values.flatMap((value) => mapId(table, value) ?? []);

export const INVOICE_REFERENCE = {
  rule: optional(id),
  mapIds: (invoiceId, mapId) => mapId("invoices", invoiceId),
};

const hasConsistentStatus = ({ status, invoiceId, invoiceNumber, signedDigest, contentDigest }) =>
  status === "invoiced"
    ? Boolean(invoiceId && invoiceNumber) && signedDigest === contentDigest
    : !invoiceId && !invoiceNumber;

/** The options of every entity that belongs to a job. */
export const JOB_CHILD = {
  parents: { jobId: "jobs" },
  isArchived: async (db, { jobId }) => (await db.get("jobs", jobId))?.archived,
};

export const jobs = defineFirmEntity({
  // Only a job that was never started can have been deleted.
  restore: { isReinstated: ({ startedAt, invoiceId }) => !startedAt && !invoiceId },
  parents: { businessId: "businesses", customerId: "customers" },
  links: { propertyId: "properties", technicianId: "users" },
  fields: {
    businessId: { rule: id },
    customerId: { rule: id },
    propertyId: { rule: optional(id), input: true },
    itemIds: {
      rule: ids(MAX_JOB_ITEMS),
      input: true,
      default: [],
      mapIds: createListMapper("items"),
    },
    problem: { rule: optional(text(2000)), input: true },
    // What the customer sent, if they asked for this job from their own records.
    request: { rule: optional(z.object({ ...SNAPSHOT_RULES, withdrawnAt: optional(instant) })) },
    // Null stands for the firm's length, and 0 for no warranty.
    workWarrantyMonths: { rule: warrantyMonths, input: true },
    status: { rule: z.enum([...OPEN_STATUSES, "invoiced", "cancelled"]) },
    scheduledAt: { rule: optional(instant), input: optional(recentInstant) },
    technicianId: { rule: optional(id), input: true },
    ...VISIT_FIELDS,
    // Set once the job is started. It outlasts the technician's account.
    technicianName: { rule: optional(copiedName) },
    notes: { rule: z.literal("").or(composedText) },
    photoKeys: PHOTOS,
    // How many of `photoKeys`, from the first, the invoice was issued with.
    invoicedPhotoCount: { rule: optional(z.int32()) },
    taxRate: { rule: taxRate, input: taxRate.optional() },
    // The firm's names for `taxRate`.
    taxes: { rule: namedTaxes },
    currency: { rule: currency, input: currency.optional() },
    // What changes of the firm's rate or currency replaced. An offline device may still show one.
    formerPricings: {
      rule: z.array(z.object({ taxRate, taxes: namedTaxes, currency })),
      default: [],
    },
    total: { rule: amount },
    contentDigest: { rule: digest },
    // The file itself is held by one of the job's `jobSignatures`.
    signatureKey: { rule: optional(id), isExternalId: true },
    signerName: { rule: optional(text(80)) },
    signedAt: { rule: optional(instant) },
    signedDigest: { rule: optional(digest) },
    startedAt: { rule: optional(instant) },
    completedDate: { rule: optional(date) },
    invoiceId: INVOICE_REFERENCE,
    invoiceNumber: { rule: optional(text(20)) },
    closedAt: { rule: optional(instant) },
    // Its invoice is unpaid, which keeps it on devices.
    awaitsPayment: { rule: z.boolean(), default: false },
    archived: { rule: z.boolean() },
  },
  isValid: hasConsistentStatus,
  isArchived: (db, job) => job.archived,
  getExportPath: ({ completedDate, createdAt, problem }) => [
    `${completedDate ?? createdAt.slice(0, 10)} ${problem ?? "Job"}`,
  ],
});

export const jobLines = defineFirmEntity({
  ...JOB_CHILD,
  links: { itemId: "items" },
  fields: {
    jobId: { rule: id },
    itemId: { rule: optional(id), input: true },
    position: { rule: z.int32() },
    kind: { rule: z.enum(LINE_KINDS), input: true },
    description: { rule: text(200), input: true },
    quantity: { rule: lineQuantity, input: true },
    // A negative price makes the line a discount.
    unitPrice: { rule: signedAmount, input: true },
    taxable: { rule: z.boolean(), input: true, default: true },
  },
});

export const jobNotes = defineFirmEntity({
  ...JOB_CHILD,
  fields: {
    jobId: { rule: id },
    text: { rule: text(MAX_NOTE_LENGTH), input: true },
    internal: { rule: z.boolean(), input: true, default: false },
    createdBy: { rule: id, isExternalId: true },
  },
});

export const jobWork = defineFirmEntity({
  ...JOB_CHILD,
  parents: { jobId: "jobs", itemId: "items" },
  fields: {
    jobId: { rule: id },
    itemId: { rule: id },
    summary: { rule: optional(text(500)), input: true },
    equipmentWarrantyMonths: { rule: warrantyMonths, input: true },
    taskIds: { rule: ids(50), input: true, default: [], mapIds: createListMapper("tasks") },
  },
});
