import {
  deriveJobRecordId,
  deriveLinePriceId,
  deriveWorkId,
  findJobRecordIndex,
} from "@tendbook/domain/features/business/derivedIds.js";
import {
  getInvoiceCounter,
  invoiceNumber,
  parseInvoiceSequence,
} from "@tendbook/domain/features/business/invoice.js";
import { reportIdOf } from "@tendbook/domain/features/reports/reportSheet.js";
import { groupBy, unique } from "@tendbook/domain/utils/lists.js";
import sharp from "sharp";
import { readLastInvoice } from "../../backups/accessJournal.js";
import { damaged } from "./zipReader.js";

/** How many invoices a firm from another server is presumed to have issued since its export. */
const SKIPPED_INVOICE_COUNT = 1000;

const BLANK_PIXEL = { width: 1, height: 1, channels: 3, background: "white" };

/** Replaces a signature's lost file, because an invoiced job must keep its signature's row. */
export const BLANK_SIGNATURE = {
  name: "signature.png",
  stream: () => sharp({ create: BLANK_PIXEL }).png(),
};

/** Checks the rules that span a firm's rows, which its commands would have kept. */
export const checkFirmRecords = ({ properties, jobs, jobSignatures, invoices }) => {
  const numbers = invoices.map(({ number }) => number);
  const signaturesByJob = groupBy(jobSignatures, ({ jobId }) => jobId);
  const invoicesById = new Map(invoices.map((invoice) => [invoice.id, invoice]));

  const hasSignature = ({ id, signedDigest }) =>
    !signedDigest || signaturesByJob.get(id)?.some((row) => row.contentDigest === signedDigest);
  const hasInvoice = ({ id, invoiceId }) => !invoiceId || invoicesById.get(invoiceId)?.jobId === id;
  const isValid =
    unique(numbers).length === numbers.length &&
    numbers.every((number) => number === invoiceNumber(parseInvoiceSequence(number) ?? 0)) &&
    properties.every(({ businessId, customerId }) => !businessId === !customerId) &&
    jobs.every((job) => hasSignature(job) && hasInvoice(job));
  if (!isValid) throw damaged();
};

/** Returns the invoice counter of a firm that is or was on this server, or undefined. */
const findCounter = async ({ db, journal }, businessId) =>
  (await db.get("businesses", businessId))?.lastInvoice ?? readLastInvoice(journal, businessId);

/**
 * Returns the counter of a restored firm, past every number that it may have issued since its
 * export. `formerIds` are the exported firm's id and those of the account's earlier copies of it.
 */
export const findLastInvoiceSequence = async (ctx, { businesses, invoices }, formerIds) => {
  const [{ nextInvoiceNumber }] = businesses;
  let last = invoices.reduce((max, { number }) => Math.max(max, parseInvoiceSequence(number)), 0);
  for (const id of formerIds) {
    const presumed =
      getInvoiceCounter({ lastInvoice: last, nextInvoiceNumber }) + SKIPPED_INVOICE_COUNT;
    last = Math.max(last, (await findCounter(ctx, id)) ?? presumed);
  }
  return last;
};

/**
 * Commands find these rows by an id that derives from other ids, so a copy's id must derive from
 * the copies' ids. Each function takes the exported row and `mapId(table, id)`.
 */
export const ID_DERIVATIONS = {
  jobWork: ({ jobId, itemId }, mapId) => deriveWorkId(mapId("jobs", jobId), mapId("items", itemId)),
  linePrices: (price, mapId) => deriveLinePriceId(mapId("businesses", price.businessId), price),
  reports: ({ jobId }, mapId) => reportIdOf(mapId("jobs", jobId)),
  serviceRecords: ({ id, jobId, itemId }, mapId) => {
    if (!jobId) return null;
    const index = findJobRecordIndex({ id, jobId, itemId });
    return index < 0
      ? null
      : deriveJobRecordId(mapId("jobs", jobId), mapId("items", itemId), index);
  },
};
