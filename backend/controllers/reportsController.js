import { waitUntilSent } from "../services/reports/reportSending.js";
import { readInvoiceSheet, readJobSheet, typeset } from "../services/reports/reportSheets.js";
import { perform } from "../sync/operations.js";
import { pathId } from "../utils/pathId.js";
import { languageOf, sendPdf } from "../utils/pdfReply.js";

export const sendReport = async (req, res) => {
  const job = await perform(req.parts, req.viewer, "sendReport", { id: pathId(req) });
  await waitUntilSent(req.parts, job.id);
  res.json(job);
};

const printing = (readSheet) => async (req, res) => {
  const { user } = req.viewer;
  const sheet = await readSheet(req.parts, user, pathId(req));
  const reader = { language: languageOf(req), timeZone: user.timeZone };
  await sendPdf(req, res, await typeset(req.parts, sheet, reader));
};

export const printJob = printing(readJobSheet);

export const printInvoice = printing(readInvoiceSheet);
