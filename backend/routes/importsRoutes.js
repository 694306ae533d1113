import express from "express";
import { preview, save } from "../controllers/importsController.js";

const router = express.Router();

router.post("/imports/preview", preview);
router.post("/imports", save);

export default router;
