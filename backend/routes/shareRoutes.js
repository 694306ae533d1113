import express from "express";
import { sendHandbook } from "../controllers/handbookController.js";
import { command } from "../controllers/recordController.js";
import { createLink, createStickers } from "../controllers/shareController.js";
import { resource } from "./resource.js";

const router = express.Router();

router.post("/share-links", createLink);
router.post("/share-links/stickers", createStickers);
router.use(resource("/share-links", "shareLinks", { remove: "revokeShareLink" }));

router.get("/properties/:id/handbook", sendHandbook);
router.post("/items/:id/replace", command("replaceItem", 201));
router.post("/items/:id/reinstate", command("reinstateItem"));

export default router;
