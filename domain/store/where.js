// A `where` maps each field to a value, null, a list of values, or comparisons such as
// `{ gt: "a" }` and `{ not: null }`. As in SQL, null is neither above nor below anything.

const COMPARISONS = {
  lt: (value, bound) => value < bound,
  lte: (value, bound) => value <= bound,
  gt: (value, bound) => value > bound,
  gte: (value, bound) => value >= bound,
  not: (value, bound) => value !== bound,
};

export const isComparison = (wanted) =>
  wanted !== null && typeof wanted === "object" && !Array.isArray(wanted);

/** Returns the distinct values that a `condition` other than a comparison matches. */
export const listValues = (condition) =>
  Array.isArray(condition) ? [...new Set(condition)] : [condition];

const createPredicate = ([field, condition]) => {
  if (condition === undefined) throw new Error(`The condition on ${field} is undefined.`);
  if (Array.isArray(condition)) {
    // Comparing with one string is much faster than hashing each row's value.
    if (condition.length === 1) return (row) => row[field] === condition[0];
    const values = new Set(condition);
    return (row) => values.has(row[field]);
  }
  if (!isComparison(condition)) return (row) => (row[field] ?? null) === condition;
  const bounds = Object.entries(condition);
  return (row) =>
    row[field] != null && bounds.every(([name, bound]) => COMPARISONS[name](row[field], bound));
};

export const matcher = (where) => {
  const predicates = Object.entries(where).map(createPredicate);
  if (predicates.length === 1) return predicates[0];
  return (row) => predicates.every((predicate) => predicate(row));
};
