import express from "express";
import { command } from "../controllers/recordsController.js";
import { printInvoice, printJob, sendReport } from "../controllers/reportsController.js";
import { resource } from "./resource.js";

const router = express.Router();

router.use(
  resource("/reports", "reports"),
  resource("/deliveries", "deliveries", { remove: "dismissDelivery" }),
);

router.post("/jobs/:id/report", sendReport);
router.get("/jobs/:id/report", printJob);
router.get("/invoices/:id/pdf", printInvoice);
router.post("/deliveries/:id/claim", command("claimDelivery"));

export default router;
