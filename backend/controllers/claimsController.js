import { composeClaim } from "../services/claims/claimPdf.js";
import { pathId } from "../utils/pathId.js";
import { languageOf, sendPdf } from "../utils/pdfReply.js";

export const sendClaimPdf = async (req, res) =>
  sendPdf(req, res, await composeClaim(req.parts, req.viewer.user, pathId(req), languageOf(req)));
