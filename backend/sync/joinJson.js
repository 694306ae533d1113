// These combine values that are already JSON text, without parsing them.

export const joinJsonArray = (jsonValues) => `[${jsonValues.join(",")}]`;

export const joinJsonObject = (jsonByKey) => {
  const members = Object.entries(jsonByKey).map(([key, json]) => `${JSON.stringify(key)}:${json}`);
  return `{${members.join(",")}}`;
};
