import { waitUntilSent } from "../services/reports/reportSending.js";
import { readInvoiceSheet, readJobSheet, typeset } from "../services/reports/reportSheets.js";
import { perform } from "../sync/operations.js";
import { pathId } from "../utils/pathId.js";
import { languageOf, sendPdf } from "../utils/pdfReply.js";

export const sendReport = async (req, res) => {
  const input = { id: pathId(req), again: true, isAwaited: true };
  const job = await perform(req.parts, req.viewer, "sendReport", input);
  await waitUntilSent(req.parts, job.id);
  res.json(job);
};

const printing = (readSheet) => async (req, res) => {
  const sheet = await readSheet(req.parts, req.viewer.user, pathId(req));
  await sendPdf(req, res, await typeset(req.parts, sheet, { language: languageOf(req) }));
};

export const printJob = printing(readJobSheet);

export const printInvoice = printing(readInvoiceSheet);
