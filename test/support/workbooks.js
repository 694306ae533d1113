import { zip } from "./exports.js";

const SCHEMAS = "http://schemas.openxmlformats.org";
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const DAYS_TO_1970 = 25_569;
const FIRST_CUSTOM_FORMAT_ID = 164;
const CONTENT_TYPES = `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Override PartName="/xl/styles.xml"
  ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.styles+xml"/></Types>`;

/** Style 0 is general and style 1 a date. One for each of `formats` follows. */
const buildStylesXml = (formats) => {
  const ids = formats.map((_, index) => FIRST_CUSTOM_FORMAT_ID + index);
  const codes = ids.map((id, index) => `<numFmt numFmtId="${id}" formatCode="${formats[index]}"/>`);
  const styles = [0, 14, ...ids].map((id) => `<xf numFmtId="${id}"/>`);
  return `<styleSheet ${MAIN}><numFmts>${codes.join("")}</numFmts><cellXfs>${styles.join("")}</cellXfs></styleSheet>`;
};

const cellXml = (value, address, formats) => {
  if (value == null) return "";
  if (value instanceof Date) {
    return `<c r="${address}" s="1"><v>${value / 86_400_000 + DAYS_TO_1970}</v></c>`;
  }
  if (value.format)
    return `<c r="${address}" s="${formats.push(value.format) + 1}"><v>${value.number}</v></c>`;
  if (typeof value === "boolean") return `<c r="${address}" t="b"><v>${Number(value)}</v></c>`;
  if (typeof value === "number") return `<c r="${address}"><v>${value}</v></c>`;
  const text = value.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
  return `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
};

const rowXml = (cells, index, formats) => {
  const addressOf = (column) => String.fromCharCode(65 + column) + (index + 1);
  const xml = cells.map((value, column) => cellXml(value, addressOf(column), formats));
  return `<row r="${index + 1}">${xml.join("")}</row>`;
};

/**
 * An XLSX file. Each sheet is its rows, of up to 26 cells, or else their XML. A cell may be a
 * `{ number, format }`. `merges` are ranges such as "A2:A4".
 */
export const makeWorkbook = (sheets, { merges = [] } = {}) => {
  const entries = { "[Content_Types].xml": CONTENT_TYPES };
  const formats = [];
  const add = (name, xml) => Object.assign(entries, { [`xl/${name}`]: xml });
  const each = (toXml) => Object.keys(sheets).map(toXml).join("");
  const link = (id, type, target) =>
    `<Relationship Id="${id}" Type="${RELATIONS}/${type}" Target="${target}"/>`;

  const listed = each((name, n) => `<sheet name="${name}" sheetId="${n + 1}" r:id="r${n}"/>`);
  const links = each((_, n) => link(`r${n}`, "worksheet", `worksheets/sheet${n + 1}.xml`));
  add(
    "workbook.xml",
    `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets>${listed}</sheets></workbook>`,
  );
  add(
    "_rels/workbook.xml.rels",
    `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">
      ${links}${link("styles", "styles", "styles.xml")}</Relationships>`,
  );
  Object.values(sheets).forEach((rows, n) => {
    const xml = Array.isArray(rows)
      ? rows.map((cells, index) => rowXml(cells, index, formats)).join("")
      : rows;
    const ranges = merges.map((range) => `<mergeCell ref="${range}"/>`).join("");
    const data = `<sheetData>${xml}</sheetData><mergeCells>${ranges}</mergeCells>`;
    add(`worksheets/sheet${n + 1}.xml`, `<worksheet ${MAIN}>${data}</worksheet>`);
  });
  add("styles.xml", buildStylesXml(formats));
  return zip(entries);
};
