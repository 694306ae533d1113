export const unique = (values) => [...new Set(values)];

/**
 * Returns a stably sorted copy of `values`. `getKey` returns a primitive that compares with `<`.
 * Only distinct keys are sorted, because long lists of records share few dates.
 */
export const sortedBy = (values, getKey) => {
  const groups = groupBy(values, getKey);
  const keys = [...groups.keys()].sort((a, b) => (a < b ? -1 : a > b ? 1 : 0));
  const sortedValues = [];
  for (const key of keys) for (const value of groups.get(key)) sortedValues.push(value);
  return sortedValues;
};

/** Returns the `count` smallest `values` in order, without sorting the rest. */
export const sortPartially = (values, compare, count) => {
  const selectFirst = (candidates) => candidates.sort(compare).slice(0, count);
  let candidates = selectFirst(values.slice(0, count));
  for (let index = count; index < values.length; index++) {
    if (compare(values[index], candidates[count - 1]) < 0) candidates.push(values[index]);
    if (candidates.length === 2 * count) candidates = selectFirst(candidates);
  }
  return selectFirst(candidates);
};

/** A Map from each key to the values that have it. */
export const groupBy = (values, keyOf) => {
  const groups = new Map();
  for (const value of values) entryOf(groups, keyOf(value), () => []).push(value);
  return groups;
};

/** Returns the value of `key` in `map`, which `createValue` supplies on first use. */
export const entryOf = (map, key, createValue) => {
  const existingValue = map.get(key);
  if (existingValue !== undefined) return existingValue;
  const value = createValue();
  map.set(key, value);
  return value;
};

/** Returns the distinct `values`, with `substitutes` in the place of `target`. */
export const substituteValue = (values, target, substitutes) =>
  unique(values.flatMap((value) => (value === target ? substitutes : [value])));

/** Returns `values` as consecutive lists of at most `size`. */
export const splitIntoBatches = (values, size) =>
  Array.from({ length: Math.ceil(values.length / size) }, (_, index) =>
    values.slice(index * size, (index + 1) * size),
  );
