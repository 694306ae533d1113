import { pointIn } from "@tendbook/domain/labels/layout.js";
import { rankCandidates } from "@tendbook/domain/labels/ranking.js";
import { suggestFromLabel } from "@tendbook/domain/labels/suggestions.js";
import { areaAround, findPlate, lookCloser, withLocalContrast } from "./findPlate.js";
import { decodePicture } from "./picture.js";
import { isSure, proofread, readLines } from "./readLines.js";
import { scanCodes } from "./scanCodes.js";

/** A caption's box, drawn out to the right over where its value should be. */
const withItsRow = ({ box }) => {
  const reach = 18 * box.height;
  return { ...box, ...pointIn(box, reach / 2, 0), width: box.width + reach };
};

/** A missing value is usually faint print near a caption that was found, so look there again. */
const readAroundCaptions = async (picture, { angle }, label) => {
  const { model, serial, captions } = rankCandidates(label);
  if (!captions.length || (isSure(model) && isSure(serial))) return [];
  const { height } = captions[0].box;
  const area = areaAround(captions.slice(0, 2).map(withItsRow), angle, 3 * height);
  const boxes = await lookCloser(picture, area, height, withLocalContrast);
  return readLines(picture, { area, boxes }, label.codes);
};

export default async function readLabel(bytes) {
  const picture = await decodePicture(bytes);
  const plate = await findPlate(picture);
  const codes = await scanCodes(picture, plate.area);
  const lines = await readLines(picture, plate, codes);
  lines.push(...(await readAroundCaptions(picture, plate.area, { codes, lines })));
  return suggestFromLabel({ codes, lines: await proofread(picture, { codes, lines }) });
}
