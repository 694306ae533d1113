import express from "express";
import { showSharedItems, showUnavailablePage } from "../../controllers/sharingController.js";

const router = express.Router();

router.get("/public/share/:token", showSharedItems);
// The installed app claims the path above, so it opens other people's links in a browser by this one.
router.get("/public/page/:token", showSharedItems);
// A truncated or extended URL would otherwise get the API's 401.
router.use(["/public/share", "/public/page"], showUnavailablePage);

export default router;
