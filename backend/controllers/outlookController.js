import { parse } from "@tendbook/domain/schema/parse.js";
import { z } from "zod";
import { composeHandbook } from "../services/outlook/handbook.js";
import { pathId } from "../utils/pathId.js";
import { languageOf, sendPdf } from "../utils/pdfReply.js";

const query = z.object({ costs: z.stringbool().default(false) });

export const sendHandbook = async (req, res) => {
  const options = { ...parse(query, req.query), language: languageOf(req) };
  await sendPdf(req, res, await composeHandbook(req.parts, req.viewer.user, pathId(req), options));
};
