import express from "express";
import { command } from "../controllers/recordsController.js";
import { resource } from "./resource.js";

const router = express.Router();

router.use(
  resource("/claims", "claims", { add: "addClaim", edit: "editClaim", remove: "deleteClaim" }),
);
router.post("/claims/:id/add-photo", command("addClaimPhoto"));
router.post("/claims/:id/remove-photo", command("removeClaimPhoto"));

export default router;
