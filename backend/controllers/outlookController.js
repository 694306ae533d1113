import { MAX_HANDBOOK_ITEMS } from "@tendbook/domain/features/outlook/templates/handbook.js";
import { disclosuresRule } from "@tendbook/domain/features/sharing/decisions.js";
import { ids } from "@tendbook/domain/schema/fieldRules.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { z } from "zod";
import { composeHandbook } from "../services/outlook/handbook.js";
import { composeInventory } from "../services/outlook/inventory.js";
import { pathId } from "../utils/pathId.js";
import { languageOf, sendPdf } from "../utils/pdfReply.js";

const query = z.object({ costs: z.stringbool().default(false) });
const body = z.object({ disclosures: disclosuresRule });

export const sendHandbook = async (req, res) => {
  const options = {
    ...parse(query, req.query),
    ...parse(body, req.body),
    language: languageOf(req),
  };
  await sendPdf(req, res, await composeHandbook(req.parts, req.viewer.user, pathId(req), options));
};

const inventoryBody = z.object({ itemIds: ids(MAX_HANDBOOK_ITEMS).optional() });

export const sendInventory = async (req, res) => {
  const options = { ...parse(inventoryBody, req.body), language: languageOf(req) };
  await sendPdf(req, res, await composeInventory(req.parts, req.viewer.user, pathId(req), options));
};
