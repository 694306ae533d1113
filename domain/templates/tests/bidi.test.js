import { isolateValue, joinWithDots } from "../bidi.js";

test.each([
  ["7 Elm Road", "ar-EG", "\u200f\u20687 Elm Road\u2069"],
  ["555 0100", "ar", "\u200f\u2068555 0100\u2069"],
  ["1,200.50", "ar", "1,200.50"],
  ["نور", "en", "\u200e\u2068نور\u2069"],
  ["7 Elm Road", "en", "7 Elm Road"],
])("isolateValue(%s, %s)", (value, language, expected) =>
  expect(isolateValue(value, language)).toBe(expected),
);

test("joinWithDots omits empty parts", () =>
  expect(joinWithDots(["Carrier", null, "", "Basement"], "en")).toBe("Carrier · Basement"));
