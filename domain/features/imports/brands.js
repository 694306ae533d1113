import { DISTINCT_BRANDS, EVERYDAY_BRANDS } from "../labels/brandNames.js";
import { toCompactKey } from "../search/search.js";

const BRANDS = new Set(
  [...DISTINCT_BRANDS, ...EVERYDAY_BRANDS, "General Electric"].map(toCompactKey),
);

export const isBrand = (text) => BRANDS.has(toCompactKey(text));
