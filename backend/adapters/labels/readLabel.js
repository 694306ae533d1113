import { apart, areaAround, pointIn } from "@tendbook/domain/features/labels/layout.js";
import { rankCandidates } from "@tendbook/domain/features/labels/ranking.js";
import { suggestFromLabel } from "@tendbook/domain/features/labels/suggestions.js";
import { listWords } from "@tendbook/domain/features/labels/words.js";
import { findPlate } from "./findPlate.js";
import { depthIn, lookCloser } from "./lookCloser.js";
import { decodePicture, withLocalContrast } from "../ocr/picture.js";
import { proofread } from "./proofread.js";
import { isSettled, isSure, readLines } from "./readLines.js";
import { scanNearValues, scanPhoto, scanPlate, scanReducedPhoto } from "./scanCodes.js";
import { WIDE_LOOKS } from "./wideLooks.js";

const TWO_LIKELY_VALUES = 0.72;
const CLEAR_CONFIDENCE = 0.9;

const showsPlate = ({ model, serial, captions }) =>
  captions.some(({ weight }) => weight >= 1) ||
  (model[0]?.score ?? 0) + (serial[0]?.score ?? 0) > TWO_LIKELY_VALUES;

/** A caption's box, drawn out to the right over where its value should be. */
const withItsRow = ({ box }) => {
  const reach = 18 * box.height;
  return { ...box, ...pointIn(box, reach / 2, 0), width: box.width + reach };
};

const isRead = (box, lines) =>
  lines.some(
    (line) =>
      line.confidence > 0.93 &&
      apart(box, line.box) + Math.abs(box.width - line.box.width) < box.height * 0.7,
  );

/** The captions whose value is missing, or else whatever was found. */
const selectAnchors = (ranked) => {
  const openCaptions = ranked.captions.filter(({ field }) => !isSure(ranked[field]));
  const found = [openCaptions, ranked.captions, [ranked.model[0], ranked.serial[0]]];
  return found
    .find(({ length }) => length)
    .filter((each) => each?.box)
    .slice(0, 2);
};

/** A missing value is usually faint or small print near what was found, so look there again. */
const readAgainNearby = async (picture, label) => {
  const ranked = rankCandidates(label);
  const anchors = selectAnchors(ranked);
  if (!anchors.length || isSettled(ranked)) return label.lines;
  const height = Math.max(8, Math.min(...anchors.map(({ box }) => box.height)));
  const area = areaAround(anchors.map(withItsRow), anchors[0].box.angle, 4 * height);
  const boxes = (await lookCloser(picture, area, height, withLocalContrast)).filter(
    (box) => depthIn(area, box) > 0.5 && !isRead(box, label.lines),
  );
  return readLines(picture, { area, boxes }, label);
};

/** Clearly printed values need only the barcodes that repeat them, which are next to them. */
const scanPlateCodes = (picture, area, label) => {
  const ranked = rankCandidates(label);
  const values = [ranked.model[0], ranked.serial[0]];
  const isClear =
    isSettled(ranked) && values.every(({ line }) => line?.confidence > CLEAR_CONFIDENCE);
  if (!isClear) return scanPlate(picture, area, label.codes);
  const boxes = values.map(({ box }) => box);
  return scanNearValues(picture, boxes, label.codes);
};

/** Adds to `label` the codes and lines of the plate that a wide look has `found`. */
const readPlate = async (picture, found, label) => {
  const unread = (boxes) => boxes.filter((box) => !isRead(box, label.lines));
  const { area, boxes } = await findPlate(picture, unread(found));
  const lines = await readLines(picture, { area, boxes: unread(boxes) }, label);
  const codes = await scanPlateCodes(picture, area, { ...label, lines });
  return { codes, lines: await readAgainNearby(picture, { codes, lines }) };
};

/** Scanning the whole photo is slow, so it is skipped once the plate has settled both values. */
const addCodesOutsidePlate = async (picture, { codes, lines }) => {
  const ranked = rankCandidates({ codes, lines });
  if (isSettled(ranked)) return { codes, lines };
  const scanCodes = showsPlate(ranked) ? scanReducedPhoto : scanPhoto;
  return { codes: await scanCodes(picture, codes, lines[0]?.box.angle), lines };
};

export default async function readLabel({ source, today }) {
  const picture = await decodePicture(source);
  let label = { codes: [], lines: [] };
  for (const look of WIDE_LOOKS) {
    const found = await look(picture);
    if (found.length) label = await readPlate(picture, found, label);
    if (look === WIDE_LOOKS[0]) label = await addCodesOutsidePlate(picture, label);
    if (showsPlate(rankCandidates(label))) break;
  }
  const lines = await proofread(picture, label);
  return {
    ...suggestFromLabel({ codes: label.codes, lines, today }),
    words: listWords(lines),
    imageSize: { width: picture.width, height: picture.height },
  };
}
