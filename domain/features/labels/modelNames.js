import distance from "leven";
import { findPrintedTypes } from "./printedType.js";
import { toAlphanumeric } from "./spelling.js";
import { findValues, isRating, isStopWord, wordsIn } from "./values.js";

const MAX_WORDS = 4;
/** A code of this many characters is a whole model, so the words after it are not part of it. */
const MIN_CODE_LENGTH = 5;
const NAME_WORD = /^[A-Z\d./+_!-]+$/;
const CAPTION_WORDS = ["NUMBER", "NUMERO", "MODELE", "MODELO", "SERIAL"];

const isCode = ({ text }) => /\d/.test(text) && toAlphanumeric(text).length >= MIN_CODE_LENGTH;

/** Whether a word is a misread part of a caption, as in `MODEL NUMEER`. */
const isCaptionRemainder = ({ text }) =>
  CAPTION_WORDS.some((word) => distance(word, text) <= 2 || word.includes(text));

/** The first `words` of `text` that no wide gap, rating or other caption separates. */
const takePhrase = (words, text) => {
  const isSeparated = (word, index) => {
    const previous = words[index - 1];
    if (text.slice(previous.end, word.start) !== " ") return true;
    // After letters alone, as in `GA 100A`, what looks like a rating is the model's number.
    return /\d/.test(previous.text) && isRating(word.text, words[index + 1]?.text);
  };
  const endIndex = words.findIndex(
    (word, index) =>
      word.isCaption ||
      isStopWord(word.text) ||
      !NAME_WORD.test(word.text) ||
      (index > 0 && isSeparated(word, index)),
  );
  return endIndex < 0 ? words : words.slice(0, endIndex);
};

/** Drops the words after a code, and those that name the type, as in `700 HUMIDIFIER`. */
const dropDescription = (words) => {
  const namesType = (rest) =>
    findPrintedTypes([{ text: rest.map(({ text }) => text).join(" ") }]).length > 0;
  const lastIndex = words.findIndex(
    (word, index) => isCode(word) || (/\d/.test(word.text) && namesType(words.slice(index + 1))),
  );
  return lastIndex < 0 ? words : words.slice(0, lastIndex + 1);
};

/**
 * The model at the start of `text` when only its caption shows it to be one: a name such as
 * `BADGER 5` or `301 LA BELLE`, or a code that looks like a rating, such as `2500A`. Returns
 * `{ start, end }`, or null where `findValues` finds the model.
 */
export const findModelName = (text) => {
  const words = dropDescription(takePhrase(wordsIn(text), text));
  if (!words.length || words.length > MAX_WORDS) return null;
  const [{ start }, { end }] = [words[0], words.at(-1)];
  if (/^[A-Z]+$/.test(words[0].text) && isCaptionRemainder(words[0])) return null;
  const lastValue = findValues(text).find((value) => value.start < end && value.end >= end);
  if (lastValue?.start === start || /^[A-Z]{1,2}$/.test(text.slice(start, end))) return null;
  return { start, end: lastValue?.end ?? end };
};
