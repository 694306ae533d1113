import { z } from "zod";
import { date, id, optional, text } from "../../schema/fieldRules.js";
import { composedText, copiedName, OPTIONAL_FILE } from "../../schema/fieldTypes.js";
import { defineFirmEntity } from "../business/entities/defineFirmEntity.js";
import { CHARGE_RULES, CUSTOMER_RULE, FIRM_RULE } from "../business/entities/invoiceContent.js";
import { JOB_CHILD, jobs } from "../business/entities/jobs.js";
import { MAX_JOB_ITEMS } from "../business/inputRules.js";
import { declineReason, quoteNote } from "./inputRules.js";

/** What the quote said when it was issued. */
const QUOTE_CONTENT = {
  rule: z.object({
    firm: FIRM_RULE,
    customer: CUSTOMER_RULE,
    site: optional(z.object({ name: copiedName, address: optional(composedText) })),
    problem: jobs.fields.problem.rule,
    equipmentNames: z.array(composedText).max(MAX_JOB_ITEMS),
    note: quoteNote,
    ...CHARGE_RULES,
  }),
  mapFiles: ({ firm, ...content }, mapKey) => ({
    ...content,
    firm: { ...firm, logoKey: firm.logoKey && mapKey(firm.logoKey) },
  }),
};

export const quotes = defineFirmEntity({
  ...JOB_CHILD,
  parents: { businessId: "businesses", jobId: "jobs" },
  fields: {
    businessId: { rule: id },
    jobId: { rule: id },
    // The server gives it, so it is null on a device until the quote has synced.
    number: { rule: text(20) },
    // Orders a job's quotes. Only the last can be open.
    revision: { rule: z.int32() },
    issueDate: { rule: date },
    validUntil: { rule: date },
    createdBy: { rule: id, isExternalId: true },
    content: QUOTE_CONTENT,
    contentDigest: { rule: z.hash("sha256") },
    status: { rule: z.enum(["open", "approved", "declined", "withdrawn"]) },
    // By link, signed on one of the firm's devices, or only recorded by its staff.
    answerMethod: { rule: optional(z.enum(["link", "device", "staff"])) },
    answerDate: { rule: optional(date) },
    signerName: { rule: optional(text(80)) },
    signatureKey: { ...OPTIONAL_FILE, isSignature: true },
    declineReason: { rule: declineReason },
  },
  getExportPath: ({ number }) => [number],
});
