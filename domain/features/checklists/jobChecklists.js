import { derivedId } from "../../utils/ids.js";
import { sortedBy } from "../../utils/lists.js";
import { getResult, isAnswered } from "./points.js";

/** Two devices that start one checklist on one item fill in the same row. */
export const deriveJobChecklistId = ({ jobId, itemId, name }) =>
  derivedId("jobChecklist", jobId, itemId, name);

/** Returns those of a job's `checklists` that are on the item `itemId`, oldest first. */
export const listItemChecklists = (checklists, itemId) =>
  sortedBy(
    checklists.filter((checklist) => checklist.itemId === itemId && !checklist.removed),
    ({ createdAt, id }) => createdAt + id,
  );

const toReportedPoint = ({ quoteJobId, ...point }) => ({ ...point, result: getResult(point) });

/** What a report says of an item's checklists: the points that were answered, with their results. */
export const listReportedChecklists = (checklists, itemId) =>
  listItemChecklists(checklists, itemId)
    .map(({ name, points }) => ({ name, points: points.filter(isAnswered).map(toReportedPoint) }))
    .filter(({ points }) => points.length > 0);

/** The points that a report gives for one piece of equipment. An older invoice has no `checklists`. */
export const listReportedPoints = ({ checklists = [] }) =>
  checklists.flatMap(({ points }) => points);

export const listChecklistPhotoKeys = (equipment) =>
  equipment.flatMap(listReportedPoints).flatMap(({ photoKeys }) => photoKeys);

/** Returns `{ piece, point }` for each failed point of a report's `equipment`. */
export const listRecommendations = (equipment) =>
  equipment.flatMap((piece) =>
    listReportedPoints(piece)
      .filter(({ result }) => result === "fail")
      .map((point) => ({ piece, point })),
  );
