import {
  checkExportSize,
  exportName,
  MAX_EXPORT_BYTES,
} from "@tendbook/domain/features/exports/exportFile.js";
import { dateIn } from "@tendbook/domain/utils/dates.js";
import { withUpload } from "../middleware/upload.js";
import { exportAccount } from "../services/exports/exportAccount.js";
import { summarizeExport } from "../services/exports/pages.js";
import { restoreAccount } from "../services/exports/restore/restoreAccount.js";
import { replyWhenDone } from "../utils/slowReply.js";

export const showExportSummary = async (req, res) =>
  res.json(await summarizeExport(req.parts, req.viewer.user));

export const sendExport = ({ parts, viewer: { user } }, res) =>
  exportAccount(parts, user, res.attachment(exportName(dateIn(parts.clock.now(), user.timeZone))));

const restoreUpload = withUpload(MAX_EXPORT_BYTES, (req, res) =>
  replyWhenDone(res, restoreAccount(req.parts, req.viewer, req.file.path)),
);

export const receiveExport = (req, res) => {
  checkExportSize(Number(req.get("Content-Length")));
  return restoreUpload(req, res);
};
