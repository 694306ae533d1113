import { toLocalDate } from "../../utils/dates.js";
import { ageOf } from "../equipment/age.js";
import { TYPES } from "../equipment/catalog/equipment.js";

/** How long before the end of its typical life an item is worth saving up for. */
const NOTICE_YEARS = 2;

const stageOf = ({ years }, [shortest, longest]) => {
  if (years > longest) return "past";
  if (years >= shortest) return "reached";
  return years >= shortest - NOTICE_YEARS ? "nearing" : "early";
};

/**
 * An item's `age` against the typical `life` of its type, or null if either is unknown. `years` is
 * the age with its fraction, and `ends` holds the first and last calendar year of that range.
 */
export const lifespanOf = (item, today) => {
  const life = TYPES[item.type]?.life;
  const age = ageOf(item, today);
  if (!life || !age || item.retiredDate) return null;
  const since = toLocalDate(item.installDate ?? item.purchaseDate ?? item.manufactureDate);
  const ends = life.map((years) => since.getFullYear() + years);
  return { age, years: age.years + age.months / 12, life, ends, stage: stageOf(age, life) };
};
