import { readAmount } from "../../../utils/money.js";
import { createKeyPattern, toKey } from "./rows.js";
import { SUM_ROLES } from "./totals.js";

const MAX_CHARGES = 40;
const MAX_DETAIL_ROWS = 3;
const MAX_TEXT_LENGTH = 160;

const TABLE_HEADING = createKeyPattern(`description, (?:qty|quantity).*(?:price|amount|total|rate),
  ^item.*(?:price|amount|total)$, bezeichnung, beschreibung, designation, descripcion, concepto`);

const POSITION_HEADING = /^(?:pos|no|nr|line|#)\b|^#/i;

const QUANTITIES = [
  /(?:^|\s)(\d{1,3}) ?(?:[x×@*] ?(?=\D|\d+[.,]\d\d)|ea\b|pcs?\b|st(?:k|ück)\b|of:)/i,
  /\b(?:qty|quantity)[.: ]*(\d+)/i,
  /\p{L} [x×] ?(\d{1,2})(?![\w.,])/iu,
  /^([2-9]) (?!door|burner|ton|gal|cu|in\b|ft|hp|kw|kg|stage|speed|piece|y(?:ea)?r)\p{L}/iu,
];

const findQuantity = (text) =>
  QUANTITIES.map((pattern) => Number(pattern.exec(text)?.[1])).find(Boolean);

/** Returns the words of a row, without its amounts and its columns of numbers. */
const getWords = ({ cells }) =>
  cells
    .map(({ text, amounts }) => text.slice(0, amounts[0]?.start).replace(/[\p{Sc}\s@-]+$/u, ""))
    .filter((text) => toKey(text).length > 2 || /^(?=.*\d)(?=.*[A-Z])\S{6,}$/.test(text))
    .join(" ")
    .replace(/^\d{5,}\s/, "")
    .slice(0, MAX_TEXT_LENGTH);

/** Returns the price of one piece. `detailRows` may hold it, as in "2 @ 449.00". */
const findUnitCents = (row, detailRows, heading) => {
  const { cents } = row.amounts.at(-1);
  const rows = [row, ...detailRows];
  const counts = rows.flatMap(({ text }) => text.match(/(?<![\w.,])\d{1,3}(?![\d])/g) ?? []);
  const printed = rows
    .flatMap(({ amounts }) => amounts)
    .filter((unit) => unit !== row.amounts.at(-1))
    .filter((unit) => counts.some((count) => unit.cents * count === cents));
  if (printed.length) return Math.max(...printed.map((unit) => unit.cents));
  const columns = row.cells.slice(POSITION_HEADING.test(heading?.text ?? "") ? 1 : 0);
  const column = columns.findLast(({ text, amounts }) => /^\d\d?$/.test(text) && !amounts.length);
  const count = Number(column?.text) || findQuantity(rows.map(({ text }) => text).join("  "));
  return Math.round(cents / (count ?? 1));
};

/** Returns the rows between the table's heading, if it has one, and the first sum under it. */
const selectTableRows = (rows, amounts, heading) => {
  const taxRows = amounts.filter(({ role }) => role === "tax").map(({ row }) => row);
  const below = amounts.filter(({ row }) => row.index > (heading?.index ?? -1));
  const first = below.find(({ role }) => !role || role === "amount")?.row;
  if (!first) return [];
  const sum = below.find(({ role, row }) => SUM_ROLES.includes(role) && row.index > first.index);
  return rows
    .slice(Math.max(first.index - 1, 0), sum?.row.index)
    .filter((row) => row !== heading && !taxRows.includes(row));
};

const isUnitPriceOf = (group, row) => {
  const count = findQuantity(row.text);
  return (
    row.amounts.length === 1 && group?.row.amounts.at(-1).cents === count * row.amounts[0].cents
  );
};

/** Groups `rows` into `{ row, title, detailRows, discountCents }`, one for each thing charged. */
const groupCharges = (rows) => {
  const groups = [];
  for (const [index, row] of rows.entries()) {
    const [last, previous, amount] = [groups.at(-1), rows[index - 1], row.amounts.at(-1)];
    const title = getWords(row);
    if (amount?.isNegative) {
      if (last) last.discountCents += amount.cents;
    } else if (amount && title) {
      groups.push({ row, title, detailRows: [], discountCents: 0 });
    } else if (amount && previous && !previous.amounts.length && !isUnitPriceOf(last, row)) {
      // The name stands on a row of its own, over the numbers.
      last?.detailRows.pop();
      groups.push({ row, title: getWords(previous), detailRows: [], discountCents: 0 });
    } else {
      last?.detailRows.push(row);
    }
  }
  return groups;
};

const formatCents = (cents) => readAmount(cents / 100).value ?? null;

/**
 * Returns what a receipt or a bill charges for, as `{ title, details, price, isSingle }`. `price`
 * is that of one piece, after its discount, and `isSingle` is false if several were bought.
 */
export const listCharges = (rows, amounts) => {
  const heading = rows.find((row) => !row.amounts.length && TABLE_HEADING.test(row.key));
  return groupCharges(selectTableRows(rows, amounts, heading))
    .filter(({ row }) => row.amounts.at(-1).cents > 0)
    .slice(0, MAX_CHARGES)
    .map(({ row, title, detailRows: allDetailRows, discountCents }) => {
      const detailRows = allDetailRows.slice(0, MAX_DETAIL_ROWS);
      const { cents } = row.amounts.at(-1);
      const unitCents = findUnitCents(row, detailRows, heading);
      return {
        title,
        details: detailRows.map(getWords).filter(Boolean),
        price: formatCents(Math.round((unitCents * (cents - discountCents)) / cents)),
        isSingle: unitCents === cents,
      };
    });
};
