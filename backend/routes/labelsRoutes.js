import { MAX_FILE_BYTES } from "@tendbook/domain/features/media/files.js";
import express from "express";
import { readLabel } from "../controllers/labelsController.js";
import { upload } from "../middleware/upload.js";

const router = express.Router();

router.post("/labels/read", upload(MAX_FILE_BYTES), readLabel);

export default router;
