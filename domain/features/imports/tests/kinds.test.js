import fc from "fast-check";
import { cleanInput } from "../../../commands/run.js";
import { newId } from "../../../utils/ids.js";
import { KINDS } from "../kinds/index.js";
import { importOptions } from "../options.js";
import { withIds } from "../plan/ids.js";
import { listWrites, planImport } from "../plan/plan.js";
import { read, readLines, readRow } from "./support.js";

describe("customers", () => {
  const kind = "customers";

  test("parts of names and addresses are joined, and a repeated customer has two sites", () => {
    const { records, flags } = read(
      [
        ["First Name", "Last Name", "Company", "E-mail", "Street", "City", "State", "ZIP"],
        ["Ana", "Dvořák", "", "Ana@Example.test", "1 Elm St", "Salem", "OR", "97301"],
        ["Ana", "Dvořák", "", "Ana <ana@example.test>", "9 Oak St", "Salem", "OR", "97301"],
        ["", "", "Café Sol", "ask at the bar", "", "", "", ""],
      ],
      { kind },
    );
    const sites = [{ address: "1 Elm St, Salem, OR 97301" }, { name: "9 Oak St" }];
    expect(records).toMatchObject([
      { name: "Ana Dvořák", email: "ana@example.test", properties: sites },
      { name: "Café Sol", email: null, notes: "E-mail: ask at the bar", properties: [] },
    ]);
    expect(flags).toEqual([[4, "invalid_email", "noted"]]);
  });

  test.each([
    [{ Vorname: "Jan", Name: "Jansen" }, "Jan Jansen"],
    [{ "First name": "Jan", Name: "Jan Jansen" }, "Jan Jansen"],
    [{ Name: "Ana", Apellidos: "Ruiz Gil" }, "Ana Ruiz Gil"],
    [{ Name: "Acme", "First name": "Jan", "Last name": "Jansen" }, "Acme"],
    [{ Name: "", "Nom client": "Petit", "Prénom client": "Léa" }, "Léa Petit"],
    [{ Name: "", Customer: "Acme", "First name": "Jan" }, "Acme"],
  ])("%j is called %s", (cells, name) => {
    expect(readRow(cells, { kind }).record.name).toBe(name);
  });
});

describe("a customer's row", () => {
  const readCustomer = (cells) => readRow(cells, { kind: "customers" });
  const listAddresses = (cells) =>
    readCustomer(cells).record.properties.map(({ address }) => address);

  test.each([
    [
      { "Address 1": "3 Kiln Way", "Address 2": "Flat 2", City: "Hadley" },
      ["3 Kiln Way, Flat 2, Hadley"],
    ],
    [
      {
        "Address 1 - Street": "3 Kiln Way",
        "Address 1 - City": "Hadley",
        "Address 2 - Street": "8 Pond Row",
        "Address 2 - City": "Salem",
      },
      ["3 Kiln Way, Hadley", "8 Pond Row, Salem"],
    ],
    [
      {
        "Address 1 - Formatted": "3 Kiln Way\nHadley, MA",
        "Address 1 - Street": "3 Kiln Way",
        "Address 1 - City": "Hadley",
      },
      ["3 Kiln Way, Hadley, MA"],
    ],
    [{ "Billing street": "1 Elm St", "Billing city": "Salem" }, ["1 Elm St, Salem"]],
    [{ "Bill to 1": "Thing", "Bill to 2": "1 Elm St", "Bill to 3": "Salem" }, ["1 Elm St, Salem"]],
    [{ Street: "", Country: "Canada" }, []],
  ])("%j has the sites %j", (cells, addresses) => expect(listAddresses(cells)).toEqual(addresses));

  test("keeps a billing address apart from its site", () => {
    const { record } = readCustomer({
      "Billing address": "1 Elm St",
      "Service address": "3 Kiln Way",
    });
    expect(record).toMatchObject({
      billingAddress: "1 Elm St",
      properties: [{ address: "3 Kiln Way" }],
    });
  });

  test("takes its first phone number, and shows that the others go into the notes", () => {
    const { record, flags } = readCustomer({ Phone: "", Mobile: "555-0117; 555-0118" });
    expect(record).toMatchObject({ phone: "555-0117", notes: "Mobile: 555-0117; 555-0118" });
    expect(flags).toEqual([[null, "import_extra_phone", "noted"]]);
  });
});

test("a customer on several rows keeps the notes of each", () => {
  const lines = [
    "Name|Phone|Gate|Paid|Visit",
    "Ana|555-0117|12|5|first",
    "Ana|555-0117|12|9|second",
    "Ana|555-0117|12|9|third",
  ];
  const [{ notes }] = readLines(lines, { kind: "customers", notes: true }).records;
  expect(notes).toBe(
    "Gate: 12\nPaid: 5\nVisit: first\nPaid: 9\nVisit: second\nPaid: 9\nVisit: third",
  );
});

describe("a log's row", () => {
  const items = [
    { id: "fridge", name: "Refrigerator", room: "Garage", type: "refrigerator" },
    ...["Hall", "Den"].map((room) => ({
      id: room,
      name: "Smoke alarm",
      room,
      type: "smoke_alarm",
    })),
  ];
  const readEntry = (cells) =>
    readRow(
      { Name: "", Date: "2020-01-02", Work: "Cleaned", ...cells },
      { kind: "history", items },
    );

  test.each([
    [{ Item: "Garage fridge" }, { id: "fridge" }],
    [{ Item: "smoke alarm", Room: "Den" }, { id: "Den" }],
    [{ Item: "Kitchen fridge" }, { name: "Kitchen fridge", isNew: true }],
  ])("with %j is about %j", (cells, item) =>
    expect(readEntry(cells).record.item).toMatchObject(item),
  );

  test.each([
    [{ Work: "Replaced filter" }, "maintenance"],
    [{ Work: "Replaced igniter" }, "repair"],
    [{ Work: "", "Fault description": "Impeller wear" }, "repair"],
    [{ Type: "Corrective maintenance" }, "repair"],
  ])("with %j is of the kind %s", (cells, kind) => expect(readEntry(cells).record.kind).toBe(kind));

  test("that names no equipment is a problem of the sheet", () =>
    expect(readEntry({}).problems).toMatchObject([{ row: null, code: "import_no_item_column" }]));

  test("that fits two items is flagged, and joins neither", () => {
    const { record, flags } = readEntry({ Item: "Smoke alarm" });
    expect([record.item, flags]).toEqual([null, [[2, "import_ambiguous_item", "unattached"]]]);
  });

  test.each([
    [{ Status: "Scheduled" }, "import_not_done"],
    [{ Date: "2030-01-02" }, "import_future_date"],
    [{ Date: "", Cost: "5" }, "import_no_date"],
  ])("with %j claims no work", (cells, code) =>
    expect(readEntry(cells).flags).toEqual([[2, code, "skipped"]]),
  );
});

test("a price list takes the selling price, not the firm's cost", () => {
  const lines = [
    "Name|Type|Unit cost|Unit price|Taxable",
    "Igniter|Product|12|45|yes",
    "Tune-up|Service|0|99|no",
  ];
  expect(readLines(lines, { kind: "prices" }).records).toEqual([
    { kind: "part", description: "Igniter", unitPrice: "45.00", taxable: true },
    { kind: "labour", description: "Tune-up", unitPrice: "99.00", taxable: false },
  ]);
});

test.each(Object.keys(KINDS))("whatever the cells hold, the commands accept the %s", (name) => {
  const kind = KINDS[name];
  const likely = [
    "2199-12-31",
    "2020",
    "999 years",
    "1.250",
    "1e+999",
    "x".repeat(12_000),
    "\0",
    "yes",
    "~5",
    "7",
  ];
  const cell = fc.oneof(fc.string({ unit: "binary" }), fc.double(), fc.date(), fc.boolean(), {
    arbitrary: fc.constantFrom(...likely),
    weight: 4,
  });
  const requiredFields = [kind.nameFields[0], "date", "unitPrice"].filter(
    (field) => kind.readers[field],
  );
  const otherFields = Object.keys(kind.readers).filter(
    (field) => ![...requiredFields, "unitId"].includes(field),
  );
  const ctx = { db: { find: async () => [] }, now: "2027-01-07T00:00:00.000Z" };

  const checkOperations = async (fields, rows) => {
    const mapping = { ...[...requiredFields, ...fields] };
    const options = {
      ...importOptions.parse({ kind: name }),
      titled: false,
      notes: true,
      mapping,
      placeId: newId(),
    };
    const entries = withIds(read(rows, options).entries, kind, options.placeId);
    const steps = await planImport(ctx, kind, options, entries);
    for (const { operations } of await listWrites(ctx, kind, options.placeId, steps)) {
      for (const operation of operations)
        expect(cleanInput(operation.name, operation.input)).toBeDefined();
    }
  };
  const rows = fc.array(fc.array(cell, { minLength: 8, maxLength: 8 }));
  const property = fc.asyncProperty(fc.shuffledSubarray(otherFields), rows, checkOperations);
  return fc.assert(property, { seed: 6, numRuns: 60 });
});
