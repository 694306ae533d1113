import express from "express";
import { checkHealth } from "../controllers/healthController.js";
import { requestCode, verifyCode } from "../controllers/signInController.js";

const router = express.Router();

router.get("/health", checkHealth);
router.post("/auth/code", express.json(), requestCode);
router.post("/auth/verify", express.json(), verifyCode);

export default router;
