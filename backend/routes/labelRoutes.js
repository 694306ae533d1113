import { MAX_FILE_BYTES } from "@tendbook/domain/rules/files.js";
import express from "express";
import { readLabel } from "../controllers/labelController.js";
import { upload } from "../utils/upload.js";

const router = express.Router();

router.post("/labels/read", upload(MAX_FILE_BYTES), readLabel);

export default router;
