import { readFile, writeFile } from "node:fs/promises";
import { pathToFileURL } from "node:url";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { useServer } from "../support/server.js";
import { sheetsOf } from "../support/sheets.js";
import { runProgram, useTemporaryDirectory } from "./support/programs.js";

// Workbooks that LibreOffice Calc has calculated and saved, through the importer.

const SOURCE = await readFile(new URL("fixtures/inventory.fods", import.meta.url), "utf8");
const UTF8_CSV = "csv:Text - txt - csv (StarCalc):44,34,76,1,,0,false,true,true";

const EXPECTED_ITEMS = [
  {
    name: "Kühlschrank",
    serial: "007123",
    purchaseDate: "2021-03-14",
    price: "1299.99",
    notes: 'Left hinge, 36" wide\nFilter & tray',
  },
  { name: "Water heater", serial: "00004711", purchaseDate: "2019-12-31", price: "850.00" },
  { name: "غسالة", serial: "123456789012", purchaseDate: "2020-02-29", price: "549.89" },
];

const server = useServer();
const resolvePath = useTemporaryDirectory();
let owner;
let sheets;

beforeEach(async () => {
  owner = await server.signIn();
  const home = await owner.create("/properties", { name: "Alder Street", currency: "USD" });
  sheets = sheetsOf(owner, { propertyId: home.id });
});

const saveAs = async (format, source = SOURCE) => {
  await writeFile(resolvePath("inventory.fods"), source);
  const profile = `-env:UserInstallation=${pathToFileURL(resolvePath("profile"))}`;
  const args = [profile, "--headless", "--convert-to", format, "inventory.fods"];
  await runProgram("soffice", args, { cwd: resolvePath() });
  return readFile(resolvePath(`inventory.${format.split(":")[0]}`));
};

const importItems = async (file) => {
  expect((await sheets.save(file)).body).not.toHaveProperty("code");
  return sortedBy(await owner.list("/items"), ({ name }) => name);
};

test("an XLSX file gives the values that its cells show", async () => {
  expect(await importItems(await saveAs("xlsx"))).toMatchObject(EXPECTED_ITEMS);
});

test("an XLSX file in the 1904 date system gives the same dates", async () => {
  const workbook = await saveAs("xlsx", SOURCE.replace("1899-12-30", "1904-01-01"));
  expect(await importItems(workbook)).toMatchObject(EXPECTED_ITEMS);
});

test("a CSV file gives the same values", async () => {
  expect(await importItems(await saveAs(UTF8_CSV))).toMatchObject(EXPECTED_ITEMS);
});

test("a failed formula and a price formatted in another currency are reported", async () => {
  const { body } = await sheets.preview(await saveAs("xlsx"), { sheet: "Problems" });
  expect(body.problems).toMatchObject([
    { row: 2, code: "import_formula_error" },
    { row: 3, code: "import_other_currency:USD" },
  ]);
});

test.each([
  ["xls", "import_old_workbook"],
  ["ods", "import_damaged_workbook"],
])("an %s file is refused with %s", async (format, code) => {
  expect((await sheets.preview(await saveAs(format))).body).toMatchObject({ code });
});
