import { DAY } from "@tendbook/domain/utils/dates.js";
import { exportOf } from "../../../test/support/exports.js";
import { newRental } from "../../../test/support/rental.js";
import { STORES, useServer } from "../../../test/support/server.js";
import { sheetsOf } from "../../../test/support/sheets.js";

const SHEET = `Name,Room,Serial,Bought,Warranty
Smoke alarm,Hall,,,
Smoke alarm,Hall,,,
Dishwasher,Kitchen,D1,2024-01-15,36 months
`;

describe.each(STORES)("on %s", (store) => {
  const server = useServer(store);

  const newHome = async (given) => {
    const owner = given ?? (await server.signIn());
    const { id: propertyId } = await owner.create("/properties", { name: "Alder Street" });
    const sheets = sheetsOf(owner, { propertyId });
    const items = () => owner.list(`/items?propertyId=${propertyId}&limit=1000`);
    return {
      ...sheets,
      owner,
      propertyId,
      items,
      named: async (name) => (await items()).find((item) => item.name === name),
      counts: async (...request) => (await sheets.save(...request)).body.counts,
    };
  };

  test("a preview stores nothing, and an import stores what it showed", async () => {
    const { owner, preview, counts, items, named } = await newHome();
    const { warranties, ...shown } = (await preview(SHEET)).body.items[2];
    expect(await items()).toEqual([]);

    expect(await counts(SHEET)).toEqual({ new: 3 });
    const dishwasher = await named("Dishwasher");
    expect(dishwasher).toMatchObject({ ...shown, category: "appliance", type: "dishwasher" });
    expect(warranties).toMatchObject([{ endDate: "2027-01-15" }]);
    expect(await owner.list(`/warranties?itemId=${dishwasher.id}`)).toMatchObject(warranties);
  });

  test("a second import adds only new rows, and keeps what was edited since", async () => {
    const { owner, counts, items, named } = await newHome();
    await counts(SHEET);
    const { id } = await named("Dishwasher");
    await owner.update(`/items/${id}`, { name: "Bosch", serial: null });
    const [warranty] = await owner.list(`/warranties?itemId=${id}`);
    await owner.delete(`/warranties/${warranty.id}`);
    const before = await items();

    expect(await counts(SHEET.replaceAll(",", "\t").toUpperCase())).toEqual({ present: 3 });
    expect(await items()).toEqual(before);
    expect(await counts(`${SHEET}Smoke alarm,Hall,,,`)).toEqual({ present: 3, new: 1 });
  });

  test("a row that was mended fills in its item, and one that differs is another item", async () => {
    const { counts, items } = await newHome();
    const withModel = (model) => `Name,Brand,Model\nDryer,LG,${model}`;
    await counts(withModel("6.37702E+15"));
    expect(await counts(withModel("6377021234567890"))).toEqual({ fills: 1 });
    expect(await items()).toMatchObject([{ model: "6377021234567890" }]);
    expect(await counts(withModel("6377021234567890"))).toEqual({ present: 1 });
    expect(await counts(withModel("DLE7300"))).toEqual({ new: 1 });
  });

  describe("rows with the same name", () => {
    const createSheet = (rows) =>
      ["Name,Notes,Serial,Warranty end", ...rows.map((row) => `Mini split,${row}`)].join("\n");

    /** Returns each item as the cells that `createSheet` takes. */
    const listRows = async ({ owner, items }) => {
      const warranties = await owner.list("/warranties");
      const getEndDate = (id) => warranties.find(({ itemId }) => itemId === id)?.endDate;
      return (await items())
        .map(({ id, notes, serial }) => [notes, serial, getEndDate(id)].join())
        .sort();
    };

    test.each([
      ["both gain a serial", ["upstairs,UP1,", "downstairs,DOWN2,"]],
      ["only the first gains a serial", ["upstairs,UP1,", "downstairs,,"]],
      ["they are reordered and gain serials", ["downstairs,DOWN2,", "upstairs,UP1,"]],
      [
        "they are reordered and gain warranties",
        ["downstairs,,2031-01-15", "upstairs,,2028-01-15"],
      ],
      ["a third is inserted above them", ["attic,,", "upstairs,,", "downstairs,,"]],
    ])("are matched by their notes when %s", async (_, rows) => {
      const home = await newHome();
      await home.save(createSheet(["upstairs,,", "downstairs,,"]));
      await home.save(createSheet(rows));
      expect(await listRows(home)).toEqual(rows.toSorted());
      expect(await home.counts(createSheet(rows))).toEqual({ present: rows.length });
    });

    test("stay deleted when they are reordered", async () => {
      const home = await newHome();
      await home.save(createSheet(["upstairs,,", "downstairs,,"]));
      const { id } = (await home.items()).find(({ notes }) => notes === "upstairs");
      await home.owner.delete(`/items/${id}`);
      await home.save(createSheet(["downstairs,,", "upstairs,,"]));
      expect(await listRows(home)).toEqual(["downstairs,,"]);
    });

    test("are matched in sheet order when they have no notes", async () => {
      const home = await newHome();
      const endDates = ["2028-01-15", "2029-01-15", "2030-01-15", "2031-01-15"];
      await home.save(createSheet(endDates.map((endDate) => `,,${endDate}`)));
      // An update moves the row within a PostgreSQL table.
      await home.owner.update(`/items/${(await home.items())[1].id}`, { sharedWithTenant: true });
      const rows = endDates.map((endDate, index) => `,S${index},${endDate}`);
      await home.save(createSheet(rows));
      expect(await listRows(home)).toEqual(rows);
    });
  });

  test("an asset tag names its item wherever it moves, and a row count only beside its name", async () => {
    const { counts } = await newHome();
    await counts("Asset Tag,Name,Location\nICC-20,Drill,Shed");
    expect(await counts("Asset Tag,Name,Location\nICC-20,Drill,Van")).toEqual({ present: 1 });
    await counts("ID,Name,Location\n1,Fan,Hall");
    expect(await counts("ID,Name,Location\n1,Fan,Attic")).toEqual({ present: 1 });
    expect(await counts("ID,Name,Location\n1,Lamp,Hall")).toEqual({ new: 1 });
  });

  test("what was trashed or purged since comes back only when asked for", async () => {
    const { owner, counts, items, named } = await newHome();
    await counts(SHEET);
    const [trashed, purged] = [await named("Smoke alarm"), await named("Dishwasher")];
    await owner.delete(`/items/${trashed.id}`);
    await owner.delete(`/items/${purged.id}`);
    await owner.push("purgeItem", { id: purged.id });

    expect(await counts(SHEET)).toEqual({ present: 1, deleted: 2 });
    expect(await items()).toHaveLength(1);
    expect(await counts(SHEET, { revive: true })).toEqual({ present: 1, revived: 2 });
    expect((await items()).map(({ id }) => id)).toContain(trashed.id);
    const { id } = await named("Dishwasher");
    expect(await owner.list(`/warranties?itemId=${id}`)).toHaveLength(1);
    expect(await counts(SHEET, { revive: true })).toEqual({ present: 3 });
  });

  test("an item too long in the trash to restore is brought back as a new one", async () => {
    const { owner, counts, items, named } = await newHome();
    await counts(SHEET);
    await owner.delete(`/items/${(await named("Dishwasher")).id}`);
    server.parts.clock.advance(31 * DAY);
    expect(await counts(SHEET, { revive: true })).toEqual({ present: 2, revived: 1 });
    expect(await items()).toHaveLength(3);
  });

  test("the same file fills another property too, but never a stranger's", async () => {
    const first = await newHome();
    await first.counts(SHEET);
    expect(await (await newHome(first.owner)).counts(SHEET)).toEqual({ new: 3 });

    const stranger = sheetsOf(await server.signIn(), { propertyId: first.propertyId });
    expect((await stranger.preview(SHEET)).status).toBe(404);
    expect((await stranger.save("Name\nFan")).status).toBe(404);
    expect(await first.items()).toHaveLength(3);
  });

  test("three exported items and an added row make four", async () => {
    const { owner, propertyId, counts, items, named } = await newHome();
    const other = await newHome(owner);
    await other.counts("Name\nBoat");
    for (const name of ["Fan", "Fan", "=1+1"]) await owner.create("/items", { propertyId, name });
    const exported = (await exportOf(owner)).entries["csv/items.csv"].toString();
    await owner.update(`/items/${(await named("Fan")).id}`, { name: "Attic fan" });

    const [titles, ...lines] = exported.split("\r\n");
    const copied = lines.find((line) => line.includes("=1+1")).replace("'=1+1", "Kettle");
    const edited = [titles, copied, ...lines].join("\n");
    expect(await counts(edited)).toEqual({ present: 4, new: 1 });
    expect(await counts(edited)).toEqual({ present: 5 });
    const names = (await items()).map(({ name }) => name).sort();
    expect(names).toEqual(["=1+1", "Attic fan", "Fan", "Kettle"]);
  });

  test("an exported item arrives whole in another account", async () => {
    const { owner, propertyId } = await newHome();
    const item = {
      name: "=1+1",
      category: "hvac",
      type: "furnace",
      serial: "-0042",
      installDate: "2020-10-07",
      price: "0.00",
      notes: '- "loud"\n- مزعج',
    };
    await owner.create("/items", { ...item, propertyId });
    const other = await newHome();
    await other.counts((await exportOf(owner)).entries["csv/items.csv"], { notes: true });
    expect(await other.items()).toMatchObject([item]);
  });

  test("an exported item joins the unit with the same label in another building", async () => {
    const { landlord } = await newRental(server);
    const { owner, propertyId, counts, named } = await newHome();
    await owner.update(`/properties/${propertyId}`, { kind: "rental" });
    const unit = await owner.create("/units", { propertyId, label: "101" });
    await counts((await exportOf(landlord)).entries["csv/items.csv"], { notes: true });
    expect(await named("Dishwasher")).toMatchObject({ unitId: unit.id, notes: null });
  });

  test("two imports at once add each row once", async () => {
    const { save, items } = await newHome();
    const sheet = `Name\n${"Fan\n".repeat(600)}`;
    const replies = await Promise.all([save(sheet), save(sheet)]);
    expect(replies.map(({ status }) => status)).toEqual([200, 200]);
    expect(await items()).toHaveLength(600);
  });

  test("nothing is saved without a place, or with a question open", async () => {
    const { owner, save, items } = await newHome();
    expect((await sheetsOf(owner).save(SHEET)).body.fields).toHaveProperty("propertyId");
    const sheet = "Name,Bought\nFan,03/04/2022";
    expect((await save(sheet)).body).toMatchObject({ code: "import_unanswered" });
    expect(await items()).toEqual([]);
    await save(sheet, { dateOrder: "dmy" });
    expect(await items()).toMatchObject([{ purchaseDate: "2022-04-03" }]);
  });

  test("a firm's customers come with their sites, once", async () => {
    const admin = await server.signIn();
    const { id: businessId } = await admin.create("/businesses", { name: "Harbor Heating" });
    const fields = { kind: "customers", businessId };
    const counts = async (sheet) => (await sheetsOf(admin, fields).save(sheet)).body.counts;
    const sheet = `Customer,Email,Address
Ana Dvořák,ana@example.test,"1 Elm St, Salem"
John Smith,,2 Elm St
John Smith,,3 Elm St
`;
    expect(await counts(sheet)).toEqual({ new: 3 });
    expect(await counts(sheet)).toEqual({ present: 3 });
    const longer = `${sheet}Ana Dvořák,ana@example.test,9 Oak St`;
    expect(await counts(longer)).toEqual({ fills: 1, present: 2 });

    const customers = await admin.list(`/customers?businessId=${businessId}`);
    const ana = customers.find(({ email }) => email);
    const sites = await admin.list(`/properties?customerId=${ana.id}`);
    expect(customers).toHaveLength(3);
    expect(sites.map(({ address }) => address).sort()).toEqual(["1 Elm St, Salem", "9 Oak St"]);
    expect((await sheetsOf(await server.signIn(), fields).save(sheet)).status).toBe(404);
  });

  test.each([
    ["the same e-mail and phone", "ann@example.test,5035550100", 1],
    ["no e-mail or phone", ",", 2],
  ])(
    "a name imported again with %s (%s) and a new address makes %i customers",
    async (_, contact, count) => {
      const admin = await server.signIn();
      const { id: businessId } = await admin.create("/businesses", { name: "Harbor Heating" });
      const { save } = sheetsOf(admin, { kind: "customers", businessId });
      for (const address of ["1 Oak St", "2 Elm St"]) {
        await save(`Name,Email,Phone,Address\nAnn Lee,${contact},${address}`);
      }
      expect(await admin.list("/customers")).toHaveLength(count);
      expect(await admin.list("/properties")).toHaveLength(2);
    },
  );
});
