import { MAX_FILE_BYTES } from "@tendbook/domain/features/media/files.js";
import express from "express";
import { readLabel } from "../controllers/labelsController.js";
import { withUpload } from "../middleware/upload.js";

const router = express.Router();

router.post("/labels/read", withUpload(MAX_FILE_BYTES, readLabel));

export default router;
