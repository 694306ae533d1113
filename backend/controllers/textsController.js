import { loadVisible } from "@tendbook/domain/access/permissions.js";
import { notFound } from "@tendbook/domain/errors/refusal.js";
import { id } from "@tendbook/domain/schema/fieldRules.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { z } from "zod";
import { readableFile } from "../services/media/fileLinks.js";
import { loadFileTexts, loadTextStatus } from "../services/media/fileTexts.js";
import { readAs } from "../services/records/lists.js";
import { pathId } from "../utils/pathId.js";

const batchInput = z.object({ mediaKeys: z.array(id).max(100) });

const loadReadableTexts = (req, mediaKeys) =>
  readAs(req.parts, req.viewer.user, async ({ db, viewer }) => {
    const readableKeys = [];
    for (const key of mediaKeys) if (await readableFile(db, viewer, key)) readableKeys.push(key);
    return loadFileTexts(db, readableKeys);
  });

export const sendText = async (req, res) => {
  const [text] = await loadReadableTexts(req, [pathId(req, "key")]);
  if (!text) throw notFound();
  res.json(text);
};

export const sendTexts = async (req, res) => {
  const { mediaKeys } = parse(batchInput, req.body ?? {});
  res.json({ rows: await loadReadableTexts(req, mediaKeys) });
};

export const showDocument = async (req, res) =>
  res.json(
    await readAs(req.parts, req.viewer.user, async (ctx) => {
      const document = await loadVisible(ctx, "documents", pathId(req));
      return { ...document, ...(await loadTextStatus(ctx.db, document.mediaKey)) };
    }),
  );
