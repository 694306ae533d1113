import { parse } from "@tendbook/domain/records/parse.js";
import { syncRequest } from "@tendbook/domain/records/sync.js";
import { synchronize } from "../services/sync.js";
import { joinJsonObject } from "../utils/joinJson.js";

export const handleSync = async (req, res) => {
  const request = parse(syncRequest, req.body);
  const { reset, results, pages, lost, more } = await synchronize(req.parts, req.viewer, request);
  if (reset) return res.json({ reset });

  const isEmpty = !results.length && !lost.length && !Object.keys(pages).length;
  if (isEmpty) return res.status(204).end();

  const body = joinJsonObject({
    results: JSON.stringify(results),
    feeds: joinJsonObject(pages),
    lost: JSON.stringify(lost),
    more: JSON.stringify(more),
  });
  res.type("json").send(body);
};
