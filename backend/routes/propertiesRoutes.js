import express from "express";
import { resource } from "./resource.js";

const router = express.Router();

router.use(
  resource("/properties", "properties", {
    add: "addProperty",
    edit: "editProperty",
    remove: "deleteProperty",
  }),
);

export default router;
