import { MAX_DICTATION_BYTES } from "@tendbook/domain/rules/dictation.js";
import express from "express";
import { transcribe } from "../controllers/dictationController.js";
import { upload } from "../utils/upload.js";

const router = express.Router();

router.post("/transcribe", upload(MAX_DICTATION_BYTES), transcribe);

export default router;
