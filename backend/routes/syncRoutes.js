import express from "express";
import { handleSync, streamChanges } from "../controllers/syncController.js";

const router = express.Router();

router.post("/sync", handleSync);
router.get("/sync/events", streamChanges);

export default router;
