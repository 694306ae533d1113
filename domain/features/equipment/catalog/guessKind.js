import { TYPES } from "./equipment.js";
import { parseTerms, splitWords } from "./nameTerms.js";
import { VARIANT_WORDS } from "./words/kinds.js";

/** A spreadsheet's cell can be far longer than a name. */
const MAX_NAME_LENGTH = 200;
const PARENTHESES = /\([^)]*\)/g;

const isType = (kind) => Object.hasOwn(TYPES, kind);

/** Returns the terms that name the thing itself: "Fridge" in "Fridge with ice maker (old)". */
const parseMainClause = (name) => {
  const terms = parseTerms(name.replace(PARENTHESES, " "));
  const end = terms.findIndex(({ startsClause }, index) => startsClause && index > 0);
  return end < 0 ? terms : terms.slice(0, end);
};

/** A type that is also a place is the head only if no other is: "Dehumidifier, attic". */
const findHeadIndex = (terms) => {
  const index = terms.findLastIndex(({ kind, isModifier }) => kind && !isModifier);
  return index < 0 ? terms.findLastIndex(({ kind }) => kind) : index;
};

/** Returns the more specific type of `kind` that one of `words` selects, or else `kind`. */
export const selectVariant = (kind, words) => {
  const variants = Object.entries(VARIANT_WORDS[kind] ?? {});
  const match = variants.find(([, list]) => splitWords(list).some((word) => words.includes(word)));
  return match?.[0] ?? kind;
};

/** Another type before the head makes the head one of its parts, as in "oven thermostat". */
const canPrecede = (term, head) => {
  if (term.isModifier || term.isLeadingModifier) return true;
  if (isType(term.kind)) return term.kind === head.kind;
  return !term.isExcluding && !head.isAmbiguous;
};

/**
 * Returns the `{ category, type }` of the head noun of a name, or null when in doubt: a "pool table"
 * is no pool. `type` is null where only the category is clear.
 */
export const guessKind = (text) => {
  const name = text.slice(0, MAX_NAME_LENGTH);
  const words = splitWords(name);
  const terms = parseMainClause(name).map((term) => ({
    ...term,
    kind: selectVariant(term.kind, words),
  }));
  const headIndex = findHeadIndex(terms);
  if (headIndex < 0) return null;

  const head = terms[headIndex];
  const isCertain =
    terms.slice(0, headIndex).every((term) => canPrecede(term, head)) &&
    terms.slice(headIndex + 1).every(({ isModifier }) => isModifier);
  if (!isCertain) return null;
  return isType(head.kind)
    ? { category: TYPES[head.kind].category, type: head.kind }
    : { category: head.kind, type: null };
};
