import { DISTINCT_BRANDS, EVERYDAY_BRANDS } from "../labels/brandNames.js";
import { squash } from "../search/search.js";

const BRANDS = new Set([...DISTINCT_BRANDS, ...EVERYDAY_BRANDS, "General Electric"].map(squash));

export const isBrand = (text) => BRANDS.has(squash(text));
