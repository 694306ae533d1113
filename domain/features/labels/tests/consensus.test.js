import { selectConsensus } from "../consensus.js";

const selectFrom = (...pairs) =>
  selectConsensus(pairs.map(([text, confidence]) => ({ text, confidence })));

test("the majority outweighs a slightly more confident reading", () => {
  const { reading } = selectFrom(["DWB0B7070", 0.94], ["DW80B7070", 0.92], ["DW80B7070", 0.9]);
  expect(reading.text).toBe("DW80B7070");
});

test("a legible reading outweighs repeated illegible ones", () => {
  const { reading } = selectFrom(["OE31T0T", 0.55], ["OE31T0T", 0.5], ["DLE3170W", 0.9]);
  expect(reading.text).toBe("DLE3170W");
});

test("an underscore is kept when only one reading has it", () => {
  expect(selectFrom(["JC80 W", 0.97], ["JC80_W", 0.95]).reading.text).toBe("JC80_W");
});

test.each([
  [true, "MODEL:AB1234", 0.97],
  [false, "MODEL : AB1284", 0.97],
  [false, "MODEL : AB 1234", 0.97],
  [false, "MODEL : AB1234", 0.8],
])("isConfirmed is %s after a second reading of %s at %d", (expected, text, confidence) => {
  expect(selectFrom(["MODEL : AB1234", 0.9], [text, confidence]).isConfirmed).toBe(expected);
});
