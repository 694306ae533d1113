import { MAX_FILE_BYTES } from "@tendbook/domain/features/media/files.js";
import express from "express";
import { receiveFile, sendFile, sendThumbnail } from "../controllers/mediaController.js";
import { sendText, sendTexts } from "../controllers/textsController.js";
import { withUpload } from "../middleware/upload.js";

const router = express.Router();

router.post("/media", withUpload(MAX_FILE_BYTES, receiveFile));
router.get("/media/:key", sendFile);
router.get("/media/:key/thumbnail", sendThumbnail);
router.get("/media/:key/text", sendText);
router.post("/media/texts", sendTexts);

export default router;
