import express from "express";
import { command } from "../controllers/recordsController.js";
import { resource } from "./resource.js";

const router = express.Router();

router.use(
  resource("/memberships", "memberships", {
    add: "invite",
    edit: "changeRole",
    remove: "endMembership",
  }),
);

router.post("/memberships/:id/accept", command("acceptInvitation"));
router.post("/memberships/:id/resend", command("resendInvitation"));
router.post("/memberships/:id/correct", command("correctInvitation"));

export default router;
