import express from "express";
import { showHandoverPreview } from "../controllers/handoversController.js";
import { command } from "../controllers/recordsController.js";
import { resource } from "./resource.js";

const router = express.Router();

router.use(resource("/handovers", "handovers", { add: "offerHandover", remove: "endHandover" }));
router.get("/handovers/:id/preview", showHandoverPreview);
router.post("/handovers/:id/accept", command("acceptHandover"));
router.post("/handovers/:id/correct", command("correctHandover"));
router.post("/items/:id/copy", command("copySoldItem"));
router.delete("/properties/:id/copy", command("deleteSoldHome"));

export default router;
