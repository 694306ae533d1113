import { checkAgainstCodes } from "./agreement.js";
import { isRetailCode, isRetailNumber, valuesInCodes } from "./codes.js";
import { closeness } from "./layout.js";
import { parseLines } from "./printedText.js";
import { plausibility, serialLean } from "./shapes.js";
import { mendLookalikes, silhouette, toAlphanumeric } from "./spelling.js";

/** What each kind of evidence adds to a score. A caption right beside a value adds about 1. */
const WORTH = {
  namedByCode: 1.3,
  orderInCode: 0.45,
  inCode: 0.25,
  looks: 0.25,
  shape: 0.15,
  size: 0.08,
};

const LEAST_SCORE = 0.06;
const MIN_LEGIBLE_CONFIDENCE = 0.9;
const MIN_CAPTIONED_SCORE = 0.72;
const DISAGREEING_CODE_FACTOR = 0.45;

const tie = (caption, value) => {
  if (value.follows) return value.follows === caption ? 1 : 0;
  if (!value.box) return 0;
  return closeness(caption.box, value.box) * (caption.isAnswered ? 0.25 : 1);
};

/** The pull of the field's best caption on a value, less where another caption is closer. */
const captionScore = (value, field, captions) => {
  const ties = captions.map((caption) => ({ ...caption, tie: tie(caption, value) }));
  const pull = (some) => Math.max(0, ...some.map((each) => each.tie * each.weight));
  const own = pull(ties.filter((each) => each.field === field));
  const rival = pull(ties.filter((each) => each.field !== field));
  const decoy = pull(ties.filter((each) => !each.field));
  return Math.max(own - Math.max(0, rival - own), -0.15 * decoy);
};

const codeScore = ({ code }, field) => {
  if (!code) return 0;
  if (code.field) return code.field === field ? WORTH.namedByCode : -Infinity;
  return WORTH.inCode + (code.hint === field ? WORTH.orderInCode : 0);
};

const score = (value, field, captions) => {
  const looks = plausibility(value.text);
  const lean = serialLean(mendLookalikes(value.text)) * (field === "serial" ? 1 : -1);
  const legibility = value.code ? 1 : (value.line.confidence ?? 1);
  // With no caption, a string alone on its line is likelier than one inside an address.
  const share = Math.min(1, 0.6 + (0.4 * value.text.length) / (value.line ?? value).text.length);
  const captioned = captionScore(value, field, captions) * (0.55 + 0.45 * looks);
  return (
    (captioned +
      share * looks * (WORTH.looks + WORTH.shape * lean + (value.isLarge ? WORTH.size : 0))) *
      legibility +
    codeScore(value, field)
  );
};

/** Lowers the codes that disagree with a legible value at the caption of `field`. */
const demoteOtherCodes = (candidates, field, captions) => {
  const captioned = candidates.filter(
    (value) =>
      value.line &&
      (value.line.confidence ?? 1) > MIN_LEGIBLE_CONFIDENCE &&
      plausibility(value.text) > 0.5 &&
      captionScore(value, field, captions) > MIN_CAPTIONED_SCORE,
  );
  const disagrees = ({ code }) =>
    code && captioned.length > 0 && !captioned.some((value) => value.code === code);
  return candidates.map((value) =>
    disagrees(value) ? { ...value, score: value.score * DISAGREEING_CODE_FACTOR } : value,
  );
};

const isRetail = (value, codes) => {
  const digits = toAlphanumeric(value.text);
  const isUnder = (code) => isRetailCode(code) && digits.length > 4 && code.text.includes(digits);
  const isPrintedUpc = /^0\d{11}$|^\d /.test(value.text) && isRetailNumber(digits);
  return codes.some(isUnder) || (!value.follows?.field && isPrintedUpc);
};

const isLarge = (value, lines) =>
  lines.filter(({ box }) => 1.15 * box.height < value.box.height).length > lines.length / 2;

const candidatesOn = ({ codes, lines }) => {
  const { captions, values } = parseLines(lines);
  const coded = valuesInCodes(codes);
  const printed = checkAgainstCodes(
    values
      .filter((value) => !isRetail(value, codes))
      .map((value) => ({ ...value, isLarge: isLarge(value, lines) })),
    coded,
  );
  // A code's place says nothing if it holds several values, or if captioned print repeats it.
  const isPlaced = (code) => !code.hint && !printed.some((v) => v.code === code && v.follows);
  const scanned = coded.map((code) => ({ text: code.text, box: isPlaced(code) && code.box, code }));
  return { captions, candidates: [...printed, ...scanned] };
};

const isLikely = ({ code, text }) => code || plausibility(text) > 0.5;

const isSame = (a, b) => Boolean(a && b) && silhouette(a.text) === silhouette(b.text);

const without = (list, taken) => list.filter((each) => !isSame(each, taken));

/** One string cannot lead both lists: it goes where the two leaders add up to more. */
const keepApart = (model, serial) => {
  if (!isSame(model[0], serial[0])) return { model, serial };
  const [otherModels, otherSerials] = [without(model, model[0]), without(serial, model[0])];
  const total = (a, b) => (a[0]?.score ?? 0) + (b[0]?.score ?? 0);
  const demoted = (others, first) => (others.length ? [others[0], first, ...others.slice(1)] : []);
  return total(model, otherSerials) > total(otherModels, serial)
    ? { model, serial: demoted(otherSerials, serial[0]) }
    : { model: demoted(otherModels, model[0]), serial };
};

/**
 * The candidates for each field, best first, as `{ text, score, line, code }` with the line and
 * the code that they came from, and the captions of those fields.
 */
export const rankCandidates = (label) => {
  const { captions, candidates } = candidatesOn(label);
  const ranked = (field) =>
    demoteOtherCodes(
      candidates.map((value) => ({ ...value, score: score(value, field, captions) })),
      field,
      captions,
    )
      .filter((value) => value.score > LEAST_SCORE)
      .sort((a, b) => b.score - a.score);
  // Makers that print a single barcode put the serial in it, whatever its shape.
  const isLoneCode =
    !captions.some(({ field }) => field === "model") &&
    candidates.some(({ code }) => code && !code.field) &&
    new Set(candidates.filter(isLikely).map(({ text }) => silhouette(text))).size === 1;
  return {
    ...keepApart(isLoneCode ? [] : ranked("model"), ranked("serial")),
    captions: captions.filter(({ field, weight }) => field && weight > 0.5),
  };
};
