import { invalid } from "@tendbook/domain/errors/refusal.js";
import { PDF } from "@tendbook/domain/features/media/files.js";
import { dateIn } from "@tendbook/domain/utils/dates.js";
import { identifyFile } from "../services/media/files.js";

export const readLabel = async ({ parts, file }, res) => {
  const { pictures, textReader, clock, accountId } = parts;
  const original = await identifyFile(file.path);
  if (original.mime === PDF) throw invalid("photo_needed");
  const picture = await pictures.prepareForReading(original, { accountId });
  if (picture.mime === PDF) throw invalid("photo_needed");
  res.json(await textReader.readLabel(picture.path, dateIn(clock.now(), "UTC"), { accountId }));
};
