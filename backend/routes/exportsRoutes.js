import express from "express";
import { receiveExport, sendExport, showExportSummary } from "../controllers/exportsController.js";

const router = express.Router();

router.get("/export", sendExport);
router.get("/export/summary", showExportSummary);
router.post("/restore", receiveExport);

export default router;
