import express from "express";
import { removeAccount, showAccount, signOut } from "../controllers/accountsController.js";
import { command } from "../controllers/recordsController.js";

const router = express.Router();

router.post("/auth/sign-out", signOut);
router.get("/account", showAccount);
router.patch("/account", command("editProfile"));
router.delete("/account", removeAccount);

export default router;
