import {
  deriveJobRecordId,
  deriveLinePriceId,
  deriveWorkId,
  findJobRecordIndex,
} from "@tendbook/domain/features/business/derivedIds.js";
import { invoiceNumber, parseInvoiceSequence } from "@tendbook/domain/features/business/invoice.js";
import { reportIdOf } from "@tendbook/domain/features/reports/reportSheet.js";
import { groupBy, unique } from "@tendbook/domain/utils/lists.js";
import sharp from "sharp";
import { damaged } from "./zipReader.js";

const BLANK_PIXEL = { width: 1, height: 1, channels: 3, background: "white" };

/** Replaces a signature's lost file, because an invoiced job must keep its signature's row. */
export const BLANK_SIGNATURE = {
  name: "signature.png",
  read: () => sharp({ create: BLANK_PIXEL }).png().toBuffer(),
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

export const findLastInvoiceSequence = (invoices) =>
  invoices.reduce((last, { number }) => Math.max(last, parseInvoiceSequence(number)), 0);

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
