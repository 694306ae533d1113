import express from "express";
import { command } from "../controllers/recordsController.js";

const router = express.Router();

router.post("/items/:id/restore", command("restoreItem"));
router.post("/items/:id/purge", command("purgeItem"));

export default router;
