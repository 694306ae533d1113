import express from "express";
import { showSharedItems, showUnavailablePage } from "../../controllers/sharingController.js";

const router = express.Router();

router.get("/public/share/:token", showSharedItems);
// A truncated or extended URL would otherwise get the API's 401.
router.use("/public/share", showUnavailablePage);

export default router;
