import { linesOf } from "../../../../test/plates/linesOf.js";
import { suggestFromCodes, suggestFromLabel } from "../suggestions.js";

const firsts = ({ model, serial }) => [model[0], serial[0]];
const scan = (format, ...texts) => suggestFromCodes(texts.map((text) => ({ text, format })));

/** Reads typed rows in which `[TEXT]` stands for a code at that place. */
const read = (...rows) => {
  const all = linesOf(rows);
  const codes = all
    .filter(({ text }) => text.startsWith("["))
    .map(({ text, box }) => ({ text: text.slice(1, -1), format: "Code128", box }));
  return suggestFromLabel({ codes, lines: all.filter(({ text }) => !text.startsWith("[")) });
};

describe("a live scanner", () => {
  test.each([
    ["WTW5100HW0\x1dCX1234567", "WTW5100HW0", "CX1234567"],
    ["WTW5100HW0<GS>CX1234567", "WTW5100HW0", "CX1234567"],
    ["CX1234567;WTW5100HW0", "WTW5100HW0", "CX1234567"],
    ["WFE505W0HB 1_R91234567  ", "WFE505W0HB1", "R91234567"],
    ["https://example.com/r?M=GXMH31H&S=ZA123456B", "GXMH31H", "ZA123456B"],
    ["http://example.com/?s=123456789?m=EN6-40", "EN6-40", "123456789"],
    ["https://example.com/?model=RF28%2FAA&serialNumber=0B7R4", "RF28/AA", "0B7R4"],
    ["https://example.com/model/XE50M06/serial/Q351912345", "XE50M06", "Q351912345"],
    ["Model: RU199iN\nSerial No: KB.CA-123456", "RU199iN", "KB.CA-123456"],
    ['{"model":"NPE-240A","serial":"7414C1234"}', "NPE-240A", "7414C1234"],
    ["[)>\x1e06\x1d1PAB123C4\x1dS99887766\x1e\x04", "AB123C4", "99887766"],
    ["(01)00012345678905(21)AB12345", undefined, "AB12345"],
    ["01000123456789051121010121AB12345\x1d240XY-77", "XY-77", "AB12345"],
    ["1PAB123C4", "AB123C4", undefined],
  ])("splits %j", (text, model, serial) => {
    expect(firsts(scan("datamatrix", text))).toEqual([model, serial]);
  });

  test.each([
    "CNK8181G2C",
    "005-3379497200006",
    "SN-4471-0098",
    "SN12345678",
    "SA1234567",
    "AB_12",
  ])("takes the lone barcode %s, however often it is seen, as the serial", (text) => {
    expect(scan("code128", text, text)).toEqual({
      model: [],
      serial: [text],
      brand: [],
      type: [],
      manufactureDate: [],
    });
  });

  test("tells two bare barcodes apart by shape, and offers each for the other field too", () => {
    expect(scan("code128", "CX1234567", "WTW5100HW0")).toMatchObject({
      model: ["WTW5100HW0", "CX1234567"],
      serial: ["CX1234567", "WTW5100HW0"],
    });
  });

  test.each([
    ["upc_a", "036000291452"],
    ["org.gs1.EAN-13", "4006381333931"],
    ["qr", "https://example.com/manuals/12345"],
    ["qr", "Call us on 5551234 for help with your washer"],
    ["qr", "Spring sale ends on January 31, 2008"],
    ["qr", "WIFI:S:Oven_12345;P:secret123;;"],
  ])("finds nothing in the %s code %s", (format, text) => {
    expect(scan(format, text)).toEqual({
      model: [],
      serial: [],
      brand: [],
      type: [],
      manufactureDate: [],
    });
  });

  test("takes the brand from a maker's link", () => {
    expect(scan("qr", "https://register.rheem.com/?s=Q351912345").brand).toEqual(["Rheem"]);
  });
});

describe("codes with print", () => {
  test("each barcode goes to the caption that it is by, whatever its shape", () => {
    const label = read("MODEL", "[11026132411]", "", "SERIAL", "[CNK8181G2C]");
    expect(firsts(label)).toEqual(["11026132411", "CNK8181G2C"]);
  });

  test("a barcode beats misread print, wherever it is", () => {
    const label = read("SERIAL CX1284S67", "MODEL WTW5100HW0", "", "", "[CX1234567]");
    expect(firsts(label)).toEqual(["WTW5100HW0", "CX1234567"]);
  });

  test("a printed serial that ends with a link's shorter one wins", () => {
    const label = read("SERIAL 1845123456789", "[http://example.com/?s=123456789?m=EN6-40]");
    expect(label).toMatchObject({ model: ["EN6-40"], serial: ["1845123456789", "123456789"] });
  });

  test.each(["[S4006A17320]", "[24ACC636A3004006A17320]"])("print trims the code %s", (code) => {
    const label = read("MODEL 24ACC636A300", "SERIAL 4006A17320", code);
    expect(firsts(label)).toEqual(["24ACC636A300", "4006A17320"]);
  });

  test("a printed model keeps the series suffix that a link omits", () => {
    const label = read("MODEL EN6-4O 110", "[http://example.com/?s=123456789?m=EN6-40]");
    expect(label.model).toEqual(["EN6-40 110", "EN6-40"]);
  });

  test("a barcode without separators takes those of the matching print", () => {
    expect(read("SERIAL 7100-22-31456", "[71002231456]").serial[0]).toBe("7100-22-31456");
  });

  test.each(["P", "30P", "Z", "ZM"])("print strips the data identifier %s", (prefix) => {
    expect(read("MODEL TQB424HLB200", `[${prefix}TQB424HLB200]`).model[0]).toBe("TQB424HLB200");
  });

  test("a barcode restores leading characters that the print lost", () => {
    expect(read("MODEL B424HLB200", "[TQB424HLB200]").model[0]).toBe("TQB424HLB200");
  });

  test("print drops a Code 39 check character", () => {
    const codes = [{ text: "4006A17320X", format: "Code39" }];
    const lines = linesOf(["SERIAL 4006A17320"]);
    expect(suggestFromLabel({ codes, lines }).serial[0]).toBe("4006A17320");
  });

  test("a barcode respells only the print that it repeats", () => {
    const label = read("PROD 24ACC636A0030010", "MODEL 24ACC636A300", "", "[24ACC636A0030010]");
    expect(label.model[0]).toBe("24ACC636A300");
  });

  test("a part number's barcode does not outrank captioned print", () => {
    const label = read("MODEL    WTW5100HW0", "SERIAL   CX1234567", "[W10998877]", "P/N W10998877");
    expect(firsts(label)).toEqual(["WTW5100HW0", "CX1234567"]);
  });
});
