import { invalid } from "@tendbook/domain/errors/refusal.js";
import { checkFile, PDF } from "@tendbook/domain/features/media/files.js";

export const readLabel = async ({ parts, file }, res) => {
  const mime = checkFile({ head: file.buffer, sizeBytes: file.size });
  if (mime === PDF) throw invalid("photo_needed");
  const picture = await parts.pictures.prepare(file.buffer, mime);
  if (picture.mime === PDF) throw invalid("photo_needed");
  res.json(await parts.textReader.readLabel(picture.bytes));
};
