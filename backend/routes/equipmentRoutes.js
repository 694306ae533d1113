import express from "express";
import { command } from "../controllers/recordsController.js";
import { showDocument } from "../controllers/textsController.js";
import { resource } from "./resource.js";

const router = express.Router();

router.use(
  resource("/items", "items", { add: "addItem", edit: "editItem", remove: "trashItem" }),
  resource("/item-details", "itemDetails", {
    add: "addItemDetail",
    edit: "editItemDetail",
    remove: "deleteItemDetail",
  }),
  resource("/warranties", "warranties", {
    add: "addWarranty",
    edit: "editWarranty",
    remove: "deleteWarranty",
  }),
  resource("/documents", "documents", {
    add: "addDocument",
    edit: "editDocument",
    remove: "deleteDocument",
    showRecord: showDocument,
  }),
);

router.post("/items/:id/replace", command("replaceItem", 201));
router.post("/items/:id/retire", command("retireItem"));
router.post("/items/:id/reinstate", command("reinstateItem"));
router.post("/items/:id/move", command("moveItem"));
router.post("/items/:id/merge", command("mergeItem"));
router.post("/documents/:id/move", command("moveDocument"));

export default router;
