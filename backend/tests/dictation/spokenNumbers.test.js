import { convertSpokenNumbers } from "../../adapters/speech/spokenNumbers.js";

test.each([
  ["sixteen by twenty five", "16 by 25"],
  ["one hundred and twenty degrees", "120 degrees"],
  ["between two hundred and three hundred", "between 200 and 300"],
  ["two thousand four hundred six", "2406"],
  ["twelve hundred", "1200"],
  ["three point zero five inches", "3.05 inches"],
  ["low by two pounds", "low by 2 pounds"],
  ["two twenty amp breakers", "two 20 amp breakers"],
  ["fitted a new one", "fitted a new one"],
  ["at one point the tenant often called someone", "at one point the tenant often called someone"],
])("%j is written as %j", (spoken, expected) => {
  expect(convertSpokenNumbers(spoken)).toBe(expected);
});
