import { MAX_SHEET_BYTES } from "@tendbook/domain/features/imports/limits.js";
import express from "express";
import { preview, save } from "../controllers/importsController.js";
import { upload } from "../middleware/upload.js";

const router = express.Router();

router.post("/imports/preview", upload(MAX_SHEET_BYTES), preview);
router.post("/imports", upload(MAX_SHEET_BYTES), save);

export default router;
