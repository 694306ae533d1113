import { PDF } from "@tendbook/domain/features/media/files.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { z } from "zod";
import { identifyFile } from "../services/media/files.js";
import { readReceiptFile } from "../services/papers/reading.js";

const receiptOptions = z.object({ dateOrder: z.enum(["dmy", "mdy"]).optional() });

export const sendReceiptReading = async ({ parts, viewer, body, file }, res) => {
  const options = parse(receiptOptions, body);
  const { pictures, accountId } = parts;
  const original = await identifyFile(file.path);
  const readable =
    original.mime === PDF ? original : await pictures.prepareForReading(original, { accountId });
  res.json(await readReceiptFile(parts, viewer.user, readable, options));
};
