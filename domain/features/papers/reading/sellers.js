import { unique } from "../../../utils/lists.js";
import { findSpelling, listDomainNames } from "./domains.js";
import {
  ADDRESS,
  cleanName,
  CONTACT,
  continuesName,
  hasLegalForm,
  isPlausibleName,
  isSentence,
  TRADE_WORD,
} from "./names.js";
import { listPartyBlocks } from "./parties.js";
import { listCellsAbove, listCellsBelow, rankValues, toKey } from "./rows.js";

const HEADER_ROWS = 12;
const MIN_SCORE = 2.5;

/** Each is looked for in every cell. */
const MAX_DOMAINS = 10;

const NAMING_PHRASE =
  /(?:(?:shopping|dining|ordering) ?(?:at|with|from)|(?:order|purchase|receipt|invoice) from|for ?choosing|welcome ?to|payable ?to:?) ?(?!us\b)([^!,|·•:]{3,50}?)(?:[!,|·•]|\.? ?$|\. )/i;

const COPYRIGHT = /(?:©|copyright)[ ©]*(?:\d{4}[-–, ]*)+(.{3,60}?)(?:\.? all rights|\||$)/i;

/** What a firm must print about itself, often under its name in the footer. */
const REGISTER_ENTRY =
  /registered (?:office|in)|company (?:no|number|reg)|si[eè]ge social|\b(?:siret|hrb|kvk|abn)\b/i;

const getMedianHeight = (cells) =>
  cells.map(({ box }) => box.height).sort((a, b) => a - b)[cells.length >> 1];

/** A later page may be another firm's paper, such as a marketplace's bill for its fee. */
const scoreRowPosition = ({ index, page }) =>
  page ? -4 : 4 * Math.max(0, 1 - index / HEADER_ROWS);

/** OCR may cut a name in large print at its spaces. */
const findAdjacentCell = ({ cells }, cell, offset) => {
  const other = cells[cells.indexOf(cell) + offset];
  const gap = other && Math.abs(other.box.x - cell.box.x) - (other.box.width + cell.box.width) / 2;
  return gap < 2 * cell.box.height ? other : undefined;
};

/** Returns the name that a cell is by its place in the letterhead or the legal footer, if any. */
const findPlacedName = ({ rows, medianHeight }, row, cell) => {
  const [above] = listCellsAbove(rows, row, cell, 1);
  const [below] = listCellsBelow(rows, row, cell, 1);
  const [left, right] = [-1, 1].map((offset) => findAdjacentCell(row, cell, offset));
  const next = [right, below].find((other) => continuesName(cell.text, other?.text));
  const text = next ? `${cell.text} ${next.text}` : cell.text;
  const isContinuation = [left, above].some((other) => continuesName(other?.text, cell.text));
  const isInFooter = row.index >= HEADER_ROWS && REGISTER_ENTRY.test(below?.text);
  const isCandidate = row.index < HEADER_ROWS || isInFooter || hasLegalForm(text);
  if (!isCandidate || text.endsWith(":") || isContinuation) return [];
  const isOverAddress = listCellsBelow(rows, row, cell, 4).some(
    (other) => ADDRESS.test(other.text) || CONTACT.test(other.text),
  );
  const score =
    scoreRowPosition(row) +
    2 * Math.min(Math.max(cell.box.height / medianHeight - 1, 0), 1) +
    2 * isOverAddress +
    4.5 * isInFooter -
    15 * Math.max(0, 0.9 - cell.confidence) -
    5 * (row.amounts.length > 0);
  return { text, score };
};

const findCellName = (paper, row, cell) => {
  const [, named] = NAMING_PHRASE.exec(cell.text) ?? [];
  if (named) return { text: named, score: 5 };
  // It may be that of the form's maker.
  const [, holder] = COPYRIGHT.exec(cell.text) ?? [];
  return holder ? { text: holder, score: 1 } : findPlacedName(paper, row, cell);
};

/** A marketplace captions each line with its own seller. */
const listCaptionedNames = (blocks) => {
  const named = blocks.filter(({ name }) => isPlausibleName(cleanName(name)));
  const firstPageKeys = named.filter(({ row }) => !row.page).map(({ name }) => toKey(name));
  const isUnanimous = unique(firstPageKeys).length <= 1;
  return named.map(({ row, name }) => ({
    text: name,
    score: (isUnanimous ? 8 : 3) + scoreRowPosition(row),
  }));
};

/** A logo is a picture, so a PDF may name its seller only in a web or e-mail address. */
const listDomainCandidates = (cells, domainNames) =>
  domainNames.map((name) => {
    const spelling = findSpelling(cells, name);
    const text = spelling ?? name[0].toUpperCase() + name.slice(1);
    return { text, score: spelling ? 2.5 : 1 };
  });

const scoreName = ({ domainKeys, buyerKeys }, name) => {
  const key = toKey(name);
  const isInDomain = (domain) => key.includes(domain) || (key.length > 3 && domain.includes(key));
  return (
    5 * hasLegalForm(name) +
    TRADE_WORD.test(key) +
    3 * domainKeys.some(isInDomain) -
    8 * buyerKeys.includes(key) -
    4 * isSentence(name) -
    3 * (key.length < 4) -
    3 * !/^\p{L}?[\p{Lu}\p{Lo}\d]/u.test(name)
  );
};

/** Returns the names of who may have issued the paper, best first. */
export const rankSellers = (rows) => {
  const blocks = listPartyBlocks(rows);
  const buyerBlocks = blocks.filter(({ party }) => party === "buyer");
  const sellerBlocks = blocks.filter(({ party }) => party === "seller");
  const excludedCells = new Set([
    ...buyerBlocks.flatMap(({ cells }) => cells),
    ...sellerBlocks.map(({ cells: [caption] }) => caption),
  ]);
  const listCells = (row) => row.cells.filter((cell) => !excludedCells.has(cell));
  const cells = rows.flatMap(listCells);
  const domainNames = listDomainNames(cells).slice(0, MAX_DOMAINS);
  const paper = {
    rows,
    medianHeight: getMedianHeight(cells),
    domainKeys: domainNames.map(toKey),
    buyerKeys: buyerBlocks.map(({ name }) => toKey(cleanName(name))),
  };

  const candidates = [
    ...listCaptionedNames(sellerBlocks),
    ...rows.flatMap((row) => listCells(row).flatMap((cell) => findCellName(paper, row, cell))),
    ...listDomainCandidates(cells, domainNames),
  ];
  return rankValues(
    candidates
      .map(({ text, score }) => ({ value: cleanName(text), score }))
      .filter(({ value }) => isPlausibleName(value))
      .map(({ value, score }) => ({ value, score: score + scoreName(paper, value) }))
      .filter(({ score }) => score >= MIN_SCORE),
  );
};
