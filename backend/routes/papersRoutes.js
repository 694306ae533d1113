import { MAX_FILE_BYTES } from "@tendbook/domain/features/media/files.js";
import express from "express";
import { sendReceiptReading } from "../controllers/papersController.js";
import { command } from "../controllers/recordsController.js";
import { withUpload } from "../middleware/upload.js";
import { resource } from "./resource.js";

const router = express.Router();

router.use(resource("/papers", "papers", { add: "addPaper", remove: "discardPaper" }));
router.post("/papers/:id/join", command("joinPapers"));
router.post("/papers/:id/restore", command("restorePaper"));
router.post("/papers/:id/purge", command("purgePaper"));
router.post("/papers/split", command("splitPaper", 201));
router.post("/papers/file", command("filePaper", 201));
router.post("/receipts/read", withUpload(MAX_FILE_BYTES, sendReceiptReading));

export default router;
