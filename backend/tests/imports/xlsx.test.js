import { openSheets } from "../../adapters/spreadsheets/xlsx.js";

const buildRelationship = (id, type, target) =>
  `<Relationship Id="${id}" Type="http://purl.oclc.org/ooxml/relationships/${type}" Target="${target}"/>`;

const SHARED_STRINGS = `<sst><si><r><t>Heat </t></r><r><t>pump</t></r><rPh><t>hi-to</t></rPh></si></sst>`;

/** Streams each part a byte at a time, so that every character and tag is split. */
const createArchive = (sheetXml) => {
  const parts = {
    "xl/workbook.xml": `<workbook><sheets><sheet name="Items" r:id="a"/></sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>
      ${buildRelationship("a", "worksheet", "/xl/worksheets/sheet.xml")}
      ${buildRelationship("b", "sharedStrings", "sharedStrings.xml")}</Relationships>`,
    "xl/SharedStrings.xml": SHARED_STRINGS,
    "xl/worksheets/sheet.xml": sheetXml,
  };
  return {
    names: Object.keys(parts),
    getSize: (name) => parts[name].length,
    stream: (name) => [...Buffer.from(parts[name])].map((byte) => Uint8Array.of(byte)),
  };
};

const readFirstRow = async (sheetXml) => {
  const [sheet] = await openSheets(createArchive(sheetXml));
  const rows = [];
  for await (const row of sheet.read()) rows.push(row);
  return rows[0].cells;
};

test.each([
  ["a shared text in runs", `<c t="s"><v>0</v></c>`, ["Heat pump"]],
  ["a text with escapes", `<c t="str"><v>Öl &amp;_x000D_\nGas</v></c>`, ["Öl &\nGas"]],
  ["an error", `<c t="e"><f>1/0</f><v>#DIV/0!</v></c>`, ["#DIV/0!"]],
  ["a formula with no result", `<c><f>A2</f></c><c><v>2</v></c>`, [null, 2]],
  ["an ISO date", `<c t="d"><v>2024-03-01T00:00:00</v></c>`, ["2024-03-01"]],
  ["cells with and without addresses", `<c r="B1"><v>1</v></c><c><v>2</v></c>`, [null, 1, 2]],
  ["a namespace prefix", `<x:c t="b"><x:v>1</x:v></x:c>`, [true]],
])("a row with %s is read as it is displayed", async (_, cellsXml, expectedCells) => {
  expect(await readFirstRow(`<worksheet><row>${cellsXml}</row></worksheet>`)).toEqual(
    expectedCells,
  );
});

test("a sheet that is cut short fails", async () => {
  await expect(readFirstRow("<worksheet><row><c><v>1</v></c></row>")).rejects.toThrow("unclosed");
});
