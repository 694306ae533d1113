import { linesOf } from "../../../../test/plates/linesOf.js";
import { suggestFromLabel } from "../suggestions.js";
import { joinWords, listWords } from "../words.js";

const readRows = (...rows) => suggestFromLabel({ lines: linesOf(rows), today: "2027-01-09" });

test("one line gives both the type and the manufacture date", () => {
  expect(readRows("GAS FURNACE, MFG DATE JUN 1998")).toMatchObject({
    type: ["furnace"],
    manufactureDate: ["1998-06-01"],
  });
});

test.each([
  ["FORCED AIR FURNACE CATEGORY IV", "furnace"],
  ["HOUSEHOLDREFRIGERATOR/FREEZER", "refrigerator"],
  ["Household Dishwasher", "dishwasher"],
  ["AUTOMATIC STORAGE WATER HEATER", "tank_heater"],
  ["HEAT PUMP WATER HEATER", "tank_heater"],
  ["Automatic Instantaneous Water Heater", "tankless_heater"],
  ["CENTRAL COOLING AIR CONDITIONER", "central_air"],
  ["HOUSEHOLD ELECTRIC RANGE", "electric_range"],
  ["Geschirrspüler", "dishwasher"],
  ["THERMOSTAT", "thermostat"],
])("%s is the type %s", (row, expectedType) => {
  expect(readRows(row).type).toEqual([expectedType]);
});

test.each([
  "VOLTAGE RANGE 187-253",
  "MPPT Input Range",
  "ICE MAKER 165 W",
  "HOT WATER HEATER 1200 WATTS",
  "120 V AC ONLY",
  "AIR DRYER",
  "BOILER & PRESSURE VESSEL CODE",
  "ORANGE, CA",
  "Do not install in the same closet as a gas-fired furnace or other flame",
])("%s names no type", (row) => {
  expect(readRows(row).type).toEqual([]);
});

test.each([
  [["Date of Manufacture: 03/2015"], ["2015-03-01"]],
  [["MFGDATEJUN1998"], ["1998-06-01"]],
  [["MFD.O6-98"], ["1998-06-01"]],
  [["MANUFACTURED: SEPTEMBER 2012"], ["2012-09-01"]],
  [["MFG. DATE 14JUN2016"], ["2016-06-14"]],
  [["MFG DATE JUN 14, 2016"], ["2016-06-14"]],
  [["MFG DATE (MM/YY) 12/09"], ["2009-12-01"]],
  [["Mfg. date/Date de fabrication 2019.03"], ["2019-03-01"]],
  [["BUILD DATE 03/04/2015"], ["2015-03-04", "2015-04-03"]],
  [["Herstelldatum 23.04.2015"], ["2015-04-23"]],
  [["Baujahr 2004"], ["2004-01-01"]],
  [["YEAR BUILT        1987"], ["1987-01-01"]],
  [["MFG DATE     VOLTS", "11/2003      240"], ["2003-11-01"]],
  [["E-Nr. SMS46KI01E/03  FD 9707 00312"], ["2017-07-01"]],
  [["06.2022 15 place settings"], ["2022-06-01"]],
  [["FD 0211"], ["2022-11-01"]],
  [["MADE IN KOREA     2019.03"], ["2019-03-01"]],
])("%j was manufactured on %j", (rows, expectedDates) => {
  expect(readRows(...rows).manufactureDate).toEqual(expectedDates);
});

test.each([
  "ANSI Z21.47-2012",
  "INSTALL DATE 06/2011",
  "DATE INSTALLED     06/2011",
  "MANUFACTURED BY ACME 2004",
  "MFG NO 2004",
  "MFG DATE 06/2031",
  "MFG DATE 13/2015",
])("%s gives no manufacture date", (row) => {
  expect(readRows(row).manufactureDate).toEqual([]);
});

test("a word that touches its caption is listed alone, with its own box", () => {
  expect(listWords(linesOf(["MODEL:AB12 60Hz"]))).toMatchObject([
    { text: "AB12", box: { x: 96, width: 48 } },
    { text: "60Hz" },
  ]);
});

test("a word that was read twice is listed once, in its more confident reading", () => {
  const [{ box }] = linesOf(["AB12"]);
  const lines = [
    { text: "A812", confidence: 0.7, box },
    { text: "AB12", confidence: 0.9, box },
  ];
  expect(listWords(lines)).toMatchObject([{ text: "AB12" }]);
});

test.each([
  ["model", ["WTW51OOHWO"], "WTW5100HW0"],
  ["model", ["SHPM65Z55N", "/01"], "SHPM65Z55N/01"],
  ["brand", ["Bradford", "White"], "Bradford White"],
])("the %s words %j join as %s", (field, texts, expectedValue) => {
  expect(joinWords(field, texts)).toBe(expectedValue);
});
