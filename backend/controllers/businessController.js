import { closeFirm } from "../services/business/closeFirm.js";
import { findInvoice, readJobFile } from "../services/business/jobArchive.js";
import { pathId } from "../utils/pathId.js";
import { replyWhenDone } from "../utils/slowReply.js";

export const showJobFile = async (req, res) =>
  res.json(await readJobFile(req.parts, req.viewer.user, pathId(req)));

export const showInvoiceByNumber = async (req, res) =>
  res.json(await findInvoice(req.parts, req.viewer.user, pathId(req), req.params.number));

export const closeBusiness = (req, res) =>
  replyWhenDone(res, closeFirm(req.parts, req.viewer, { ...req.body, id: pathId(req) }));
