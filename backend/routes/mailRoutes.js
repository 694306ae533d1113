import express from "express";
import { command } from "../controllers/recordsController.js";
import { resource } from "./resource.js";

const router = express.Router();

router.use(resource("/mails", "mails"));
router.post("/mails/:id/retry", command("retryMail"));
router.post("/mails/:id/dismiss", command("dismissMail"));

export default router;
