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

const toTest = ([field, wanted]) => {
  if (wanted === undefined) throw new Error(`The condition on ${field} is undefined.`);
  if (Array.isArray(wanted)) {
    const values = new Set(wanted);
    return (row) => values.has(row[field]);
  }
  if (!isComparison(wanted)) return (row) => (row[field] ?? null) === wanted;
  const bounds = Object.entries(wanted);
  return (row) =>
    row[field] != null && bounds.every(([name, bound]) => COMPARISONS[name](row[field], bound));
};

export const matcher = (where) => {
  const tests = Object.entries(where).map(toTest);
  return (row) => tests.every((test) => test(row));
};
