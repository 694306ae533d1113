import { sortedBy } from "../../utils/lists.js";

/** Most pressing first. */
export const URGENCIES = ["emergency", "urgent", "normal"];

export const STEP_KINDS = ["reply", "urgency", "requested", "visit", "visitCancelled", "reopened"];

/** A row that an older release cached has no `urgency`. */
export const getUrgency = ({ urgency }) => urgency ?? "normal";

/** Returns open problems by urgency, then resolved ones. Among equals, the newest is first. */
export const sortProblems = (problems) =>
  sortedBy(sortedBy(problems, ({ createdAt }) => createdAt).reverse(), (problem) =>
    problem.status === "open" ? URGENCIES.indexOf(getUrgency(problem)) : URGENCIES.length,
  );

/** True once the landlord's side has acted on a tenant's report, which then cannot be withdrawn. */
export const isAnswered = ({ tenancyId }, steps) =>
  Boolean(tenancyId) && steps.some(({ authorRole }) => authorRole !== "tenant");

const sortSteps = (steps) => sortedBy(steps, ({ createdAt, id }) => createdAt + id);

/** Returns the step that says who is coming to an open `problem`, or null. */
export const findCurrentVisit = (problem, steps) => {
  let visit = null;
  for (const step of problem.status === "open" ? sortSteps(steps) : []) {
    const cancelsVisit = step.kind === "visitCancelled" && step.visitorName === visit?.visitorName;
    if (step.kind === "visit") visit = step;
    else if (step.kind === "reopened" || cancelsVisit) visit = null;
  }
  return visit;
};

/** False once a later step or the resolution has overtaken `step`. A reply is never overtaken. */
export const isStepCurrent = (step, problem, steps) => {
  if (step.kind === "reply") return true;
  if (step.kind === "visit") return findCurrentVisit(problem, steps)?.id === step.id;
  return problem.status === "open" && (step.kind !== "urgency" || step.urgency === problem.urgency);
};

const buildResolution = (key, date, text) => ({
  id: `${key}/resolved`,
  kind: "resolved",
  date,
  text,
});

/**
 * Returns all that has happened to `problem`, oldest first. Its report and its resolution are read
 * from the problem itself, so they follow an edit or a withheld text, and need no stored step.
 * An entry of the kind "resolved" has a `date` in place of `createdAt`.
 */
export const buildTimeline = (problem, steps) => {
  const { id, createdAt, reporterName, resolvedDate, resolution } = problem;
  const repairs = [...(problem.earlierRepairs ?? [])];
  const takeRepair = (date) => {
    const index = repairs.findIndex((repair) => repair.date === date);
    return index < 0 ? null : repairs.splice(index, 1)[0];
  };
  const storedEntries = sortSteps(steps).flatMap((step) =>
    step.kind === "reopened"
      ? [buildResolution(step.id, step.resolvedDate, takeRepair(step.resolvedDate)?.summary), step]
      : step,
  );
  // An older release kept these repairs, but not when the problem was reopened.
  const olderEntries = repairs.flatMap(({ date, summary }, index) => [
    buildResolution(`${id}/${index}`, date, summary),
    { id: `${id}/${index}/reopened`, kind: "reopened" },
  ]);
  return [
    { id: `${id}/reported`, kind: "reported", createdAt, authorName: reporterName },
    ...olderEntries,
    ...storedEntries,
    ...(resolvedDate ? [buildResolution(id, resolvedDate, resolution)] : []),
  ];
};
