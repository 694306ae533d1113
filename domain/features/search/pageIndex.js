import { entryOf } from "../../utils/lists.js";
import { classifyPage, listHeadings } from "./pageLayout.js";
import { tokenize } from "./tokens.js";

// Each document has an inverted index of its own, so adding or hiding one touches no other.
// `keys` are sorted, and the postings of `keys[n]` run from `offsets[n]` to `offsets[n + 1]`. A
// posting is a page, how often the key is on it, and a bit for each block of it that has the key.

/** A stored index of another version is built again. Raise it when a text would index differently. */
export const INDEX_VERSION = 1;

const BLOCKS_PER_PAGE = 32;
const MIN_BLOCK_LENGTH = 40;
const HEADING_FREQUENCY = 3;
const MAX_FREQUENCY = 255;
const CHARACTERS_PER_STEP = 8000;

const ARRAY_TYPES = {
  keyCodes: Float64Array,
  offsets: Uint32Array,
  pages: Uint16Array,
  frequencies: Uint8Array,
  blocks: Int32Array,
  pageLengths: Uint32Array,
  pageKinds: Uint8Array,
};

const mapArrays = (index, convert) => ({
  ...index,
  ...Object.fromEntries(
    Object.entries(ARRAY_TYPES).map(([name, Type]) => [name, convert(index[name], Type)]),
  ),
});

const toTypedArrays = (index) => mapArrays(index, (values, Type) => new Type(values));

/** A key's first three characters as a number, which sorts as they do and compares much faster. */
const toKeyCode = (key) =>
  (key.charCodeAt(0) * 2 ** 16 + (key.charCodeAt(1) || 0)) * 2 ** 16 + (key.charCodeAt(2) || 0);

const addPostings = (postingsByKey, page, text, tokens) => {
  const blockLength = Math.max(MIN_BLOCK_LENGTH, Math.ceil(text.length / BLOCKS_PER_PAGE));
  const headings = listHeadings(text);
  let headingIndex = 0;
  for (const { key, end } of tokens) {
    while (headings[headingIndex]?.end < end) headingIndex++;
    const postings = entryOf(postingsByKey, key, () => []);
    if (postings.at(-1)?.page !== page) postings.push({ page, frequency: 0, blocks: 0 });
    const posting = postings.at(-1);
    posting.frequency += headings[headingIndex]?.start < end ? HEADING_FREQUENCY : 1;
    posting.blocks |= 1 << Math.floor((end - 1) / blockLength);
  }
};

/** Indexes the `texts` of a document's pages. It awaits `pause()` after every few pages. */
export const buildPageIndex = async (texts, pause = () => {}) => {
  const index = mapArrays({ version: INDEX_VERSION }, () => []);
  const postingsByKey = new Map();
  let characterCount = 0;
  for (const [page, text] of texts.entries()) {
    const tokens = tokenize(text);
    addPostings(postingsByKey, page, text, tokens);
    index.pageLengths.push(tokens.length);
    index.pageKinds.push(classifyPage(text));
    characterCount += text.length;
    if (characterCount < CHARACTERS_PER_STEP) continue;
    characterCount = 0;
    await pause();
  }

  index.keys = [...postingsByKey.keys()].sort();
  index.keyCodes = index.keys.map(toKeyCode);
  index.offsets.push(0);
  for (const key of index.keys) {
    for (const { page, frequency, blocks } of postingsByKey.get(key)) {
      index.pages.push(page);
      index.frequencies.push(Math.min(frequency, MAX_FREQUENCY));
      index.blocks.push(blocks);
    }
    index.offsets.push(index.pages.length);
  }
  return toTypedArrays(index);
};

export const serializePageIndex = (index) =>
  JSON.stringify(mapArrays(index, (values) => Array.from(values)));

/** Returns the index in `json`, or null if it is of another version. */
export const parsePageIndex = (json) => {
  const index = JSON.parse(json);
  return index.version === INDEX_VERSION ? toTypedArrays(index) : null;
};

/** Returns the position of the first of the sorted `keys` that is not below `key`. */
const findLowerBound = ({ keys, keyCodes }, key) => {
  const code = toKeyCode(key);
  let low = 0;
  let high = keys.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (keyCodes[middle] === code ? keys[middle] < key : keyCodes[middle] < code) low = middle + 1;
    else high = middle;
  }
  return low;
};

/** Returns the `{ start, end }` of the postings of `key`, or null. */
export const findPostings = (index, key) => {
  const { keys, offsets } = index;
  const position = findLowerBound(index, key);
  return keys[position] === key ? { start: offsets[position], end: offsets[position + 1] } : null;
};

/** Like `findPostings`, for all keys that start with `prefix`. */
export const findPrefixPostings = (index, prefix) => {
  const { keys, offsets } = index;
  const first = findLowerBound(index, prefix);
  let last = first;
  while (keys[last]?.startsWith(prefix)) last++;
  return last > first ? { start: offsets[first], end: offsets[last] } : null;
};
