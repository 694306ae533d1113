import { zip } from "./exports.js";

const SCHEMAS = "http://schemas.openxmlformats.org";
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const DAYS_TO_1970 = 25_569;

const cellXml = (value, address) => {
  if (value == null) return "";
  if (value instanceof Date) {
    return `<c r="${address}" s="1"><v>${value / 86_400_000 + DAYS_TO_1970}</v></c>`;
  }
  if (typeof value === "boolean") return `<c r="${address}" t="b"><v>${Number(value)}</v></c>`;
  if (typeof value === "number") return `<c r="${address}"><v>${value}</v></c>`;
  const text = value.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
  return `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
};

const rowXml = (cells, index) => {
  const addressOf = (column) => String.fromCharCode(65 + column) + (index + 1);
  const xml = cells.map((value, column) => cellXml(value, addressOf(column)));
  return `<row r="${index + 1}">${xml.join("")}</row>`;
};

/** An XLSX file. Each sheet is its rows, of up to 26 cells, or else their XML. */
export const makeWorkbook = (sheets) => {
  const entries = {};
  const add = (name, xml) => Object.assign(entries, { [`xl/${name}`]: xml });
  const each = (toXml) => Object.keys(sheets).map(toXml).join("");
  const link = (id, type, target) =>
    `<Relationship Id="${id}" Type="${RELATIONS}/${type}" Target="${target}"/>`;

  const listed = each((name, n) => `<sheet name="${name}" sheetId="${n + 1}" r:id="r${n}"/>`);
  const links = each((_, n) => link(`r${n}`, "worksheet", `worksheets/sheet${n + 1}.xml`));
  const formats = `<cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs>`;
  add(
    "workbook.xml",
    `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets>${listed}</sheets></workbook>`,
  );
  add("styles.xml", `<styleSheet ${MAIN}>${formats}</styleSheet>`);
  add(
    "_rels/workbook.xml.rels",
    `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">
      ${links}${link("styles", "styles", "styles.xml")}</Relationships>`,
  );
  Object.values(sheets).forEach((rows, n) => {
    const data = `<sheetData>${Array.isArray(rows) ? rows.map(rowXml).join("") : rows}</sheetData>`;
    add(`worksheets/sheet${n + 1}.xml`, `<worksheet ${MAIN}>${data}</worksheet>`);
  });
  return zip(entries);
};
