import { id } from "../../schema/fieldRules.js";
import { toCompactKey } from "../search/search.js";
import { checked, lineOf } from "./cells.js";

const DIGIT_SEPARATOR = /(?<=\p{Nd})[^\p{L}\p{Nd}]+(?=\p{Nd})/u;

/** "Apt. 2b" is "2B", but a separator between digits counts: "1-11" is not "11-1". */
const normalizeLabel = (label) =>
  label
    .split(DIGIT_SEPARATOR)
    .map(toCompactKey)
    .join("-")
    .replace(/^(unit|apartment|apt|flat)/, "");

const findUnits = (units, text) => {
  const exactMatches = units.filter((unit) => unit.id === text || unit.label === text);
  if (exactMatches.length) return exactMatches;
  const label = normalizeLabel(text);
  return units.filter((unit) => normalizeLabel(unit.label) === label);
};

export const readUnit = (cell, { units }) => {
  const text = lineOf(cell);
  const matches = findUnits(units, text);
  if (matches.length > 1) return { error: "import_ambiguous_unit" };
  // An exported unit's id means nothing in another building.
  if (matches.length || checked(id, text).value) return { value: matches[0]?.id };
  return { error: "import_unknown_unit" };
};
