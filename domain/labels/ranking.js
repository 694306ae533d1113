import { checkAgainstCodes } from "./agreement.js";
import { isRetailCode, isRetailNumber, valuesInCodes } from "./codes.js";
import { closeness } from "./layout.js";
import { parseLines } from "./printedText.js";
import { plausibility, serialLean } from "./shapes.js";
import { mendLookalikes, silhouette, squash } from "./spelling.js";

/** What each kind of evidence adds to a score. A caption right beside a value adds about 1. */
const WORTH = { namedByCode: 1.3, orderInCode: 0.45, inCode: 0.25, looks: 0.2, shape: 0.12 };

const tie = (caption, value) => {
  if (value.follows) return value.follows === caption ? 1 : 0;
  if (!value.box) return 0;
  return closeness(caption.box, value.box) * (caption.isAnswered ? 0.35 : 1);
};

/** The pull of the field's best caption on a value, less where another caption is closer. */
const captionScore = (value, field, captions) => {
  const ties = captions.map((caption) => ({ ...caption, tie: tie(caption, value) }));
  const pull = (some) => Math.max(0, ...some.map((each) => each.tie * each.weight));
  const own = pull(ties.filter((each) => each.field === field));
  const rival = pull(ties.filter((each) => each.field !== field));
  return Math.max(own - Math.max(0, rival - own), -0.15 * rival);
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
  const captioned = captionScore(value, field, captions) * (0.55 + 0.45 * looks);
  return (
    (captioned + looks * (WORTH.looks + WORTH.shape * lean)) * legibility + codeScore(value, field)
  );
};

const isRetail = (value, codes) => {
  const digits = squash(value.text);
  const isUnder = (code) => isRetailCode(code) && digits.length > 4 && code.text.includes(digits);
  return codes.some(isUnder) || (value.follows?.field === null && isRetailNumber(digits));
};

const candidatesOn = ({ codes, lines }) => {
  const { captions, values } = parseLines(lines);
  const coded = valuesInCodes(codes);
  const printed = values
    .filter((value) => !isRetail(value, codes))
    .map((value) => checkAgainstCodes(value, coded));
  // Where a code holds several values, its place says nothing about any one of them.
  const scanned = coded.map((code) => ({ text: code.text, box: !code.hint && code.box, code }));
  return { captions, candidates: [...printed, ...scanned] };
};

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
    candidates
      .map((value) => ({ ...value, score: score(value, field, captions) }))
      .filter((value) => value.score > 0.06)
      .sort((a, b) => b.score - a.score);
  // Makers that print a single barcode put the serial in it, whatever its shape.
  const isLoneCode = candidates.every(
    (value) => !value.line && !value.code.field && isSame(value, candidates[0]),
  );
  return {
    ...keepApart(isLoneCode && !captions.length ? [] : ranked("model"), ranked("serial")),
    captions: captions.filter(({ field, weight }) => field && weight > 0.5),
  };
};
