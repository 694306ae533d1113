import express from "express";
import { command, list } from "../controllers/recordsController.js";
import {
  makeCalendarLink,
  revokeCalendarLink,
  showReminderSettings,
} from "../controllers/remindersController.js";

const router = express.Router();

router.get("/notices", list("notices"));
router.post("/notices/read", command("readNotices"));
router.post("/notices/:id/read", command("readNotice"));

router.get("/reminder-settings", showReminderSettings);
router.patch("/reminder-settings", command("editReminderSettings"));

router.post("/calendar-link", makeCalendarLink);
router.delete("/calendar-link", revokeCalendarLink);

export default router;
