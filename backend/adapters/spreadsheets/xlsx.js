// SheetJS holds a whole workbook, at nine times its unpacked size, so this streams the parts that
// ECMA-376 defines for cell values, and leaves only the number formats to that library.
import { posix } from "node:path";
import { SSF, utils } from "@e965/xlsx";
import { MAX_COLUMNS } from "@tendbook/domain/features/imports/limits.js";
import { entryOf } from "@tendbook/domain/utils/lists.js";
import { checkUnpackedSize } from "./archive.js";
import { createNumberReader } from "./numberFormats.js";
import { getLocalName, readElements } from "./xmlElements.js";

const WORKBOOK_PART = /^xl\/workbook[^/]*\.xml$/i;
const XML_PART = /^xl\/.*\.(xml|rels)$/i;
const MAX_PARTS = 5000;

const isTrue = (text) => text === "1" || text === "true";

const filterByName = (elements, name) => elements.filter((element) => element.name === name);

/** A text is one `t`, or one in each run `r`. Its phonetic guides, `rPh`, are not displayed. */
const joinRuns = ({ name, text, children }) => {
  if (name === "rPh") return "";
  return name === "t" ? text : children.map(joinRuns).join("");
};

const unescapeText = (text) =>
  text
    .replace(/_x([\da-f]{4})_/gi, (_, code) => String.fromCharCode(parseInt(code, 16)))
    .replaceAll("\r\n", "\n");

/** Returns the functions that read the parts of `archive`, whose names have no case. */
const createPartReader = (archive) => {
  const names = archive.names.filter((name) => XML_PART.test(name));
  if (names.length > MAX_PARTS) throw new Error(`The workbook has over ${MAX_PARTS} parts.`);
  checkUnpackedSize(archive, names);
  const namesByPath = new Map(names.map((name) => [name.toLowerCase(), name]));
  const hasPart = (path) => namesByPath.has(path?.toLowerCase());
  const streamPart = (path, elementNames) =>
    readElements(archive.stream(namesByPath.get(path.toLowerCase())), elementNames);
  const readPart = async (path, elementNames, convert = (element) => element) => {
    const values = [];
    if (!hasPart(path)) return values;
    for await (const element of streamPart(path, elementNames)) values.push(convert(element));
    return values;
  };
  return { hasPart, streamPart, readPart };
};

const toRelationship = ({ attributes: { Id, Type, Target } }) => ({
  id: Id,
  type: posix.basename(Type),
  path: posix.resolve("/xl", Target).slice(1),
});

/** Returns each style's number format, by the style's index. */
const listFormats = (styleElements) => {
  const listChildren = (name) => filterByName(styleElements, name).flatMap((one) => one.children);
  const formatsById = { ...SSF.get_table() };
  for (const { attributes } of listChildren("numFmts")) {
    formatsById[attributes.numFmtId] = attributes.formatCode;
  }
  return listChildren("cellXfs").map(({ attributes }) => formatsById[attributes.numFmtId]);
};

/** Returns the function that turns a `c` element into the cell that it displays, or null. */
const createCellReader = ({ sharedStrings, formats, date1904 }) => {
  const readersByFormat = new Map();
  const readNumber = (number, style) => {
    if (!Number.isFinite(number)) return null;
    const format = formats[style ?? 0] || "General";
    return entryOf(readersByFormat, format, () => createNumberReader(format, date1904))(number);
  };
  return (element) => {
    const { t: type, s: style } = element.attributes;
    if (type === "inlineStr") return unescapeText(joinRuns(element));
    const value = element.children.find(({ name }) => name === "v")?.text;
    if (!value) return null;
    if (type === "s") return sharedStrings[Number(value)];
    if (type === "b") return isTrue(value);
    if (type === "d") return value.slice(0, "YYYY-MM-DD".length);
    if (type === "str" || type === "e") return unescapeText(value);
    return readNumber(parseFloat(value), style);
  };
};

/** All cells past `MAX_COLUMNS` share the index after it, which is enough to refuse the row. */
const readCells = (row, readCell) => {
  const cells = [];
  let column = -1;
  for (const element of filterByName(row.children, "c")) {
    const { r: address } = element.attributes;
    column = address ? utils.decode_cell(address).c : column + 1;
    const cell = readCell(element);
    if (cell !== null) cells[Math.min(column, MAX_COLUMNS)] = cell;
  }
  return Array.from(cells, (cell) => cell ?? null);
};

/** Yields each row as `{ number, cells }`, and then each merged range as `{ merge }`. */
async function* readRowsAndMerges(elements, readCell) {
  let number = 0;
  for await (const element of elements) {
    const { r, ref } = element.attributes;
    if (element.name === "mergeCell") {
      yield { merge: utils.decode_range(ref) };
    } else {
      number = Number(r) || number + 1;
      yield { number, cells: readCells(element, readCell) };
    }
  }
}

/** Resolves to the sheets of the XLSX file in `archive`, as `{ name, isHidden, read() }`. */
export const openSheets = async (archive) => {
  const { hasPart, streamPart, readPart } = createPartReader(archive);
  const workbookPath = archive.names.find((name) => WORKBOOK_PART.test(name));
  if (!workbookPath) throw new Error("The archive has no workbook part.");
  const workbook = await readPart(workbookPath, ["workbookPr", "sheet"]);
  const relationshipsPath = `xl/_rels/${posix.basename(workbookPath)}.rels`;
  const relationships = await readPart(relationshipsPath, ["Relationship"], toRelationship);
  const findPath = (type) => relationships.find((part) => part.type === type)?.path;

  const readCell = createCellReader({
    sharedStrings: await readPart(findPath("sharedStrings"), ["si"], (element) =>
      unescapeText(joinRuns(element)),
    ),
    formats: listFormats(await readPart(findPath("styles"), ["numFmts", "cellXfs"])),
    date1904: workbook.some(({ attributes }) => isTrue(attributes.date1904)),
  });

  return filterByName(workbook, "sheet").flatMap(({ attributes }) => {
    const [, id] = Object.entries(attributes).find(([name]) => getLocalName(name) === "id");
    const { type, path } = relationships.find((part) => part.id === id);
    if (type !== "worksheet") return [];
    if (!hasPart(path)) throw new Error(`The workbook lacks its sheet ${path}.`);
    return {
      name: unescapeText(attributes.name),
      isHidden: ["hidden", "veryHidden"].includes(attributes.state),
      read: () => readRowsAndMerges(streamPart(path, ["row", "mergeCell"]), readCell),
    };
  });
};
