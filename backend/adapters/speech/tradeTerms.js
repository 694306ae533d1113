import { readFileSync } from "node:fs";
import { diffArrays } from "diff";

export const splitWords = (text) => text.split(" ").filter(Boolean);

/** Each term as its words. `tradeTerms.dict` pronounces those that PocketSphinx lacks. */
export const TRADE_TERMS = readFileSync(new URL("./tradeTerms.txt", import.meta.url), "utf8")
  .trim()
  .split(/\r?\n/)
  .map(splitWords);

// A shorter term sounds like too many ordinary words: "vent" like "that", "found" like "and".
const MIN_DISTINCTIVE_LENGTH = 6;
const DISTINCTIVE_TERMS = TRADE_TERMS.filter(
  (term) => term.join("").length >= MIN_DISTINCTIVE_LENGTH,
);

const isPartOfTerm = (words, index) =>
  DISTINCTIVE_TERMS.some((term) => {
    const start = index - term.indexOf(words[index]);
    return start <= index && term.every((word, offset) => words[start + offset] === word);
  });

/** Returns `text`, with only those changes from `alternative` that bring in a trade term. */
export const adoptTradeTerms = (text, alternative) => {
  const words = splitWords(alternative);
  const changes = diffArrays(
    splitWords(text).map((word) => ({ word })),
    words.map((word, index) => ({ word, isTerm: isPartOfTerm(words, index) })),
    { comparator: (left, right) => left.word === right.word },
  );
  const isAdopted = (change) => change?.added && change.value.some(({ isTerm }) => isTerm);

  // A replacement is a removal followed by an addition.
  return changes
    .filter((change, index) => {
      if (change.removed) return !isAdopted(changes[index + 1]);
      return !change.added || isAdopted(change);
    })
    .flatMap(({ value }) => value.map(({ word }) => word))
    .join(" ");
};
