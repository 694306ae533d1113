import express from "express";
import { command } from "../controllers/recordsController.js";
import { createLink, createStickers, showDisclosures } from "../controllers/sharingController.js";
import { resource } from "./resource.js";

const router = express.Router();

router.post("/share-links", createLink);
router.post("/share-links/stickers", createStickers);
router.use(resource("/share-links", "shareLinks", { remove: "revokeShareLink" }));
router.get("/properties/:id/disclosures", showDisclosures);
router.post("/properties/:id/disclosures", command("reviewDisclosures"));

export default router;
