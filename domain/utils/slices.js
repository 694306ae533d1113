/** Like `values.map(mapValue)`, but awaits the server's `yieldIfDue`, if given, after each value. */
export const mapWithYields = async (values, mapValue, yieldIfDue) => {
  if (!yieldIfDue) return values.map(mapValue);
  const results = [];
  for (const value of values) {
    results.push(mapValue(value, results.length));
    await yieldIfDue();
  }
  return results;
};
