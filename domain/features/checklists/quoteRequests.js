import { newId } from "../../utils/ids.js";
import { unique } from "../../utils/lists.js";
import { jobs } from "../business/entities/jobs.js";
import { describeRecommendation } from "./templates/describePoint.js";

/** Where the recommendations are too long for one problem, it names only their points. */
const describeProblem = (points, wording) => {
  const text = points
    .map((point) => `${point.label}: ${describeRecommendation(point, wording)}`)
    .join("\n");
  const fits = jobs.fields.problem.rule.safeParse(text).success;
  return fits ? text : unique(points.map(({ label }) => label)).join("\n");
};

/**
 * Returns the requests that make a new job, ready to be quoted, of some of the `recommendations`
 * of `job`. Each is `{ item, checklistId, point }`. The first request's row is the new job.
 */
export const buildQuoteRequests = (job, recommendations, wording) => {
  const quoteJobId = newId();
  const points = recommendations.map(({ point }) => point);
  const input = {
    id: quoteJobId,
    customerId: job.customerId,
    itemIds: unique(recommendations.map(({ item }) => item.id)),
    problem: describeProblem(points, wording),
    photoKeys: points.flatMap(({ photoKeys }) => photoKeys),
  };
  const links = recommendations.map(({ checklistId, point: { label, unit } }) => ({
    name: "linkPointToQuote",
    input: { id: checklistId, label, unit, quoteJobId },
  }));
  // A device does not hold the checklists of an archived job.
  return [{ name: "addJob", input }, ...(job.archived ? [] : links)];
};
