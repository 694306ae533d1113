import { ALPHABET, runRecogniser } from "./models.js";
import { cutOut, withFullContrast } from "./picture.js";
import { findWordGaps } from "./wordGaps.js";

const HEIGHT = 48;
const STEP_WIDTH = 8;
const WIDEST = 2800;
const BLANK = 0;
const SPACE = ALPHABET.length - 1;
/** Trained mostly on Chinese, the model is shy of spaces, so a small chance is enough. */
const SPACE_CHANCE = 0.1;
const LATIN = [...ALPHABET.keys()].filter((i) => /^[!-~°À-ÖØ-öø-ÿ：（），]$/.test(ALPHABET[i]));

/** Greedy CTC decoding, held to Latin script: `{ letter, chance, step, isAfterSpace }`. */
const lettersIn = ({ data, dims: [, steps, size] }) => {
  const letters = [];
  let [previous, isAfterSpace] = [BLANK, false];
  for (let step = 0; step < steps; step++) {
    const chances = data.subarray(step * size, (step + 1) * size);
    const best = LATIN.reduce((a, b) => (chances[b] > chances[a] ? b : a), BLANK);
    isAfterSpace ||= chances[SPACE] > SPACE_CHANCE;
    if (best === BLANK || chances[SPACE] > chances[best]) {
      previous = BLANK;
    } else if (best === previous) {
      letters.at(-1).chance = Math.max(letters.at(-1).chance, chances[best]);
    } else {
      letters.push({
        letter: ALPHABET[best].normalize("NFKC"),
        chance: chances[best],
        step,
        isAfterSpace,
      });
      [previous, isAfterSpace] = [best, false];
    }
  }
  return letters;
};

/** Narrow characters leave wide gaps inside a code and by punctuation, and so does a T. */
const UNBREAKABLE_PAIR = /^[A-Z\d.,:]\d|^\d[A-Z]|[.,:;!?)/'-]$|^[(/'-]|^T[a-z]/;

const addWordGaps = (letters, strip) => {
  const positions = letters.map(({ step }) => (step + 0.5) * STEP_WIDTH);
  const isAfterGap = findWordGaps(strip, positions);
  const startsWord = (index) =>
    isAfterGap[index] && !UNBREAKABLE_PAIR.test(letters[index - 1].letter + letters[index].letter);
  return letters.map((each, index) => (startsWord(index) ? { ...each, isAfterSpace: true } : each));
};

/** A gap of several letters becomes two spaces, which no value runs across. */
const spaced = (letters) => {
  const gaps = letters.map(({ step }, i) => step - (letters[i - 1] ?? letters[0]).step);
  const pitch = gaps.toSorted((a, b) => a - b)[Math.floor(gaps.length * 0.7)];
  const before = ({ isAfterSpace }, gap) => {
    if (gap >= 2.7 * pitch) return "  ";
    return isAfterSpace || gap > 2 * pitch ? " " : "";
  };
  return letters.map((each, i) => before(each, gaps[i]) + each.letter).join("");
};

const cutOutStrip = (picture, box, stretch) => {
  const steps = Math.ceil((stretch * HEIGHT * box.width) / box.height / STEP_WIDTH);
  const width = Math.min(WIDEST, Math.max(32, steps * STEP_WIDTH));
  return withFullContrast(cutOut(picture, box, width, HEIGHT));
};

const toLine = (letters, box) => {
  const confidence = letters.reduce((sum, { chance }) => sum + chance / letters.length, 0);
  return { text: spaced(letters).trim(), confidence, box };
};

/** Reads one line: `{ text, confidence, box }`. Time grows with width, which `stretch` scales. */
export const recogniseText = async (picture, box, stretch = 1) =>
  toLine(lettersIn(await runRecogniser(cutOutStrip(picture, box, stretch))), box);

/** Like `recogniseText`, but also splits words at gaps in the ink, which could break a code. */
export const recogniseProse = async (picture, box, stretch) => {
  const strip = cutOutStrip(picture, box, stretch);
  return toLine(addWordGaps(lettersIn(await runRecogniser(strip)), strip), box);
};
