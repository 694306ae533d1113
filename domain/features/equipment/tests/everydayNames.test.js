import { readFileSync } from "node:fs";
import { guessKind } from "../catalog/guessKind.js";

// Model-written and model-labelled before the catalog was, and held out from it. Do not tune to them.
const EXPECTED_TYPES = JSON.parse(readFileSync(new URL("everydayNames.json", import.meta.url)));

const mismatches = Object.entries(EXPECTED_TYPES)
  .map(([name, expected]) => ({ name, expected, actual: guessKind(name)?.type ?? null }))
  .filter(({ expected, actual }) => actual !== expected);

test("at most 10 of 100 everyday names miss their type", () =>
  expect(mismatches.length).toBeLessThanOrEqual(10));

test("no everyday name gets a wrong type", () =>
  expect(mismatches.filter(({ actual }) => actual)).toEqual([]));
