import { invalidField } from "../../../errors/refusal.js";
import { id } from "../../../schema/fieldRules.js";
import { unique } from "../../../utils/lists.js";
import { checked, lineOf } from "../cells.js";
import { assignFallback, assignFields, isUncertain } from "./claims.js";
import { parseTitle } from "./concepts.js";
import { LONGEST_TITLE } from "./header.js";
import { TITLE_SUFFIX } from "./patterns.js";
import { listForeignColumns } from "./qualifiers.js";
import { listColumnShapes, sampleColumn } from "./shapes.js";

/** Columns of Tendbook's own export that would say nothing in the notes. */
const BOOKKEEPING =
  /^((property|unit|business|task|job)Id|propertyName|created(At|By)|sharedWithTenant|\w+Keys?)$/;

const isOwnExport = (columns) =>
  columns.some(({ title, example }) => title === "id" && checked(id, example).value) &&
  columns.some(({ title }) => title === "createdAt");

/** Another system's passwords must not end up in notes that a whole team reads. */
const SECRET = /pass ?wor[dt]|mot de passe|contraseña|كلمة (ال)?مرور/i;

const AMOUNT_CONCEPTS = ["price", "cost", "value", "amount", "paid"];

const MAX_ABBREVIATION_LENGTH = 2;

/** A column such as "No." or "Sr. No" that only numbers the rows. */
const isRowCount = ({ title, shapes }) =>
  shapes.includes("ordinal") &&
  !parseTitle(title).unknownWords.some((word) => word.length > MAX_ABBREVIATION_LENGTH) &&
  [...parseTitle(title).concepts].every((one) => ["number", "serial", "item"].includes(one));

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
 * for the notes. Among the columns of one field, the lowest `priority` is read first. A column that
 * only `countsRows` is ignored too.
 */
export const describeColumns = ({ titles, rows }, kind, { fields, mapping }) => {
  const sampledColumns = titles
    .map((title, index) => {
      const sample = sampleColumn(rows, index);
      const example = lineOf(sample[0]).slice(0, LONGEST_TITLE);
      return { index, title, example, sample, shapes: listColumnShapes(sample) };
    })
    .filter(({ title, example }) => title || example);
  const foreignColumns = listForeignColumns(sampledColumns);
  const columns = sampledColumns.map((one) => ({
    ...one,
    isForeign: foreignColumns.includes(one),
  }));
  const leftOutTitles = isOwnExport(columns) ? BOOKKEEPING : SECRET;
  const unmapped = columns.filter(
    ({ index, title }) => mapping[index] === undefined && !leftOutTitles.test(title),
  );
  const winners = assignFields(unmapped, kind, listUnmappedFields(mapping, fields, kind));
  for (const { column } of kind.listRefutedClaims?.([...winners.values()], columns) ?? []) {
    winners.delete(column);
  }
  for (const fallback of kind.fallbacks) {
    const isMapped = Object.values(mapping).some((field) => fallback.fields.includes(field));
    if (!isMapped) assignFallback(winners, unmapped, kind, fallback);
  }

  const order = [...winners.keys()];
  return columns.map((column) => {
    const claim = winners.get(column);
    const field = claim?.field ?? mapping[column.index] ?? null;
    const countsRows = !field && unmapped.includes(column) && isRowCount(column);
    const ignored = countsRows || (!field && !unmapped.includes(column));
    const isGuessed =
      claim &&
      column.example &&
      (isUncertain(claim) || (field === "name" && kind.isDoubtfulName?.(column, columns)));
    const { sample, isForeign, ...description } = column;
    return {
      ...description,
      field,
      ignored,
      countsRows,
      isGuessed,
      priority: order.indexOf(column),
    };
  });
};

const findTellingShape = ({ title, shapes }) => {
  const { concepts } = parseTitle(title);
  const isAmount =
    shapes.includes("number") &&
    !concepts.has("unrelated") &&
    AMOUNT_CONCEPTS.some((one) => concepts.has(one));
  if (isAmount) return "money";
  // Hours and weights have two decimals too.
  const isMeasure = concepts.has("unrelated") && !shapes.includes("currency");
  const tellingShapes = ["email", "phone", "date", !isMeasure && "money", "address"];
  return tellingShapes.find((shape) => shapes.includes(shape));
};

/** Returns `{ code, outcome }` if the user should check what became of `column`. */
export const findColumnProblem = (column, keepsNotes) => {
  if (column.isGuessed) return { code: "import_column_guessed", outcome: "guessed" };
  const shape = !column.field && !column.ignored && findTellingShape(column);
  return shape && { code: `import_unused_${shape}`, outcome: keepsNotes ? "noted" : "dropped" };
};

/** True if `column` has no field and no problem of its own, unless it is plainly unrelated. */
export const isUnmatched = (column) =>
  Boolean(column.example) &&
  !column.field &&
  !column.ignored &&
  !findTellingShape(column) &&
  [...parseTitle(column.title).concepts].join() !== "unrelated";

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
