import express from "express";
import { downloadInvoiceCsv } from "../controllers/billingController.js";
import { command } from "../controllers/recordsController.js";
import { resource } from "./resource.js";

const router = express.Router();

router.use(
  resource("/prices", "linePrices", { add: "savePrice", edit: "editPrice", remove: "deletePrice" }),
  resource("/payments", "payments", {
    add: "addPayment",
    edit: "editPayment",
    remove: "deletePayment",
  }),
);

router.post("/invoices/:id/mark-paid", command("markInvoicePaid"));
router.post("/invoices/:id/remind", command("sendPaymentReminder"));
router.get("/businesses/:id/invoices.csv", downloadInvoiceCsv);

export default router;
