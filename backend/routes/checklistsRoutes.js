import express from "express";
import { command } from "../controllers/recordsController.js";
import { resource } from "./resource.js";

const router = express.Router();

router.use(
  resource("/checklists", "checklists", {
    add: "addChecklist",
    edit: "editChecklist",
    remove: "deleteChecklist",
  }),
  resource("/job-checklists", "jobChecklists", {
    add: "startChecklist",
    remove: "removeJobChecklist",
  }),
);

router.post("/job-checklists/:id/answer", command("answerPoint"));
router.post("/job-checklists/:id/add-photo", command("addPointPhoto"));
router.post("/job-checklists/:id/remove-photo", command("removePointPhoto"));
router.post("/job-checklists/:id/link-quote", command("linkPointToQuote"));

export default router;
