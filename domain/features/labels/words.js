import { findCaptions } from "./captions.js";
import { containsCentre, slice } from "./layout.js";
import { capitals, mendLookalikes } from "./spelling.js";

const WORD = /[\p{L}\d/&-](?:[^\s:;|()[\]*#]*[\p{L}\d+])?/gu;

/** Replaces the model and serial captions of `text` with spaces, since one may touch its value. */
const blankCaptions = (text) => {
  const upperText = capitals(text);
  if (upperText.length !== text.length) return text;
  return findCaptions(upperText)
    .filter(({ field, weight }) => field && weight >= 1)
    .reduce(
      (result, { start, end }) => result.slice(0, start).padEnd(end) + result.slice(end),
      text,
    );
};

const roundBox = ({ x, y, width, height, angle }) => ({
  x: Math.round(x),
  y: Math.round(y),
  width: Math.round(width),
  height: Math.round(height),
  angle: Number(angle.toFixed(3)),
});

const splitLine = ({ text, box }) =>
  [...blankCaptions(text).matchAll(WORD)].map(({ index, 0: word }) => ({
    text: word,
    box: roundBox(slice(box, index / text.length, (index + word.length) / text.length)),
  }));

/**
 * Splits a label's `lines` into the `{ text, box }` of each word that could be part of a value.
 * Where a place was read twice, only the more confident reading is kept.
 */
export const listWords = (lines) => {
  const words = [];
  for (const word of [...lines].sort((a, b) => b.confidence - a.confidence).flatMap(splitLine)) {
    const overlaps = ({ box }) => containsCentre(box, word.box) || containsCentre(word.box, box);
    if (!words.some(overlaps)) words.push(word);
  }
  return words;
};

/** Returns the value of `field` that the `texts` of the selected words spell. */
export const joinWords = (field, texts) => {
  const value = texts.join(" ");
  return field === "brand" ? value : mendLookalikes(capitals(value)).replace(/ ?([/-]) ?/g, "$1");
};
