import { asciiDigits } from "./numbers.js";

/** Where a unit is, in the few words that fit an invitation or a list's row. */
export const unitName = (buildingName, label) => `${buildingName} · ${label}`;

/** A key that sorts unit 2 before unit 10. */
export const unitOrder = ({ label }) =>
  asciiDigits(label)
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(12, "0"));
