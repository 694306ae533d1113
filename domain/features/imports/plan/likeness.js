import { groupBy, sortedBy } from "../../../utils/lists.js";

const filledIn = (traits) => Object.keys(traits).filter((field) => traits[field]);

export const keyOf = (traits, fields = filledIn(traits)) =>
  JSON.stringify(fields.map((field) => [field, traits[field].toLowerCase().replace(/\s/g, "")]));

/** Those with the same fields filled in are compared in one go, so no row scans every record. */
const byShape = (members) =>
  [...groupBy(members, ({ traits }) => filledIn(traits).join()).values()].map((group) => ({
    members: group,
    fields: filledIn(group[0].traits),
  }));

/** The pairs of shapes of which one has all the fields of the other, the closest first. */
const nestedShapes = (wanted, held) => {
  const pairs = wanted.flatMap((one) =>
    held.flatMap((other) => {
      const [fewer, more] = sortedBy([one.fields, other.fields], ({ length }) => length);
      const isNested = fewer.every((field) => more.includes(field));
      return isNested ? { one, other, shared: fewer, gap: more.length - fewer.length } : [];
    }),
  );
  return sortedBy(pairs, ({ gap }) => gap);
};

/**
 * Pairs records from a sheet with saved ones by their content alone: one of the two must say all
 * that the other does. Returns a Map from record to saved record, each used once, in order.
 */
export const pairByLikeness = (records, saved, { likenesses }) => {
  const shapesOf = (list) =>
    byShape(list.flatMap((record) => likenesses(record).map((traits) => ({ record, traits }))));
  const pairs = new Map();
  const taken = new Set();

  for (const { one, other, shared } of nestedShapes(shapesOf(records), shapesOf(saved))) {
    const free = other.members.filter(({ record }) => !taken.has(record));
    // Reversed, so that `pop` takes the first.
    const index = groupBy(free.reverse(), ({ traits }) => keyOf(traits, shared));
    for (const { record, traits } of one.members) {
      const alike = (!pairs.has(record) && index.get(keyOf(traits, shared))) || [];
      while (taken.has(alike.at(-1)?.record)) alike.pop();
      if (!alike.length) continue;
      pairs.set(record, alike.at(-1).record);
      taken.add(alike.pop().record);
    }
  }
  return pairs;
};

/** Like `pairByLikeness`, but pairs only records that also have the same notes. */
export const pairByNotes = (records, saved, { likenesses }) => {
  const hasNotes = ({ notes }) => notes;
  return pairByLikeness(records.filter(hasNotes), saved.filter(hasNotes), {
    likenesses: (record) =>
      likenesses(record).map((traits) => ({ ...traits, notes: record.notes })),
  });
};
