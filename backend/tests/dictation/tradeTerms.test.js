import { adoptTradeTerms } from "../../adapters/speech/tradeTerms.js";

test.each([
  ["refresher was low", "refrigerant was low", "refrigerant was low"],
  ["the condensate train leaks", "the condensate drain leaks", "the condensate drain leaks"],
  ["i fixed the torch and spring", "by fixed the torsion spring", "i fixed the torsion spring"],
  ["she said that it works", "she said vent it works", "she said that it works"],
  ["it is not cracked", "it is cracked", "it is not cracked"],
])("%j, also heard as %j, is %j", (text, alternative, expected) => {
  expect(adoptTradeTerms(text, alternative)).toBe(expected);
});
