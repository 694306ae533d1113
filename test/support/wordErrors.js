export const listWords = (text) => `${text}`.toLowerCase().match(/[a-z']+|\d+(\.\d+)?/g) ?? [];

/** The words that must be changed, added or dropped to turn `actual` into `expected`. */
export const countWordErrors = (expected, actual) => {
  const actualWords = listWords(actual);
  let distances = [...actualWords.keys(), actualWords.length];
  for (const word of listWords(expected)) {
    const next = [distances[0] + 1];
    actualWords.forEach((other, index) => {
      const substitution = distances[index] + (word === other ? 0 : 1);
      next.push(Math.min(substitution, distances[index + 1] + 1, next[index] + 1));
    });
    distances = next;
  }
  return distances.at(-1);
};

export const getWordErrorRate = (expected, actual) =>
  countWordErrors(expected, actual) / listWords(expected).length;
