import { disclosuresRule } from "@tendbook/domain/features/sharing/decisions.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { z } from "zod";
import { composeHandbook } from "../services/outlook/handbook.js";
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
