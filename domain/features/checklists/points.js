import { mapFileKeys } from "../../schema/fieldTypes.js";

const isSamePoint = (point, other) =>
  point.label === other.label && (point.unit ?? null) === (other.unit ?? null);

export const findPoint = (points, key) => points.find((point) => isSamePoint(point, key));

export const isAnswered = ({ result, value, note, photoKeys }) =>
  Boolean(result || value || note || photoKeys.length);

/** Returns "low", "normal" or "high", or null without both a value and a range. */
export const compareToRange = ({ value, min, max }) => {
  if (!value || !(min || max)) return null;
  if (min && Number(value) < Number(min)) return "low";
  return max && Number(value) > Number(max) ? "high" : "normal";
};

export const isOutOfRange = (reading) => ["low", "high"].includes(compareToRange(reading));

/** Returns "pass", "fail" or null. A reading goes by its range, unless it was given a result. */
export const getResult = (point) => {
  const level = compareToRange(point);
  return point.result ?? (level && (level === "normal" ? "pass" : "fail"));
};

export const isFailed = (point) => getResult(point) === "fail";

export const mapPointPhotos = (points, mapKey) =>
  points.map((point) => ({ ...point, photoKeys: mapFileKeys(point.photoKeys, mapKey) }));

/** The same for a report's piece of equipment. That of an older invoice has no `checklists`. */
export const mapChecklistPhotos = (piece, mapKey) => {
  if (!piece.checklists) return piece;
  const mapChecklist = ({ name, points }) => ({ name, points: mapPointPhotos(points, mapKey) });
  return { ...piece, checklists: piece.checklists.map(mapChecklist) };
};
