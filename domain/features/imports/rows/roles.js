import { toCompactKey } from "../../search/search.js";
import { isFilled, lineOf, wordList } from "../cells.js";
import { parseTitle } from "../columns/concepts.js";
import { findTitleRow } from "../columns/header.js";
import { createDoubtFinder } from "./doubts.js";
import {
  createHeadingFinder,
  findFirstHeading,
  findLoneCell,
  MAX_HEADING_LENGTH,
} from "./headings.js";
import { isRoomName } from "./roomNames.js";

const TOTAL_WORDS = String.raw`(?:(?:sub|sous|grand)[ -]?)?tota(?:ls?|le|al)|sum|suma|razem|jumlah|toplam|итого|всего|[合总總小][计計]|합계|(?:zwischen|gesamt)?summe|gesamt(?:wert)?|(?:ال)?(?:مجموع|إجمالي)`;
const TOTAL = new RegExp(String.raw`(?<!\p{L})(?:${TOTAL_WORDS})(?!\p{L})`, "iu");
const FIGURE = /^(\P{L}*|[A-Z]{3} |[A-Z]{1,2}\p{Sc})\p{Nd}|^-$/u;
const REMARK = /^(\*+\s*\p{L}|(notes?|nb|source|hinweis|remarque|nota)\s*:)/iu;
const COMMENT = /^#+ \p{L}/u;
const INSTRUCTION = /^\W*(required|optional|mandatory|e\.g\.|yyyy|dd\Wmm|mm\Wdd)/i;
const FOLDER_TYPES = wordList("folder, location, room, ordner, dossier, carpeta, مجلد");

/** A separator inside an unquoted text pushes the rest of its row into the wrong columns. */
const isShifted = (cells, width) =>
  cells.length > width &&
  (cells.slice(width).some(isFilled) || cells.some((cell) => /^\s+"[^"]*$/.test(cell)));

/** "Kitchen total" and "Total value" add up other rows. A "Total Gym" does not. */
const isTotal = (cells, headings) => {
  const labelCell = cells.find((cell) => typeof cell === "string" && TOTAL.test(cell));
  if (!labelCell || labelCell.length > MAX_HEADING_LENGTH) return false;
  const isBareLabel = !toCompactKey(labelCell.replace(TOTAL, ""));
  if (isBareLabel && labelCell === cells.find(isFilled)) return true;
  const isFigure = (cell) => FIGURE.test(lineOf(cell)) || isRoomName(lineOf(cell));
  if (!cells.every((cell) => cell === labelCell || !isFilled(cell) || isFigure(cell))) return false;
  const subject = lineOf(labelCell).split(TOTAL).at(-1);
  return (
    /^\s*([-–:(]|(for|of|all)\b)/i.test(subject) ||
    !parseTitle(subject).unknownCount ||
    isRoomName(subject) ||
    headings.has(toCompactKey(subject))
  );
};

/** A report may end with the time at which it was printed. */
const isRemark = (text) => REMARK.test(text) || /\d{4},? \d\d?:\d\d/.test(text);

/** A template may explain itself in comments, or in a row that says how to fill each column. */
const isInstruction = (cells) =>
  COMMENT.test(cells[0]) ||
  cells.filter((cell) => typeof cell === "string" && INSTRUCTION.test(cell)).length >
    cells.length / 2;

/** Telling titles by their words is slow, so it is tried after this many breaks at most. */
const MAX_TABLE_COUNT = 100;

/** Returns a function that is true for the titles of a further table, in a row's `cells`. */
const createTitlesTest = ({ titles }, kind) => {
  const firstTitles = new Set(
    titles.filter((title) => /\p{L}/u.test(title)).map((title) => title.toLowerCase()),
  );
  const isFirstTitle = (cell) => typeof cell === "string" && firstTitles.has(cell.toLowerCase());
  let breakCount = 0;
  return (cells, followsBreak) => {
    const repeatedCount = cells.filter(isFirstTitle).length;
    if (repeatedCount < 2 && (!followsBreak || ++breakCount > MAX_TABLE_COUNT)) return false;
    const { score, width, hasValues } = findTitleRow([{ cells }], kind);
    return !hasValues && score > 1 && (repeatedCount >= 2 || score >= Math.max(3, width / 2));
  };
};

/** True if the first column names each room once, as merged cells do in a CSV file. */
const namesRoomsOnce = ({ rows }, [first]) => {
  if (first?.field !== "room") return false;
  const rooms = rows.map(({ cells }) => cells[first.index]).filter(isFilled);
  return new Set(rooms).size === rooms.length;
};

/**
 * Returns the role of each row of `table`: the code of the `fault` that keeps it from being a
 * record, the `heading` that it stands under, and the `roomAbove` that a blank room may stand for.
 * A row that may be no record has the code of that `doubt`. One in `options.include` has neither.
 */
export const listRowRoles = (table, columns, kind, options) => {
  const includedRows = new Set(options.include);
  const typeIndex = columns.find(({ field }) => field === "type")?.index;
  const isFolder = (cell) => isFilled(cell) && FOLDER_TYPES.includes(toCompactKey(lineOf(cell)));
  const findHeading = createHeadingFinder(table.rows, columns, kind);
  const findDoubt = createDoubtFinder(table.rows, columns, kind);
  const holdsTitles = createTitlesTest(table, kind);
  const roomIndex = namesRoomsOnce(table, columns) ? columns[0].index : undefined;
  const headings = new Set();

  const classifyRow = (row, position, previous) => {
    if (isInstruction(row.cells)) return { fault: "import_remark_row" };
    if (isShifted(row.cells, table.titles.length)) return { fault: "import_shifted_row" };
    if (isTotal(row.cells, headings)) return { fault: "import_totals_row" };
    if (isFolder(row.cells[typeIndex])) return { fault: "import_folder_row" };
    const loneText = findLoneCell(row.cells)?.text;
    if (loneText && isRemark(loneText)) return { fault: "import_remark_row" };
    const followsBreak =
      previous.fault === "import_totals_row" || row.number > table.rows[position - 1]?.number + 1;
    if (holdsTitles(row.cells, followsBreak || previous.fault === "import_heading_row")) {
      return { fault: "import_titles_row" };
    }
    const hasSections = Boolean(previous.heading);
    const heading = findHeading(position, { hasSections, followsBreak });
    if (heading) return { fault: "import_heading_row", heading };
    if (loneText && row.isMergedAcross) return { fault: "import_remark_row" };
    return { doubt: findDoubt(position, { hasSections }) };
  };

  let role = { heading: findFirstHeading(table, options.sheet) };
  return table.rows.map((row, position) => {
    const { fault, heading, doubt } = includedRows.has(row.number)
      ? {}
      : classifyRow(row, position, role);
    if (heading) headings.add(toCompactKey(heading));
    const roomAbove = fault ? undefined : lineOf(row.cells[roomIndex]) || role.roomAbove;
    role = { fault, heading: heading ?? role.heading, roomAbove, doubt };
    return role;
  });
};
