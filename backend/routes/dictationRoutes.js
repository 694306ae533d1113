import { MAX_DICTATION_BYTES } from "@tendbook/domain/features/dictation/limits.js";
import express from "express";
import { getAvailability, transcribe } from "../controllers/dictationController.js";
import { withUpload } from "../middleware/upload.js";

const router = express.Router();

router.get("/transcribe", getAvailability);
router.post("/transcribe", withUpload(MAX_DICTATION_BYTES, transcribe));

export default router;
