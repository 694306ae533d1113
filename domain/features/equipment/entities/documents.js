import { z } from "zod";
import { defineEntity } from "../../../schema/defineEntity.js";
import { FULL_COPIES, NO_READERS } from "../../../schema/destinations.js";
import { amount, currency, date, id, ids, optional, text } from "../../../schema/fieldRules.js";
import { composedText, FILE, JOB_REFERENCE, PHOTOS } from "../../../schema/fieldTypes.js";
import { nameForType, PDF } from "../../media/files.js";
import { belongsToItem, hasOneParent, RECORD_PARENTS } from "../recordParent.js";

export const EQUIPMENT_DOCUMENT_TYPES = ["manual", "receipt", "warranty", "photo"];

export const DOCUMENT_TYPES = [...EQUIPMENT_DOCUMENT_TYPES, "report", "contract", "other"];

export const MAX_DOCUMENT_PHOTOS = 12;

const isManual = ({ type }) => type === "manual";

const ITEM_MANUALS = { filter: (document) => belongsToItem(document) && isManual(document) };

/** True for a document that may be personal, such as a lease. A seller chooses each of these. */
export const needsSellerChoice = (document) =>
  !belongsToItem(document) || !EQUIPMENT_DOCUMENT_TYPES.includes(document.type);

/** A firm's PDF and a receipt show what was paid, so each is an extra that the seller chooses. */
const isHandedOver = (document, { extras, documentIds = [] }) => {
  if (needsSellerChoice(document)) return documentIds.includes(document.id);
  if (document.jobId) return extras.includes("jobReports");
  return document.type !== "receipt" || extras.includes("receipts");
};

const WITH_FILE = {
  readers: ["tenant", "maintainer", "handbook"],
  copies: [...FULL_COPIES, "unitCopy"],
};

const PURCHASE = { extra: "costs", readers: [], copies: FULL_COPIES };

export const documents = defineEntity({
  parents: RECORD_PARENTS,
  readers: {
    ...NO_READERS,
    tenant: ITEM_MANUALS,
    maintainer: { filter: isManual },
    handbook: { filter: (row) => belongsToItem(row) && row.type === "photo" && row.mime !== PDF },
  },
  copies: {
    restore: {
      // `mediaKey` is null if the export lists the file as missing.
      filter: ({ mediaKey }) => Boolean(mediaKey),
      override: ({ mediaKey }, { storedFiles }) => {
        const { mime, sizeBytes } = storedFiles.get(mediaKey);
        return { mime, sizeBytes };
      },
    },
    handover: { filter: isHandedOver },
    move: true,
    unitCopy: ITEM_MANUALS,
    replacement: false,
    delivery: false,
  },
  exported: true,
  fields: {
    itemId: { rule: optional(id), ...WITH_FILE },
    propertyId: { rule: optional(id), readers: ["maintainer"], copies: WITH_FILE.copies },
    jobId: JOB_REFERENCE,
    type: { rule: z.enum(DOCUMENT_TYPES), input: true, ...WITH_FILE },
    name: {
      rule: composedText,
      input: text(255).optional(),
      disclosure: "text",
      getFallback: ({ type, mime }, t) => nameForType(t(`documentTypes.${type}`), mime),
      readers: ["tenant", "maintainer"],
      copies: WITH_FILE.copies,
    },
    mediaKey: { ...FILE, ...WITH_FILE },
    mime: { rule: text(80), ...WITH_FILE },
    sizeBytes: { rule: z.int().positive(), ...WITH_FILE },
    // The photos of further pages, until the server has made one PDF of them and `mediaKey`.
    pageKeys: { ...PHOTOS, rule: ids(MAX_DOCUMENT_PHOTOS - 1), ...WITH_FILE },
    date: { rule: optional(date), input: true, readers: [], copies: FULL_COPIES },
    seller: { rule: optional(text(80)), input: true, ...PURCHASE },
    amount: { rule: optional(amount), input: true, ...PURCHASE },
    currency: { rule: optional(currency), ...PURCHASE },
  },
  isValid: (document) => hasOneParent(document) && (!document.amount || Boolean(document.currency)),
  holdsPdfs: ["mediaKey"],
  getExportPath: ({ name }) => [name],
});
