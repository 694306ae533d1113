import { asciiDigits } from "../../../utils/numbers.js";
import { groupIntoRows } from "../../media/textLayout.js";
import { toCompactKey } from "../../search/search.js";
import { detectNotation, findAmounts } from "./amounts.js";

/** These bound the rules' work on a PDF whose text layer is no receipt's. */
const MAX_CHARACTERS = 20_000;
const MAX_ROW_CELLS = 14;
const MAX_CELL_CHARACTERS = 200;

const LETTERS_BY_DIGIT = { 0: "o", 1: "l", 5: "s" };

const foldLookalikes = (text) => text.replace(/i/g, "l").replace(/m/g, "n");

/** Lower-case letters alone, since OCR misplaces spaces. Letters that it confuses are made one. */
export const toKey = (text) => {
  const spelt = text.replace(/(?<=\p{L})[015](?=\p{L})/gu, (digit) => LETTERS_BY_DIGIT[digit]);
  return foldLookalikes(toCompactKey(spelt).replace(/\d/g, ""));
};

/** Returns a pattern that finds any of the comma-separated `phrases` in a key. */
export const createKeyPattern = (phrases) =>
  new RegExp(foldLookalikes(phrases).replace(/\s/g, "").replace(/,/g, "|"));

/** Drops astral characters too: a cut could leave half of one, which PostgreSQL rejects. */
const cleanText = (text) =>
  asciiDigits(text.slice(0, MAX_CELL_CHARACTERS))
    // Some PDFs encode a printed hyphen as a soft one.
    .replaceAll("\u00ad", "-")
    .replace(/[\s\p{Cc}\p{Cs}\u{10000}-\u{10ffff}]+/gu, " ")
    .trim();

const groupLines = (pages) => {
  const groups = [];
  let characterCount = 0;
  for (const [page, { lines: pageLines }] of pages.entries()) {
    for (const row of groupIntoRows(pageLines)) {
      const lines = row
        .slice(0, MAX_ROW_CELLS)
        .map((line) => ({ ...line, text: cleanText(line.text) }));
      const text = lines.map((line) => line.text).join("  ");
      characterCount += text.length + 1;
      if (characterCount > MAX_CHARACTERS) return groups;
      groups.push({ page, text, lines });
    }
  }
  return groups;
};

/**
 * Returns the rows of `pages` from top to bottom, as `{ index, page, text, key, cells, amounts }`.
 * A cell is one run of text, as `{ text, key, box, amounts }`.
 */
export const listRows = (pages) => {
  const groups = groupLines(pages);
  const notation = detectNotation(groups.map(({ text }) => text).join("\n"));
  const toCell = (line) => ({
    ...line,
    key: toKey(line.text),
    amounts: findAmounts(line.text, notation),
  });
  return groups.map(({ page, text, lines }, index) => {
    const cells = lines.map(toCell);
    const amounts = cells.flatMap((cell) => cell.amounts);
    return { index, page, text, key: toKey(text), cells, amounts };
  });
};

export const isInSameColumn = ({ box: a }, { box: b }) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2;

/** Returns the cells of the `count` rows before `row` that stand over `cell`, nearest first. */
export const listCellsAbove = (rows, row, cell, count) =>
  rows
    .slice(Math.max(0, row.index - count), row.index)
    .filter(({ page }) => page === row.page)
    .reverse()
    .flatMap(({ cells }) => cells.filter((other) => isInSameColumn(cell, other)));

/** Like `listCellsAbove`, for the rows after `row`. */
export const listCellsBelow = (rows, row, cell, count) =>
  rows
    .slice(row.index + 1, row.index + 1 + count)
    .filter(({ page }) => page === row.page)
    .flatMap(({ cells }) => cells.filter((other) => isInSameColumn(cell, other)));

/** Returns the distinct `value`s of `candidates`, the highest `score` first. */
export const rankValues = (candidates) => [
  ...new Set([...candidates].sort((a, b) => b.score - a.score).map(({ value }) => value)),
];
