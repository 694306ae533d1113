import { MAX_DICTATION_BYTES } from "@tendbook/domain/features/dictation/limits.js";
import express from "express";
import { getAvailability, transcribe } from "../controllers/dictationController.js";
import { upload } from "../middleware/upload.js";

const router = express.Router();

router.get("/transcribe", getAvailability);
router.post("/transcribe", upload(MAX_DICTATION_BYTES), transcribe);

export default router;
