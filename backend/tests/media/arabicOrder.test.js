import { repairArabicOrder } from "../../adapters/text/arabicOrder.js";

const repairText = (text, lefts) =>
  repairArabicOrder(
    [...text].map((letter, index) => ({ text: letter, bounds: { left: lefts[index], top: 0 } })),
  )
    .map((character) => character.text)
    .join("");

test.each([
  ["a reversed lam-alef is put in order", "إصالح", [5, 4, 2, 3, 1], "إصلاح"],
  ["so is one whose letters share a box", "ال", [1, 1], "لا"],
  ["the article stays", "الماء", [5, 4, 3, 2, 1], "الماء"],
  [
    "a code in an Arabic line reads from the left",
    "رمز :24E",
    [8, 7, 6, 5, 2, 3, 4, 1],
    "رمز E:24",
  ],
])("%s", (_, text, lefts, expected) => expect(repairText(text, lefts)).toBe(expected));
