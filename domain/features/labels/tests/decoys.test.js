import { linesOf } from "../../../../test/plates/linesOf.js";
import { suggestFromLabel } from "../suggestions.js";

const readRows = (rows, codeText) =>
  suggestFromLabel({
    lines: linesOf(rows).map((line) => ({ ...line, confidence: 0.99 })),
    codes: codeText ? [{ text: codeText, format: "QRCode" }] : [],
  });

test.each([
  "KFR-35GW(B)",
  "PRESTIGE SOLO 110",
  "VITODENS 100-W",
  "GA 100A",
  "MDDFR-20DEN7",
  "AB CD123456",
  "EWF1062EOW",
])("the model %s is read whole", (model) => {
  expect(readRows([`MODEL: ${model}`]).model[0]).toBe(model);
});

test.each([
  "Model RG240T6N Spec: 12",
  "Model RG240T6N Dash No 394",
  "Model RG240T6NRecovery 41",
  "MODEL RG240T6NAMPS 12",
  "MODEL RG240T6N D/N: 394",
])("the model in %s ends before the next caption", (row) => {
  expect(readRows([row]).model[0]).toBe("RG240T6N");
});

test.each([
  "Agency Model VSP-VS300FL4-CCAJ",
  "Regulatory Model: P28F004",
  "Basic Model Number ABC1234X",
])("%s does not outrank the captioned model", (row) => {
  expect(readRows(["Model Number", "VS300FL4", "", row]).model[0]).toBe("VS300FL4");
});

test.each(["UL1995", "EN60335-2-40", "CSA STD C22.2 NO. 236-05", "IEC 60335-1"])(
  "the standard %s is neither model nor serial",
  (row) => {
    expect(readRows([row])).toMatchObject({ model: [], serial: [] });
  },
);

test.each([
  ["a prefix", "DQ13734509"],
  ["a variant's suffix", "http://example.test/?m=DLE8400WE.AEWEECI"],
  ["other values", "http://example.test/?m=RV13D9AM&s=88221100456"],
])("captioned values outrank a code with %s", (_, codeText) => {
  const { model, serial } = readRows(["MODEL DLE8400WE", "SERIAL Q13734509"], codeText);
  expect([model[0], serial[0]]).toEqual(["DLE8400WE", "Q13734509"]);
});

test("the type is the model on a plate that captions no other", () => {
  expect(readRows(["Type     ZT15", "Serial   API799420", "", "", "KM4410BX"]).model[0]).toBe(
    "ZT15",
  );
});

test.each(["J TP20C0F4CC", "CD 85+ -40 115 V MK5ST C", "KCU"])(
  "the line %s is one model next to its caption",
  (model) => {
    expect(readRows([`MODEL NO.   ${model}`]).model[0]).toBe(model);
  },
);

test.each(["AB 1234X 120V", "AB 1234X 120 V"])("the rating in the line %s is no model", (line) => {
  expect(readRows([`MODEL NO.   ${line}`]).model[0]).toBe("AB 1234X");
});
