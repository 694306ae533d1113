import { z } from "zod";
import { defineEntity } from "../../../schema/defineEntity.js";
import { date, id, instant, optional, text } from "../../../schema/fieldRules.js";
import { mapFileKeys } from "../../../schema/fieldTypes.js";
import { JOB_CHILD } from "./jobs.js";

const mapContentFiles = ({ firm, signature, photoKeys, ...content }, mapKey) => ({
  ...content,
  firm: { ...firm, logoKey: firm.logoKey && mapKey(firm.logoKey) },
  signature: { ...signature, key: mapKey(signature.key) },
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
    voidedAt: { rule: optional(instant) },
    // The job's report as it stood at invoicing. See `reports/reportContent.js`.
    content: { rule: z.looseObject({}), mapFiles: mapContentFiles },
  },
  getExportPath: ({ number }) => [number],
});
