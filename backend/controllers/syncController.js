import { parseSyncRequest } from "@tendbook/domain/features/sync/protocol.js";
import { synchronize } from "../sync/synchronize.js";

export const handleSync = async (req, res) => {
  const body = await synchronize(req.parts, req.viewer, parseSyncRequest(req.body));
  if (body) res.type("json").send(body);
  else res.status(204).end();
};
