import { isDeepStrictEqual } from "node:util";
import { plusDays } from "@tendbook/domain/utils/dates.js";
import { newId } from "@tendbook/domain/utils/ids.js";

const TEXT_PREFIX = "Generated";

export const isGeneratedText = (value) => value.startsWith(TEXT_PREFIX);

/** Returns the strings in `value`, at any depth. */
export const listStrings = (value) => {
  if (typeof value === "string") return [value];
  return Object.values(value ?? {}).flatMap(listStrings);
};

/** Spells `count` in four letters, since a text with a digit is treated apart. */
const toLetters = (count) =>
  String(count)
    .padStart(4, "0")
    .replace(/\d/g, (digit) => "abcdefghij"[digit]);

/** One value of each format that a rule may ask for. Most differ for each `count`. */
const listScalars = (count, minLength) => [
  TEXT_PREFIX + toLetters(count),
  newId(),
  plusDays("2020-01-01", count),
  `${plusDays("2020-01-01", count)}T12:00:00.000Z`,
  `${newId()}@example.test`,
  (700 + count / 100).toFixed(2),
  count.toString(16).padStart(64, "0"),
  count.toString(16).padStart(minLength, "0"),
  `https://example.test/${toLetters(count)}`,
  "EUR",
  "FR",
  "Europe/Paris",
  "0.25",
  3,
  true,
  false,
];

/** The whole object, and for a rule whose keys exclude each other, the object with one of them null. */
const listObjectCandidates = (object) => [
  object,
  ...Object.keys(object).map((key) => ({ ...object, [key]: null })),
];

/** Returns a function from a zod rule to a value that it accepts, with every nested key filled. */
export const createValueGenerator = () => {
  let count = 0;

  const generateObject = (shape) =>
    Object.fromEntries(Object.entries(shape).map(([key, rule]) => [key, generateValue(rule)]));

  const candidateListers = {
    pipe: (def) => [def.in, def.out].flatMap(listCandidates),
    transform: () => [],
    union: (def) => def.options.flatMap(listCandidates),
    enum: (def) => Object.values(def.entries),
    literal: (def) => def.values,
    array: (def) => [[generateValue(def.element)]],
    object: (def) => listObjectCandidates(generateObject(def.shape)),
    record: (def) => [{ [generateValue(def.keyType)]: generateValue(def.valueType) }],
  };

  const listCandidates = ({ def, minLength }) => {
    if (def.innerType) return listCandidates(def.innerType);
    return candidateListers[def.type]?.(def) ?? listScalars((count += 1), minLength);
  };

  /** Never returns `defaultValue`, which would look like a value that was left out. */
  const generateValue = (rule, defaultValue) =>
    listCandidates(rule)
      .map((candidate) => rule.safeParse(candidate).data)
      .find((value) => value !== undefined && !isDeepStrictEqual(value, defaultValue));

  return generateValue;
};
