import { MAX_FILE_BYTES } from "@tendbook/domain/rules/files.js";
import express from "express";
import { receiveFile, sendFile, sendThumbnail } from "../controllers/mediaController.js";
import { handleSync } from "../controllers/syncController.js";
import { upload } from "../utils/upload.js";

const router = express.Router();

router.post("/sync", handleSync);
router.post("/media", upload(MAX_FILE_BYTES), receiveFile);
router.get("/media/:key", sendFile);
router.get("/media/:key/thumbnail", sendThumbnail);

export default router;
