import { isAscii } from "node:buffer";
import { invalid } from "@tendbook/domain/errors/refusal.js";
import { ENCODINGS } from "@tendbook/domain/features/imports/limits.js";
import { groupBy, sortedBy } from "@tendbook/domain/utils/lists.js";
import chardet from "chardet";
import iconv from "iconv-lite";

// eslint-disable-next-line no-control-regex -- No text holds these, and every picture does.
const NOT_TEXT = /^%PDF|[\x01-\x08]/;

const BLOCK = 16 * 1024;
const MAX_SAMPLE_WORDS = 3;
const MAX_WORD_BYTES = 30;
const MAX_READINGS = 4;

/** What a wrong encoding makes of a word: "WŠrme", "CafŽ", "gro§", "Õîëîä" or "Kьhl". */
const GARBLED =
  /[A-Z](?![A-Z])\p{Lu}[a-z]|[a-z](?![A-Z])\p{Lu}|\p{L}[§†‡‰‚„¸¯¨ˆ˜¤¦¬¶‹›]|[\p{Cc}\ufffd]|[À-ÿ]{4}|[a-z](?!\p{sc=Latin}|[’–—´·×])[^ -~][a-z]/u;

const isUnicode = (encoding) => /^(UTF-|ASCII)/.test(encoding);

/**
 * What chardet is shown: whole lines from where ASCII ends, since it takes seconds over a large
 * file, and their accents again, since with fewer than four it takes UTF-8 for Latin-1.
 */
const sampleLines = (buffer) => {
  let start = 0;
  while (start + BLOCK < buffer.length && isAscii(buffer.subarray(start, start + BLOCK))) {
    start += BLOCK;
  }
  const blocks = buffer.subarray(start, start + 4 * BLOCK);
  const lines = blocks.subarray(0, blocks.indexOf("\n", BLOCK) + 1 || undefined);
  const accents = lines.filter((byte) => byte > 0x7f);
  return { lines, sample: Buffer.concat([lines, accents, accents, accents]) };
};

/** Returns the bytes of a few words with different accents, those that read badly first. */
const selectSampleWords = (lines, encoding) => {
  const listAccents = (word) => word.replace(/[^\x80-\xff]/g, "");
  // The later bytes of a Japanese or Chinese character can be digits, letters or brackets.
  const allWords = lines.toString("latin1").match(/[\d@-\xff]+/g) ?? [];
  const words = sortedBy(allWords, ({ length }) => length > MAX_WORD_BYTES);
  const distinct = [...groupBy(words.filter(listAccents), listAccents).values()];
  const readsWell = ([word]) => !GARBLED.test(iconv.decode(Buffer.from(word, "latin1"), encoding));
  const chosen = sortedBy(distinct, readsWell).slice(0, MAX_SAMPLE_WORDS);
  return Buffer.from(chosen.map(([word]) => word).join(" "), "latin1");
};

/** Asks which reading of some words is right. The `guess` is the suggestion if it reads well. */
const createEncodingQuestion = (lines, guess, answer = null) => {
  const words = selectSampleWords(lines, guess);
  const decode = (encoding) => iconv.decode(words, encoding);
  const isGarbled = (encoding) => GARBLED.test(decode(encoding));
  const others = ENCODINGS.filter((encoding) => !isUnicode(encoding) && !isGarbled(encoding));
  const candidates = [...groupBy([guess, ...others], decode).values()].slice(0, MAX_READINGS);
  // Encodings that read the words alike are one choice, which the answer stands for.
  const offered = [...candidates.map(([encoding]) => encoding), answer ?? guess];
  const encodingsByText = new Map(offered.map((encoding) => [decode(encoding), encoding]));
  const encodings = sortedBy([...encodingsByText.values()], isGarbled);
  return {
    key: "encoding",
    column: null,
    example: decode(guess),
    readings: Object.fromEntries(encodings.map((one) => [one, { value: decode(one) }])),
    suggestion: isGarbled(guess) ? undefined : guess,
    answer,
  };
};

/** Returns a file's `text`, its `encoding`, and the `questions` that confirm one outside Unicode. */
export const decodeText = (buffer, options) => {
  const { lines, sample } = sampleLines(buffer);
  const guess = chardet.detect(sample);
  const encoding = options.encoding ?? guess;
  if (!iconv.encodingExists(encoding)) throw invalid("import_unknown_encoding");
  const text = iconv.decode(buffer, encoding).replace(/\r+\n?/g, "\n");
  if (NOT_TEXT.test(text.slice(0, 200))) throw invalid("import_not_a_sheet");
  const isInDoubt = ENCODINGS.includes(guess) && !isUnicode(guess) && !isAscii(lines);
  const questions = isInDoubt ? [createEncodingQuestion(lines, guess, options.encoding)] : [];
  return { text, encoding, questions };
};
