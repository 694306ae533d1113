import express from "express";
import { command } from "../controllers/recordsController.js";
import { sendInspection } from "../controllers/rentalsController.js";
import { resource } from "./resource.js";

const router = express.Router();

router.use(
  resource("/units", "units", { add: "addUnit", edit: "editUnit", remove: "deleteUnit" }),
  resource("/tenancies", "tenancies", { edit: "editTenancy" }),
  resource("/problems", "problems", { add: "reportProblem", remove: "withdrawProblem" }),
  resource("/inspections", "inspections", {
    add: "startInspection",
    edit: "editInspection",
    remove: "deleteInspection",
  }),
);

router.post("/units/:id/copy-equipment", command("copyEquipment"));
router.post("/tenancies/:id/end", command("endTenancy"));
router.post("/tenancies/:id/assign-check-in", command("assignCheckIn"));
router.post("/problems/from-room", command("planRepair", 201));
router.post("/problems/:id/add-photo", command("addProblemPhoto"));
router.post("/problems/:id/resolve", command("resolveProblem"));
router.post("/problems/:id/reopen", command("reopenProblem"));
router.post("/inspections/:id/save-room", command("saveRoom"));
router.post("/inspections/:id/remove-room", command("removeRoom"));
router.post("/inspections/:id/add-photo", command("addRoomPhoto"));
router.post("/inspections/:id/remove-photo", command("removeRoomPhoto"));
router.post("/inspections/:id/sign", command("signInspection"));
router.get("/inspections/:id/pdf", sendInspection);

export default router;
