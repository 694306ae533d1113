import { isolateValue, joinWithDots } from "../../../templates/bidi.js";
import { compareToRange, isOutOfRange } from "../points.js";

// `t` is the report's wording, and `format` the reader's.

/** The number and the unit are isolated apart, so that "-5" and "°C" each keep their order. */
export const formatReading = ({ value, unit }, { format }) => {
  if (!value) return null;
  const parts = [format.number(value), unit].filter(Boolean);
  return parts.map((part) => isolateValue(part, format.language)).join(" ");
};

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
  const { language } = press.format;
  return [label && isolateValue(label, language), joinWithDots(parts, language)]
    .filter(Boolean)
    .join(": ");
};
