import { z } from "zod";
import { defineEntity } from "../../schema/defineEntity.js";
import { NO_COPIES, NO_READERS } from "../../schema/destinations.js";
import { email, id, instant, optional } from "../../schema/fieldRules.js";
import { mapFileKeys } from "../../schema/fieldTypes.js";
import { defineFirmEntity } from "../business/entities/defineFirmEntity.js";
import { INVOICE_REFERENCE, JOB_CHILD } from "../business/entities/jobs.js";
import { WORK_SNAPSHOT } from "../business/entities/signatures.js";

/** How the last sending of a job's report stands, and the charges and work that it holds. */
export const reports = defineFirmEntity({
  ...JOB_CHILD,
  // A restore sends no mail, so a report that had not gone is left for the firm to send.
  restore: {
    filter: ({ status }) => status === "sent",
    override: (report, { user }) => ({ language: user.language, attempt: 1 }),
  },
  fields: {
    jobId: { rule: id },
    invoiceId: INVOICE_REFERENCE,
    contentDigest: { rule: optional(z.hash("sha256")) },
    email: { rule: email },
    status: { rule: z.enum(["queued", "sent", "failed"]) },
    failure: { rule: optional(z.string()), copies: [] },
    reason: { rule: optional(z.string()), copies: [] },
    sentAt: { rule: optional(instant) },
    work: WORK_SNAPSHOT,
  },
  serverFields: ["language", "attempt"],
  getExportPath: () => ["Sent report"],
});

/**
 * A report's copy belongs to the address that it went to, so it has no parent at the firm. Once
 * claimed it is in a home's own records, and the row only remembers where.
 */
export const deliveries = defineEntity({
  readers: NO_READERS,
  copies: NO_COPIES,
  exported: true,
  fields: {
    jobId: { rule: id },
    businessId: { rule: optional(id) },
    status: { rule: z.enum(["waiting", "claimed"]) },
    sheet: {
      rule: optional(z.looseObject({})),
      mapFiles: (sheet, mapKey) => ({ ...sheet, photoKeys: mapFileKeys(sheet.photoKeys, mapKey) }),
    },
    pdf: {
      rule: optional(z.looseObject({ mediaKey: id })),
      mapFiles: (pdf, mapKey) => ({ ...pdf, mediaKey: mapKey(pdf.mediaKey) }),
    },
    propertyId: { rule: optional(id) },
    // By the firm's item id: what the ids of its filed rows derive from, and the customer's item.
    filingIds: { rule: optional(z.record(id, id)) },
    placements: { rule: optional(z.record(id, id)) },
  },
  serverFields: ["customerId", "edition", "claimedBy", "formerScopes"],
  holdsPdfs: true,
  getExportPath: ({ sheet }) => ["Service reports", `${sheet.date} ${sheet.firm.name}`],
});
