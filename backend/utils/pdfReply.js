import { LANGUAGES } from "@tendbook/domain/features/accounts/signIn.js";
import { PDF } from "@tendbook/domain/features/media/files.js";
import { printPdf } from "../services/media/printPdf.js";

/** The language that a request asks for with `?language=`, or else the user's own. */
export const languageOf = ({ query, viewer }) =>
  LANGUAGES.includes(query.language) ? query.language : viewer.user.language;

/** Prints a page, adds `appendedPdfs`, and replies with it as a download. `name` ends in ".pdf". */
export const sendPdf = async (req, res, { html, name, appendedPdfs = [] }) => {
  const { pdfMerger, accountId } = req.parts;
  const printed = await printPdf(req.parts, String(html));
  const bytes = appendedPdfs.length
    ? await pdfMerger.append(printed, appendedPdfs, { accountId })
    : printed;
  res.attachment(name).type(PDF).send(bytes);
};
