import { linesOf } from "../../../../test/plates/linesOf.js";
import { suggestFromLabel } from "../suggestions.js";

const readModel = (...rows) => suggestFromLabel({ lines: linesOf(rows) }).model[0];

describe.each([
  "202 LA EXPRESS",
  "LOGIC COMBI C30",
  "POWERWALL 2",
  "POWERSHRED79CI",
  "Archer AX1800",
  "USW-Flex-Mini",
  "EU2200i",
  "JC8012P4A1C_I_W_Y",
  "2500A",
  "X1",
])("the model %s", (model) => {
  test("is read whole on its caption's line", () => {
    expect(readModel(`MODEL: ${model}`, "SERIAL: 12345678")).toBe(model);
  });

  test("is read whole in a column beside its caption", () => {
    expect(readModel(`MODEL      ${model}`, "SERIAL     12345678")).toBe(model);
  });
});

test.each([
  ["Model 700 Humidifier", "700"],
  ["Model RG240T6N Recovery", "RG240T6N"],
  ["Model A2169 EMC 3124", "A2169"],
  ["MODEL: CUH-1215A 500GB", "CUH-1215A"],
  ["MODEL: BADGER 5 120V", "BADGER 5"],
  ["MODEL HD9252220-240V50/60HZ", "HD9252"],
])("the model in %s is %s", (row, expected) => {
  expect(readModel(row)).toBe(expected);
});

test("a misread word of the caption is not part of the model", () => {
  expect(readModel("MODEL NUNEER WTW5100HW0")).toBe("WTW5100HW0");
});

test("a small letter that resembles its capital is offered as the capital", () => {
  expect(readModel("MODEL WTw5100Hw0")).toBe("WTW5100HW0");
});
