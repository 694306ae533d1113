import { yieldIfDue } from "../../utils/timeSlices.js";

/** What one print may add to Chromium's memory, and the measured cost of what a page holds. */
const MAX_PART_BYTES = 170e6;
const BYTES_PER_ELEMENT = 14_000;
const BYTES_PER_CHARACTER = 150;
const COPIES_PER_PICTURE = 5;

// This finds every tag, because `html` escapes angle brackets in text and in attributes.
const TAGS = /<(\/?)(\w+)[^>]*>/g;
const PICTURE_SOURCE = /(?<=src=")[^"]+/;

const MAY_END_PART = new Set(["article", "div", "figure", "img", "p", "table", "tr"]);
const MAY_START_PART = new Set([...MAY_END_PART, "h2"]);
const INDIVISIBLE_TAG = /^<(dl|header|thead|tr)\b|class="[^"]*\b(columns|whole)\b/;
const REPEATED_TAG = /^<(head|thead)\b|\sdata-repeated\b/;

/** An open element. Its `prefix` reopens it and its ancestors, and its `suffix` closes them. */
const DOCUMENT = { prefix: "", suffix: "", depth: 0, isDivisible: true };

const openElement = (parent, { 0: tag, 2: name, index }) => ({
  parent,
  start: index,
  prefix: parent.prefix + tag,
  suffix: `</${name}>${parent.suffix}`,
  depth: parent.depth + 1,
  isDivisible: parent.isDivisible && !INDIVISIBLE_TAG.test(tag),
  isRepeated: REPEATED_TAG.test(tag),
});

const closeElement = ({ parent, start, isRepeated }, html, end) =>
  isRepeated ? { ...parent, prefix: parent.prefix + html.slice(start, end) } : parent;

/**
 * Returns `{ index, container, bytes }` for each place between two blocks, and for the end of
 * `html`. `bytes` is the estimated memory of all that precedes it.
 */
const listBreaks = async (html, pictureSizes) => {
  const breaks = [];
  let container = { ...DOCUMENT, prefix: "<!doctype html>" };
  let bytes = 0;
  let index = 0;
  let closedName;
  for (const match of html.matchAll(TAGS)) {
    const [tag, isEndTag, name] = match;
    const isVoid = tag.endsWith("/>");
    bytes += BYTES_PER_CHARACTER * html.slice(index, match.index).trim().length;
    index = match.index + tag.length;
    if (isEndTag) {
      container = closeElement(container, html, index);
    } else {
      if (container.isDivisible && MAY_END_PART.has(closedName) && MAY_START_PART.has(name)) {
        breaks.push({ index: match.index, container, bytes });
        await yieldIfDue();
      }
      const pictureSize = pictureSizes.get(PICTURE_SOURCE.exec(tag)?.[0]) ?? 0;
      bytes += BYTES_PER_ELEMENT + COPIES_PER_PICTURE * pictureSize;
      if (!isVoid) container = openElement(container, match);
    }
    closedName = (isEndTag || isVoid) && name;
  }
  return [...breaks, { index: html.length, container: DOCUMENT, bytes }];
};

/** Returns the least nested break in the second half of the part, so that a card stays whole. */
const chooseEnd = (breaks, start, maxBytes) => {
  const candidates = breaks.filter(({ bytes }) => bytes > start.bytes + maxBytes / 2);
  return candidates
    .filter(({ bytes }) => bytes <= start.bytes + maxBytes)
    .reduce(
      (best, candidate) => (candidate.container.depth <= best.container.depth ? candidate : best),
      candidates[0] ?? breaks.at(-1),
    );
};

/**
 * Splits a page into whole documents that each print within `maxBytes` of memory. A table goes on
 * under its heading, and an element with `data-repeated` is in every part after it. `files` are the
 * pictures, as `{ url, sizeBytes }`.
 */
export const splitPage = async (html, files, maxBytes = MAX_PART_BYTES) => {
  const breaks = await listBreaks(html, new Map(files.map((file) => [file.url, file.sizeBytes])));
  const parts = [];
  let start = { index: 0, container: DOCUMENT, bytes: 0 };
  while (start !== breaks.at(-1)) {
    const end = chooseEnd(breaks, start, maxBytes);
    parts.push(start.container.prefix + html.slice(start.index, end.index) + end.container.suffix);
    start = end;
  }
  return parts;
};
