import { closeness } from "@tendbook/domain/features/labels/layout.js";
import { endsWithDateCaption } from "@tendbook/domain/features/labels/printedDate.js";
import { rankCandidates } from "@tendbook/domain/features/labels/ranking.js";
import { estimateSlant } from "./estimateSlant.js";
import { lengthOf, turnedOver } from "../ocr/orientation.js";
import { findNearestHeading, mostPromising } from "./readingOrder.js";
import { recogniseCrop } from "./recogniseCrop.js";

// A dense plate has a hundred lines of ratings and warnings, which would take too long.
// Effort is counted in line heights of width, so that a photo reads alike on a busy machine. The
// least is spent even once the model and serial are settled, on the brand, type and date.
const EFFORT = { least: 140, most: 300 };
const HEADING_EFFORT = 40;
const REPEAT_EFFORT = { least: 0, most: 80 };
/** The most effort rises by this factor until a caption is found, and for the lines next to one. */
const SEARCH_EFFORT_FACTOR = 1.3;
const QUICK_CROP = { wider: 0.2, taller: 0.2, stretch: 0.9 };
const CONDENSED_CROP = { wider: 0.2, taller: 0.3, stretch: 1.6 };
/** In line heights. Once a caption has been found, longer lines are skipped as sentences. */
const MAX_LINE_LENGTH = { unsettled: 30, settled: 24 };
/** In line heights. */
const MAX_CAPTION_LENGTH = 20;
const MIN_CONFIDENCE = 0.5;
const LOW_CONFIDENCE = 0.8;
const HIGH_CONFIDENCE = 0.9;
const MAX_INVERTED_CONFIDENCE = 0.6;
const MIN_SLANT = 0.2;
const MIN_CLOSENESS = 0.45;
const LIKELY_SCORE = 0.2;
const SURE_SCORE = 0.88;

export const isSure = ([best]) => best?.score >= SURE_SCORE;

export const isSettled = ({ model, serial }) => isSure(model) && isSure(serial);

/** Adds `slant` to `box` when it exceeds what the recognition model tolerates. */
const correctSlant = (picture, box) => {
  const slant = estimateSlant(picture, box);
  return Math.abs(slant) >= MIN_SLANT ? { ...box, slant } : box;
};

/** Retries a low-confidence line at a larger stretch, since condensed text loses characters. */
const retryAsCondensed = async (picture, line) => {
  const { box, confidence } = line;
  const isPartlyLegible = confidence > MIN_CONFIDENCE && confidence < LOW_CONFIDENCE;
  if (!isPartlyLegible || lengthOf(box) < 4) return line;
  const retry = await recogniseCrop(picture, box, CONDENSED_CROP);
  return retry.confidence > confidence ? retry : line;
};

/**
 * Print that runs across the plate's own direction may face either way. So may any illegible line
 * while a value is missing, since a serial's sticker can be upside down.
 */
const readEitherWay = async (picture, box, area, ranked) => {
  const line = await recogniseCrop(picture, box, QUICK_CROP);
  const isAcross = Math.cos(box.angle - area.angle) <= 0.5;
  const mayBeInverted = isAcross
    ? line.confidence < HIGH_CONFIDENCE
    : line.confidence < MAX_INVERTED_CONFIDENCE && !isSettled(ranked);
  if (!mayBeInverted) return line;
  const other = await recogniseCrop(picture, turnedOver(box), QUICK_CROP);
  return other.confidence > line.confidence ? other : line;
};

/** The box with the highest `measureCloseness`, if that is above `MIN_CLOSENESS`. */
const findClosestBox = (boxes, measureCloseness) =>
  boxes
    .filter((box) => measureCloseness(box) > MIN_CLOSENESS)
    .sort((a, b) => measureCloseness(b) - measureCloseness(a))[0];

/** The closest box to a caption that lacks its value, or else to a value that lacks its caption. */
const nextToRead = (boxes, lines, { model, serial, captions }) => {
  const open = [
    ...captions.filter(({ isAnswered }) => !isAnswered),
    ...lines.filter(({ text }) => endsWithDateCaption(text)),
  ];
  const loose = [...model.slice(0, 3), ...serial.slice(0, 3)].filter(
    (value) => value.box && value.score > LIKELY_SCORE && value.score < SURE_SCORE,
  );
  const shortBoxes = boxes.filter((box) => lengthOf(box) <= MAX_CAPTION_LENGTH);
  return (
    findClosestBox(boxes, (box) => Math.max(...open.map((each) => closeness(each.box, box)))) ??
    findClosestBox(shortBoxes, (box) => Math.max(...loose.map((each) => closeness(box, each.box))))
  );
};

const isSentence = (box, ranked) =>
  ranked.captions.length > 0 &&
  lengthOf(box) > (isSettled(ranked) ? MAX_LINE_LENGTH.settled : MAX_LINE_LENGTH.unsettled);

const selectNextBox = (boxes, area, label, ranked) => {
  const captionBoxes = ranked.captions.map(({ box }) => box);
  return isSettled(ranked) && captionBoxes.length
    ? findNearestHeading(boxes, captionBoxes)
    : mostPromising(boxes, area, label);
};

/** The label's lines and more from `boxes`, until everything is found or effort runs out. */
export const readLines = async (picture, { area, boxes }, { codes, lines: known }) => {
  let unread = boxes;
  const lines = [...known];
  const { least, most } = known.length > 10 ? REPEAT_EFFORT : EFFORT;
  let settledEffort = 0;
  for (let effort = 0; unread.length;) {
    const ranked = rankCandidates({ codes, lines });
    const urgent = nextToRead(unread, lines, ranked);
    const isSearching = urgent || !ranked.captions.length;
    if (effort >= most * (isSearching ? SEARCH_EFFORT_FACTOR : 1)) break;
    if (!isSettled(ranked)) settledEffort = effort;
    if (!urgent && effort >= Math.max(least, settledEffort + HEADING_EFFORT)) break;
    const box = urgent ?? selectNextBox(unread, area, { codes, lines }, ranked);
    unread = unread.filter((other) => other !== box);
    if (!urgent && isSentence(box, ranked)) continue;
    const firstReading = await readEitherWay(picture, correctSlant(picture, box), area, ranked);
    const line = await retryAsCondensed(picture, firstReading);
    if (line.confidence > MIN_CONFIDENCE) lines.push(line);
    effort += 1 + lengthOf(box);
  }
  return lines;
};
