import { ALPHABET, runRecogniser } from "./models.js";
import { cutOut, withFullContrast, withHalfContrast } from "./picture.js";
import { measureLetterGaps } from "./letterGaps.js";

const HEIGHT = 48;
const STEP_WIDTH = 8;
const WIDEST = 2800;
const BLANK = 0;
const SPACE = ALPHABET.length - 1;
/** Trained mostly on Chinese, the model is shy of spaces, so a gap in the ink decides too. */
const SPACE_CHANCE = { possible: 0.1, certain: 0.6 };
/** In letter widths: a gap that confirms a possible space, and one that is a space by itself. */
const MIN_SPACE_EXCESS = 0.12;
const WORD_GAP = { width: 0.45, excess: 0.33 };
const LETTERS = [...ALPHABET.keys()].slice(BLANK + 1, SPACE);

/** Greedy CTC decoding: `{ letter, chance, step, spaceChance }`. */
const lettersIn = ({ data, dims: [, steps, size] }) => {
  const letters = [];
  let [previous, spaceChance] = [BLANK, 0];
  for (let step = 0; step < steps; step++) {
    const chances = data.subarray(step * size, (step + 1) * size);
    const best = LETTERS.reduce((a, b) => (chances[b] > chances[a] ? b : a), BLANK);
    spaceChance = Math.max(spaceChance, chances[SPACE]);
    if (best === BLANK || chances[SPACE] > chances[best]) {
      previous = BLANK;
    } else if (best === previous) {
      letters.at(-1).chance = Math.max(letters.at(-1).chance, chances[best]);
    } else {
      letters.push({
        letter: ALPHABET[best],
        chance: chances[best],
        step,
        spaceChance,
      });
      [previous, spaceChance] = [best, 0];
    }
  }
  return letters;
};

/** Narrow characters leave wide gaps inside a code and by punctuation, and so does a T. */
const UNBREAKABLE_PAIR = /^[A-Z\d.,:]\d|^\d[A-Z]|[.,:;!?)/'-]$|^[(/'-]|^T[a-z]/;

/** Blur or a stain can fill a gap, so only a visible gap of the usual width refutes a space. */
const isRecognisedSpace = ({ spaceChance, gap }) =>
  spaceChance > SPACE_CHANCE.certain ||
  (spaceChance > SPACE_CHANCE.possible && (!gap.width || gap.excess > MIN_SPACE_EXCESS));

const isWordBoundary = (current, previous) =>
  isRecognisedSpace(current) ||
  (current.gap.width > WORD_GAP.width &&
    current.gap.excess > WORD_GAP.excess &&
    !UNBREAKABLE_PAIR.test(previous.letter + current.letter));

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

const recogniseLine = async (picture, box, { stretch, isSpace, isSoftened }) => {
  const strip = cutOutStrip(picture, box, stretch);
  const letters = lettersIn(await runRecogniser(isSoftened ? withHalfContrast(strip) : strip));
  const positions = letters.map(({ step }) => (step + 0.5) * STEP_WIDTH);
  const gaps = measureLetterGaps(strip, positions);
  const spacedLetters = letters.map((letter, index) => ({
    ...letter,
    isAfterSpace: index > 0 && isSpace({ ...letter, gap: gaps[index] }, letters[index - 1]),
  }));
  const confidence = letters.reduce((sum, { chance }) => sum + chance / letters.length, 0);
  return { text: spaced(spacedLetters).trim(), confidence, box };
};

/** Reads one line: `{ text, confidence, box }`. Time grows with width, which `stretch` scales. */
export const recogniseText = (picture, box, stretch = 1) =>
  recogniseLine(picture, box, { stretch, isSpace: isRecognisedSpace });

/** Like `recogniseText` at half the contrast, where the model misreads fewer blurred characters. */
export const recogniseSoftened = (picture, box, stretch) =>
  recogniseLine(picture, box, { stretch, isSpace: isRecognisedSpace, isSoftened: true });

/** Like `recogniseText`, but also splits words at every wide gap, which could break a code. */
export const recogniseProse = (picture, box, stretch) =>
  recogniseLine(picture, box, { stretch, isSpace: isWordBoundary });
