import { invalidField } from "../../../errors/refusal.js";
import { groupBy, sortedBy, unique } from "../../../utils/lists.js";
import { lineOf } from "../cells.js";
import { parseTitle } from "./concepts.js";
import { LONGEST_TITLE } from "./header.js";
import { fitsShapes, isGuess, matchTitle, TITLE_SUFFIX } from "./patterns.js";
import { listColumnShapes, sampleColumn } from "./shapes.js";

/** Columns of Tendbook's own export that would say nothing in the notes. */
const BOOKKEEPING =
  /^((property|unit|business|task|job)Id|propertyName|created(At|By)|sharedWithTenant|\w+Keys?)$/;

/** Another system's passwords must not end up in notes that a whole team reads. */
const SECRET = /pass ?wor[dt]|mot de passe|contraseña|كلمة (ال)?مرور/i;

const AMOUNT_CONCEPTS = ["price", "cost", "value", "amount", "paid"];

/** Cells of these shapes leave little doubt about their field, whatever their title. */
const SURE_SHAPES = ["email", "phone", "address"];

/** Where most titles are understood, one that is not means something that no field takes. */
const createClaimFilter = (columns) => {
  const knownCount = columns.filter(({ title }) => title && !parseTitle(title).unknownCount).length;
  return (claim) =>
    !isGuess(claim) ||
    !claim.column.title ||
    knownCount < Math.min(3, columns.length / 2) ||
    SURE_SHAPES.includes(claim.shapes[0]);
};

/** A column such as "No." or "Sr. No" that only numbers the rows. */
const isRowCount = ({ title, shapes }) =>
  shapes.includes("count") &&
  (!title || ["number", "serial"].some((one) => parseTitle(title).concepts.has(one)));

const listClaims = (column, patterns) =>
  matchTitle(column.title, patterns)
    .filter((match) => fitsShapes(match, column))
    .map((match) => ({ ...match, column }));

const compareRivals = (a, b) =>
  !a.column.example - !b.column.example ||
  isGuess(a) - isGuess(b) ||
  Math.sign(a.unknownCount) - Math.sign(b.unknownCount) ||
  a.rank - b.rank;

/**
 * Returns a Map from column to the claim that it won, the most telling of a field first. In each
 * round a column claims the free field that explains most of its title.
 */
const assignFields = (columns, kind, fields) => {
  const freeFields = new Set(fields);
  const claims = sortedBy(
    columns
      .flatMap((column) => listClaims(column, kind.patterns))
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

/** With no column for a name, a lesser one such as the description gives up its own field. */
const assignFallbackName = (winners, columns, kind) => {
  const isName = ({ field, column }) => kind.nameFields.includes(field) && column.example;
  if ([...winners.values()].some(isName)) return;
  const hasOtherName = [...winners.values()].some(({ field }) =>
    kind.namingFields?.includes(field),
  );
  const [best] = columns
    .filter(({ example }) => example)
    .flatMap((column) => listClaims(column, kind.fallbackPatterns))
    .filter((claim) => !isGuess(claim) || !winners.has(claim.column))
    .filter((claim) => !hasOtherName || !(isGuess(claim) || claim.isDoubtful))
    .sort(compareRivals);
  if (!best) return;
  for (const [column, { field }] of winners) if (field === best.field) winners.delete(column);
  winners.set(best.column, best);
};

/** Returns the fields that `mapping` leaves for other columns. */
const listUnmappedFields = (mapping, fields, { repeatableFields }) => {
  const chosen = Object.values(mapping).filter((one) => one && !repeatableFields.includes(one));
  const known = unique(chosen).filter((field) => fields.includes(field));
  if (known.length < chosen.length) throw invalidField("mapping", "invalid_value");
  return fields.filter((field) => !chosen.includes(field));
};

/**
 * The sheet's columns as `{ index, title, example, shapes, field, ignored, isGuessed, priority }`.
 * `mapping` holds the user's choices by index: a field, or null for a column that is `ignored` even
 * for the notes. Among the columns of one field, the lowest `priority` is read first.
 */
export const describeColumns = ({ titles, rows }, kind, { fields, mapping }) => {
  const columns = titles
    .map((title, index) => {
      const sample = sampleColumn(rows, index);
      const example = lineOf(sample[0]).slice(0, LONGEST_TITLE);
      return { index, title, example, shapes: listColumnShapes(sample) };
    })
    .filter(({ title, example }) => title || example);
  const unmapped = columns.filter(
    ({ index, title }) =>
      mapping[index] === undefined && !BOOKKEEPING.test(title) && !SECRET.test(title),
  );
  const winners = assignFields(unmapped, kind, listUnmappedFields(mapping, fields, kind));
  if (!Object.values(mapping).some((field) => kind.nameFields.includes(field))) {
    assignFallbackName(winners, unmapped, kind);
  }

  const order = [...winners.keys()];
  return columns.map((column) => {
    const claim = winners.get(column);
    const field = claim?.field ?? mapping[column.index] ?? null;
    const ignored = !field && (!unmapped.includes(column) || isRowCount(column));
    const isGuessed = Boolean(claim && column.example) && (isGuess(claim) || claim.isDoubtful);
    return { ...column, field, ignored, isGuessed, priority: order.indexOf(column) };
  });
};

const findTellingShape = ({ title, shapes }) => {
  const { concepts } = parseTitle(title);
  const isAmount = shapes.includes("number") && AMOUNT_CONCEPTS.some((one) => concepts.has(one));
  if (isAmount) return "money";
  return ["email", "phone", "date", "money", "address"].find((shape) => shapes.includes(shape));
};

/** Returns `{ code, outcome }` if the user should check what became of `column`. */
export const findColumnProblem = (column, keepsNotes) => {
  if (column.isGuessed) return { code: "import_column_guessed", outcome: "guessed" };
  const shape = !column.field && !column.ignored && findTellingShape(column);
  return shape && { code: `import_unused_${shape}`, outcome: keepsNotes ? "noted" : "dropped" };
};

/** Splits camel case into lower-case words. A suffix such as "(EUR)" stays as it is. */
const normalizeTitle = (title) => {
  const name = title.replace(TITLE_SUFFIX, "");
  return name.replace(/([a-z])([A-Z])/g, "$1 $2").toLowerCase() + title.slice(name.length);
};

/** What stands before a column's text in the notes. Remarks need nothing. */
export const noteLabel = ({ title }) => {
  const { concepts, unknownCount } = parseTitle(title.replace(TITLE_SUFFIX, ""));
  const subjects = [...concepts].filter((concept) => concept !== "item");
  const isRemark =
    subjects.length > 0 && subjects.every((one) => ["notes", "description"].includes(one));
  if (!title || (isRemark && !unknownCount)) return "";
  const [first, ...rest] = unknownCount ? title : normalizeTitle(title).replace(/\bid\b/, "ID");
  return `${first.toUpperCase()}${rest.join("")}: `;
};
