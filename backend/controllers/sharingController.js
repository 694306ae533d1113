import { newShareLink, newStickers } from "@tendbook/domain/features/sharing/links.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { listPropertyDisclosures } from "../services/sharing/disclosures.js";
import { createShareLink } from "../services/sharing/shareLinks.js";
import { printStickers } from "../services/sharing/stickers.js";
import { pathId } from "../utils/pathId.js";
import { languageOf } from "../utils/pdfReply.js";

export const createLink = async (req, res) =>
  res.status(201).json(await createShareLink(req.parts, req.viewer, parse(newShareLink, req.body)));

export const createStickers = async (req, res) => {
  const input = { ...parse(newStickers, req.body), language: languageOf(req) };
  const pdf = await printStickers(req.parts, req.viewer, input);
  res.status(201).attachment("stickers.pdf").send(pdf);
};

export const showDisclosures = async (req, res) =>
  res.json({ rows: await listPropertyDisclosures(req.parts, req.viewer.user, pathId(req)) });
