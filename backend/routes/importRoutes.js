import { MAX_SHEET_BYTES } from "@tendbook/domain/imports/limits.js";
import express from "express";
import { preview, save } from "../controllers/sheetImportController.js";
import { upload } from "../utils/upload.js";

const router = express.Router();

router.post("/imports/preview", upload(MAX_SHEET_BYTES), preview);
router.post("/imports", upload(MAX_SHEET_BYTES), save);

export default router;
