import {
  MAX_ROWS,
  MAX_SHEET_BYTES,
  MAX_UNPACKED_MB,
} from "@tendbook/domain/features/imports/limits.js";
import iconv from "iconv-lite";
import { makePhoto } from "../../../test/support/files.js";
import { useServer } from "../../../test/support/server.js";
import { sheetsOf } from "../../../test/support/sheets.js";
import { makeWorkbook } from "../../../test/support/workbooks.js";

const server = useServer();
let preview;

beforeAll(async () => void ({ preview } = sheetsOf(await server.signIn())));

const read = async (...request) => (await preview(...request)).body;

const CLEAN = "Name;Price\nKühlschrank;1.000,99\n";

describe("a file saved another way reads like the clean one", () => {
  const encoded = (encoding, addBOM) => iconv.encode(CLEAN, encoding, { addBOM });

  test.each([
    ["UTF-8", CLEAN],
    ["UTF-8 with a BOM", encoded("utf8", true)],
    ["Windows-1252", encoded("windows-1252")],
    ["UTF-16", encoded("utf-16le", true)],
    ["UTF-16, big-endian", encoded("utf-16be", true)],
    ["a title above", `Inventory, kitchen, 2026\n\nExported by;Ana\n${CLEAN}`],
    ["Excel's separator line", `sep=;\n${CLEAN}`],
    ["empty rows", "\nName;Price\n;\n  \nKühlschrank;1.000,99\n;\n\n"],
    ["other letter case", CLEAN.replace("Name;Price", " NAME ;price")],
    ["tabs under a title", `Inventory\n${CLEAN.replaceAll(";", "\t")}`],
    ["commas and quotes", 'Name,Price\n"Kühlschrank","1.000,99"'],
    ["CR line ends", CLEAN.replaceAll("\n", "\r")],
    ["mixed line ends", CLEAN.replace("\n", "\r\n")],
    ["repeated titles", `Name;Price\n${CLEAN}Name;Price\n`],
    ["a title used twice", "Name;Price;Price\nKühlschrank;;1.000,99\n"],
    ["a comma in a title", CLEAN.replace("Price", "Price (EUR, gross)")],
    ["accents apart", CLEAN.normalize("NFD")],
  ])("%s", async (_, content) => {
    const { items, problems } = await read(content);
    expect(items).toMatchObject([{ name: "Kühlschrank", price: "1000.99", notes: null }]);
    expect(problems).toEqual([]);
  });
});

describe.each(["utf8", "windows-1252"])("one apostrophe in English text, as %s", (encoding) => {
  test.each([1, 30, 3000])("is read after %i rows", async (count) => {
    const prose = "Dryer,It is in the corner of the garage and the manual is on the shelf\n";
    const text = `Name,Notes\n${prose.repeat(count)}Bob’s fridge,\n${prose.repeat(count)}`;
    expect((await read(iconv.encode(text, encoding))).items[count].name).toBe("Bob’s fridge");
  });
});

test.each([
  ["a comma inside an unquoted text", "Name,Room,Price\nFan,Hall, upstairs,5"],
  ["each line quoted as one cell", '"Name,Room,Price"\n"Fan,""Hall, upstairs"",5"'],
])("a CSV file with %s keeps its columns", async (_, content) =>
  expect((await read(content)).items).toMatchObject([{ room: "Hall, upstairs", price: "5.00" }]),
);

test("an Arabic file in Windows-1256 is decoded", async () => {
  const text = "الاسم,السعر\nثلاجة,1200\nسخان المياه,300\nغسالة,700\nمكيف,900\n";
  expect((await read(iconv.encode(text, "windows-1256"))).items[0].name).toBe("ثلاجة");
});

test.each([
  ["windows-1252", expect.any(String)],
  ["macintosh", undefined],
])("%s is confirmed on a sample word, with the suggestion %s", async (encoding, suggestion) => {
  const [question] = (await read(iconv.encode(CLEAN, encoding))).questions;
  expect([question.key, question.answer, question.suggestion]).toEqual([
    "encoding",
    null,
    suggestion,
  ]);
  expect(Object.values(question.readings)).toContainEqual({ value: "Kühlschrank" });
});

test.each([
  ["windows-1251", "Стиральная машина на кухне мощностью 2 кВт"],
  ["Shift_JIS", "リビングのエアコンとソーラーパネルの表示ユニット"],
])("well-formed text in %s is suggested as it is", async (encoding, name) => {
  const { items, questions } = await read(iconv.encode(`Name\n${`${name}\n`.repeat(3)}`, encoding));
  expect([items[0].name, questions[0].suggestion]).toEqual([name, encoding]);
});

test("the encoding is named, and can be changed", async () => {
  const oldMac = iconv.encode(CLEAN, "macintosh");
  expect(await read(oldMac, { encoding: "macintosh" })).toMatchObject({
    encoding: "macintosh",
    items: [{ name: "Kühlschrank" }],
  });
});

test("a problem names the row that a spreadsheet shows, and its cause", async () => {
  const { problems } = await read('Things\n\nName,Notes,Bought\nA,"two\nlines",\n\nB,,09/30/0202');
  const message = "This is not a real date between 1900 and 2199.";
  expect(problems).toMatchObject([{ row: 6, column: "Bought", value: "09/30/0202", message }]);
});

test("a workbook opens on the sheet with known titles, and another can be chosen", async () => {
  const workbook = await makeWorkbook({
    Shed: [["Item"], ["Mower"]],
    House: [
      ["Our house"],
      [],
      [null, "Name", "Serial", "Installed", "Price"],
      [null, "Furnace", 1404123456, new Date("2020-10-07"), 1299.5],
    ],
  });
  expect(await read(workbook)).toMatchObject({
    sheet: "House",
    sheets: ["Shed", "House"],
    rows: [{ row: 4, status: "new" }],
    items: [{ serial: "1404123456", installDate: "2020-10-07", price: "1299.50" }],
  });
  expect((await read(workbook, { sheet: "Shed" })).items).toMatchObject([{ name: "Mower" }]);
});

test.each([
  ["Serial", 71844205, "0000000000", { serial: "0071844205" }],
  ["Serial", 1632960123, "00000\\ 000000", { serial: "01632 960123" }],
  ["Serial", 4519012345679, "0.00E+00", { serial: "4519012345679" }],
  [
    "Installed",
    42078,
    "mmm-yy",
    { installDate: "2015-03-01", precision: { installDate: "month" } },
  ],
  ["Price", 1299.5, "#,##0", { price: "1299.50" }],
])("a workbook's %s of %d in the format %s is %j", async (title, number, format, item) => {
  const workbook = await makeWorkbook({
    Sheet: [
      ["Name", title],
      ["Boiler", { number, format }],
    ],
  });
  expect((await read(workbook)).items).toMatchObject([item]);
});

test("a merged room holds for each of its rows, and a merged price counts once", async () => {
  const rows = [["Item", "Room", "Price"], ["Washer", "Cellar", 900], ["Dryer"]];
  const { items } = await read(await makeWorkbook({ Sheet: rows }, { merges: ["B2:B3", "C2:C3"] }));
  expect(items).toMatchObject([
    { room: "Cellar", price: "900.00" },
    { room: "Cellar", price: null },
  ]);
});

test("a table on another sheet is a problem to show", async () => {
  const rows = [
    ["Item", "Brand"],
    ["Lamp", "Acme"],
  ];
  const { problems } = await read(await makeWorkbook({ Den: rows, Hall: rows }));
  expect(problems).toMatchObject([{ code: "import_other_sheets", value: "Hall" }]);
});

test.each([
  [
    "3.0",
    "FN:Zoë Finch\nTEL;TYPE=FAX:555-0100\nTEL;TYPE=CELL:555-0117\nitem1.ADR:;;3 Kiln\n  Way;Hadley;;;",
  ],
  [
    "2.1",
    "N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Finch;Zo=C3=\n=AB\nTEL;CELL:555-0117\nADR;HOME:;;3 Kiln Way;Hadley",
  ],
  ["4.0", "FN:Zoë Finch\nTEL;VALUE=uri:tel:555-0117\nADR:;;3 Kiln Way\\, Hadley;;;;"],
])("a vCard of version %s is a customer", async (version, lines) => {
  const { items } = await read(`BEGIN:VCARD\nVERSION:${version}\n${lines}\nEND:VCARD\n`, {
    kind: "customers",
  });
  expect(items).toMatchObject([
    { name: "Zoë Finch", phone: "555-0117", properties: [{ address: "3 Kiln Way, Hadley" }] },
  ]);
});

test("vCards need no version, and no line break between them", async () => {
  const cards = "BEGIN:VCARD\nFN:Ana\nEND:VCARDBEGIN:VCARD\nFN:Ben\nEND:VCARD";
  expect((await read(cards, { kind: "customers" })).items).toMatchObject([
    { name: "Ana" },
    { name: "Ben" },
  ]);
});

test("a line with another separator than the titles is split by its own", async () => {
  const { items } = await read("Name\tBrand\tRoom\nFan\tAcme\tHall\nDrill,Makita,Shed");
  expect(items[1]).toMatchObject({ name: "Drill", room: "Shed" });
});

const oneSheet = (xml) => makeWorkbook({ Sheet: xml });
const farCell = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';

test.each([
  ["file_empty", () => ""],
  ["file_too_large:20", () => Buffer.alloc(MAX_SHEET_BYTES + 1, "a")],
  // Refused unread, or it would be a damaged workbook.
  ["file_too_large:20", () => Buffer.alloc(MAX_SHEET_BYTES * 1.5, "PK\x03\x04")],
  ["import_not_a_sheet", () => makePhoto()],
  ["import_not_a_sheet", () => "%PDF-1.7\n"],
  ["import_contacts_file", () => "BEGIN:VCARD\nVERSION:3.0\nFN:Ana\nEND:VCARD"],
  ["import_old_workbook", () => Buffer.from("d0cf11e0a1b11ae1", "hex")],
  ["import_damaged_workbook", async () => (await oneSheet([["Name"]])).subarray(0, 300)],
  ["import_too_many_columns:500", () => oneSheet(farCell)],
  ["import_unpacks_too_large:100", () => oneSheet(" ".repeat(MAX_UNPACKED_MB * 1024 ** 2))],
  ["import_too_many_rows:20000", () => `Name\n${"Fan\n".repeat(MAX_ROWS + 1)}`],
  ["import_too_many_columns:500", () => `Name${",x".repeat(500)}`],
  ["import_cell_too_long:100000", () => `Name\n${"x".repeat(100_001)}`],
  ["import_open_quote:3", () => 'Name,Room\nFan,Hall\n"Fridge,Kitchen\nDryer,Garage'],
])("refuses with %s", async (code, make) => {
  expect(await preview(await make())).toMatchObject({ status: 400, body: { code } });
});

test.each([{ kind: "jobs" }, { encoding: "hex" }, { mapping: "{" }, { mapping: '{"0":"scope"}' }])(
  "refuses the choice %j",
  async (fields) => {
    const { status, body } = await preview(CLEAN, fields);
    expect([status, Object.keys(body.fields)]).toEqual([400, Object.keys(fields)]);
  },
);
