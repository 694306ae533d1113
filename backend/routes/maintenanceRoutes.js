import express from "express";
import { command } from "../controllers/recordsController.js";
import { resource } from "./resource.js";

const router = express.Router();

router.use(
  resource("/tasks", "tasks", { add: "addTask", edit: "editTask", remove: "deleteTask" }),
  resource("/service-records", "serviceRecords", {
    add: "logService",
    edit: "editService",
    remove: "deleteService",
  }),
);

router.post("/tasks/accept-suggestion", command("acceptSuggestion"));
router.post("/tasks/:id/stock", command("markTaskStocked"));
router.post("/tasks/:id/skip", command("skipTask"));
router.post("/service-records/:id/undo", command("undoService"));
router.post("/service-records/:id/add-photo", command("addServicePhoto"));
router.post("/service-records/:id/remove-photo", command("removeServicePhoto"));
router.post("/service-records/:id/move", command("moveService"));

export default router;
