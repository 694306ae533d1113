import express from "express";
import { sendLinkCommand } from "../controllers/linkUrlsController.js";
import { command } from "../controllers/recordsController.js";
import { listEquipmentByDefault, sendInspection } from "../controllers/rentalsController.js";
import { resource } from "./resource.js";

const router = express.Router();

router.post("/inspections", listEquipmentByDefault);

router.use(
  resource("/units", "units", { add: "addUnit", edit: "editUnit", remove: "deleteUnit" }),
  resource("/tenancies", "tenancies", { edit: "editTenancy" }),
  resource("/problems", "problems", {
    add: "reportProblem",
    edit: "setProblemUrgency",
    remove: "withdrawProblem",
  }),
  resource("/problem-steps", "problemSteps", { add: "replyToProblem" }),
  resource("/task-reports", "taskReports", { add: "reportTaskDone", remove: "withdrawTaskReport" }),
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
router.post("/problems/:id/plan-visit", command("planProblemVisit"));
router.post("/problems/:id/cancel-visit", command("cancelProblemVisit"));
router.post("/task-reports/:id/accept", command("acceptTaskReport"));
router.post("/task-reports/:id/decline", command("declineTaskReport"));
router.post("/inspections/:id/save-room", command("saveRoom"));
router.post("/inspections/:id/remove-room", command("removeRoom"));
router.post("/inspections/:id/add-photo", command("addRoomPhoto"));
router.post("/inspections/:id/remove-photo", command("removeRoomPhoto"));
router.post("/inspections/:id/sign", command("signInspection"));
router.post("/inspections/:id/add-tenant-photo", command("addTenantPhoto"));
router.post("/inspections/:id/remove-tenant-photo", command("removeTenantPhoto"));
router.post("/inspections/:id/update-equipment", command("updateInspectionEquipment"));
router.post("/inspections/:id/signing-link", sendLinkCommand("sendInspectionLink", "inspectionId"));
router.post("/inspections/:id/close", command("closeInspection"));
router.get("/inspections/:id/pdf", sendInspection);

router.post("/inspections/:id/remove-countersignature", command("removeCountersignature"));
router.post("/inspections/by-renter", command("startRenterInspection", 201));
router.post("/problems/:id/mail", command("mailRepairRequest"));
router.post("/problems/:id/note-sending", command("noteRepairRequest"));
router.post("/problems/:id/remove-sending", command("removeRequestSending"));

export default router;
