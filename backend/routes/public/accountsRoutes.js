import express from "express";
import {
  requestCode,
  showAccountStatus,
  verifyCode,
} from "../../controllers/accountsController.js";
import { checkHealth } from "../../controllers/healthController.js";

const router = express.Router();

router.get("/health", checkHealth);
router.post("/auth/code", express.json(), requestCode);
router.post("/auth/verify", express.json(), verifyCode);
router.get("/public/accounts/:id", showAccountStatus);

export default router;
