import { buildLocale, formatFor } from "../format.js";

test.each(["SA", "EG", undefined])("Arabic in the region %s has Latin digits only", (region) => {
  const format = formatFor(buildLocale("ar", region));
  const text = [format.date("2027-01-09"), format.number(1.5), format.money("45.50", "SAR")].join();
  expect(text.match(/\p{Nd}+/gu)).toEqual(["9", "2027", "1", "5", "45", "50"]);
});

test.each([
  ["en", "M"],
  ["ar", "3"],
])("March's tick in %s is %s", (language, expected) =>
  expect(formatFor(buildLocale(language, "JO")).monthTick("2027-03-01")).toBe(expected),
);
