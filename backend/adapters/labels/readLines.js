import { closeness, offset } from "@tendbook/domain/labels/layout.js";
import { rankCandidates } from "@tendbook/domain/labels/ranking.js";
import { mendLookalikes, squash } from "@tendbook/domain/labels/spelling.js";
import { recogniseText } from "./recogniseText.js";

// A dense plate has a hundred lines of ratings and warnings, which would take ten seconds.
// Effort is counted in line heights of width, so that a photo reads alike on a busy machine.
const EFFORT = { least: 45, most: 380 };
const QUICK_STRETCH = 0.8;
const SURE_SCORE = 0.85;

/** Other crops of a line, as changes to its width and height in line heights, and a stretch. */
const SECOND_OPINIONS = [
  { wider: 0.6, taller: 0.15, stretch: 1.25 },
  { wider: 0.3, taller: -0.08, stretch: 1 },
  { wider: 1, taller: 0.3, stretch: 1.7 },
  { wider: 0.3, taller: 0.05, stretch: 1.5 },
];

export const isSure = ([best]) => best?.score >= SURE_SCORE;

/** Models and serials tend to be large, near the top, near a code, and of middling length. */
const mostPromisingFirst = (boxes, area, codes) => {
  const promise = (box) => {
    const length = box.width / box.height;
    const byCode = codes.map((code) => closeness(box, code.box));
    const oddLength = Math.max(0, Math.log(length / 12), Math.log(2.5 / length));
    const depth = offset(area, box).down / area.height;
    return 1.5 * Math.log(box.height) - depth - oddLength + Math.max(0, ...byCode);
  };
  return boxes.toSorted((a, b) => promise(b) - promise(a));
};

/** Reads boxes, those beside a caption first, until both values are found or effort runs out. */
export const readLines = async (picture, { area, boxes }, codes) => {
  const unread = mostPromisingFirst(boxes, area, codes);
  const lines = [];
  for (let effort = 0; unread.length && effort < EFFORT.most;) {
    const { model, serial, captions } = rankCandidates({ codes, lines });
    const open = captions.filter(({ isAnswered }) => !isAnswered);
    const beside = unread.findIndex((box) => open.some((each) => closeness(each.box, box) > 0.45));
    if (beside < 0 && effort > EFFORT.least && isSure(model) && isSure(serial)) break;
    const [box] = unread.splice(Math.max(0, beside), 1);
    const line = await recogniseText(picture, box, QUICK_STRETCH);
    if (line.confidence > 0.5) lines.push(line);
    effort += 1 + box.width / box.height;
  }
  return lines;
};

/** Reads a line from other crops until two agree, or else keeps the most confident reading. */
const readCarefully = async (picture, line) => {
  const { box } = line;
  const gist = ({ text }) => squash(mendLookalikes(text));
  const readings = [line];
  for (const { wider, taller, stretch } of SECOND_OPINIONS) {
    const size = { width: box.width + wider * box.height, height: box.height * (1 + taller) };
    const reading = { ...(await recogniseText(picture, { ...box, ...size }, stretch)), box };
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
