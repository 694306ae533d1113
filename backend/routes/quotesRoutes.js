import express from "express";
import { sendLinkCommand } from "../controllers/linkUrlsController.js";
import { printQuote } from "../controllers/quotesController.js";
import { command } from "../controllers/recordsController.js";
import { resource } from "./resource.js";

const router = express.Router();

router.use(resource("/quotes", "quotes", { add: "issueQuote" }));
router.get("/quotes/:id/pdf", printQuote);
router.post("/quotes/:id/send", sendLinkCommand("sendQuote", "quoteId"));
router.post("/quotes/:id/approve", command("approveQuote"));
router.post("/quotes/:id/decline", command("declineQuote"));
router.post("/quotes/:id/withdraw", command("withdrawQuote"));

export default router;
