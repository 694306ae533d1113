import express from "express";
import { resource } from "./resource.js";

const router = express.Router();

router.use(resource("/businesses", "businesses", { add: "addBusiness" }));

export default router;
