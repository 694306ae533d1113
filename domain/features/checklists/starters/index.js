import ar from "./ar.js";
import { STARTERS } from "./definitions.js";
import en from "./en.js";

const WORDS = { en, ar };

const usesCustomaryUnits = ({ country, currency }) =>
  country ? country === "US" : currency === "USD";

/**
 * Returns the starters that `business` has not made one of its own `checklists` from, in
 * `language` and the units of its country. Each is a valid input for a new checklist.
 */
export const listStarters = (business, checklists, language) => {
  const { names, labels } = WORDS[language];
  const buildPoint = ({ key, kind, metric = [], customary = [] }) => {
    const [unit = null, min = null, max = null] = usesCustomaryUnits(business) ? customary : metric;
    return { label: labels[key], kind, unit, min, max };
  };
  return Object.entries(STARTERS)
    .filter(([key]) => !checklists.some(({ starterKey }) => starterKey === key))
    .map(([key, { types, points }]) => ({
      starterKey: key,
      name: names[key],
      types,
      points: points.map(buildPoint),
    }));
};
