import { notesRule } from "../../schema/fieldTypes.js";
import { groupBy, unique } from "../../utils/lists.js";
import { checked } from "./cells.js";

const merged = (group, part) => {
  const records = group.map(({ record }) => record);
  const lines = unique(records.flatMap((record) => record.notes?.split("\n") ?? []));
  const { value, error } = checked(notesRule, lines.join("\n"));
  // Notes too long for one record are kept whole by keeping the rows apart.
  if (error) return group;
  const all = records.flatMap((record) => record[part.table]);
  const parts = [...groupBy(all, part.keyOf).values()].map(([first]) => first);
  return { ...group[0], record: { ...records[0], notes: value, [part.table]: parts } };
};

/** A customer who stands on several rows is one customer with several sites. */
export const mergeRepeats = (entries, { sameKey, part }) => {
  const keyOf = (entry) => (!entry.exportedId && sameKey?.(entry.record)) || entry;
  const groups = [...groupBy(entries, keyOf).values()];
  return groups.flatMap((group) => (group.length > 1 ? merged(group, part) : group));
};
