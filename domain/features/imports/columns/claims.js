import { groupBy, sortedBy } from "../../../utils/lists.js";
import { price } from "../prices.js";
import { parseTitle } from "./concepts.js";
import { fitsShapes, isGuess, isWeak, matchTitle } from "./patterns.js";
import { countDistinct } from "./shapes.js";

// A claim is a pattern that fits a column. Columns that claim the same field are rivals.

/** Cells of these shapes leave little doubt about their field, whatever their title. */
const SURE_SHAPES = ["email", "phone", "address", "retired"];

/** Where most titles are understood, one that is not means something that no field takes. */
const createClaimFilter = (columns) => {
  const knownCount = columns.filter(({ title }) => title && !parseTitle(title).unknownCount).length;
  return (claim) =>
    !isGuess(claim) ||
    !claim.column.title ||
    knownCount < Math.min(3, columns.length / 2) ||
    SURE_SHAPES.includes(claim.shapes[0]);
};

const NEVER_CODES = ["email", "date", "currency", "json", "boolean"];
const NEVER_WORDS = [...NEVER_CODES, "number", "phone"];
const NEVER_NAMES = [...NEVER_WORDS, "address"];

/** These fields read any text, so only the shapes of a column can show that it is not theirs. */
const WRONG_SHAPES = {
  name: NEVER_NAMES,
  firstName: NEVER_NAMES,
  lastName: NEVER_NAMES,
  companyName: NEVER_NAMES,
  itemName: NEVER_NAMES,
  summary: NEVER_NAMES,
  brand: NEVER_NAMES,
  address: [...NEVER_CODES, "phone"],
  city: NEVER_WORDS,
  provider: NEVER_CODES,
  model: [...NEVER_CODES, "ordinal"],
  serial: NEVER_CODES,
  room: [...NEVER_CODES, "address"],
  reference: NEVER_CODES,
  phone: ["date"],
  notes: ["email", "phone", "date", "currency", "address"],
};

const hasOtherContent = ({ field, column }) =>
  WRONG_SHAPES[field]?.some((shape) => column.shapes.includes(shape));

/** True if the preview should say what the column was taken for. */
export const isUncertain = (claim) =>
  isWeak(claim) ||
  hasOtherContent(claim) ||
  (claim.unknownCount > 0 && claim.field !== "notes" && !SURE_SHAPES.includes(claim.field));

const failsMostCells = (read, { sample }) =>
  sample.filter((cell) => read(cell, { today: "2000", units: [] }).error).length >
  sample.length / 2;

/** A column about another thing, such as "Battery type", takes none of these. */
const OWN_FIELDS = ["name", "brand", "brandModel", "model", "serial", "price"];

/** Only a title that leaves no doubt can claim a field that fails to read most of its cells. */
const listClaims = (column, patterns, { readers }) =>
  matchTitle(column.title, patterns)
    .filter((match) => fitsShapes(match, column))
    .filter(({ field }) => !column.isForeign || !OWN_FIELDS.includes(field))
    .map((match) => ({
      ...match,
      column,
      isUnreadable: failsMostCells(readers[match.field], column),
    }))
    .filter((claim) => !claim.isUnreadable || !isUncertain(claim));

/** Of several totals, the grand total is the one that adds up to the most. */
const sumTotals = ({ required, column }) =>
  required.flat().includes("total")
    ? column.sample.reduce((sum, cell) => sum + Number(price(cell, {}).value ?? 0), 0)
    : 0;

const compareRivals = (a, b) =>
  !a.column.example - !b.column.example ||
  a.isUnreadable - b.isUnreadable ||
  isGuess(a) - isGuess(b) ||
  a.isDoubtful - b.isDoubtful ||
  Math.sign(a.unknownCount) - Math.sign(b.unknownCount) ||
  a.rank - b.rank ||
  sumTotals(b) - sumTotals(a);

/**
 * Returns a Map from column to the claim that it won, the most telling of a field first. In each
 * round a column claims the free field that explains most of its title.
 */
export const assignFields = (columns, kind, fields) => {
  const freeFields = new Set(fields);
  const claims = sortedBy(
    columns
      .flatMap((column) => listClaims(column, kind.patterns, kind))
      .filter(createClaimFilter(columns)),
    ({ required }) => -required.length,
  );
  const winners = new Map();
  const listOpenClaims = () =>
    claims.filter(({ column, field }) => !winners.has(column) && freeFields.has(field));

  for (let open = listOpenClaims(); open.length; open = listOpenClaims()) {
    const bestClaims = [...groupBy(open, ({ column }) => column).values()].map(([best]) => best);
    for (const [field, rivals] of groupBy(bestClaims, (claim) => claim.field)) {
      const [best, ...others] = rivals.sort(compareRivals);
      const isRepeatable = kind.repeatableFields.includes(field);
      const repeats = others.filter((claim) => isRepeatable && !isGuess(claim));
      for (const claim of [best, ...repeats]) winners.set(claim.column, claim);
      freeFields.delete(field);
    }
  }
  return winners;
};

/** Of two like titles, such as "Type" and "Subtype", the one with more values tells rows apart. */
const compareFallbacks = (a, b) =>
  a.rank - b.rank ||
  Math.sign(a.unknownCount) - Math.sign(b.unknownCount) ||
  (isGuess(a) ? 0 : countDistinct(b.column.sample) - countDistinct(a.column.sample));

/** True if a fallback's `claim` may take its column away from `field`. */
const canReplace = (claim, field, { fallbacks }) => {
  if (!field || field === "notes") return true;
  const isVague = isWeak(claim) && claim.allowsUnknownWords;
  return !isVague && !fallbacks.some(({ fields }) => fields.includes(field));
};

/**
 * If no column won one of the fallback's `fields`, a lesser one gives up its own field for the
 * first of them, as a description does for the name.
 */
export const assignFallback = (winners, columns, kind, { fields, patterns, namingFields = [] }) => {
  const hasColumn = (names) =>
    [...winners.values()].some(({ field, column }) => names.includes(field) && column.example);
  if (hasColumn(fields)) return;
  const [best] = columns
    .filter(({ example }) => example)
    .flatMap((column) => listClaims(column, patterns, kind))
    .filter((claim) => canReplace(claim, winners.get(claim.column)?.field, kind))
    .filter((claim) => !hasColumn(namingFields) || !isWeak(claim))
    .sort(compareFallbacks);
  if (!best) return;
  for (const [column, { field }] of winners) if (field === best.field) winners.delete(column);
  winners.set(best.column, best);
};
