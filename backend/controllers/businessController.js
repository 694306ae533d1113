import { findInvoice, readJobFile } from "../services/business/jobArchive.js";
import { pathId } from "../utils/pathId.js";

export const showJobFile = async (req, res) =>
  res.json(await readJobFile(req.parts, req.viewer.user, pathId(req)));

export const showInvoiceByNumber = async (req, res) =>
  res.json(await findInvoice(req.parts, req.viewer.user, pathId(req), req.params.number));
