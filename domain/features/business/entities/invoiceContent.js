import { z } from "zod";
import {
  amount,
  currency,
  date,
  email,
  id,
  ids,
  instant,
  optional,
  text,
} from "../../../schema/fieldRules.js";
import { composedText, copiedName, mapFileKeys, MAX_PHOTOS } from "../../../schema/fieldTypes.js";
import { namedTaxes } from "../../billing/inputRules.js";
import { answeredPoint } from "../../checklists/inputRules.js";
import { mapChecklistPhotos } from "../../checklists/points.js";
import { items, warranties } from "../../equipment/entities.js";
import { tasks } from "../../maintenance/entities.js";
import { MAX_VISITS } from "../../visits/visits.js";
import { MAX_JOB_ITEMS, MAX_LINES, taxRate } from "../inputRules.js";
import { warrantyMonths } from "../jobWarranties.js";
import { businesses } from "./businesses.js";
import { jobLines, jobs, jobWork } from "./jobs.js";
import { jobSignatures, mapItemId, WORK_SNAPSHOT } from "./signatures.js";

/** The rules of the fields that a report shows of an `entity`, and passes to the customer's home. */
const buildDeliverySchema = ({ fields, policies }) =>
  z.object(
    Object.fromEntries(policies.delivery.fieldNames.map((name) => [name, fields[name].rule])),
  );

/** A sum, which may be negative or larger than an amount that can be typed. */
export const computedAmount = z.string().regex(/^-?\d{1,12}\.\d\d$/);

const equipmentRule = buildDeliverySchema(items).extend({
  itemId: id,
  summary: jobWork.fields.summary.rule,
  checklists: z.array(z.object({ name: text(80), points: z.array(answeredPoint) })).optional(),
  equipmentWarrantyMonths: warrantyMonths,
  cost: amount,
  tasksDone: z.array(z.object({ id, title: tasks.fields.title.rule })),
  warranty: buildDeliverySchema(warranties).refine(warranties.isValid).nullable(),
  dueNext: z.array(buildDeliverySchema(tasks).refine(tasks.isValid)),
});

export const FIRM_RULE = businesses.inputSchema.pick({
  name: true,
  logoKey: true,
  address: true,
  country: true,
  phone: true,
  email: true,
  licenseNumber: true,
  taxNumber: true,
  invoiceTerms: true,
});

export const CUSTOMER_RULE = z.object({
  name: copiedName,
  email: optional(email),
  phone: optional(text(40)),
  billingAddress: optional(composedText),
});

/** The rules of what `describeCharges` returns. */
export const CHARGE_RULES = {
  lines: z
    .array(jobLines.inputSchema.omit({ itemId: true }).extend({ amount: computedAmount }))
    .max(MAX_LINES),
  taxRate,
  taxes: namedTaxes,
  currency,
  totals: z.object({
    subtotal: computedAmount,
    tax: computedAmount,
    rounding: computedAmount,
    total: amount,
    unusedDiscount: computedAmount.optional(),
    taxBase: computedAmount.optional(),
    taxAmounts: z.array(computedAmount).max(2).optional(),
  }),
};

const contentRule = z.object({
  firm: FIRM_RULE,
  customer: CUSTOMER_RULE,
  site: optional(z.object({ name: copiedName, address: optional(composedText) })),
  technicianName: optional(composedText),
  date,
  earlierVisitDates: z.array(date).max(MAX_VISITS).optional(),
  problem: jobs.fields.problem.rule,
  equipment: z.array(equipmentRule).max(MAX_JOB_ITEMS),
  workWarrantyMonths: warrantyMonths,
  notes: jobs.fields.notes.rule,
  photoKeys: ids(MAX_PHOTOS),
  ...CHARGE_RULES,
  paidAmount: computedAmount.optional(),
  replacedNumbers: z.array(text(20)),
  signature: z.object({
    key: id,
    signerName: copiedName,
    method: jobSignatures.fields.method.rule,
    signedAt: instant,
    date: optional(date),
    work: WORK_SNAPSHOT.rule,
  }),
});

const mapFiles = ({ firm, signature, photoKeys, ...content }, mapKey) => ({
  ...content,
  firm: { ...firm, logoKey: firm.logoKey && mapKey(firm.logoKey) },
  signature: {
    ...signature,
    key: mapKey(signature.key),
    work: signature.work && WORK_SNAPSHOT.mapFiles(signature.work, mapKey),
  },
  photoKeys: mapFileKeys(photoKeys, mapKey),
  equipment: content.equipment.map((piece) => mapChecklistPhotos(piece, mapKey)),
});

const mapIds = ({ equipment, signature, ...content }, mapId) => ({
  ...content,
  equipment: equipment.map((piece) => ({ ...piece, itemId: mapItemId(piece.itemId, mapId) })),
  signature: { ...signature, work: signature.work && WORK_SNAPSHOT.mapIds(signature.work, mapId) },
});

/**
 * A job's report as it stood at invoicing: see `reports/reportContent.js`. It can be filed in a
 * customer's home, so an export's is validated in full.
 */
export const INVOICE_CONTENT = { rule: contentRule, mapFiles, mapIds };
