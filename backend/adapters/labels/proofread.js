import { selectConsensus } from "@tendbook/domain/features/labels/consensus.js";
import { rankCandidates } from "@tendbook/domain/features/labels/ranking.js";
import { lengthOf } from "../ocr/orientation.js";
import { recogniseCrop } from "./recogniseCrop.js";

/** In line heights. */
const USUAL_LETTER_WIDTH = 0.5;
/** The share of the leading value's score from which the second is proofread too. */
const MIN_RIVAL_SHARE = 0.7;

/** The detector's box can cut off an underscore or the last character, so most are larger. */
const CROPS = [
  { wider: 0.6, taller: 0.4, stretch: 1.4 },
  { wider: 0.3, taller: -0.08, stretch: 1 },
  { wider: 1, taller: 0.15, stretch: 1.25 },
  { wider: 0.5, taller: 0.8, stretch: 1.5 },
];

/** Reads a line from other crops until the readings agree. */
const proofreadLine = async (picture, line) => {
  const condensation = Math.max(1, (USUAL_LETTER_WIDTH * line.text.length) / lengthOf(line.box));
  const readings = [line];
  for (const crop of CROPS) {
    const stretch = crop.stretch * condensation;
    readings.push(await recogniseCrop(picture, line.box, { ...crop, stretch }));
    if (selectConsensus(readings).isConfirmed) break;
  }
  return selectConsensus(readings).reading;
};

/** The lines again, with a careful reading of each leading value that no code confirms. */
export const proofread = async (picture, { codes, lines }) => {
  const { model, serial } = rankCandidates({ codes, lines });
  const doubtful = [model, serial]
    .flatMap((list) =>
      list.slice(0, 2).filter(({ score }) => score > MIN_RIVAL_SHARE * list[0].score),
    )
    .filter(({ code }) => !code)
    .map(({ line }) => line);
  const checked = [];
  for (const line of lines) {
    checked.push(doubtful.includes(line) ? await proofreadLine(picture, line) : line);
  }
  return checked;
};
