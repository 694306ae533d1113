import { closeness } from "@tendbook/domain/features/labels/layout.js";
import { endsWithDateCaption } from "@tendbook/domain/features/labels/printedDate.js";
import { rankCandidates } from "@tendbook/domain/features/labels/ranking.js";
import { mendLookalikes, toAlphanumeric } from "@tendbook/domain/features/labels/spelling.js";
import { estimateSlant } from "./estimateSlant.js";
import { lengthOf, turnedOver } from "../ocr/orientation.js";
import { findNearestHeading, mostPromising } from "./readingOrder.js";
import { recogniseText } from "../ocr/recogniseText.js";

// A dense plate has a hundred lines of ratings and warnings, which would take too long.
// Effort is counted in line heights of width, so that a photo reads alike on a busy machine. The
// least is spent even once the model and serial are settled, on the brand, type and date.
const EFFORT = { least: 140, most: 300 };
const HEADING_EFFORT = 40;
const REPEAT_EFFORT = { least: 0, most: 80 };
const QUICK_STRETCH = 0.8;
const CONDENSED_STRETCH = 1.5;
/** In line heights. */
const USUAL_LETTER_WIDTH = 0.5;
/** In line heights. Once a caption has been found, longer lines are skipped as sentences. */
const MAX_LINE_LENGTH = { unsettled: 30, settled: 24 };
const MIN_CONFIDENCE = 0.5;
const LOW_CONFIDENCE = 0.8;
const MIN_SLANT = 0.2;
const LIKELY_SCORE = 0.2;
const SURE_SCORE = 0.88;

/** Other crops of a line, as changes to its width and height in line heights, and a stretch. */
const SECOND_OPINIONS = [
  { wider: 0.6, taller: 0.15, stretch: 1.25 },
  { wider: 0.3, taller: -0.08, stretch: 1 },
  { wider: 1, taller: 0.3, stretch: 1.7 },
  { wider: 0.3, taller: 0.05, stretch: 1.5 },
];

export const isSettled = ({ model, serial }) =>
  [model, serial].every(([best]) => best?.score >= SURE_SCORE);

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
  const paddedBox = { ...box, height: 1.2 * box.height };
  const retry = await recogniseText(picture, paddedBox, CONDENSED_STRETCH);
  return retry.confidence > confidence ? { ...retry, box } : line;
};

/** A strip of print that runs across the plate's own direction may face either way. */
const readEitherWay = async (picture, box, area) => {
  const line = await recogniseText(picture, box, QUICK_STRETCH);
  if (line.confidence > 0.9 || Math.cos(box.angle - area.angle) > 0.5) return line;
  const other = await recogniseText(picture, turnedOver(box), QUICK_STRETCH);
  return other.confidence > line.confidence ? other : line;
};

/** The first box by a caption that lacks its value, or else by a value that lacks its caption. */
const nextToRead = (boxes, lines, { model, serial, captions }) => {
  const open = [
    ...captions.filter(({ isAnswered }) => !isAnswered),
    ...lines.filter(({ text }) => endsWithDateCaption(text)),
  ];
  const loose = [...model.slice(0, 3), ...serial.slice(0, 3)].filter(
    (value) => value.box && value.score > LIKELY_SCORE && value.score < SURE_SCORE,
  );
  return (
    boxes.find((box) => open.some((caption) => closeness(caption.box, box) > 0.45)) ??
    boxes.find((box) => loose.some((value) => closeness(box, value.box) > 0.5))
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
  for (let effort = 0; unread.length && effort < most;) {
    const ranked = rankCandidates({ codes, lines });
    const urgent = nextToRead(unread, lines, ranked);
    if (!isSettled(ranked)) settledEffort = effort;
    if (!urgent && effort >= Math.max(least, settledEffort + HEADING_EFFORT)) break;
    const box = urgent ?? selectNextBox(unread, area, { codes, lines }, ranked);
    unread = unread.filter((other) => other !== box);
    if (!urgent && isSentence(box, ranked)) continue;
    const firstReading = await readEitherWay(picture, correctSlant(picture, box), area);
    const line = await retryAsCondensed(picture, firstReading);
    if (line.confidence > MIN_CONFIDENCE) lines.push(line);
    effort += 1 + lengthOf(box);
  }
  return lines;
};

/** Reads a line from other crops until two agree, or else keeps the most confident reading. */
const readCarefully = async (picture, line) => {
  const { box } = line;
  const gist = ({ text }) => toAlphanumeric(mendLookalikes(text));
  const condensation = Math.max(1, (USUAL_LETTER_WIDTH * line.text.length) / lengthOf(box));
  const readings = [line];
  for (const { wider, taller, stretch } of SECOND_OPINIONS) {
    const size = { width: box.width + wider * box.height, height: box.height * (1 + taller) };
    const crop = { ...box, ...size };
    const reading = { ...(await recogniseText(picture, crop, stretch * condensation)), box };
    const isEchoed = readings.some((other) => gist(other) === gist(reading));
    if (isEchoed && reading.confidence > 0.93) return reading;
    readings.push(reading);
  }
  const worth = (reading) =>
    reading.confidence + 0.03 * readings.filter((other) => gist(other) === gist(reading)).length;
  return readings.reduce((a, b) => (worth(b) > worth(a) ? b : a));
};

/** The lines again, with a careful reading of each leading value that no code confirms. */
export const proofread = async (picture, { codes, lines }) => {
  const { model, serial } = rankCandidates({ codes, lines });
  const doubtful = [model, serial]
    .flatMap((list) => list.slice(0, 2).filter(({ score }) => score > 0.7 * list[0].score))
    .filter(({ code }) => !code)
    .map(({ line }) => line);
  const checked = [];
  for (const line of lines) {
    checked.push(doubtful.includes(line) ? await readCarefully(picture, line) : line);
  }
  return checked;
};
