import { newId } from "../../../utils/ids.js";
import { read, readRow } from "./support.js";

describe("columns", () => {
  test("a stray second cell in a single-column list is not taken for the header", () => {
    const { records, flags } = read([["Name"], ["Oven"], ["Fridge", "big"], ["Dryer"]]);
    expect(records).toMatchObject([{ name: "Oven" }, { name: "Dryer" }]);
    expect(flags).toEqual([[3, "import_shifted_row", "skipped"]]);
  });

  const cells = { Model: "Macbook Pro", "Model Number": "A1", Colour: "Grey", Notes: "Dented" };

  test("the most telling title wins, and the rest can go into the notes", () => {
    expect(readRow(cells).record).toMatchObject({ model: "A1", notes: "Dented" });
    const { notes } = readRow(cells, { notes: true }).record;
    expect(notes).toBe("Dented\nColour: Grey\nModel: Macbook Pro");
  });

  test("any can be remapped or left out, but no field has two", () => {
    const { record } = readRow(cells, { notes: true, mapping: { 1: "model", 3: "room", 4: null } });
    expect(record).toMatchObject({ model: "Macbook Pro", room: "Grey", notes: "Model number: A1" });
    expect(() => readRow(cells, { mapping: { 1: "room", 2: "room" } })).toThrow("another look");
  });

  test("unknown titles are a problem to show, and a sheet may have no titles", () => {
    const grid = [
      ["Gizmo", "Bosch"],
      ["Sprocket", "Makita"],
    ];
    expect(read(grid).flags).toContainEqual([null, "import_unknown_titles", "skipped"]);
    const { records } = read(grid, { titled: false, mapping: { 0: "name" } });
    expect(records.map(({ name }) => name)).toEqual(["Gizmo", "Sprocket"]);
  });

  test.each([
    [{ Name: "Kühlschrank" }, "appliance", "refrigerator"],
    [{ Name: "Bosch 800", Category: "Dishwashers" }, "appliance", "dishwasher"],
    [{ Name: "Water heater", Category: "Plumbing" }, "water_heater", "tank_heater"],
    [{ Name: "Toy dryer", Category: "other" }, "other", null],
  ])("%j is %s, %s", (row, category, type) => {
    expect(readRow(row).record).toMatchObject({ category, type });
  });

  test("a landlord's units are found by their labels", () => {
    const units = [{ id: newId(), label: "2B" }];
    expect(readRow({ Unit: "Apt. 2b" }, { units }).record.unitId).toBe(units[0].id);
    expect(readRow({ Unit: "9" }, { units }).flags).toEqual([[2, "import_unknown_unit", "noted"]]);
  });
});

describe("units with similar labels", () => {
  const units = ["1-11", "11-1", "1.1", "11", "2B", "2-B"].map((label) => ({ id: newId(), label }));

  test.each([
    ["11-1", "11-1"],
    ["Apt 11/1", "11-1"],
    ["11", "11"],
    ["2-B", "2-B"],
  ])("%s is unit %s", (cell, label) => {
    const { unitId } = readRow({ Unit: cell }, { units }).record;
    expect(units).toContainEqual({ id: unitId, label });
  });

  test.each([
    ["Apt 2b", "import_ambiguous_unit"],
    ["111", "import_unknown_unit"],
  ])("%s is flagged", (cell, code) => {
    expect(readRow({ Unit: cell }, { units }).flags).toEqual([[2, code, "noted"]]);
  });
});

describe("a title is known by its words", () => {
  const findField = (title, cell, kind) =>
    readRow({ [title]: cell }, kind && { kind }).columns[1].field;

  test.each([
    ["Purchased Price", "5", "price"],
    ["Coût d’acquisition", "5", "price"],
    ["Mode Number", "X1", "model"],
    ["Seriel no.", "X1", "serial"],
    ["SERIALNUMBER", "X1", "serial"],
    ["Serial number/ID number", "X1", "serial"],
    ["room_id", "A101", "room"],
    ["Room/area", "Den", "room"],
    ["When bought", "2020-01-02", "purchaseDate"],
    ["Anschaffungsdatum", "2020-01-02", "purchaseDate"],
    ["Date d'expiration de la garantie", "2030-01-02", "warrantyEnd"],
    ["Warrenty exp.", "2030-01-02", "warrantyEnd"],
    ["Sold price", "5", null],
    ["Next service date", "2030-01-02", null],
    ["Owner name", "Ana", null],
    ["Mode", "Auto", null],
  ])("%s over %s is %s", (title, cell, field) => expect(findField(title, cell)).toBe(field));

  test.each([
    ["ana@example.test", "email"],
    ["413-555-0117", "phone"],
  ])("Contact over %s is %s", (cell, field) =>
    expect(findField("Contact", cell, "customers")).toBe(field),
  );

  test("a row count is no serial", () => {
    const { records } = read([
      ["S/N", "Item"],
      ["1", "Fan"],
      ["2", "Lamp"],
    ]);
    expect(records.map(({ serial }) => serial)).toEqual([null, null]);
  });

  test.each([
    ["LG LF1", "LG", "LF1"],
    ["Bradford White RG240 T6", "Bradford White", "RG240 T6"],
    ["Acme Tools / X 1", "Acme Tools", "X 1"],
  ])("Make/model %s is split", (cell, brand, model) =>
    expect(readRow({ "Make/model": cell }).record).toMatchObject({ brand, model }),
  );
});

test("a sheet with no titles is read by its cells, and says so", () => {
  const { records, flags, headerRow } = read([["Fridge", "Kitchen", "2020-01-02", "$900"]]);
  expect(headerRow).toBeNull();
  expect(records).toMatchObject([
    { name: "Fridge", room: "Kitchen", purchaseDate: "2020-01-02", price: "900.00" },
  ]);
  expect(flags).toEqual(Array(4).fill([null, "import_column_guessed", "guessed"]));
});

test("a title that could mean several things is a problem to show", () =>
  expect(readRow({ Date: "2020-01-02" }).problems).toMatchObject([
    { code: "import_column_guessed", field: "purchaseDate" },
  ]));

test("a password stays out of the notes", () =>
  expect(readRow({ Password: "secret" }, { notes: true }).record.notes).toBeNull());

describe("an unused column", () => {
  test.each([
    ["ana@example.test", "email"],
    ["(413) 555-0117", "phone"],
    ["2020-01-02", "date"],
    ["12.50", "money"],
    ["3 Kiln Way", "address"],
  ])("of cells like %s is a problem", (cell, shape) => {
    const { flags } = readRow({ Assigned: cell }, { notes: true });
    expect(flags).toEqual([[null, `import_unused_${shape}`, "noted"]]);
  });

  test("is no problem once the user has left it out", () =>
    expect(readRow({ Assigned: "2020-01-02" }, { mapping: { 1: null } }).flags).toEqual([]));
});
