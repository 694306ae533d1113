import express from "express";
import { createLink, createStickers } from "../controllers/sharingController.js";
import { resource } from "./resource.js";

const router = express.Router();

router.post("/share-links", createLink);
router.post("/share-links/stickers", createStickers);
router.use(resource("/share-links", "shareLinks", { remove: "revokeShareLink" }));

export default router;
