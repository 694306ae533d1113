import fc from "fast-check";
import { linesOf } from "../../../../test/plates/linesOf.js";
import { pointIn } from "../layout.js";
import { suggestFromLabel } from "../suggestions.js";

const read = (...rows) => suggestFromLabel({ lines: linesOf(rows) });
const firsts = ({ model, serial }) => [model[0], serial[0]];
const WASHER = ["WTW5100HW0", "CX1234567"];

describe.each([
  ["MODEL", "SERIAL"],
  ["MOD", "SER"],
  ["MOD.", "SER."],
  ["M/N", "S/N"],
  ["MN:", "SN:"],
  ["Model #:", "Serial #:"],
  ["Model Number", "Serial Number"],
  ["MODEL/MODÈLE", "SERIAL NO./N° DE SÉRIE"],
  ["MODEL NO./NO DE MODELE", "SERIAL NO/NO.DE SERIE"],
  ["MODELNO./NDEMODELE", "SERIALNO./N'DESERIE"],
  ["MODELIMODELE", "SERIALISERIE"],
  ["Model (Modelo)", "Número de serie"],
  ["Modell:", "Serien-Nr."],
  ["M0DEL N0.", "SERlAL N0."],
  ["ODEL", "SERAL"],
  ["E-Nr.", "FD"],
  ["MODEL", "NO."],
])("the captions %s and %s", (model, serial) => {
  const layouts = {
    "beside them": [`${model} WTW5100HW0`, `${serial} CX1234567`],
    "in a far column": [`${model.padEnd(40)}WTW5100HW0`, `${serial.padEnd(40)}CX1234567`],
    "below them": [model.padEnd(30) + serial, `${"WTW5100HW0".padEnd(30)}CX1234567`],
    "in the same line": [`${model} WTW5100HW0 ${serial} CX1234567 120V 60Hz`],
  };

  test.each(Object.entries(layouts))("name the values %s", (_, rows) => {
    expect(firsts(read(...rows))).toEqual(WASHER);
  });

  test.each(Object.entries(layouts))("outweigh the shapes of values %s", (_, rows) => {
    const swap = (value) => WASHER.find((other) => other !== value);
    const swapped = rows.map((row) => row.replace(/WTW5100HW0|CX1234567/g, swap));
    expect(firsts(read(...swapped))).toEqual([...WASHER].reverse());
  });
});

test.each([
  ["MODELWTW5100HW0SERIALCX1234567", ...WASHER],
  ["MODWTW5100HW0   SERCX1234567", ...WASHER],
  ["MODWTW5100HW0SERCX1234567", ...WASHER],
  ["M/NWTW5100HW0S/NCX1234567", ...WASHER],
  ["MODEL/MODELEWTW5100HW0   SERIAL/SERIECX1234567", ...WASHER],
  ["MODELNOWTW5100HW0120V60HZ   SERIALNUMBERCX1234567MADEINUSA", ...WASHER],
  ["Model/Serial WTW5100HW0 CX1234567", ...WASHER],
  ["E-Nr. SHPM65Z55N/01 FD 9912 Z-Nr. 00123", "SHPM65Z55N/01", "9912"],
  ["MODEL NE59M4320SS   SERIAL NC1234567", "NE59M4320SS", "NC1234567"],
  ["MODEL NR98-DVC   SERIAL N0123456", "NR98-DVC", "N0123456"],
  ["MODELLFX28968ST   S/N 305KRAB12345", "LFX28968ST", "305KRAB12345"],
  ["MODEL PNC-4000X   SERIAL SN12345678", "PNC-4000X", "SN12345678"],
  ["E-Nr. SN236I00ME/01 FD 9912 00123", "SN236I00ME/01", "9912 00123"],
])("%s loses no part of a value and keeps no part of a caption", (row, model, serial) => {
  const { model: models, serial: serials } = read("SIEMENS", row);
  expect([models[0], serials[0]]).toEqual([model, serial]);
});

test.each([
  [
    ["Maytag", "MVWC565FW1", "C81234567"],
    "MAYTAG     WHIRLPOOL CORPORATION BENTON HARBOR, MI 49022",
    "MOD   MVWC565FW1      TYPE 581-02",
    "SER   C81234567       120V 60Hz 6A     W10123456",
  ],
  [
    ["Rheem", "PROG50-38N RH60", "Q351912345"],
    "Serial No.         Q351912345",
    "Model No.          PROG50-38N RH60",
    "Manufacture Date   28AUG2019",
    "Rheem Sales Company, Inc. Montgomery, Alabama 36117",
  ],
  [
    ["A. O. Smith", "GCR-40 400", "1845112345678"],
    "A.O.SMITH WATER PRODUCTS CO.   ANS Z21.10.1-2017",
    "MODEL NUMBER        SERIAL NUMBER       ITEM ID / PART NUMBER",
    "GCR-40 400          1845112345678       100191234",
    "GAS TYPE            INPUT BTU/HR        CAPACITY US GAL",
    "NATURAL             40000               40",
  ],
  [
    ["Bradford White", "RG240T6N", "PK38123456"],
    "BRADFORD WHITE CORPORATION 200 LAFAYETTE ST. MIDDLEVILLE MI 49333",
    "Model No: RG240T6N     Dash No: 394",
    "Serial No: PK38123456 Cap. 40(gal.)/151.4(liters)",
  ],
  [
    ["Carrier", "24ACC636A300", "4006A17320"],
    "SERIAL    4006A17320",
    "PROD      24ACC636A0030010",
    "MODEL     24ACC636A300",
    "METERING  TXV   67 PISTON",
    "Carrier Corporation",
  ],
  [
    ["Trane", "4TTR6036J1000AA", "11241KADBB"],
    "TRANE        XR16            MFR DATE 6/2011",
    "MOD. NO. 4TTR6036J1000AA VOLTS 208/230",
    "SERIAL NO. 11241KADBB PH 1 HZ 60",
  ],
  [
    ["Lennox", "ML14XC1-036-230A01", "1915M12345"],
    "LENNOX   DALLAS, TEXAS",
    "M/N ML14XC1 - 036 - 230A01",
    "S/N 1915M12345",
    "CONTAINS HFC-410A     DESIGN PRESSURE",
  ],
  [
    ["Samsung", "RF28R7351SR", "0B7R4BBM100123A"],
    "SAMSUNG   REFRIGERATOR",
    "MODEL : RF28R7351SR        Contains FCC ID: A3LCWAP210M",
    "RATED VOLTAGE AC 115V/60Hz      Wi-Fi module model: CWAP210M",
    "S/N : OB7R4BBM100123A",
  ],
  [
    ["Miele", "G 7106 SCU", "00/123456789"],
    "Miele      Made in Germany",
    "Model G 7106 SCU    Type: HG07",
    "Nr. 00/123456789    M.-Nr. 11387530",
  ],
  [
    ["Weil-McLain", "WGO-4", "CP1234567"],
    "WEIL-McLAIN",
    "BURNER MODEL   AFG70MB3X",
    "BOILER MODEL   WGO-4",
    "MFG NO         386700824",
    "P/N            550-223-710",
    "SERIAL         CP1234567",
  ],
  [
    ["GE", "GTW465ASN1WW", "ZA123456G"],
    "Appliance Park, Louisville, KY 40225",
    "Give the model and serial number when you call for service",
    "1-800-432-2737",
    "MODEL         GTW465ASN1WW",
    "NO.",
    "",
    "SERIAL        ZA1234566",
    "NO.",
  ],
  [
    ["InSinkErator", "BADGER 5", "19051234567"],
    "in-sink-erator",
    "MODEL: BADGER 5",
    "S/N: 19051234567 1/2 HP",
  ],
])("a plate is read as %j", (expected, ...rows) => {
  const label = read(...rows);
  expect([label.brand[0], ...firsts(label)]).toEqual(expected);
});

test("letters misread among digits are mended, and the reading itself comes second", () => {
  expect(read("MODEL WTW51OOHWO").model).toEqual(["WTW5100HW0", "WTW51OOHWO"]);
  expect(read("MODEL WOS51ECOHS").model[0]).toBe("WOS51EC0HS");
  expect(read("MODEL PR0G5O-38N").model[0]).toBe("PROG50-38N");
  expect(read("MODEL MI40T6FBN").model[0]).toBe("MI40T6FBN");
});

test.each([0.5, Math.PI / 2, Math.PI])("a plate turned by %d radians reads the same", (angle) => {
  const lines = linesOf(["SERIAL            WTW5100HW0", "MODEL             CX1234567"]).map(
    ({ text, box }) => ({
      text,
      box: { ...box, ...pointIn({ x: 0, y: 0, angle }, box.x, box.y), angle },
    }),
  );
  expect(firsts(suggestFromLabel({ lines }))).toEqual(["CX1234567", "WTW5100HW0"]);
});

test("with no captions, every plausible string is offered, and no rating or UPC", () => {
  const label = read(
    "CX1234567",
    "120V~60Hz   R-410A   03/2021   150 PSI   0 36000 29145 2",
    "WTW5100HW0",
  );
  expect(label).toMatchObject({ model: WASHER, serial: [...WASHER].reverse() });
});

test("the word model in a sentence names nothing", () => {
  const label = read("Cost range of similar models    KWH4521", "", "", "ML17XC1-032-230");
  expect(label.model[0]).toBe("ML17XC1-032-230");
});

test("values overprinted half a line off keep the order of their captions", () => {
  const lines = linesOf(["MODEL     11026132411", "SERIAL    CNK8181G2C"]).map(({ text, box }) => ({
    text,
    box: { ...box, y: box.y + (/\d/.test(text) ? 16 : 0) },
  }));
  expect(firsts(suggestFromLabel({ lines }))).toEqual(["11026132411", "CNK8181G2C"]);
});

test("a lone value is not offered for the other field", () => {
  expect(read("SERIAL CX1234567")).toMatchObject({ model: [], serial: ["CX1234567"] });
});

test.each([
  ["Whirlpoo1", ["Whirlpool"]],
  ["LG Electronics Inc.", ["LG"]],
  ["KELVEX", ["KELVEX"]],
  ["WARNING", []],
  ["For general use, see page 2", []],
  ["Approved in the State of New York", []],
  ["American National Standard", []],
  ["GREENVILLE, MICHIGAN 48838", []],
])("the brands in %s are %j", (row, brands) => {
  expect(read(row).brand).toEqual(brands);
});

test("any text gives lists of distinct strings of at most 40 characters", () => {
  const piece = fc.oneof(
    fc.constantFrom("MODEL ", "S/N", "NO.", "1P", "?m=", "\x1d", "AB1234567".repeat(3)),
    fc.string({ unit: "binary" }),
  );
  const texts = fc.array(fc.array(piece).map((pieces) => pieces.join("")));
  const property = fc.property(texts, texts, (rows, scanned) => {
    const codes = scanned.map((text) => ({ text, format: "qr" }));
    for (const list of Object.values(suggestFromLabel({ lines: linesOf(rows), codes }))) {
      expect([...new Set(list)].filter((text) => /^[ -~À-ÿ]{1,40}$/.test(text))).toEqual(list);
    }
  });
  fc.assert(property, { seed: 4, numRuns: 200 });
});

test("captions printed under their values are paired with the row above", () => {
  const label = read("72KRT4", "MODEL", "72KX9B2TTAC", "ITEM NUMBER", "CX1234567", "SERIAL NUMBER");
  expect(firsts(label)).toEqual(["72KRT4", "CX1234567"]);
});

test("a number above the first caption does not reverse a top-down layout", () => {
  expect(firsts(read("AB778812C", "MODEL", "WTW5100HW0", "SERIAL", "CX1234567"))).toEqual(WASHER);
});

test("a model without digits is suggested when it is under its caption", () => {
  expect(read("CGA 2.17-M91", "", "", "MODEL", "HDV LP").model[0]).toBe("HDV LP");
});

test("ordinary words under a model caption are not suggested", () => {
  expect(read("MODEL", "MAX AMPS").model).toEqual([]);
});

test("a space is removed from a serial that then matches the brand's format", () => {
  expect(read("GE Appliances", "SERIAL TH 123456").serial[0]).toBe("TH123456");
});

test.each([
  ["WA50R5400AVIA4", "WA50R5400AV/A4"],
  ["DV210AEWJXAA", "DV210AEW/XAA"],
])("the misread slash in %s is restored", (recognized, expected) => {
  expect(read(`MODEL ${recognized}`).model[0]).toBe(expected);
});

test.each([
  ["Bradford White", "P038123456", "PD38123456"],
  ["GE Appliances", "0A123456G", "DA123456G"],
])("a zero in a %s serial is resolved by the brand's format", (brand, recognized, expected) => {
  expect(read(brand, `SERIAL ${recognized}`).serial[0]).toBe(expected);
});

test("a French serial caption is recognised with a letter missing", () => {
  expect(read("No de Sere: WTW5100HW0", "", "", "CX1234567").serial[0]).toBe("WTW5100HW0");
});

test("fragments of an illegible caption are not joined to the value", () => {
  expect(read("S NA E 2B71234567").serial[0]).toBe("2B71234567");
});

test("a length in centimetres is not suggested", () => {
  expect(read("182.5cm")).toMatchObject({ model: [], serial: [] });
});
