import { createReadStream } from "node:fs";
import { stat, writeFile } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { LANGUAGES } from "@tendbook/domain/features/accounts/signIn.js";
import { PDF } from "@tendbook/domain/features/media/files.js";
import { printPdf } from "../services/media/printPdf.js";
import { withTemporaryFolder } from "./temporaryFolder.js";

/** The language that a request asks for with `?language=`, or else the user's own. */
export const languageOf = ({ query, viewer }) =>
  LANGUAGES.includes(query.language) ? query.language : viewer.user.language;

/** Prints a page, adds `appendedPdfs`, and replies with it as a download. `name` ends in ".pdf". */
export const sendPdf = async ({ parts }, res, { html, name, appendedPdfs = [] }) => {
  const printed = await printPdf(parts, html, appendedPdfs);
  if (!appendedPdfs.length) return res.attachment(name).type(PDF).send(printed);

  await withTemporaryFolder(async (folder) => {
    const pdfPath = path.join(folder, "joined.pdf");
    await writeFile(pdfPath, printed);
    await parts.pdfMerger.append(pdfPath, appendedPdfs, { accountId: parts.accountId });
    res
      .attachment(name)
      .type(PDF)
      .set("Content-Length", (await stat(pdfPath)).size);
    await pipeline(createReadStream(pdfPath), res);
  });
};
