import { MAX_QUERY_LENGTH } from "@tendbook/domain/features/search/query.js";
import { id, optional, text } from "@tendbook/domain/schema/fieldRules.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { z } from "zod";
import { searchAsUser } from "../services/search/search.js";

const searchInput = z.object({ q: optional(text(MAX_QUERY_LENGTH)), itemId: optional(id) });

export const sendSearchResults = async (req, res) => {
  const { q, itemId } = parse(searchInput, req.query);
  res.json({ rows: q ? await searchAsUser(req.parts, req.viewer.user, { text: q, itemId }) : [] });
};
