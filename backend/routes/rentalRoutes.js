import express from "express";
import { command } from "../controllers/recordController.js";
import { resource } from "./resource.js";

const router = express.Router();

router.use(
  resource("/units", "units", { add: "addUnit", edit: "editUnit", remove: "deleteUnit" }),
  resource("/tenancies", "tenancies", { edit: "editTenancy" }),
);

router.post("/tenancies/:id/end", command("endTenancy"));

export default router;
