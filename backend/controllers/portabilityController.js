import { promisify } from "node:util";
import { parse } from "@tendbook/domain/records/parse.js";
import { codeAnswer } from "@tendbook/domain/records/signIn.js";
import { dateIn } from "@tendbook/domain/rules/dates.js";
import { checkExportSize, exportName, MAX_EXPORT_BYTES } from "@tendbook/domain/rules/exports.js";
import { deleteAccount } from "../services/deletion/deleteAccount.js";
import { exportAccount } from "../services/export/exportAccount.js";
import { summarizeExport } from "../services/export/pages.js";
import { previewHandover } from "../services/handovers.js";
import { restoreAccount } from "../services/restore/restoreAccount.js";
import { pathId } from "../utils/pathId.js";
import { replyWhenDone } from "../utils/slowReply.js";
import { withTemporaryFolder } from "../utils/temporaryFolder.js";
import { upload } from "../utils/upload.js";

export const showExportSummary = async (req, res) =>
  res.json(await summarizeExport(req.parts, req.viewer.user));

export const sendExport = ({ parts, viewer: { user } }, res) =>
  exportAccount(parts, user, res.attachment(exportName(dateIn(parts.clock.now(), user.timeZone))));

export const receiveExport = (req, res) =>
  withTemporaryFolder(async (folder) => {
    checkExportSize(Number(req.get("Content-Length")));
    await promisify(upload(MAX_EXPORT_BYTES, folder))(req, res);
    await replyWhenDone(res, restoreAccount(req.parts, req.viewer.user, req.file.path));
  });

export const showHandoverPreview = async (req, res) =>
  res.json(await previewHandover(req.parts, req.viewer.user, pathId(req)));

export const removeAccount = async (req, res) => {
  await deleteAccount(req.parts, req.viewer, parse(codeAnswer.pick({ code: true }), req.body));
  res.status(204).end();
};
