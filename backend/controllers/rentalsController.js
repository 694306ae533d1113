import { loadVisible } from "@tendbook/domain/access/permissions.js";
import { readAs } from "../services/records/lists.js";
import { inspectionToPrint } from "../services/rentals/inspections.js";
import { pathId } from "../utils/pathId.js";
import { languageOf, sendPdf } from "../utils/pdfReply.js";

export const listEquipmentByDefault = (req, res, next) => {
  req.body = { listsEquipment: true, ...req.body };
  next();
};

export const sendInspection = async (req, res) => {
  const inspection = await readAs(req.parts, req.viewer.user, (ctx) =>
    loadVisible(ctx, "inspections", pathId(req)),
  );
  await sendPdf(req, res, await inspectionToPrint(req.parts, inspection, languageOf(req)));
};
