import { linesOf } from "../../../../test/plates/linesOf.js";
import { rankCandidates } from "../ranking.js";
import { suggestFromCodes, suggestFromLabel } from "../suggestions.js";

const readValues = (lines) => {
  const { model, serial } = suggestFromLabel({ lines });
  return [model[0], serial[0]];
};

const createLine = (text, [x, y, width, degrees = 0]) => ({
  text,
  confidence: 0.98,
  box: { x, y, width, height: 30, angle: (degrees * Math.PI) / 180 },
});

test.each([
  ["Model Ref.", "Serial Code:"],
  ["Model Identifier:", "Machine No."],
  ["Model(s):", "MFG. NO."],
  ["Tipo:", "Nr seryjny:"],
])("the captions %s and %s outweigh the shapes of their values", (model, serial) => {
  const lines = linesOf([`${model} 12345678`, `${serial} HS120AB`]);
  expect(readValues(lines)).toEqual(["12345678", "HS120AB"]);
});

test("the word module is not a model caption", () => {
  const lines = linesOf(["Radio Module Inside"]);
  expect(rankCandidates({ codes: [], lines }).captions).toEqual([]);
});

test.each(["Regulatory Model: P28F004", "Motor Model P28F004"])(
  "%s is the model on a plate that prints no other",
  (row) => {
    expect(readValues(linesOf([row]))[0]).toBe("P28F004");
  },
);

test.each(["CE0560", "1-800-GE-CARES"])("%s is neither model nor serial", (row) => {
  expect(readValues(linesOf([row]))).toEqual([undefined, undefined]);
});

test("a MAC address does not outrank an uncaptioned serial", () => {
  const lines = linesOf(["MODEL HS120AB", "", "", "MAC A040A0123456", "", "", "15W35A7113C84"]);
  expect(readValues(lines)[1]).toBe("15W35A7113C84");
});

test("a caption that touches its number ends the value before it", () => {
  expect(readValues(linesOf(["E-Nr. HB56GS560/52", "FD 9503 Z-Nr00039"]))[1]).toBe("9503");
});

test("a short model does not shift the column of values by a row", () => {
  const lines = linesOf([
    "Model            7590",
    "Serial           K12345678",
    "Code             20002784",
  ]);
  expect(readValues(lines)).toEqual(["7590", "K12345678"]);
});

test("a row between the captions is not taken for the serial", () => {
  const lines = linesOf([
    "Model:     UE55TU7100K",
    "Colour:    BLACK",
    "Version:   FA0123",
    "S/N:       0AJN3HKN901234A",
  ]);
  expect(readValues(lines)).toEqual(["UE55TU7100K", "0AJN3HKN901234A"]);
});

test("a caption that was read twice keeps its value", () => {
  const lines = linesOf([
    "Model            RD-R150/S",
    "Serial           202509010025",
    "Power            120/150",
  ]);
  expect(readValues([...lines, { ...lines[0] }])).toEqual(["RD-R150/S", "202509010025"]);
});

test("a second reading of part of a line does not shorten its value", () => {
  const lines = [
    createLine("Serial", [50, 0, 100]),
    createLine("54004360-00", [300, 0, 200]),
    createLine("54004360-00-4274-0461", [400, 0, 400]),
  ];
  expect(readValues(lines)[1]).toBe("54004360-00-4274-0461");
});

test("a caption finds its value along a row that bends by 40 degrees", () => {
  const lines = [
    createLine("Mod.", [326, 483, 63, -26]),
    createLine("L-57072", [1025, 318, 194, 15]),
    createLine("BS 1.1-28", [1022, 416, 219, 14]),
  ];
  expect(readValues(lines)[0]).toBe("BS 1.1-28");
});

test("a serial is found under the barcode that is beside its caption", () => {
  const lines = linesOf(["SERIAL", "", "               15W35A7113C84", "", "", "", "N1094712345"]);
  expect(readValues(lines)[1]).toBe("15W35A7113C84");
});

test("a plus sign separates the data identifiers in a code", () => {
  const text = "1P6AV2124-0GC01-0AX0+23S30138931024E+SLBS3073983";
  expect(suggestFromCodes([{ text, format: "DataMatrix" }])).toMatchObject({
    model: ["6AV2124-0GC01-0AX0"],
    serial: ["LBS3073983"],
  });
});
