import { z } from "zod";
import { defineEntity } from "../../../schema/defineEntity.js";
import { date, id, instant, optional, text } from "../../../schema/fieldRules.js";
import { mapFileKeys } from "../../../schema/fieldTypes.js";
import { JOB_CHILD } from "./jobs.js";
import { WORK_SNAPSHOT } from "./signatures.js";

const mapContentFiles = ({ firm, signature, photoKeys, ...content }, mapKey) => ({
  ...content,
  firm: { ...firm, logoKey: firm.logoKey && mapKey(firm.logoKey) },
  signature: {
    ...signature,
    key: mapKey(signature.key),
    work: signature.work && WORK_SNAPSHOT.mapFiles(signature.work, mapKey),
  },
  photoKeys: mapFileKeys(photoKeys, mapKey),
});

export const invoices = defineEntity({
  ...JOB_CHILD,
  parents: { businessId: "businesses", customerId: "customers", jobId: "jobs" },
  fields: {
    businessId: { rule: id },
    customerId: { rule: id },
    jobId: { rule: id },
    number: { rule: text(20) },
    issueDate: { rule: date },
    mailedAt: { rule: optional(instant) },
    voidedAt: { rule: optional(instant) },
    // The mail that tells the customer of the void.
    voidNoticeId: { rule: optional(id) },
    // The job's report as it stood at invoicing. See `reports/reportContent.js`.
    content: { rule: z.looseObject({}), mapFiles: mapContentFiles },
  },
  getExportPath: ({ number }) => [number],
});
