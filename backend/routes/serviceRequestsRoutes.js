import express from "express";
import { sendLinkCommand } from "../controllers/linkUrlsController.js";
import { command } from "../controllers/recordsController.js";
import { resource } from "./resource.js";

const router = express.Router();

router.use(
  resource("/service-requests", "serviceRequests", {
    add: "requestService",
    remove: "deleteRequest",
  }),
);
router.post("/service-requests/:id/add-photo", command("addRequestPhoto"));
// The mailed URL gives an entry the origin "contractor", so its sender never gets that one.
router.post(
  "/service-requests/:id/resend",
  sendLinkCommand("resendRequest", "serviceRequestId", { isMailed: false }),
);
router.post("/service-requests/:id/withdraw", command("withdrawRequest"));
router.post("/service-requests/:id/approve", command("approveSubmission"));
router.post("/service-requests/:id/reject", command("rejectSubmission"));

export default router;
