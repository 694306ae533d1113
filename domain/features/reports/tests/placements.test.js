import { deriveRecordId, matchEquipment } from "../placements.js";

const FURNACE = { name: "Furnace", brand: "Carrier", model: "59SC5" };

const findMatchId = (piece, items, history) =>
  matchEquipment([{ itemId: "piece", ...piece }], {
    items,
    deliveries: [],
    serviceRecords: [],
    ...history,
  }).piece?.itemId;

describe("with an earlier report", () => {
  const items = [
    { id: "trashed", name: "A", serial: "AB-1", deletedAt: "2027-01-01T00:00:00.000Z" },
    { id: "chosen", name: "B", serial: null },
    { id: "twin", name: "C", serial: "ab 1" },
  ];
  const deliveries = [{ jobId: "job", placements: { piece: "chosen" } }];

  test("the serial comes first", () => {
    expect(findMatchId({ ...FURNACE, serial: "AB1" }, items, { deliveries })).toBe("twin");
  });

  test("the earlier choice comes next", () => {
    expect(findMatchId(FURNACE, items, { deliveries })).toBe("chosen");
  });

  test("the earlier choice follows an entry that was moved", () => {
    const serviceRecords = [{ id: deriveRecordId(deliveries[0], "piece", 0), itemId: "twin" }];
    expect(findMatchId(FURNACE, items, { deliveries, serviceRecords })).toBe("twin");
  });
});

test.each([
  ["the same name, brand and model and no serial", FURNACE, "own"],
  ["the same model under another name", { name: "Heating", model: "59-sc5" }, "own"],
  ["the same model and a placeholder serial", { ...FURNACE, serial: "n/a" }, "own"],
  ["the same model and another serial", { ...FURNACE, serial: "S2" }, undefined],
  ["the same model of another brand", { ...FURNACE, brand: "Trane" }, undefined],
  ["only the same name", { name: "Furnace" }, undefined],
])("an item with %s", (_, item, expectedId) => {
  expect(findMatchId({ ...FURNACE, serial: "S1" }, [{ id: "own", ...item }])).toBe(expectedId);
});

test("neither of two like items is suggested", () => {
  const items = ["first", "second"].map((id) => ({ id, ...FURNACE }));
  expect(findMatchId(FURNACE, items)).toBeUndefined();
});

test("one item is suggested for only one of two like pieces", () => {
  const equipment = ["first", "second"].map((itemId) => ({ itemId, ...FURNACE }));
  const home = { items: [{ id: "own", ...FURNACE }], deliveries: [], serviceRecords: [] };
  expect(Object.keys(matchEquipment(equipment, home))).toEqual(["first"]);
});

test.each([null, "n/a", "N.A.", "None", "unknown", "TBD", "-", "?", "0000", "xxx", "لا يوجد"])(
  "the serial %j does not match a water heater to a sofa",
  (serial) => {
    const items = [{ id: "sofa", name: "Sofa", serial }];
    expect(findMatchId({ name: "Water heater", serial }, items)).toBeUndefined();
  },
);
