import distance from "leven";
import { DISTINCT_BRANDS, EVERYDAY_BRANDS, MAKERS_MARKS } from "./brandNames.js";
import { findCaptions } from "./captions.js";
import { capitals, toAlphanumeric } from "./spelling.js";

const COMPANY = /^(?:$|CORP|INC|CO$|COMPANY|APPLIANCE|WATERHEATER|HEATING|PROFILE|SELECT|RANGE)/;
const HEADING =
  /WARN|CAUTION|DANGER|NOTICE|AVERT|ATTENTION|LISTED|MADE|ENERGY|HEAT|FURNACE|WASHER|DRYER|REFRIG|CONDITION|UNIT|OVEN|HOUSEHOLD|ELECTRIC|INTERTEK|CERTIF/;
/** Words that are one letter from a brand, as from Generac. */
const LOOKALIKE_WORD = /^GENER(?:AL?|IC)$/;

const keyOf = (text) => toAlphanumeric(capitals(text)).replace(/0/g, "O");

const NAMES = [
  ...DISTINCT_BRANDS.map((brand) => ({ brand, key: keyOf(brand), worth: 1 })),
  ...EVERYDAY_BRANDS.map((brand) => ({ brand, key: keyOf(brand), worth: 0.9, isEveryday: true })),
  ...Object.entries(MAKERS_MARKS).map(([mark, brand]) => ({ brand, key: keyOf(mark), worth: 0.6 })),
];

/** A name alone is a logo, which outranks the parent company's name in the small print. */
const strength = ({ key, isEveryday }, { whole, words }) => {
  if (whole === key) return 3;
  if (isEveryday) return whole.startsWith(key) && COMPANY.test(whole.slice(key.length)) ? 2 : 0;
  if (words.includes(key) || (key.length >= 5 && whole.startsWith(key))) return 2;
  if (key.length < 6) return 0;
  if (whole.includes(key)) return 2;
  const isMisreading = (word) =>
    !LOOKALIKE_WORD.test(word) && distance(word, key) <= key.length / 4.5;
  return [whole, ...words].some(isMisreading) ? 1 : 0;
};

/** An unknown maker's name is likely to be the largest print, if that is no heading. */
const largestName = ([line]) => {
  const text = capitals(line?.text ?? "");
  const isName = /^[A-Z][A-Z &.'-]{3,19}$/.test(text) && (line.confidence ?? 1) > 0.9;
  return isName && !HEADING.test(text) && !findCaptions(text).length ? [line.text] : [];
};

/** The brands that a label's print and links name, best first. */
export const findBrands = ({ codes, lines }) => {
  const bySize = [...lines].sort((a, b) => b.box.height - a.box.height);
  const hosts = codes.flatMap(({ text }) => /^https?:\/\/([^/?]+)/i.exec(text)?.[1] ?? []);
  const known = [...bySize.map(({ text }) => text), ...hosts]
    .map((text) => ({ whole: keyOf(text), words: capitals(text).split(/\W+/).map(keyOf) }))
    .flatMap((text) => NAMES.map((name) => [name.brand, name.worth * strength(name, text)]))
    .filter(([, score]) => score > 0)
    .sort((a, b) => b[1] - a[1])
    .map(([brand]) => brand);
  return known.length ? known : largestName(bySize);
};
