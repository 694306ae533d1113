import iconv from "iconv-lite";
import { newHousehold } from "../support/household.js";
import { makeWorkbook } from "../support/workbooks.js";
import { expect, photoFile, test } from "./fixtures.js";

const fileOf = (name, content) => ({
  name,
  mimeType: "application/octet-stream",
  buffer: Buffer.from(content),
});

const HOUSE = fileOf(
  "house.csv",
  `Item,Badge,Model,Bought,Warranty,Colour
Dishwasher,Bosch,SHX78,03/04/2022,10 years,Steel
Dryer,LG,6.37702E+15,,,White
`,
);

test("a sheet is checked, remapped and imported, and a second time adds nothing", async ({
  server,
  person,
}) => {
  const { owner } = await newHousehold(server);
  await person.signIn(owner.user.email, "more");
  await person.tap(/^Import equipment/);
  await person.pickFile("Choose a file", HOUSE);
  await expect(person.byRole("button", "Answer above to continue")).toBeDisabled();
  await person.choose("Day first · Apr 3, 2022");

  await person.openTab("Problems (1)");
  await person.sees("Row 3 · Model");
  await person.sees("A spreadsheet took this for a number and dropped its last digits.");
  await person.sees("The row is imported, with this cell in its notes.");
  await person.openTab("Columns");
  await person.tap(/^Badge/);
  await person.tap("Brand");
  expect(await owner.list("/items")).toHaveLength(1);

  await person.tap("Import 2 items");
  await person.sees("2 items added");
  expect((await owner.list("/items")).find(({ model }) => model === "SHX78")).toMatchObject({
    brand: "Bosch",
    purchaseDate: "2022-04-03",
    notes: "Colour: Steel",
  });
  await person.tap("See the equipment");
  await person.sees("SHX78");

  await person.tap("Back");
  await person.tap(/^Import equipment/);
  await person.pickFile("Choose a file", HOUSE);
  await person.choose("Day first · Apr 3, 2022");
  // The column that is not remapped this time would change the notes.
  await expect(person.byRole("button", "No change is chosen")).toBeDisabled();
  await person.sees("Already here: 2");
});

test("a row is unticked and a cell corrected, a later change is chosen, and a month stays a month", async ({
  server,
  person,
}) => {
  const { owner, home } = await newHousehold(server);
  const createFile = (room) =>
    fileOf(
      "list.csv",
      `Item,Serial,Room,Bought,Price\nBoiler,B1,${room},09/30/0202,~4000\nKettle,K1,Den,,`,
    );
  const listImported = async () =>
    (await owner.list("/items")).filter(({ serial }) => /^[BK]1$/.test(serial));
  await person.signIn(owner.user.email, `properties/${home.id}/import`);
  await person.pickFile("Choose a file", createFile("Cellar"));
  await person.byRole("checkbox", /^Kettle/).click();
  await person.tap("Correct row 2");
  await person.fill({ Bought: "March 2015" });
  await person.tap("Use these values");
  await person.sees("Mar 2015 · about $4,000.00");
  await person.tap("Import 1 item");
  await person.sees("1 item added");
  expect(await listImported()).toMatchObject([{ purchaseDate: "2015-03-01", room: "Cellar" }]);

  await person.pickFile("Import another file", createFile("Attic"));
  await person.sees("Cellar");
  await person.choose("Use new");
  await person.tap("Import 1 item");
  await person.sees("1 item added");
  expect((await listImported()).map(({ room }) => room).sort()).toEqual(["Attic", "Den"]);

  const boiler = (await listImported()).find(({ serial }) => serial === "B1");
  await person.isSynced();
  await person.visit(`items/${boiler.id}`);
  await person.sees("Mar 2015");
  await person.tap(/^Edit/);
  await person.sees("Approximate: Mar 2015");
});

test("a wrong file, no connection and a wrong encoding each have a way on", async ({
  server,
  person,
}) => {
  const { owner, home } = await newHousehold(server);
  const oldMac = fileOf("mac.csv", iconv.encode("Name;Preis\rKühlschrank;1.000,99", "macintosh"));
  await person.signIn(owner.user.email, `properties/${home.id}`);
  await person.tap(/^Import equipment/);
  await person.pickFile("Choose a file", await photoFile());
  await person.sees(/not a CSV, TSV or XLSX/);

  await person.setOffline(true);
  await person.pickFile("Choose a file", oldMac);
  await person.sees(/needs a connection/);
  await person.setOffline(false);

  await person.pickFile("Choose a file", oldMac);
  await expect(person.byRole("button", "Answer above to continue")).toBeDisabled();
  await person.choose("Kühlschrank");
  await expect(person.byRole("checkbox", /^Kühlschrank/)).toBeChecked();
  await person.sees("$1,000.99");
});

test("a firm imports its customers from a workbook", async ({ server, person }) => {
  const admin = await server.signIn();
  await admin.create("/businesses", { name: "Harbor Heating" });
  const workbook = await makeWorkbook({
    Clients: [
      ["Customer", "Phone", "Address"],
      ["Ana Dvořák", 5035550142, "1 Elm St"],
    ],
  });
  await person.signIn(admin.user.email, "more");
  await person.tap(/^Import customers/);
  await person.pickFile("Choose a file", fileOf("clients.xlsx", workbook));
  await person.sees("5035550142");
  await person.tap("Import 1 customer");
  await person.tap("See the customers");
  await person.sees("Ana Dvořák");
  expect(await admin.list("/properties")).toMatchObject([{ address: "1 Elm St" }]);
});
