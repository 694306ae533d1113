import express from "express";
import {
  confirmUnsubscribe,
  offerUnsubscribe,
  showCalendar,
} from "../../controllers/remindersController.js";

const router = express.Router();

router.get("/public/calendar/:token/tendbook.ics", showCalendar);
router.get("/public/unsubscribe/:token", offerUnsubscribe);
router.post("/public/unsubscribe/:token", confirmUnsubscribe);

export default router;
