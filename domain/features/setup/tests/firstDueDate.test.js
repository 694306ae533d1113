import { getSuggestion } from "../../equipment/catalog/equipment.js";
import { getFirstDueDate } from "../firstDueDate.js";

const TODAY = "2027-01-09";
const CATCH_UP_DATE = "2027-01-27";

const getDueDate = (key, item, context) =>
  getFirstDueDate(getSuggestion(item, key), { item, today: TODAY, timeZone: "UTC", ...context });

describe("an anode check, every three years", () => {
  const getAnodeDate = (installDate, lastDoneDate) =>
    getDueDate("inspectAnode", { type: "tank_heater", installDate }, { lastDoneDate });

  test("is due within a month on a 12-year-old heater", () => {
    expect(getAnodeDate("2015-01-09")).toBe(CATCH_UP_DATE);
  });

  test("counts from the installation of a newer heater", () => {
    expect(getAnodeDate("2025-01-09")).toBe("2028-01-09");
  });

  test("is due within a year on a heater of unknown age", () => {
    expect(getAnodeDate(null)).toBe("2028-01-09");
  });

  test("counts from when it was last done", () => {
    expect(getAnodeDate("2015-01-09", "2024-06-01")).toBe("2027-06-01");
  });

  test("is overdue if it was last done too long ago", () => {
    expect(getAnodeDate("2015-01-09", "2020-06-01")).toBe("2023-06-01");
  });
});

test.each([null, "1999-01-01", "2026-12-20"])(
  "check 5: the filter of a furnace installed on %s is due in 90 days",
  (installDate) =>
    expect(getDueDate("replaceFilter", { type: "furnace", installDate })).toBe("2027-04-09"),
);

test.each([
  ["America/Chicago", "2027-10-01"],
  ["Asia/Riyadh", "2027-10-01"],
  ["Australia/Sydney", "2027-03-31"],
  ["America/Argentina/Salta", "2027-03-31"],
  ["Africa/Johannesburg", "2027-03-31"],
])("autumn work in %s is due on %s", (timeZone, expected) => {
  expect(getDueDate("drainIrrigation", { type: "irrigation" }, { timeZone })).toBe(expected);
});

test("work that depends on the weather waits for its season, however old the item", () => {
  const item = { type: "irrigation", installDate: "1999-01-01" };
  expect(getDueDate("startIrrigation", item)).toBe("2027-05-01");
});

test("an old furnace's unknown check-up does not wait for autumn", () => {
  expect(getDueDate("checkUp", { type: "furnace", installDate: "1999-01-01" })).toBe(CATCH_UP_DATE);
});

test("seasonal work that was just done is due in its next season", () => {
  const context = { today: "2027-04-10", lastDoneDate: "2027-04-03" };
  expect(getDueDate("cleanGutters", { type: "gutters" }, context)).toBe("2027-10-31");
});
