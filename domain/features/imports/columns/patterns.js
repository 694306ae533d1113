import { parseTitle } from "./concepts.js";
import { WORDS_BY_CONCEPT } from "./vocabulary.js";

// A field lists the patterns of its columns, separated by commas and the most telling first. A
// pattern has these terms, and the title may have its words in any order:
//
//   price|cost    The title has one of these concepts of the vocabulary.
//   (paid each)   It may have these too. Any other concept rules the column out.
//   *             It may have unknown words, and is then doubtful.
//   **            It may also have any concept but `unrelated`.
//   :date|year    The cells have one of these shapes. See `shapes.js`.
//   !text|code    The cells have none of these.
//   ?             The title could mean something else, so the preview says what it was taken for.

export const TITLE_SUFFIX = /[([].*|\b(in )?(USD|EUR|GBP|CAD|AUD|CHF)$/i;

const RELATED_CONCEPTS = Object.keys(WORDS_BY_CONCEPT).filter((one) => one !== "unrelated");

const parsePattern = (source, neutralConcepts) => {
  const [, optional = ""] = /\(([^)]*)\)/.exec(source) ?? [];
  const terms = source.replace(/\([^)]*\)/, "").match(/\S+/g);
  const findArgument = (prefix) => terms.find((term) => term.startsWith(prefix))?.slice(1);
  const required = terms.filter((term) => /^\w/.test(term)).map((term) => term.split("|"));
  const allowed = [...required.flat(), ...(optional.match(/\w+/g) ?? []), ...neutralConcepts];
  const unknownConcept = allowed.find((concept) => !WORDS_BY_CONCEPT[concept]);
  if (unknownConcept) throw new Error(`Pattern "${source}" has no concept "${unknownConcept}".`);
  return {
    required,
    allowed: new Set([...allowed, ...(terms.includes("**") ? RELATED_CONCEPTS : [])]),
    allowsUnknownWords: terms.some((term) => term.startsWith("*")),
    isDoubtful: terms.includes("?"),
    shapes: findArgument(":")?.split("|"),
    excludedShapes: findArgument("!")?.split("|") ?? [],
  };
};

/** Parses field → patterns into one list. Every pattern allows the `neutralConcepts`. */
export const parsePatterns = (sourcesByField, neutralConcepts) =>
  Object.entries(sourcesByField).flatMap(([field, sources]) =>
    sources
      .split(",")
      .map((source, rank) => ({ field, rank, ...parsePattern(source, neutralConcepts) })),
  );

const fitsTitle = ({ required, allowed, allowsUnknownWords }, { concepts, unknownCount }) =>
  (allowsUnknownWords || !unknownCount) &&
  required.every((alternatives) => alternatives.some((concept) => concepts.has(concept))) &&
  [...concepts].every((concept) => allowed.has(concept));

/** True for a pattern that goes by the cells alone. */
export const isGuess = ({ required }) => required.length === 0;

export const isWeak = (pattern) => isGuess(pattern) || pattern.isDoubtful;

/**
 * Returns the `patterns` that fit `title`, each with the title's `unknownCount`. "Warranty
 * (months)" is read with its brackets, and "Price (incl. VAT)" without.
 */
export const matchTitle = (title, patterns) => {
  const listMatches = (text) => {
    const parsed = parseTitle(text);
    return patterns
      .filter((pattern) => fitsTitle(pattern, parsed))
      .map((pattern) => ({ ...pattern, unknownCount: parsed.unknownCount }));
  };
  const matches = listMatches(title);
  const isKnown = matches.some((match) => !isGuess(match) && !match.unknownCount);
  const shortTitle = title.replace(TITLE_SUFFIX, "");
  return isKnown || shortTitle === title ? matches : [...listMatches(shortTitle), ...matches];
};

/** An empty column counts as text, but gives nothing to guess by. */
export const fitsShapes = (pattern, { shapes, example }) => {
  if (!example) return !isGuess(pattern) && (pattern.shapes?.includes("text") ?? true);
  const hasShape = (shape) => shapes.includes(shape);
  return !pattern.excludedShapes.some(hasShape) && (pattern.shapes?.some(hasShape) ?? true);
};
