/** What to do where a row differs from its saved record: keep either one, or both. */
export const DECISIONS = ["old", "new", "both"];

export const getDecision = (row, { decisions, update }) =>
  decisions[row] ?? (update ? "new" : "old");

/**
 * Returns the status of a previewed row under the user's `choices`, in which `skippedRows` is a
 * Set. The app and the server share this, so that unticking a row needs no new preview.
 */
export const resolveStatus = ({ row, status, changes }, choices) => {
  if (choices.skippedRows.has(row)) return "skipped";
  if (!changes) return status;
  return { old: status, new: "updated", both: "new" }[getDecision(row, choices)];
};
