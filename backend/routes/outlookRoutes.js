import express from "express";
import { sendHandbook, sendInventory } from "../controllers/outlookController.js";

const router = express.Router();

router.get("/properties/:id/handbook", sendHandbook);
router.post("/properties/:id/handbook", sendHandbook);
router.post("/properties/:id/inventory", sendInventory);

export default router;
