export const PAGE_KINDS = { body: 0, contents: 1, troubleshooting: 2, safety: 3 };

/** A short line that starts with a capital, perhaps after a number, and is not part of a sentence. */
const HEADING = /^(?:[\d.]+ )?\p{Lu}[^\n.,;]{2,40}$(?!\n\p{Ll})/gmu;

const CONTENTS_TITLE = /^(?:table of )?contents\b(?! of)|^(?:content|index|المحتويات|الفهرس)$/im;
const CONTENTS_LINE = /(?:\. ?){3}\s*\d{1,3}\b/g;

/** The title of a table of faults, or of one of its columns. */
const TROUBLESHOOTING_TITLE =
  /^(?:[\d.]+ )?(?:trouble ?shooting(?: guide| tips)?|what to do|(?:error|fault|information) codes?|استكشاف .*)$|(?:possible|probable) (?:cause|reason)/im;
const TROUBLESHOOTING_WORD =
  /\b(?:problem|symptom|fault|error|malfunction|solution|remed(?:y|ie))s?\b|^causes?$|مشكلة|عطل|السبب|الحل/gm;

const WARNING = /\b(?:Do not|DO NOT|Never|NEVER|WARNING|CAUTION)\b|electric(?:al)? shock|injur/g;

const TITLE_LINE_COUNT = 6;
const MIN_CONTENTS_LINES = 3;
const MIN_TROUBLESHOOTING_WORDS = 3;
const MIN_WARNINGS = 7;

/** Returns the `{ start, end }` of each line of a page's `text` that looks like a heading. */
export const listHeadings = (text) =>
  [...text.matchAll(HEADING)].map(({ 0: line, index }) => ({
    start: index,
    end: index + line.length,
  }));

const listMatches = (text, pattern) => text.match(pattern) ?? [];

const isContents = (text) =>
  CONTENTS_TITLE.test(text.split("\n", TITLE_LINE_COUNT).join("\n")) ||
  listMatches(text, CONTENTS_LINE).length >= MIN_CONTENTS_LINES;

const isTroubleshooting = (text) => {
  const words = listMatches(text.toLowerCase(), TROUBLESHOOTING_WORD);
  return TROUBLESHOOTING_TITLE.test(text) || new Set(words).size >= MIN_TROUBLESHOOTING_WORDS;
};

/** Returns one of `PAGE_KINDS`. */
export const classifyPage = (text) => {
  if (isContents(text)) return PAGE_KINDS.contents;
  if (isTroubleshooting(text)) return PAGE_KINDS.troubleshooting;
  return listMatches(text, WARNING).length >= MIN_WARNINGS ? PAGE_KINDS.safety : PAGE_KINDS.body;
};
