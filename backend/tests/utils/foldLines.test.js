import { foldLines as foldWithLibrary } from "ical-generator";
import { foldLines } from "../../utils/foldLines.js";

test.each([
  ["a line at the limit", "a".repeat(74)],
  ["a line over the limit", "a".repeat(75)],
  ["several lines", `${"a".repeat(200)}\r\nb\r\n`],
  ["Arabic", `x${"مرشح ".repeat(40)}`],
  ["emoji", `x${"🔧".repeat(60)}`],
])("folds %s as ical-generator does", (name, text) => {
  expect(foldLines(text)).toBe(foldWithLibrary(text));
});
