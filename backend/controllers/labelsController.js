import { invalid } from "@tendbook/domain/errors/refusal.js";
import { checkFile, PDF } from "@tendbook/domain/features/media/files.js";

export const readLabel = async ({ parts, file }, res) => {
  const mime = checkFile({ head: file.buffer, sizeBytes: file.size });
  if (mime === PDF) throw invalid("photo_needed");
  const { bytes } = await parts.pictures.prepare(file.buffer, mime);
  res.json(await parts.labelReader.read(bytes));
};
