import { compareToRange, isOutOfRange } from "../points.js";

// `t` is the report's wording, and `format` the reader's.

export const formatReading = ({ value, unit }, { format }) =>
  value && [format.number(value), unit].filter(Boolean).join(" ");

export const describeRange = ({ min, max }, { t, format }) => {
  if (!min && !max) return null;
  const key = min && max ? "between" : min ? "atLeast" : "atMost";
  return t(`checklist.${key}`, { min: format.number(min), max: format.number(max) });
};

/** Returns what to tell the customer about a failed point. */
export const describeRecommendation = (point, { t }) =>
  point.note ?? t(`checklist.${isOutOfRange(point) ? compareToRange(point) : "needsAttention"}`);

/** Returns a point and its answer on one line. */
export const describeAnswer = (point, press) => {
  const { label, result, note } = point;
  const parts = [formatReading(point, press), result && press.t(`checklist.${result}`), note];
  return [label, parts.filter(Boolean).join(" · ")].filter(Boolean).join(": ");
};
