import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { pipeline } from "node:stream/promises";
import { LANGUAGES } from "@tendbook/domain/features/accounts/signIn.js";
import { PDF } from "@tendbook/domain/features/media/files.js";
import { withPrintedPdf } from "../services/media/printPdf.js";

/** The language that a request asks for with `?language=`, or else the user's own. */
export const languageOf = ({ query, viewer }) =>
  LANGUAGES.includes(query.language) ? query.language : viewer.user.language;

/** Prints a page, adds `appendedPdfs`, and replies with it as a download. `name` ends in ".pdf". */
export const sendPdf = (req, res, { name, ...page }) =>
  withPrintedPdf(req.parts, page, async (pdfPath) => {
    const { size } = await stat(pdfPath);
    res.attachment(name).type(PDF).set("Content-Length", size);
    await pipeline(createReadStream(pdfPath), res);
  });
