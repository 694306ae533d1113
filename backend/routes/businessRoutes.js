import express from "express";
import {
  closeBusiness,
  showInvoiceByNumber,
  showJobFile,
} from "../controllers/businessController.js";
import { sendLinkCommand } from "../controllers/linkUrlsController.js";
import { command } from "../controllers/recordsController.js";
import { resource } from "./resource.js";

const router = express.Router();

router.use(
  resource("/businesses", "businesses", {
    add: "addBusiness",
    edit: "editBusiness",
    remove: "deleteBusiness",
  }),
  resource("/customers", "customers", {
    add: "addCustomer",
    edit: "editCustomer",
    remove: "deleteCustomer",
  }),
  resource("/jobs", "jobs", { add: "addJob", edit: "editJob", remove: "deleteJob" }),
  resource("/job-lines", "jobLines", {
    add: "addJobLine",
    edit: "editJobLine",
    remove: "deleteJobLine",
  }),
  resource("/job-notes", "jobNotes", {
    add: "addJobNote",
    edit: "editJobNote",
    remove: "deleteJobNote",
  }),
  resource("/invoices", "invoices"),
);

router.post("/businesses/:id/close", closeBusiness);
router.get("/businesses/:id/invoices/:number", showInvoiceByNumber);
router.get("/jobs/:id/file", showJobFile);
router.post("/jobs/:id/schedule", command("scheduleJob"));
router.post("/jobs/:id/start", command("startJob"));
router.post("/jobs/:id/work", command("recordWork"));
router.post("/jobs/:id/remove-item", command("removeJobItem"));
router.post("/jobs/:id/add-photo", command("addJobPhoto"));
router.post("/jobs/:id/remove-photo", command("removeJobPhoto"));
router.post("/jobs/:id/sign", command("signJob"));
router.post("/jobs/:id/signing-link", sendLinkCommand("sendSigningLink", "jobId"));
router.post("/jobs/:id/complete", command("completeJob"));
router.post("/jobs/:id/invoice", command("invoiceJob"));
router.post("/jobs/:id/reissue", command("reissueJob"));
router.post("/jobs/:id/cancel", command("cancelJob"));

export default router;
