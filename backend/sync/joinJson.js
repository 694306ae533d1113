// These combine values that are already JSON text, without parsing them.

/** Unlike `Array.join`, concatenation does not copy the text at each level of nesting. */
const concatWithCommas = (texts) =>
  texts.reduce((result, text) => (result ? `${result},${text}` : text), "");

export const joinJsonArray = (jsonValues) => `[${concatWithCommas(jsonValues)}]`;

export const joinJsonObject = (jsonByKey) => {
  const members = Object.entries(jsonByKey).map(([key, json]) => `${JSON.stringify(key)}:${json}`);
  return `{${concatWithCommas(members)}}`;
};
