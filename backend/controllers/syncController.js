import { parse } from "@tendbook/domain/records/parse.js";
import { syncRequest } from "@tendbook/domain/records/sync.js";
import { synchronize } from "../services/sync.js";

export const sync = async (req, res) =>
  res.json(await synchronize(req.parts, req.viewer, parse(syncRequest, req.body)));
