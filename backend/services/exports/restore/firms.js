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
import { parseQuoteSequence } from "@tendbook/domain/features/quotes/quoteNumbers.js";
import { reportIdOf } from "@tendbook/domain/features/reports/reportSheet.js";
import { derivedId } from "@tendbook/domain/utils/ids.js";
import { readLastInvoice } from "../../backups/accessJournal.js";
import { createIdMap } from "./idMap.js";
import { damaged } from "./zipReader.js";

/** How many invoices a firm from another server is presumed to have issued since its export. */
const SKIPPED_INVOICE_COUNT = 1000;

/**
 * Checks the rules that span a firm's rows, which its commands would have kept. `addRow` takes
 * every row, and raises its workspace's `lastInvoice` and `lastQuote`. Then `checkJob` takes each job.
 */
export const createFirmChecker = () => {
  const facts = createIdMap();
  const addFact = (...parts) => facts.set(derivedId(...parts));
  const hasFact = (...parts) => facts.has(derivedId(...parts));

  const rowHandlers = {
    properties: (workspace, { businessId, customerId }) => {
      if (!businessId !== !customerId) throw damaged();
    },
    jobSignatures: (workspace, { jobId, contentDigest }) => addFact("signed", jobId, contentDigest),
    invoices: (workspace, { id, jobId, number }) => {
      const sequence = parseInvoiceSequence(number) ?? 0;
      if (number !== invoiceNumber(sequence)) throw damaged();
      if (hasFact("numbered", workspace.id, number)) throw damaged();
      addFact("numbered", workspace.id, number);
      addFact("invoiced", jobId, id);
      workspace.lastInvoice = Math.max(workspace.lastInvoice, sequence);
    },
    quotes: (workspace, { number }) => {
      workspace.lastQuote = Math.max(workspace.lastQuote, parseQuoteSequence(number));
    },
  };

  return {
    addRow: (workspace, table, row) => rowHandlers[table]?.(workspace, row),
    checkJob: ({ id, signedDigest, invoiceId }) => {
      if (signedDigest && !hasFact("signed", id, signedDigest)) throw damaged();
      if (invoiceId && !hasFact("invoiced", id, invoiceId)) throw damaged();
    },
  };
};

/** Returns the invoice counter of a firm that is or was on this server, or undefined. */
const findCounter = async ({ db, journal }, businessId) =>
  (await db.get("businesses", businessId))?.lastInvoice ?? readLastInvoice(journal, businessId);

/**
 * Returns the counter of a restored firm, past every number that it may have issued since its
 * export. `formerIds` are the exported firm's id and those of the account's earlier copies of it.
 */
export const findLastInvoiceSequence = async (
  ctx,
  { lastInvoice, nextInvoiceNumber },
  formerIds,
) => {
  let last = lastInvoice;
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
