import { getFactWording } from "../features/sharing/factWording.js";
import { ENTITIES } from "../schema/registry.js";
import { unique } from "../utils/lists.js";

/** A value that one reader was given wins over what stands in for it in another's view. */
const mergeDisclosedValues = ({ disclosure, getFallback }, values, row) => {
  if (disclosure === "photos") return unique(values.flat());
  const fallback = getFallback?.(row, getFactWording());
  return values.find((value) => value !== fallback) ?? fallback;
};

/** Returns the union of several guests' `views` of one row, or null if there are none. */
export const mergeGuestViews = (table, views) => {
  if (views.length < 2) return views[0] ?? null;
  const row = Object.assign({}, ...views);
  for (const name of ENTITIES[table]?.disclosureFields ?? []) {
    const values = views.map((view) => view[name]).filter(Boolean);
    if (values.length) row[name] = mergeDisclosedValues(ENTITIES[table].fields[name], values, row);
  }
  return row;
};
