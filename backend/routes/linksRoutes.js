import express from "express";
import { createLinkUrl } from "../controllers/linkUrlsController.js";
import { resource } from "./resource.js";

const router = express.Router();

router.use(resource("/public-links", "publicLinks", { remove: "revokePublicLink" }));
router.post("/public-links/:id/url", createLinkUrl);

export default router;
