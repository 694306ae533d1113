import { findCaptions } from "./captions.js";
import { closeness, runsOn, slice } from "./layout.js";
import { capitals } from "./spelling.js";
import { findModelName, findValues, isProse } from "./values.js";

const valuesAfter = (caption, text) => {
  const name = caption?.field === "model" && caption.weight >= 1 && findModelName(text);
  return name ? [name] : findValues(text);
};

/** Splits a line into captions and values. A value that directly follows a caption points to it. */
const parseLine = (line) => {
  const text = capitals(line.text);
  const boxOf = (start, end) => slice(line.box, start / text.length, end / text.length);
  const captions = findCaptions(text).map((each) => ({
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
  if (isProse(stretches.map(({ words }) => words).join(" "))) {
    for (const caption of captions) {
      caption.weight *= values.some(({ follows }) => follows === caption) ? 0.8 : 0.2;
    }
  }
  return { captions, values };
};

/** A "NO." that stands just under or after another caption is the rest of that caption. */
const adoptBareCaptions = (captions) => {
  for (const caption of captions.filter(({ bare }) => bare)) {
    const owner = captions.find(({ bare, box, isAnswered }) => {
      const reach = Math.hypot(box.x - caption.box.x, box.y - caption.box.y) - box.width / 2;
      return !bare && !isAnswered && reach < 2 * box.height && closeness(box, caption.box) > 0.7;
    });
    if (owner) Object.assign(caption, { field: owner.field, weight: owner.weight });
  }
};

/** Adds what was found as a line of its own, such as the `/01` of `SHPM65Z55N /01`. */
const withSuffix = (value, lines) => {
  const suffix = lines.find(
    ({ text, box }) => /^[/-]?(?=.*\d)[A-Z0-9]{1,6}$/.test(text) && runsOn(value.box, box),
  );
  if (!suffix || !findValues(`${value.text} ${suffix.text}`).some((v) => v.end > value.text.length))
    return value;
  return { ...value, text: `${value.text} ${suffix.text}`.replace(/ ([/-])/, "$1") };
};

/** The captions and the possible values among recognised lines, each with its own box. */
export const parseLines = (lines) => {
  const parsed = lines.map(parseLine);
  const values = parsed.flatMap((line) => line.values).map((value) => withSuffix(value, lines));
  const captions = parsed.flatMap((line) => line.captions);
  for (const caption of captions) {
    caption.isAnswered = values.some(({ follows, text }) => follows === caption && /\d/.test(text));
  }
  adoptBareCaptions(captions);
  return { captions, values };
};
