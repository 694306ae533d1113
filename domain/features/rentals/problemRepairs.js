/** Returns the repairs that a problem records because they were to no item, oldest first. */
export const listProblemRepairs = (problem) => {
  const { resolvedDate: date, resolution: summary, cost, currency, provider, notes } = problem;
  const earlierRepairs = problem.earlierRepairs ?? [];
  const hasDetails = date && (cost || provider || notes);
  return hasDetails
    ? [...earlierRepairs, { date, summary, cost, currency, provider, notes }]
    : earlierRepairs;
};
