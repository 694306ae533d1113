import express from "express";
import { command } from "../controllers/recordController.js";
import { showAccount, signOut } from "../controllers/signInController.js";
import { resource } from "./resource.js";

const router = express.Router();

router.post("/auth/sign-out", signOut);
router.get("/account", showAccount);
router.patch("/account", command("editProfile"));

router.use(resource("/memberships", "memberships", { add: "invite", remove: "endMembership" }));
router.post("/memberships/:id/accept", command("acceptInvitation"));
router.post("/memberships/:id/resend", command("resendInvitation"));

export default router;
