/** Returns the paid repairs that a problem records because they were to no item, oldest first. */
export const listPaidRepairs = ({ earlierRepairs, resolvedDate, resolution, cost, currency }) => [
  ...(earlierRepairs ?? []),
  ...(cost ? [{ date: resolvedDate, summary: resolution, cost, currency }] : []),
];
