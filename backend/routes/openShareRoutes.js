import express from "express";
import { showShared } from "../controllers/shareController.js";

const router = express.Router();

router.get("/public/share/:token", showShared);

export default router;
