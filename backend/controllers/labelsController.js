import { invalid } from "@tendbook/domain/errors/refusal.js";
import { checkFile, PDF } from "@tendbook/domain/features/media/files.js";
import { dateIn } from "@tendbook/domain/utils/dates.js";

export const readLabel = async ({ parts, file }, res) => {
  const { pictures, textReader, clock, accountId } = parts;
  const mime = checkFile({ head: file.buffer, sizeBytes: file.size });
  if (mime === PDF) throw invalid("photo_needed");
  const picture = await pictures.prepareForReading(file.buffer, mime, { accountId });
  if (picture.mime === PDF) throw invalid("photo_needed");
  res.json(await textReader.readLabel(picture.bytes, dateIn(clock.now(), "UTC"), { accountId }));
};
