import distance from "leven";
import { capitals, mendLookalikes } from "./spelling.js";

const MIN_CONFIRMING_CONFIDENCE = 0.93;
/** The weight of a reading's own confidence, against its mean edit distance from the others. */
const CONFIDENCE_WEIGHT = 0.5;
/** The model often drops an underscore, and seldom invents one. */
const UNDERSCORE_BONUS = 0.03;

/** Drops the differences that cannot change a value, such as the spaces round a colon. */
const normalise = ({ text }) => mendLookalikes(capitals(text)).replace(/ *[:.,] *|[ _]+/g, " ");

/**
 * Of several `{ text, confidence }` readings of one line, the `reading` that is closest to the
 * confident ones. It `isConfirmed` if it is confident, and another repeats it.
 */
export const selectConsensus = (readings) => {
  const scored = readings.map((reading) => {
    const text = normalise(reading);
    const edits = readings.map((other) => distance(text, normalise(other)));
    const weightedEdits = edits.reduce(
      (sum, count, i) => sum + count * readings[i].confidence ** 4,
      0,
    );
    const disagreement = weightedEdits / readings.length / Math.max(1, text.length);
    const isRepeated = edits.filter((count) => count === 0).length > 1;
    const bonus = /[A-Z\d]_[A-Z\d]/.test(reading.text) ? UNDERSCORE_BONUS : 0;
    return {
      reading,
      isConfirmed: isRepeated && reading.confidence > MIN_CONFIRMING_CONFIDENCE,
      score: CONFIDENCE_WEIGHT * reading.confidence - disagreement + bonus,
    };
  });
  return scored.reduce((a, b) => (b.score > a.score ? b : a));
};
