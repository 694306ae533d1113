import { formatReading } from "@tendbook/domain/features/checklists/templates/describePoint.js";
import { formatFor } from "@tendbook/domain/templates/format.js";
import { expect, test } from "./fixtures.js";

const format = formatFor("ar-JO-u-nu-latn");

/** Resolves to the visible ASCII characters and degree signs of an element, from left to right. */
const readVisualOrder = (locator) =>
  locator.evaluate(({ firstChild: textNode }) => {
    const getLeft = (index) => {
      const range = new Range();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + 1);
      return range.getBoundingClientRect().left;
    };
    return [...textNode.data.matchAll(/[!-~°]/g)]
      .sort((first, second) => getLeft(first.index) - getLeft(second.index))
      .join("");
  });

for (const [description, text, expected] of [
  ["an amount", format.money("15", "USD"), "USD15.00"],
  ["a negative amount", format.money("-1500", "USD"), "USD-1,500.00"],
  ["a reading", formatReading({ value: "48", unit: "°C" }, { format }), "°C48"],
  ["a negative reading", formatReading({ value: "-18", unit: "°C" }, { format }), "°C-18"],
]) {
  test(`in Arabic, ${description} keeps its sign and has its unit on the left`, async ({
    page,
  }) => {
    await page.setContent(`<p dir="rtl">المجموع ${text}</p>`);
    expect(await readVisualOrder(page.locator("p"))).toBe(expected);
  });
}
