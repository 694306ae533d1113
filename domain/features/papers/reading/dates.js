import { plusDays } from "../../../utils/dates.js";
import { groupBy, unique } from "../../../utils/lists.js";
import { parsePrintedDate } from "../../imports/dates.js";
import { createKeyPattern, listCellsAbove, rankValues, toKey } from "./rows.js";

// OCR drops the space before a time, as in "25/12/20188:13".
const END = String.raw`(?=\d\d?:\d\d|(?![.,/-]?\d))`;
const YEAR = String.raw`(?:(?:19|20)\d\d(?!:)|\d\d(?!:))${END}`;
const DAY = String.raw`\d\d?(?:st|nd|rd|th|er)?`;
const MONTH = String.raw`(?:jan|ene|f[eé][bv]|m[aä]r|a[pbv]r|ma[iy]|jui?[nl]|aug|ao[uû]|ago|sep|o[ck]t|nov|d[eéi][cz]|[\u0621-\u064a]{3})\p{L}{0,7}`;
const GAP = String.raw`(?: de |[\s.,/-]{0,3})`;

const DATE = new RegExp(
  [
    String.raw`(?<!\d)(?:19|20)\d\d(\. ?|[/-])\d\d?\1\d\d?${END}`,
    String.raw`(?<!\d[./-]?)\d\d? ?([./-]) ?\d\d? ?\2 ?${YEAR}`,
    String.raw`(?<=\d:\d\d)\d\d([/-])\d\d\3${YEAR}`,
    // This form is unmistakable even where other numbers run into it.
    String.raw`[0-3]\d/[0-3]\d/20\d\d(?!:)`,
    String.raw`(?<!\d:?)${DAY}${GAP}${MONTH}${GAP}'?${YEAR}(?!, ?\d{4})`,
    String.raw`${MONTH}${GAP}${DAY}(?: ?[.,] ?| )${YEAR}`,
  ].join("|"),
  "giu",
);

const TIME = /\d:[0-5]\d/;

const US_ADDRESS =
  /\b[A-Z][A-Za-z]+,? ?(?:A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY])\.? ?\d{5}(?:-\d{4})?(?!\w)/;

/** What a date's caption adds to its score. The first entry whose phrases it has counts. */
const CAPTION_SCORES = [
  [
    -6,
    `due, exp, valid, until, thru, through, return, before, by$, next, since, period, ends, fallig,
     zahlbar, bis$, echeance, limite, vencimiento, verval, printed, promo`,
  ],
  [1, "deliver, ship, liefer, livraison, entrega"],
  [
    8,
    `invoicedate, invdate, dateofinvoice, issue, receiptdate, billdate, purchase, saledate,
     dateofsale, taxpoint, rechnungsdatum, kaufdatum, datedefactur, fechadefactura, factuurdatum`,
  ],
  [3, "order, bestell, commande, pedido, service, leistung, paid"],
  [5, "(?:invoice|receipt|rechnung|factur).*(?:of|dated|vo[mn]|du)$"],
  [4, "date, datum, fecha, tarikh, تاريخ"],
].map(([score, phrases]) => ({ score, pattern: createKeyPattern(phrases) }));

const CAPTION_LETTERS = 24;

const mendDigits = (text) =>
  text
    .replace(/0(?=[ck]t)/gi, "O")
    .replace(/(?<!\p{L})[OIl](?=[\d/])|(?<=\d)O(?!\p{L})/gu, (c) => (c === "O" ? "0" : "1"));

const scoreCaption = (text = "") => {
  const key = toKey(text).slice(-CAPTION_LETTERS);
  return CAPTION_SCORES.find(({ pattern }) => pattern.test(key))?.score;
};

/** A caption stands before its date, in the cell to its left, or over it. */
const findCaptionScore = (rows, row, cell, textBefore) => {
  const left = row.cells[row.cells.indexOf(cell) - 1];
  const [above] = listCellsAbove(rows, row, cell, 1);
  const neighbours = [left, above].filter((other) => other && !/\d{3}/.test(other.text));
  const scores = [textBefore, ...neighbours.map(({ text }) => text)].map(scoreCaption);
  return scores.find((score) => score !== undefined) ?? 0;
};

/** Returns each date in `rows` as `parsePrintedDate` reads it, with its `text` and `score`. */
const listPrintedDates = (rows, today) =>
  rows.flatMap((row) =>
    row.cells.flatMap((cell) =>
      [...mendDigits(cell.text).matchAll(DATE)].map(({ 0: text, index }, position, matches) => {
        const textBefore = cell.text.slice(matches[position - 1]?.index ?? 0, index);
        const captionScore = findCaptionScore(rows, row, cell, textBefore);
        const score = captionScore + 3 * TIME.test(row.text) - row.index / rows.length;
        return { ...parsePrintedDate(text, today), text, score };
      }),
    ),
  );

/** Returns the orders in which to read a date such as 03/04/2026: both, unless the paper settles it. */
const listDateOrders = (date, { hints, isAmerican }) => {
  if (hints.length === 1) return hints;
  if (isAmerican) return ["mdy", "dmy"];
  return date.text.includes(".") ? ["dmy"] : ["dmy", "mdy"];
};

/** Returns the days on which the paper may have been issued, best first. None is in the future. */
export const rankDates = (rows, { today, dateOrder }) => {
  // The seller's time zone can be a day ahead.
  const latestDate = plusDays(today, 1);
  const isPast = (value) => Boolean(value) && value <= latestDate;
  const printedDates = listPrintedDates(rows, today);
  const datesByText = groupBy(printedDates, ({ text }) => text);
  const hints = unique(printedDates.flatMap(({ value, hint }) => (value && hint) || []));
  const isAmerican = rows.some(({ text, key }) => US_ADDRESS.test(text) || /salestax/.test(key));

  const listValues = (date) => {
    if (date.precision) return [];
    if (!date.readings) return [date.value].filter(isPast);
    const orders = dateOrder ? [dateOrder] : listDateOrders(date, { hints, isAmerican });
    return orders.map((order) => date.readings[order].value).filter(isPast);
  };
  const scoreRepeats = ({ text }) => Math.min(datesByText.get(text).length, 2);

  return rankValues(
    printedDates.flatMap((date) =>
      listValues(date).map((value) => ({ value, score: date.score + scoreRepeats(date) })),
    ),
  );
};
