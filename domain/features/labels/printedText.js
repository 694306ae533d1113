import { entryOf } from "../../utils/lists.js";
import { findCaptions } from "./captions.js";
import {
  apart,
  closeness,
  containsCentre,
  isDirectlyAbove,
  runsOn,
  slice,
  slip,
} from "./layout.js";
import { findModelName } from "./modelNames.js";
import { plausibility } from "./shapes.js";
import { capitals } from "./spelling.js";
import { findValues, isProse, isSingleCode } from "./values.js";

/** The position in `ZB2783563Input`, which only the letters' case shows. */
const WORD_TOUCHING_CODE = /(?<=\d[A-Z0-9-]*)(?=[A-Z][a-z]{3})/g;

const MIN_CONTEXT_CONFIDENCE = 0.9;

const valuesAfter = (caption, text) => {
  const name = caption?.field === "model" && caption.weight >= 1 && findModelName(text);
  const values = findValues(text);
  return name ? [name, ...values.filter(({ start }) => start > name.start)] : values;
};

/** In a sentence, "model" is only a word unless a value follows, and a space ends a value. */
const inSentence = (captions, values) => {
  for (const caption of captions) caption.weight *= caption.isAnswered ? 0.8 : 0.05;
  return {
    captions,
    values: values.filter(({ follows, text }) => follows || /^\S{6,}$/.test(text)),
  };
};

/** `MODEL/SERIAL A B` gives the captions first, and then their values in the same order. */
const shareJointCaption = (text, [first, second], [a, b]) => {
  if (!b || !second || a.follows !== second || !first.field) return;
  if (!/^[ .]*[/&] *$/.test(text.slice(first.end, second.start))) return;
  [a.follows, b.follows] = [first, second];
};

// The reader ranks all lines again after each new one.
const captionsByLine = new WeakMap();

/** Splits a line into captions and values. A value that directly follows a caption points to it. */
const parseLine = (line) => {
  const text = capitals(line.text.replace(WORD_TOUCHING_CODE, "  "));
  const boxOf = (start, end) => slice(line.box, start / text.length, end / text.length);
  const captions = entryOf(captionsByLine, line, () => findCaptions(text)).map((each) => ({
    ...each,
    box: boxOf(each.start, each.end),
  }));
  const stretches = [undefined, ...captions].map((caption, i) => {
    const from = caption?.end ?? 0;
    return { caption, from, words: text.slice(from, captions[i]?.start) };
  });
  const values = stretches.flatMap(({ caption, from, words }) =>
    valuesAfter(caption, words).map(({ start, end }) => ({
      text: words.slice(start, end).replace(/ ?([/-]) ?/g, "$1"),
      box: boxOf(from + start, from + end),
      follows: /[A-Z0-9]/.test(words.slice(0, start)) ? undefined : caption,
      line,
    })),
  );
  shareJointCaption(text, captions, values);
  for (const { caption, words } of stretches.slice(1)) {
    caption.isAnswered = caption.field
      ? values.some(({ follows }) => follows === caption && /\d|^ ?:/.test(words))
      : /\d/.test(text.slice(caption.start, caption.end - 1) + words);
  }
  const isSentence = isProse(stretches.map(({ words }) => words).join(" "));
  return isSentence ? inSentence(captions, values) : { captions, values };
};

/** Gives stacked model and serial captions their column of values, in order. */
const pairColumns = (captions, values) => {
  const open = captions.filter(({ isAnswered, weight }) => !isAnswered && weight > 0.5);
  const pair = ["model", "serial"].map(
    (field) => open.filter((each) => each.field === field).sort((a, b) => b.weight - a.weight)[0],
  );
  if (!pair.every(Boolean)) return;
  // A caption that was read twice does not compete with itself.
  const rivals = open.filter(
    (other) => !other.bare && !pair.some(({ box }) => containsCentre(box, other.box)),
  );
  const isClaimed = ({ box }) => rivals.some((rival) => closeness(rival.box, box) > 0.8);
  const free = values.filter((v) => !v.follows && plausibility(v.text) > 0 && !isClaimed(v));
  const boxes = (items) => items.map(({ box }) => box);
  const [best] = free
    .flatMap((a) => free.map((b) => ({ column: [a, b], off: slip(boxes(pair), boxes([a, b])) })))
    .filter(({ off }) => off < Infinity)
    .sort((a, b) => a.off - b.off);
  best?.column.forEach((value, i) => {
    value.follows = pair[i];
    pair[i].isAnswered = true;
  });
};

/**
 * Handles plates that print each caption under its value. The layout is assumed when both fields
 * have a value directly above their caption, and one of them has no other value nearby.
 */
const pairValuesAbove = (captions, values) => {
  const unpaired = values.filter((value) => !value.follows && plausibility(value.text) > 0.5);
  const pairs = captions
    .filter(({ field, weight, isAnswered }) => field && weight >= 1 && !isAnswered)
    .map((caption) => ({
      caption,
      value: unpaired.find(({ box }) => isDirectlyAbove(box, caption.box)),
    }))
    .filter(({ value }) => value);
  const isUnambiguous = ({ caption }) =>
    unpaired.every(({ box }) => closeness(caption.box, box) <= 0.5);
  const fields = new Set(pairs.map(({ caption }) => caption.field));
  if (fields.size < 2 || !pairs.some(isUnambiguous)) return;
  for (const { caption, value } of pairs) {
    value.follows = caption;
    caption.isAnswered = true;
  }
};

/** A "NO." that stands just under or after another caption is the rest of that caption. */
const adoptBareCaptions = (captions) => {
  for (const caption of captions.filter(({ bare }) => bare)) {
    const owner = captions.find(({ bare, box, isAnswered }) => {
      const reach = apart(box, caption.box) - box.width / 2;
      return !bare && !isAnswered && reach < 2 * box.height && closeness(box, caption.box) > 0.7;
    });
    if (owner) Object.assign(caption, { field: owner.field, weight: owner.weight });
  }
};

/** On a plate that captions its serial but no model, the "type" is the model. */
const promoteTypeCaptions = (captions) => {
  const hasCaption = (name) => captions.some(({ field, weight }) => field === name && weight >= 1);
  if (hasCaption("model") || !hasCaption("serial")) return;
  for (const caption of captions.filter(({ isType }) => isType)) caption.weight *= 2.5;
};

/** Adds what was found as a line of its own, such as the `/01` of `SHPM65Z55N /01`. */
const withSuffix = (value, lines) => {
  const suffix = lines.find(
    ({ text, box }) =>
      /^[/-]?[A-Z0-9]{1,6}$/.test(text) && !findCaptions(text).length && runsOn(value.box, box),
  );
  if (!suffix || !findValues(`${value.text} ${suffix.text}`).some((v) => v.end > value.text.length))
    return value;
  return { ...value, text: `${value.text} ${suffix.text}`.replace(/ ([/-])/, "$1") };
};

const isWholeModel = (text) => {
  const name = findModelName(text);
  return (name?.start === 0 && name.end === text.length) || isSingleCode(text);
};

/** Next to a model caption, a line is one value even with no digit, or with spaces or words. */
const findWholeLineModels = (captions, lines) => {
  const isAdjacent = (line) =>
    captions.some(
      ({ field, weight, isAnswered, box }) =>
        field === "model" && weight >= 0.5 && !isAnswered && closeness(box, line.box) > 0.7,
    );
  return lines
    .filter(isAdjacent)
    .map((line) => ({ text: capitals(line.text), box: line.box, line }))
    .filter(({ text }) => isWholeModel(text) && !findCaptions(text).length);
};

/** Whether `line` is a second reading of some whole words of the longer line `other`. */
const isExcerpt = (line, other) => {
  if (line.text.length >= other.text.length || !containsCentre(other.box, line.box)) return false;
  const [part, whole] = [line, other].map(({ text }) => ` ${text} `.replace(/\W+/g, " "));
  return part !== whole && whole.includes(part) && other.confidence > MIN_CONTEXT_CONFIDENCE;
};

/** The captions and the possible values among recognised lines, each with its own box. */
export const parseLines = (allLines) => {
  const lines = allLines.filter((line) => !allLines.some((other) => isExcerpt(line, other)));
  const parsed = lines.map(parseLine);
  const captions = parsed.flatMap((line) => line.captions);
  promoteTypeCaptions(captions);
  const fragments = parsed.flatMap((line) => line.values).map((value) => withSuffix(value, lines));
  const wholeLines = findWholeLineModels(captions, lines);
  const isReplaced = (value) => wholeLines.some(({ line }) => line === value.line);
  const values = [...fragments.filter((value) => !isReplaced(value)), ...wholeLines];
  pairColumns(captions, values);
  pairValuesAbove(captions, values);
  adoptBareCaptions(captions);
  return { captions, values };
};
