import { z } from "zod";
import { defineEntity } from "../../../schema/defineEntity.js";
import { FULL_COPIES, NO_COPIES, READERS } from "../../../schema/destinations.js";
import { amount, currency, date, id, optional, text } from "../../../schema/fieldRules.js";
import {
  composedText,
  createPrecisionRule,
  JOB_REFERENCE,
  notesRule,
  OPTIONAL_FILE,
  PHOTOS,
  copiedName,
} from "../../../schema/fieldTypes.js";
import { reading } from "../../checklists/inputRules.js";
import { isCatalogTaskTitle } from "../../equipment/catalog/taskTitles.js";
import { belongsToItem, hasOneParent, RECORD_PARENTS } from "../../equipment/recordParent.js";
import { ORIGINS } from "../origin.js";

export const SERVICE_KINDS = ["maintenance", "repair"];

const COST = { extra: "costs", copies: FULL_COPIES };

const OF_ITEMS = { filter: belongsToItem };

/** A handbook prints each item's history. That of the property counts only in its total cost. */
const IN_HANDBOOK = {
  filter: (row, { extras = [] }) => belongsToItem(row) || extras.includes("costs"),
};

export const serviceRecords = defineEntity({
  parents: RECORD_PARENTS,
  links: { taskId: "tasks", createdBy: "users" },
  readers: {
    tenant: OF_ITEMS,
    maintainer: true,
    link: OF_ITEMS,
    handbook: IN_HANDBOOK,
    addressee: false,
  },
  copies: { ...NO_COPIES, restore: true, handover: true, move: true },
  exported: true,
  fields: {
    itemId: { rule: optional(id), readers: READERS, copies: FULL_COPIES },
    propertyId: { rule: optional(id), readers: ["maintainer", "handbook"], copies: FULL_COPIES },
    taskId: { rule: optional(id), readers: ["tenant", "maintainer"], copies: FULL_COPIES },
    jobId: JOB_REFERENCE,
    // Null for an entry that a member typed or imported.
    origin: {
      rule: optional(z.enum(ORIGINS)),
      isClearedByRewording: true,
      readers: READERS,
      copies: FULL_COPIES,
    },
    // The equipment's serial in the firm's report. The item's own can be edited afterwards.
    reportedSerial: { rule: optional(text(40)), readers: READERS, copies: FULL_COPIES },
    date: { rule: date, input: true, readers: READERS, copies: FULL_COPIES },
    kind: {
      rule: z.enum(SERVICE_KINDS),
      input: true,
      default: "repair",
      readers: READERS,
      copies: FULL_COPIES,
    },
    summary: {
      rule: text(500),
      input: true,
      disclosure: "text",
      isFact: isCatalogTaskTitle,
      getFallback: ({ kind }, t) => t(`serviceKinds.${kind}`),
      shownToAuthor: true,
      readers: READERS,
      copies: FULL_COPIES,
    },
    notes: {
      rule: optional(composedText),
      input: notesRule,
      extra: "notes",
      disclosure: "text",
      shownToAuthor: true,
      readers: [],
      copies: FULL_COPIES,
    },
    cost: {
      rule: optional(amount),
      input: true,
      shownToAuthor: true,
      readers: ["handbook"],
      ...COST,
    },
    currency: { rule: optional(currency), readers: ["maintainer", "handbook"], ...COST },
    precision: {
      rule: createPrecisionRule(["date", "cost"]),
      input: true,
      readers: READERS,
      copies: FULL_COPIES,
    },
    provider: {
      rule: optional(text(80)),
      input: true,
      disclosure: "text",
      shownToAuthor: true,
      readers: ["handbook"],
      copies: FULL_COPIES,
    },
    photoKeys: {
      ...PHOTOS,
      disclosure: "photos",
      shownToAuthor: true,
      readers: [],
      copies: FULL_COPIES,
    },
    // What a firm measured. A buyer gets it only with the reports that print it.
    readings: {
      rule: optional(z.array(reading)),
      extra: "jobReports",
      readers: [],
      copies: FULL_COPIES,
    },
    // The name of the member who did the work. It outlasts their membership.
    doneBy: {
      rule: optional(copiedName),
      input: true,
      shownToAuthor: true,
      readers: [],
      copies: ["restore", "move"],
    },
    billKey: {
      ...OPTIONAL_FILE,
      input: true,
      extra: "receipts",
      shownToAuthor: true,
      readers: [],
      copies: FULL_COPIES,
    },
    createdBy: { rule: optional(id), shownToAuthor: true, readers: [], copies: [] },
  },
  holdsPdfs: ["billKey"],
  isValid: (record) => hasOneParent(record) && (!record.cost || Boolean(record.currency)),
  getExportPath: (record) => [`${record.date} ${record.summary}`],
});
