import { importOptions } from "@tendbook/domain/features/imports/options.js";
import { checkFile, PDF } from "@tendbook/domain/features/media/files.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { readReceiptFile } from "../services/papers/reading.js";

const receiptOptions = importOptions.pick({ dateOrder: true });

export const sendReceiptReading = async ({ parts, viewer, body, file }, res) => {
  const options = parse(receiptOptions, body);
  const bytes = file.buffer;
  const mime = checkFile({ head: bytes, sizeBytes: file.size });
  const { pictures, accountId } = parts;
  const upright =
    mime === PDF ? { bytes, mime } : await pictures.prepare(bytes, mime, { accountId });
  res.json(await readReceiptFile(parts, viewer.user, upright, options));
};
