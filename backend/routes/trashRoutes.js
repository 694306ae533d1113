import express from "express";
import { command } from "../controllers/recordsController.js";
import { resource } from "./resource.js";

const router = express.Router();

router.post("/items/:id/restore", command("restoreItem"));
router.post("/items/:id/purge", command("purgeItem"));

router.use(resource("/trashed-records", "trashedRecords"));
router.post("/trashed-records/:id/restore", command("restoreRecord"));
router.post("/trashed-records/:id/purge", command("purgeRecord"));

export default router;
