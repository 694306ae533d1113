import { parse } from "@tendbook/domain/records/parse.js";
import { syncRequest } from "@tendbook/domain/records/sync.js";
import { synchronize } from "../services/sync.js";

export const handleSync = async (req, res) => {
  const body = await synchronize(req.parts, req.viewer, parse(syncRequest, req.body));
  if (body) res.type("json").send(body);
  else res.status(204).end();
};
