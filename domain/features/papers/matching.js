import { normalizeSerial } from "../equipment/serials.js";
import { silhouette } from "../labels/spelling.js";
import { toCompactKey } from "../search/search.js";

/** A shorter code, or one of digits alone, turns up in prices and phone numbers by chance. */
const MIN_CODE_LENGTH = 5;
const MIN_NUMERIC_CODE_LENGTH = 7;

/** What can tie a paper to an item, the weakest first. */
const EVIDENCE = ["brand", "type", "brandAndType", "model", "serial"];

/** A lease or an inspection report mentions much equipment, and is about none of it. */
const GENERAL_KINDS = ["report", "contract", "other"];

/** Papers and owners call these by their general name too. */
const GENERAL_TYPES = {
  gas_range: "range",
  electric_range: "range",
  tankless_heater: "tank_heater",
  central_air: "air_conditioner",
  mini_split: "air_conditioner",
  window_unit: "air_conditioner",
  shingle_roof: "roof",
};

const toGeneralType = (type) => GENERAL_TYPES[type] ?? type;

const isSameType = (type, other) => Boolean(type) && toGeneralType(type) === toGeneralType(other);

const joinWords = (text) =>
  ` ${text
    .split(/[^\p{L}\p{N}]+/u)
    .map(toCompactKey)
    .join(" ")
    .trim()} `;

/** Prepares `text` for many look-ups. */
const indexText = (text) => {
  const codes = text.split("\n").map(silhouette).join("\n");
  const words = joinWords(text);
  return {
    hasCode: (value) => {
      const code = normalizeSerial(value);
      const minLength = /\D/.test(code) ? MIN_CODE_LENGTH : MIN_NUMERIC_CODE_LENGTH;
      const shape = silhouette(code);
      return /\d/.test(code) && shape.length >= minLength && codes.includes(shape);
    },
    hasWords: (phrase) => Boolean(toCompactKey(phrase ?? "")) && words.includes(joinWords(phrase)),
  };
};

const areDifferent = (value, other) => {
  const [a, b] = [value, other].map((text) => silhouette(normalizeSerial(text)));
  return !a.includes(b) && !b.includes(a);
};

/** True if `described`, a product or a whole reading, is other equipment than `item`. */
const contradicts = (described, item) =>
  ["brand", "model", "serial"].some((field) => areDifferent(described[field], item[field]));

/** Returns the product of `reading` that is `item` itself, and not a part for it. */
export const findProduct = ({ products }, item) => {
  const hasItemCode = ({ text }) => [item.serial, item.model].some(indexText(text).hasCode);
  const isAlike = (product) =>
    item.type ? isSameType(product.type, item.type) : indexText(product.text).hasWords(item.name);
  return (
    products.find(hasItemCode) ??
    products.find((product) => isAlike(product) && !contradicts(product, item))
  );
};

const findEvidence = (reading, { hasCode, hasWords }, item) => {
  if (hasCode(item.serial)) return "serial";
  if (GENERAL_KINDS.includes(reading.kind)) return null;
  const described = reading.products.find(({ type }) => isSameType(type, item.type));
  if (hasCode(item.model)) return areDifferent(described?.serial, item.serial) ? null : "model";
  // A bill names the brands of its parts, but a manual only that of its equipment.
  const subject = described ?? (reading.total.length ? {} : { brand: reading.brand });
  if (contradicts(subject, item)) return null;
  const hasType = item.type
    ? reading.types.some((type) => isSameType(type, item.type))
    : hasWords(item.name);
  if (hasType) return hasWords(item.brand) ? "brandAndType" : "type";
  return hasWords(item.brand) && !reading.types.length ? "brand" : null;
};

/** Of equally evident items, a paper is about the dearest that it sold or the most mentioned. */
const getRelevance = (reading, item) => {
  const typeIndex = reading.types.findIndex((type) => isSameType(type, item.type));
  return Number(findProduct(reading, item)?.price ?? (typeIndex < 0 ? -100 : -typeIndex));
};

const keepHighest = (matches, getScore) => {
  const scores = matches.map(getScore);
  const highest = scores.reduce((a, b) => Math.max(a, b), -Infinity);
  return matches.filter((_, index) => scores[index] === highest);
};

/**
 * Returns the items that `reading` is most likely about, as `{ item, evidence }`. Several mean a tie.
 * `otherItems`, such as those of another home, count only by their serial or model.
 */
export const matchItems = (reading, items, otherItems = []) => {
  const index = indexText(reading.text);
  const toMatch = (item) => ({ item, evidence: findEvidence(reading, index, item) });
  const getStrength = ({ evidence }) => EVIDENCE.indexOf(evidence);
  const isExact = (match) => getStrength(match) >= EVIDENCE.indexOf("model");
  // A receipt for a new washer is not about the dryer whose hose is on it too.
  const soldEquipment = reading.kind === "receipt" && reading.products.some(({ type }) => type);
  const isCandidate = (match) =>
    isExact(match) || (match.evidence && (!soldEquipment || findProduct(reading, match.item)));

  const near = keepHighest(items.map(toMatch).filter(isCandidate), getStrength);
  const far = keepHighest(otherItems.map(toMatch).filter(isExact), getStrength);
  const isFarBetter = far.length && (!near.length || getStrength(far[0]) > getStrength(near[0]));
  return keepHighest(isFarBetter ? far : near, ({ item }) => getRelevance(reading, item));
};
