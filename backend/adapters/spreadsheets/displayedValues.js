import { posix } from "node:path";
import { CurrencyCell } from "@tendbook/domain/features/imports/cells.js";
import { DAY } from "@tendbook/domain/utils/dates.js";
import { readPart, visitElements } from "./xmlParts.js";

// read-excel-file ignores number formats, reads a failed formula as an empty cell, and misses the
// 1904 date system as LibreOffice declares it. Each would import another value than the user sees.

const DAYS_FROM_1900_TO_1904 = 1462;

/** A format that pads a code with zeros, such as "00000" or "000-0000". */
const DIGIT_MASK = /^0[0-]*0$/;
/** A currency as in "[$€-407]" or "[$CHF]", or a bare symbol. "[$-409]" only names a locale. */
const CURRENCY = /\[\$([^\]-]+)|(?<!\[)([A-Z]{0,2}\p{Sc})/u;

export const parseColumnNumber = (letters) =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

const applyDigitMask = (number, mask) => {
  const width = mask.replaceAll("-", "").length;
  const digits = [...String(number).padStart(width, "0")];
  const fits = Number.isSafeInteger(number) && number >= 0 && digits.length === width;
  return fits ? mask.replaceAll("0", () => digits.shift()) : number;
};

/** Returns the function that turns a number into a cell of `formatCode`, if the format matters. */
const createFormatter = (formatCode = "") => {
  const format = formatCode.replace(/["\\]/g, "");
  if (DIGIT_MASK.test(format)) return (number) => applyDigitMask(number, format);
  const [, bracketedSign, sign = bracketedSign] = CURRENCY.exec(format) ?? [];
  return sign ? (number) => new CurrencyCell(number, sign) : null;
};

/** Resolves to the formatter, or null, of each cell style by its index. */
const readFormatters = async (buffer) => {
  const formatCodes = new Map();
  const formatIds = [];
  visitElements(await readPart(buffer, "xl/styles.xml"), {
    numFmt: ({ attributes: { numFmtId, formatCode }, parent }) => {
      if (parent.name === "numFmts") formatCodes.set(numFmtId, formatCode);
    },
    xf: ({ attributes, parent }) => {
      if (parent.name === "cellXfs") formatIds.push(attributes.numFmtId);
    },
  });
  return formatIds.map((id) => createFormatter(formatCodes.get(id)));
};

/** Resolves to the sheet's `partName`, and the `dateOffset` in ms that its dates still lack. */
const readSheetProperties = async (buffer, sheetName) => {
  const properties = { dateOffset: 0 };
  let relationshipId;
  visitElements(await readPart(buffer, "xl/workbook.xml"), {
    workbookPr: ({ attributes }) => {
      if (attributes.date1904 === "true") properties.dateOffset = DAYS_FROM_1900_TO_1904 * DAY;
    },
    sheet: ({ attributes }) => {
      if (attributes.name === sheetName) relationshipId = attributes.id;
    },
  });
  visitElements(await readPart(buffer, "xl/_rels/workbook.xml.rels"), {
    Relationship: ({ attributes: { Id, Target } }) => {
      if (Id === relationshipId) properties.partName = posix.resolve("/xl", Target).slice(1);
    },
  });
  return properties;
};

/** Resolves to the `data` that the library read from `sheet`, as a spreadsheet displays it. */
export const readDisplayedValues = async (buffer, { sheet, data }) => {
  const { partName, dateOffset } = await readSheetProperties(buffer, sheet);
  const formatters = await readFormatters(buffer);
  const xml = await readPart(buffer, partName);
  if (!dateOffset && !formatters.some(Boolean) && !/\st=["']e["']/.test(xml)) return data;

  const toDisplayedValue = (value, { t: type, s: style = 0 }, text) => {
    if (type === "e") return text;
    if (value instanceof Date) return new Date(value.getTime() + dateOffset);
    return typeof value === "number" ? (formatters[Number(style)]?.(value) ?? value) : value;
  };
  const rows = data.map((cells) => [...cells]);
  visitElements(xml, {
    v: ({ text, parent: { attributes } }) => {
      const [, letters, rowNumber] = /^([A-Z]{1,3})(\d+)$/.exec(attributes.r) ?? [];
      const cells = rows[rowNumber - 1];
      if (!cells) return;
      const index = parseColumnNumber(letters) - 1;
      cells[index] = toDisplayedValue(cells[index], attributes, text);
    },
  });
  return rows;
};
