import express from "express";
import { command } from "../controllers/recordsController.js";
import { resource } from "./resource.js";

const router = express.Router();

router.use(
  resource("/service-reminders", "serviceReminders", { add: "remindCustomer" }),
  resource("/reminder-opt-outs", "reminderOptOuts"),
);

router.post("/jobs/:id/add-visit", command("addVisit"));
router.post("/jobs/:id/edit-visit", command("editVisit"));
router.post("/jobs/:id/remove-visit", command("removeVisit"));

export default router;
