import express from "express";
import {
  receiveExport,
  removeAccount,
  sendExport,
  showExportSummary,
  showHandoverPreview,
} from "../controllers/portabilityController.js";
import { command } from "../controllers/recordController.js";
import { resource } from "./resource.js";

const router = express.Router();

router.get("/export", sendExport);
router.get("/export/summary", showExportSummary);
router.post("/restore", receiveExport);

router.use(resource("/handovers", "handovers", { add: "offerHandover", remove: "endHandover" }));
router.get("/handovers/:id/preview", showHandoverPreview);
router.post("/handovers/:id/accept", command("acceptHandover"));
router.post("/items/:id/copy", command("copySoldItem"));
router.delete("/properties/:id/copy", command("deleteSoldHome"));

router.post("/businesses/:id/close", command("closeBusiness"));
router.delete("/account", removeAccount);

export default router;
