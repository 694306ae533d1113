import { z } from "zod";
import { currency, date, id, ids, optional, text } from "../../../schema/fieldRules.js";
import { composedText, FILE, mapFileKeys, MAX_PHOTOS } from "../../../schema/fieldTypes.js";
import { derivedId } from "../../../utils/ids.js";
import { namedTaxes } from "../../billing/inputRules.js";
import { pointAnswer, pointKey } from "../../checklists/inputRules.js";
import { MAX_JOB_ITEMS, MAX_LINES, MAX_TERMS_LENGTH, taxRate } from "../inputRules.js";
import { warrantyMonths } from "../jobWarranties.js";
import { SIGNING_METHODS } from "../signatures.js";
import { NOTE_DIGEST_LENGTH } from "../workSnapshot.js";
import { defineFirmEntity } from "./defineFirmEntity.js";
import { JOB_CHILD, jobLines } from "./jobs.js";

/** The charges that a signature agrees to. It counts only while they are the job's. */
export const jobTerms = z.object({
  lines: z.array(jobLines.inputSchema.omit({ itemId: true })).max(MAX_LINES),
  taxRate,
  taxes: namedTaxes,
  currency,
});

const snapshotItem = z.object({
  itemId: id,
  name: composedText,
  summary: optional(text(500)),
  taskTitles: z.array(composedText).max(50),
  answers: z.array(pointKey.extend(pointAnswer.shape)).optional(),
  equipmentWarrantyMonths: warrantyMonths,
});

/** A purged item still needs an id, and one that cannot be another firm's. */
export const mapItemId = (itemId, mapId) =>
  mapId("items", itemId) ?? derivedId("purgedItem", itemId);

/** A field that holds the result of `createWorkSnapshot`. */
export const WORK_SNAPSHOT = {
  rule: optional(
    z.object({
      problem: optional(text(2000)),
      equipment: z.array(snapshotItem).max(MAX_JOB_ITEMS),
      noteDigests: z.array(z.hex().length(NOTE_DIGEST_LENGTH)),
      // The job's own photos, and as many from its checklists.
      photoKeys: ids(2 * MAX_PHOTOS),
      workWarrantyMonths: warrantyMonths,
    }),
  ),
  mapFiles: (work, mapKey) => ({ ...work, photoKeys: mapFileKeys(work.photoKeys, mapKey) }),
  mapIds: (work, mapId) => ({
    ...work,
    equipment: work.equipment.map((piece) => ({
      ...piece,
      itemId: mapItemId(piece.itemId, mapId),
    })),
  }),
};

export const jobSignatures = defineFirmEntity({
  ...JOB_CHILD,
  fields: {
    jobId: { rule: id },
    signatureKey: { ...FILE, isSignature: true },
    signerName: { rule: text(80) },
    method: { rule: optional(z.enum(SIGNING_METHODS)) },
    date: { rule: optional(date) },
    visitDate: { rule: optional(date) },
    contentDigest: { rule: z.hash("sha256") },
    terms: { rule: optional(jobTerms) },
    work: WORK_SNAPSHOT,
    invoiceTerms: { rule: optional(text(MAX_TERMS_LENGTH)) },
  },
  getExportPath: () => ["Signatures"],
});
