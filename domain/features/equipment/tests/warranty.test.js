import { warrantyFact } from "../templates/itemFacts.js";
import { selectMainWarranty, warrantyStatus } from "../warranty.js";

const TODAY = "2027-01-09";

const expired = { startDate: "2020-01-01", endDate: "2022-01-01" };
const current = { startDate: "2026-01-01", endDate: "2028-01-01" };
const upcoming = { startDate: "2028-01-01", endDate: "2031-01-01" };

test.each([upcoming, { startDate: "2028-01-01", lifetime: true }])(
  "links and handbooks say when the warranty %j starts",
  (warranty) => {
    const status = warrantyStatus(warranty, TODAY);
    expect(warrantyFact({ ...warranty, status }, "en").value).toBe("Starts Jan 1, 2028");
  },
);

test("a warranty is active on its start date", () =>
  expect(warrantyStatus(upcoming, upcoming.startDate)).toBe("active"));

test.each([
  ["the one in force, not a longer one that starts later", [upcoming, current], current],
  ["the next to start, if none is in force", [expired, upcoming], upcoming],
  ["an expired one, if there is no other", [expired], expired],
])("an item's main warranty is %s", (_, warranties, expected) =>
  expect(selectMainWarranty(warranties, TODAY)).toBe(expected),
);
