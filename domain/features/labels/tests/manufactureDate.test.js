import { estimateManufactureDates } from "../manufactureDate.js";

const estimate = (brand, category, serial, today = "2027-01-07") =>
  estimateManufactureDates({ brand, category, serial }, today);

test.each([
  ["Bradford White", "water_heater", "BH6511396", ["2025-08-01", "2005-08-01"]],
  ["Bradford White", "water_heater", "ZM12345678", ["2023-12-01", "2003-12-01"]],
  ["A. O. Smith", "water_heater", "0833A032628", ["2008-08-12"]],
  ["ao smith", "water_heater", " 0833a 032628", ["2008-08-12"]],
  ["State", "water_heater", "1801112345678", ["2018-01-01"]],
  ["Rheem", "water_heater", "1209D1234", ["2009-12-01"]],
  ["Ruud", "water_heater", "RU 0398123456", ["1998-03-01"]],
  ["Rheem", "water_heater", "RHLN0106534307", ["2006-01-01"]],
  ["Richmond", "water_heater", "Q351912345", ["2019-08-27"]],
  ["Rheem", "hvac", "W352012345", ["2020-08-26"]],
  ["Bryant", "hvac", "4006A17320", ["2006-10-01"]],
  ["Trane", "hvac", "11241KADBB", ["2011-06-11"]],
  ["Trane", "hvac", "81422S41G", ["2008-04-01"]],
  ["Lennox", "hvac", "1215M1234", ["2015-12-01"]],
  ["Goodman", "hvac", "1404123456", ["2014-04-01"]],
  ["A. O. Smith", "water_heater", "1404A123456", ["2014-01-22"]],
  ["Carrier", "hvac", "1404A12345", ["2004-04-01"]],
])("%s %s %s was made about %j", (brand, category, serial, dates) => {
  expect(estimate(brand, category, serial)).toEqual(dates);
});

test("a repeating year is not offered before it has come", () => {
  const on = (today) => estimate("Bradford White", "water_heater", "BH6511396", today)[0];
  expect([on("2025-07-31"), on("2025-08-01")]).toEqual(["2005-08-01", "2025-08-01"]);
});

test.each([
  ["a maker with no rule", "Whirlpool", "appliance", "CX1234567"],
  ["another kind of equipment", "Goodman", "fixture", "1404123456"],
  ["a thirteenth month", "Goodman", "hvac", "1413123456"],
  ["a month I", "Lennox", "hvac", "1215I1234"],
  ["a week 54", "Carrier", "hvac", "5406A17320"],
  ["a future date", "Goodman", "hvac", "2904123456"],
  ["a year before the rule began", "A. O. Smith", "water_heater", "0533A032628"],
  ["no brand", null, "hvac", "1404123456"],
  ["no serial", "Goodman", "hvac", undefined],
])("%s gives no estimate", (_, brand, category, serial) => {
  expect(estimate(brand, category, serial)).toEqual([]);
});
