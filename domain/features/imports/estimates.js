const WORDS = String.raw`about|around|approx(?:imately)?|circa|ca?(?=[. ])|est(?:imated?)?|roughly|etwa|ungefähr|env(?:iron)?|vers|aprox|حوالي|نحو|تقريبً?اً?`;

const MARKER = new RegExp(
  String.raw`^(?:[~≈]|(?:${WORDS})\.?(?!\p{L}))\s*|\s?(?:\?|-?ish|\(?(?<!\p{L})(?:${WORDS})\.?\)?)$`,
  "giu",
);

/** Returns `text` without the marker of an estimate, as in "~4000", "circa 2010" or "300?". */
export const stripEstimateMarker = (text) => text.replace(MARKER, "");

/** Marks the `result` of reading a cell as an estimate, unless it is approximate already. */
export const markAsEstimate = (result) => {
  const mark = (reading) => (reading.value ? { precision: "estimate", ...reading } : reading);
  if (!result.readings) return mark(result);
  const readings = Object.entries(result.readings).map(([key, reading]) => [key, mark(reading)]);
  return { ...mark(result), readings: Object.fromEntries(readings) };
};
