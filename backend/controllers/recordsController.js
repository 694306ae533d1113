import { loadVisible } from "@tendbook/domain/access/permissions.js";
import { id, wholeNumber } from "@tendbook/domain/schema/fieldRules.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { z } from "zod";
import { listRecords, readAs } from "../services/records/lists.js";
import { perform } from "../sync/operations.js";
import { pathId } from "../utils/pathId.js";

/** A list takes any of its table's ids as a filter. */
const listQuery = (table) => {
  const filters = Object.keys(ENTITIES[table].fields).filter((field) => field.endsWith("Id"));
  return z.object({
    ...Object.fromEntries(filters.map((field) => [field, id.optional()])),
    after: id.optional(),
    limit: wholeNumber(1, 1000).default(200),
    trashed: z.stringbool().default(false),
  });
};

export const list = (table) => {
  const query = listQuery(table);
  return async (req, res) => {
    const { after, limit, trashed, ...where } = parse(query, req.query);
    if (table === "items") where.deletedAt = trashed ? { not: null } : null;
    res.json(await listRecords(req.parts, req.viewer.user, table, { where, after, limit }));
  };
};

export const show = (table) => async (req, res) =>
  res.json(await readAs(req.parts, req.viewer.user, (ctx) => loadVisible(ctx, table, pathId(req))));

/** Runs a command on the body and the path's id. Replies with its record, if that is still there. */
export const command =
  (name, status = 200) =>
  async (req, res) => {
    const input = { ...req.body, ...(req.params.id && { id: pathId(req) }) };
    const record = await perform(req.parts, req.viewer, name, input);
    if (record) res.status(status).json(record);
    else res.status(204).end();
  };
