import { derivedId, newId } from "@tendbook/domain/utils/ids.js";
import iconv from "iconv-lite";
import { zip } from "../../../test/support/exports.js";
import { makePhoto } from "../../../test/support/files.js";
import { useServer } from "../../../test/support/server.js";
import { sheetsOf } from "../../../test/support/sheets.js";

const server = useServer();

const createPlace = async (path, field, kind) => {
  const account = await server.signIn();
  const { id } = await account.create(path, { name: "Alder" });
  const { preview, save } = sheetsOf(account, { kind, [field]: id });
  return {
    id,
    account,
    list: account.list,
    preview: async (...request) => (await preview(...request)).body,
    save: async (...request) => (await save(...request)).body,
  };
};

const createHome = (kind = "equipment") => createPlace("/properties", "propertyId", kind);

const createFirm = (kind) => createPlace("/businesses", "businessId", kind);

describe("a row with the serial of a saved item", () => {
  const createSheet = (room) => `Name,Serial,Room\nDehumidifier,NV-204817,${room}`;
  let home;

  beforeEach(async () => {
    home = await createHome();
    await home.save(createSheet("Cellar"));
  });

  test("is previewed with the old value beside the new", async () => {
    expect((await home.preview(createSheet("Laundry"))).rows).toMatchObject([
      { status: "present", changes: [{ field: "room", old: "Cellar", new: "Laundry" }] },
    ]);
  });

  test.each([
    [{}, ["Cellar"]],
    [{ update: true }, ["Laundry"]],
    [{ update: true, decisions: '{"2":"old"}' }, ["Cellar"]],
    [{ decisions: '{"2":"new"}' }, ["Laundry"]],
    [{ decisions: '{"2":"both"}' }, ["Cellar", "Laundry"]],
  ])("imported twice with %j leaves the rooms %j", async (choices, rooms) => {
    await home.save(createSheet("Laundry"), choices);
    await home.save(createSheet("Laundry"), choices);
    expect((await home.list("/items")).map(({ room }) => room).sort()).toEqual(rooms);
  });
});

test.each([
  ["a name beside a tag", "Tag,Name\nA-1,Drill", ["Drill", "Hammer"], { name: "Hammer" }],
  ["a room", "Name,Room\nFan,Hall\nLamp,Den", ["Hall", "Attic"], { room: "Attic" }],
  ["a misspelt name", "Name,Room\nDryr,Hall\nLamp,Den", ["Dryr", "Dryer"], { name: "Dryer" }],
  [
    "an estimate",
    "Name,Serial,Price\nFan,F1,~40",
    ["~40", "39"],
    { price: "39.00", precision: null },
  ],
  ["a sale", "Name,Serial,Sold date\nFan,F1,-", ["-", "2026-06-14"], { retiredDate: "2026-06-14" }],
])("correcting %s updates the item", async (_, sheet, correction, expected) => {
  const home = await createHome();
  const { counts } = await home.save(sheet);
  await home.save(sheet.replace(...correction), { update: true });
  const items = await home.list("/items");
  expect(items).toHaveLength(counts.new);
  expect(items).toContainEqual(expect.objectContaining(expected));
});

test("a like item from another sheet is a new item", async () => {
  const home = await createHome();
  await home.save("Name,Room\nSmoke alarm,Hall");
  expect((await home.save("Name,Room\nSmoke alarm,Den")).counts).toEqual({ new: 1 });
});

test("a corrected warranty end replaces the old one", async () => {
  const home = await createHome();
  const createSheet = (end) => `Name,Bought,Warranty end\nFan,2024-01-15,${end}`;
  await home.save(createSheet("2026-01-15"));
  await home.save(createSheet("2029-01-15"), { update: true });
  expect(await home.list("/warranties")).toMatchObject([{ endDate: "2029-01-15" }]);
});

test("an item whose id derives from its tag and name is known after it was renamed", async () => {
  const home = await createHome();
  const id = derivedId("import", home.id, '[["tag","a-1"],["name","drill"]]', 1);
  await home.account.create("/items", { id, propertyId: home.id, name: "Makita" });
  expect((await home.save("Tag,Name\nA-1,Drill")).counts).toEqual({ present: 1 });
});

test("an unticked row is not saved", async () => {
  const home = await createHome();
  expect((await home.save("Name\nFan\nLamp", { skip: "[2]" })).counts).toEqual({
    skipped: 1,
    new: 1,
  });
  expect(await home.list("/items")).toMatchObject([{ name: "Lamp" }]);
});

test.each([
  ["windows-1252", { counts: { new: 1 } }],
  ["macintosh", { code: "import_unanswered" }],
])("a file in %s with its encoding unconfirmed gives %j", async (encoding, reply) => {
  const home = await createHome();
  expect(await home.save(iconv.encode("Name;Price\nKühlschrank;1.000,99", encoding))).toMatchObject(
    reply,
  );
});

test("a log becomes the history of its items and of the property, once", async () => {
  const home = await createHome("history");
  const furnace = await home.account.create("/items", { propertyId: home.id, name: "Gas furnace" });
  const log = `Date,Equipment,Work done,Cost,Contractor
2024-03-01,Furnace,Replaced igniter,165,Harbor
2024-04-01,Sump pump,Cleaned pit,,
2024-05-01,Sump pump,Cleaned pit,,
June 2024,,Painted fence,~300,`;
  expect((await home.save(log)).counts).toEqual({ new: 4 });
  expect((await home.save(log)).counts).toEqual({ present: 4 });

  const pump = (await home.list("/items")).find(({ name }) => name === "Sump pump");
  const entries = (await home.list("/service-records")).sort((a, b) =>
    a.date.localeCompare(b.date),
  );
  expect(entries).toMatchObject([
    { itemId: furnace.id, kind: "repair", cost: "165.00", provider: "Harbor" },
    { itemId: pump.id, kind: "maintenance", doneBy: null },
    { itemId: pump.id },
    { propertyId: home.id, precision: { date: "month", cost: "estimate" } },
  ]);
});

test("customers come with their equipment and its last service, once", async () => {
  const firm = await createFirm("customers");
  const createSheet = (serial) => `Customer,Address,Equipment,Serial,Last service
Ana Lee,1 Elm St,Furnace,F1,2026-10-05
Ana Lee,1 Elm St,Water heater,${serial},`;
  expect((await firm.save(createSheet(""))).counts).toEqual({ new: 1 });
  expect((await firm.save(createSheet("W2"))).counts).toEqual({ fills: 1 });

  const [site] = await firm.list("/properties");
  const items = await firm.list(`/items?propertyId=${site.id}`);
  expect(items.map(({ serial }) => serial).sort()).toEqual(["F1", "W2"]);
  const { id: itemId } = items.find(({ serial }) => serial === "F1");
  expect(await firm.list("/service-records")).toMatchObject([{ itemId, date: "2026-10-05" }]);
});

test("a site with a corrected street keeps its equipment", async () => {
  const firm = await createFirm("customers");
  const createSheet = (street) =>
    `Customer,Phone,Address,Equipment,Serial\nAna,555-0117,${street},Furnace,F1`;
  await firm.save(createSheet("1 Elk St"));
  await firm.save(createSheet("1 Elm St"), { update: true });
  expect(await firm.list("/properties")).toMatchObject([{ address: "1 Elm St" }]);
  expect(await firm.list("/items")).toHaveLength(1);
});

test("a price list is imported, and then updated", async () => {
  const firm = await createFirm("prices");
  await firm.save("Item,Price\nIgniter,45");
  expect((await firm.save("Item,Price\nigniter,49", { update: true })).counts).toEqual({
    updated: 1,
  });
  expect(await server.rows("linePrices", { businessId: firm.id })).toMatchObject([
    { description: "Igniter", unitPrice: "49.00" },
  ]);
});

describe("Homebox's full export", () => {
  const itemId = newId();
  const attach = (id, type, mime) => ({
    id,
    type,
    title: id,
    mime_type: mime,
    entity_attachments: itemId,
  });
  const tables = {
    manifest: { schemaVersion: 1 },
    entity_types: [{ id: "location", is_location: 1 }],
    entities: [
      { id: "yard", name: "Yard", entity_type_entities: "location" },
      { id: "shed", name: "Shed", entity_type_entities: "location", entity_children: "yard" },
      {
        id: itemId,
        name: "Mower",
        entity_children: "shed",
        quantity: 2,
        purchase_price: 150.5,
        // Midnight in UTC, as PostgreSQL exports it in Chicago.
        purchase_date: "2025-01-31T18:00:00-06:00",
        archived: "false",
        sold_date: "0001-01-01T00:00:00Z",
      },
    ],
    maintenance_entries: [
      { entity_id: itemId, name: "Sharpened", date: "2026-04-01T00:00:00Z", cost: 20 },
      { entity_id: itemId, name: "Change oil", date: null },
    ],
    attachments: [
      attach("till", "receipt", "image/jpeg"),
      attach("sheet", "attachment", "text/csv"),
      attach("fake", "manual", "application/pdf"),
      { ...attach("link", "manual", "link/url"), path: "https://example.test/mower" },
      { ...attach("plan", "photo", "image/jpeg"), entity_attachments: "shed" },
    ],
  };
  let home;
  let archive;
  let reply;

  beforeAll(async () => {
    const files = Object.entries(tables).map(([name, rows]) => [
      `${name}.json`,
      JSON.stringify(rows),
    ]);
    archive = await zip({
      ...Object.fromEntries(files),
      "attachments/till": await makePhoto(),
      "attachments/sheet": "a,b",
      "attachments/fake": "<html>",
    });
    home = await createHome();
    reply = await home.save(archive, { notes: true });
  });

  test("brings its items with their rooms", async () => {
    expect(await home.list("/items")).toMatchObject([
      {
        name: "Mower",
        room: "Yard / Shed",
        price: "301.00",
        purchaseDate: "2025-02-01",
        retiredDate: null,
      },
    ]);
  });

  test("keeps a link in the notes", async () =>
    expect((await home.list("/items"))[0].notes).toContain("Links: https://example.test/mower"));

  test("brings the work that was done", async () =>
    expect(await home.list("/service-records")).toMatchObject([
      { summary: "Sharpened", cost: "20.00" },
    ]));

  test("brings its attachments, once", async () => {
    await home.save(archive);
    const documents = await home.list("/documents");
    expect(documents).toMatchObject([{ type: "receipt", mime: "image/jpeg" }]);
    await home.account.get(`/media/${documents[0].mediaKey}`).expect(200);
  });

  test("names all that it leaves out", async () => {
    const problems = [...(await home.preview(archive)).problems, ...reply.problems];
    expect(problems.map(({ value }) => value)).toEqual(["Shed", "Change oil", "sheet", "fake"]);
  });
});
