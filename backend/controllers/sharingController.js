import { Refusal } from "@tendbook/domain/errors/refusal.js";
import { newShareLink, newStickers } from "@tendbook/domain/features/sharing/links.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { listPropertyDisclosures } from "../services/sharing/disclosures.js";
import { createShareLink, openShareLink } from "../services/sharing/shareLinks.js";
import { printStickers } from "../services/sharing/stickers.js";
import { pathId } from "../utils/pathId.js";
import { languageOf } from "../utils/pdfReply.js";
import { getReaderLanguage } from "../utils/readerLanguage.js";
import { hashToken } from "../utils/tokens.js";
import { sharePage, unavailablePage } from "../views/sharePage.js";

const PUBLIC_HEADERS = {
  "Content-Security-Policy":
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
  "Referrer-Policy": "no-referrer",
  "X-Robots-Tag": "noindex, nofollow",
};

export const createLink = async (req, res) =>
  res.status(201).json(await createShareLink(req.parts, req.viewer, parse(newShareLink, req.body)));

export const createStickers = async (req, res) => {
  const input = { ...parse(newStickers, req.body), language: languageOf(req) };
  const pdf = await printStickers(req.parts, req.viewer, input);
  res.status(201).attachment("stickers.pdf").send(pdf);
};

/** Sends `shared` as HTML or JSON. If it is null, sends the 404 that every dead link gets. */
const sendSharedItems = (req, res, shared) => {
  res.set(PUBLIC_HEADERS).status(shared ? 200 : 404);
  if (req.accepts("html", "json") === "json") {
    return res.json(shared ?? new Refusal(404, "link_unavailable"));
  }
  const language = getReaderLanguage(req);
  res.send(
    shared ? sharePage(shared, language, hashToken(req.params.token)) : unavailablePage(language),
  );
};

export const showSharedItems = async (req, res) =>
  sendSharedItems(
    req,
    res,
    await openShareLink(req.parts, req.params.token, getReaderLanguage(req)),
  );

export const showUnavailablePage = (req, res) => sendSharedItems(req, res, null);

export const showDisclosures = async (req, res) =>
  res.json({ rows: await listPropertyDisclosures(req.parts, req.viewer.user, pathId(req)) });
