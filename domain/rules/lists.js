export const unique = (values) => [...new Set(values)];

/** A sorted copy, by a key that compares with < and >. */
export const sortedBy = (values, keyOf) =>
  values
    .map((value) => ({ value, key: keyOf(value) }))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({ value }) => value);

/** A Map from each key to the values that have it. */
export const groupBy = (values, keyOf) => {
  const groups = new Map();
  for (const value of values) entryOf(groups, keyOf(value), () => []).push(value);
  return groups;
};

/** The Map's entry for a key, made on first use. */
export const entryOf = (map, key, make) => {
  if (!map.has(key)) map.set(key, make());
  return map.get(key);
};
