import express from "express";
import { sendClaimPdf } from "../controllers/claimsController.js";
import { command } from "../controllers/recordsController.js";
import { resource } from "./resource.js";

const router = express.Router();

router.use(
  resource("/claims", "claims", { add: "addClaim", edit: "editClaim", remove: "deleteClaim" }),
);
router.get("/claims/:id/pdf", sendClaimPdf);
router.post("/claims/:id/add-photo", command("addClaimPhoto"));
router.post("/claims/:id/remove-photo", command("removeClaimPhoto"));

export default router;
