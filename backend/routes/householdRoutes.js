import express from "express";
import { sendHandbook } from "../controllers/handbookController.js";
import { command } from "../controllers/recordController.js";
import { resource } from "./resource.js";

const router = express.Router();

router.use(
  resource("/properties", "properties", {
    add: "addProperty",
    edit: "editProperty",
    remove: "deleteProperty",
  }),
  resource("/items", "items", { add: "addItem", edit: "editItem", remove: "trashItem" }),
  resource("/warranties", "warranties", {
    add: "addWarranty",
    edit: "editWarranty",
    remove: "deleteWarranty",
  }),
  resource("/documents", "documents", {
    add: "addDocument",
    edit: "editDocument",
    remove: "deleteDocument",
  }),
  resource("/tasks", "tasks", { add: "addTask", edit: "editTask", remove: "deleteTask" }),
  resource("/service-records", "serviceRecords", {
    add: "logService",
    edit: "editService",
    remove: "deleteService",
  }),
);

router.get("/properties/:id/handbook", sendHandbook);
router.post("/items/:id/replace", command("replaceItem", 201));
router.post("/items/:id/reinstate", command("reinstateItem"));
router.post("/items/:id/restore", command("restoreItem"));
router.post("/items/:id/purge", command("purgeItem"));
router.post("/tasks/:id/skip", command("skipTask"));
router.post("/service-records/:id/add-photo", command("addServicePhoto"));
router.post("/service-records/:id/remove-photo", command("removeServicePhoto"));

export default router;
