import express from "express";
import {
  changeEmail,
  removeAccount,
  requestDeletionCode,
  requestEmailChange,
  showAccount,
  signOut,
} from "../controllers/accountsController.js";
import { command } from "../controllers/recordsController.js";
import { clientLimit } from "../middleware/clientLimit.js";

const router = express.Router();

router.use("/account/email", clientLimit());

router.post("/auth/sign-out", signOut);
router.get("/account", showAccount);
router.patch("/account", command("editProfile"));
router.post("/account/email/codes", requestEmailChange);
router.post("/account/email", changeEmail);
router.post("/account/deletion-code", requestDeletionCode);
router.delete("/account", removeAccount);

export default router;
