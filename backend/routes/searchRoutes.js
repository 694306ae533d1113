import express from "express";
import { sendSearchResults } from "../controllers/searchController.js";

const router = express.Router();

router.get("/search", sendSearchResults);

export default router;
