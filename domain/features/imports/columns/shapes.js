import { guessKind } from "../../equipment/catalog/guessKind.js";
import { isBrand } from "../brands.js";
import { lineOf, saysNothing, yesOrNo } from "../cells.js";
import { anyDate } from "../dates.js";
import { saysRetired } from "../kinds/retirement.js";
import { describesWork, isWorkKind } from "../kinds/workWords.js";
import { price, readNumber } from "../prices.js";
import { isRoomName } from "../rows/roomNames.js";

const SAMPLE_SIZE = 40;
const MAX_TEXT_LENGTH = 200;
const MAX_ORDINAL = 1000;
/** Fewer cells than this may all differ by chance. */
const MIN_DISTINCT_CELLS = 5;

/** What other apps write for an amount or a date that nobody entered. */
const UNSET = /^(0([.,]0+)?|000[01]-0[01]-0[01].*)$/;
const EMAIL = /[^\s@]@[^\s@]+\.\p{L}{2}/u;
/** Bare digits are more often an id, so a phone number needs a prefix or a separator. */
const PHONE = /^(?=[+(0]|.*\d[ ./-]\d)(?=(\D*\d){7,15}$)\+?[\d ()./-]+$/;
const DECIMAL_OR_IP = /^\d+\.\d+$|^\d{1,3}(\.\d{1,3}){3}$/;
const STREET_WORD =
  /\b(st|street|ave|avenue|rd|road|dr|drive|ln|lane|way|blvd|ct|court|pl|place|row|close|hwy|rue|calle|avenida|av|via|viale|piazza|rua|jl|jalan|ul)\b|(straße|strasse|str\.|weg|gasse|platz|straat|laan) \d|ул\.|[路街].*[号號]|شارع/i;
const TWO_DECIMALS = /\d[.,]\d\d$/;

const isDate = (text) => {
  const { value, readings } = anyDate(text, { today: "2000" });
  return Boolean(value || readings) && !/^\d+([.,]\d+)?$/.test(text);
};

const isNumber = (cell) => !readNumber(cell, {}).error;

/** "RM 101" may be a room, so a sign of letters counts only beside decimals or thousands. */
const hasCurrency = (text) =>
  (/\p{Sc}/u.test(text) || (/\p{L}{2}/u.test(text) && /\d[.,]\d\d/.test(text))) &&
  !price(text, {}).error;

/** Returns the shapes of one cell. A text can have a second one, such as "address" or "room". */
export const listCellShapes = (cell) => {
  const text = lineOf(cell).slice(0, MAX_TEXT_LENGTH);
  if (cell instanceof Date || isDate(text)) return ["date"];
  if (/^[[{]/.test(text)) return ["json"];
  if (EMAIL.test(text)) return ["email"];
  if (hasCurrency(text)) return ["currency", "money", "number"];
  if (TWO_DECIMALS.test(text) && isNumber(cell)) return ["money", "number"];
  if (PHONE.test(text) && !DECIMAL_OR_IP.test(text)) return ["phone"];
  if (/^(19|20)\d\d$/.test(text)) return ["year", "number"];
  if (/^\d{7,15}$/.test(text)) return ["digits", "number"];
  if (/^(?=.*\d)[!-~]+$/.test(text))
    return [/\p{L}/u.test(text) || !isNumber(cell) ? "code" : "number"];
  if (isNumber(cell)) return ["number"];
  if (!yesOrNo(cell).error) return ["boolean"];
  if (/\d/.test(text) && STREET_WORD.test(text)) return ["address", "text"];
  if (isRoomName(text)) return ["room", "text"];
  if (saysRetired(text)) return ["retired", "text"];
  if (isWorkKind(text)) return ["workKind", "text"];
  if (isBrand(text)) return ["brand", "text"];
  return guessKind(text) ? ["equipment", "text"] : ["text"];
};

/** Only some equipment and rooms are known by name, and only some amounts have decimals. */
const MIN_SHARES = { equipment: 0.3, room: 0.4, work: 0.4, money: 0.25, retired: 0 };

/** Returns the first cells in column `index` of `rows` that say anything. */
export const sampleColumn = (rows, index) => {
  const sample = [];
  for (const { cells } of rows) {
    if (!saysNothing(cells[index])) sample.push(cells[index]);
    if (sample.length === SAMPLE_SIZE) break;
  }
  return sample;
};

export const countDistinct = (cells) => new Set(cells.map(lineOf)).size;

/** True if most of `numbers` are small and follow the one before, despite gaps and restarts. */
const isOrdinal = (numbers) => {
  const follows = (number, index) =>
    number < MAX_ORDINAL && number === (index ? numbers[index - 1] : 0) + 1;
  return numbers.filter(follows).length > numbers.length / 2;
};

/**
 * Returns the shapes that most cells of `sample` have, with "count" if they run 1, 2, 3, "ordinal"
 * if most do, and "distinct" if none repeats.
 */
export const listColumnShapes = (sample) => {
  const cells = sample.filter((cell) => !UNSET.test(lineOf(cell)));
  const workCells = cells.filter((cell) => describesWork(lineOf(cell).slice(0, MAX_TEXT_LENGTH)));
  const shapes = [...cells.flatMap(listCellShapes), ...workCells.map(() => "work")];
  const getShare = (shape) => shapes.filter((other) => other === shape).length / cells.length;
  const common = [...new Set(shapes)].filter(
    (shape) => getShare(shape) >= (MIN_SHARES[shape] ?? 0.5),
  );
  const numbers = sample.map((cell) => Number(lineOf(cell)));
  return [
    ...common,
    numbers.length > 0 && numbers.every((number, index) => number === index + 1) && "count",
    isOrdinal(numbers) && "ordinal",
    countDistinct(sample) === Math.max(sample.length, MIN_DISTINCT_CELLS) && "distinct",
  ].filter(Boolean);
};
