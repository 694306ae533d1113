import express from "express";
import { command } from "../controllers/recordsController.js";

const router = express.Router();

router.post("/jobs/:id/add-visit", command("addVisit"));
router.post("/jobs/:id/edit-visit", command("editVisit"));
router.post("/jobs/:id/remove-visit", command("removeVisit"));

export default router;
