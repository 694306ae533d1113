import { z } from "zod";
import { defineEntity } from "../../../schema/defineEntity.js";
import { NO_COPIES, NO_READERS } from "../../../schema/destinations.js";
import {
  amount,
  currency,
  date,
  id,
  ids,
  instant,
  optional,
  recentInstant,
  text,
} from "../../../schema/fieldRules.js";
import { copiedName, PHOTOS } from "../../../schema/fieldTypes.js";
import {
  LINE_KINDS,
  lineQuantity,
  MAX_JOB_ITEMS,
  MAX_NOTE_LENGTH,
  taxRate,
} from "../inputRules.js";
import { OPEN_STATUSES } from "../jobStatus.js";

const digest = z.hash("sha256");

/** The options of every entity that belongs to a job. Nothing of a job leaves its firm. */
export const JOB_CHILD = {
  parents: { jobId: "jobs" },
  readers: NO_READERS,
  copies: NO_COPIES,
  exported: true,
  isArchived: async (db, { jobId }) => (await db.get("jobs", jobId))?.archived,
};

export const jobs = defineEntity({
  parents: { businessId: "businesses", customerId: "customers" },
  links: { propertyId: "properties", technicianId: "users" },
  readers: NO_READERS,
  copies: NO_COPIES,
  exported: true,
  fields: {
    businessId: { rule: id },
    customerId: { rule: id },
    propertyId: { rule: optional(id), input: true },
    itemIds: { rule: ids(MAX_JOB_ITEMS), input: true, default: [] },
    problem: { rule: optional(text(2000)), input: true },
    status: { rule: z.enum([...OPEN_STATUSES, "invoiced", "cancelled"]) },
    scheduledAt: { rule: optional(instant), input: optional(recentInstant) },
    technicianId: { rule: optional(id), input: true },
    // Set once the job is started. It outlasts the technician's account.
    technicianName: { rule: optional(copiedName) },
    notes: { rule: z.string() },
    photoKeys: PHOTOS,
    // How many of `photoKeys`, from the first, the invoice was issued with.
    invoicedPhotoCount: { rule: optional(z.int()) },
    taxRate: { rule: taxRate, input: taxRate.optional() },
    currency: { rule: currency, input: currency.optional() },
    // What changes of the firm's rate or currency replaced. An offline device may still show one.
    formerPricings: { rule: z.array(z.object({ taxRate, currency })), default: [] },
    total: { rule: amount },
    contentDigest: { rule: digest },
    // The file itself is held by one of the job's `jobSignatures`.
    signatureKey: { rule: optional(id) },
    signerName: { rule: optional(text(80)) },
    signedAt: { rule: optional(instant) },
    signedDigest: { rule: optional(digest) },
    startedAt: { rule: optional(instant) },
    completedDate: { rule: optional(date) },
    invoiceId: { rule: optional(id) },
    invoiceNumber: { rule: optional(text(20)) },
    closedAt: { rule: optional(instant) },
    archived: { rule: z.boolean() },
  },
  isArchived: (db, job) => job.archived,
  getExportPath: ({ completedDate, createdAt, problem }) => [
    `${completedDate ?? createdAt.slice(0, 10)} ${problem ?? "Job"}`,
  ],
});

export const jobLines = defineEntity({
  ...JOB_CHILD,
  links: { itemId: "items" },
  fields: {
    jobId: { rule: id },
    itemId: { rule: optional(id), input: true },
    position: { rule: z.int() },
    kind: { rule: z.enum(LINE_KINDS), input: true },
    description: { rule: text(200), input: true },
    quantity: { rule: lineQuantity, input: true },
    unitPrice: { rule: amount, input: true },
  },
});

export const jobNotes = defineEntity({
  ...JOB_CHILD,
  fields: {
    jobId: { rule: id },
    text: { rule: text(MAX_NOTE_LENGTH), input: true },
    internal: { rule: z.boolean(), input: true, default: false },
    createdBy: { rule: id },
  },
});

export const jobWork = defineEntity({
  ...JOB_CHILD,
  parents: { jobId: "jobs", itemId: "items" },
  fields: {
    jobId: { rule: id },
    itemId: { rule: id },
    summary: { rule: optional(text(500)), input: true },
    taskIds: { rule: ids(50), input: true, default: [] },
  },
});
