import fc from "fast-check";
import { sortPartially } from "../lists.js";

test("sortPartially returns the start of a stable full sort", () => {
  const compare = (a, b) => a.key - b.key;
  const keyLists = fc.array(fc.nat(20), { maxLength: 60, size: "max" });
  const property = fc.property(keyLists, fc.integer({ min: 1, max: 10 }), (keys, count) => {
    const values = keys.map((key, index) => ({ key, index }));
    expect(sortPartially(values, compare, count)).toEqual(values.toSorted(compare).slice(0, count));
  });
  fc.assert(property, { seed: 1 });
});
