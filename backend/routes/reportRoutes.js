import { MAX_DICTATION_BYTES } from "@tendbook/domain/rules/dictation.js";
import express from "express";
import { transcribe } from "../controllers/dictationController.js";
import { command } from "../controllers/recordController.js";
import { printInvoice, printJob, sendReport } from "../controllers/reportController.js";
import { upload } from "../utils/upload.js";
import { resource } from "./resource.js";

const router = express.Router();

router.use(
  resource("/reports", "reports"),
  resource("/deliveries", "deliveries", { remove: "dismissDelivery" }),
);

router.post("/transcribe", upload(MAX_DICTATION_BYTES), transcribe);
router.post("/jobs/:id/report", sendReport);
router.get("/jobs/:id/report", printJob);
router.get("/invoices/:id/pdf", printInvoice);
router.post("/deliveries/:id/claim", command("claimDelivery"));

export default router;
