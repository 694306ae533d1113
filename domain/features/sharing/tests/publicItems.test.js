import { getValueKey } from "../../../access/disclosures.js";
import { buildPublicItems } from "../publicItems.js";

const TODAY = "2027-01-07";

const item = {
  id: "furnace",
  name: "Furnace ($4,350)",
  category: "hvac",
  brand: "Carrier",
  model: "59SC5B060E17",
  serial: "1404123456",
  room: "Basement",
  installDate: "2020-10-07",
  retiredDate: null,
  price: "4350.00",
  notes: "The key is under the mat",
};

const entry = (date, kind, summary) => ({
  ...{ id: date, itemId: item.id, createdAt: TODAY, date, kind, summary },
  ...{ cost: "185.00", provider: "Bob", notes: "Gate code 4411", photoKeys: ["photo"] },
});

const warranty = (id, endDate, provider = null) => ({
  ...{ id, itemId: item.id, provider },
  ...{ startDate: "2020-10-07", endDate, lifetime: !endDate, coversWork: false },
});

const shown = (records) =>
  buildPublicItems({ items: [item], units: [], ...records }, { id: "a" }, { today: TODAY })[0];

test("exactly these fields are public, and a filter change does not hide the last repair", () => {
  const consents = { "link:a": { [getValueKey("summary", "Filter 16x25x1")]: true } };
  const serviceRecords = [
    entry("2026-03-04", "repair", "New igniter, $185, call 503-555-0142"),
    { ...entry("2026-12-01", "maintenance", "Filter 16x25x1"), consents },
    entry("2024-01-01", "repair", "New belt"),
  ];
  const warranties = [warranty("a", "2030-10-07", "Carrier 1-800-555-0142")];
  expect(shown({ serviceRecords, warranties })).toStrictEqual({
    name: "Heating and cooling",
    type: null,
    unit: null,
    room: null,
    category: "hvac",
    brand: "Carrier",
    model: "59SC5B060E17",
    serial: "1404123456",
    installDate: "2020-10-07",
    retiredDate: null,
    age: { years: 6, months: 3, estimated: false },
    lastService: { date: "2026-12-01", kind: "maintenance", summary: "Filter 16x25x1" },
    lastRepair: { date: "2026-03-04", kind: "repair", summary: "Repair" },
    warranties: [
      {
        provider: null,
        startDate: "2020-10-07",
        endDate: "2030-10-07",
        lifetime: false,
        coversWork: false,
        status: "active",
      },
    ],
  });
});

test("a warranty is open through its last day", () => {
  const warranties = [warranty("a", "2027-01-06"), warranty("b", TODAY), warranty("c", null)];
  expect(shown({ warranties }).warranties).toMatchObject([
    { endDate: TODAY, status: "expiring" },
    { lifetime: true, status: "active" },
  ]);
});

test("another item's records stay out", () => {
  const serviceRecords = [{ ...entry(TODAY, "repair", "New drum"), itemId: "dryer" }];
  expect(shown({ serviceRecords })).toMatchObject({ lastService: null, lastRepair: null });
});

describe("an entry logged as a repair after another repair", () => {
  const getLastRepairDate = (summary) => {
    const serviceRecords = [
      entry("2026-03-04", "repair", "New igniter"),
      entry("2026-12-01", "repair", summary),
    ];
    return shown({ serviceRecords }).lastRepair.date;
  };

  test.each([
    "Changed the filter",
    "New A/C filters, 16x25x1 MERV 11",
    "Filter change",
    "غيّرت الفلتر",
  ])("is not the last repair if it says %s", (summary) =>
    expect(getLastRepairDate(summary)).toBe("2026-03-04"),
  );

  test.each(["Replaced filter drier", "New blower motor and filter", "Replaced the furnace"])(
    "is the last repair if it says %s",
    (summary) => expect(getLastRepairDate(summary)).toBe("2026-12-01"),
  );
});
