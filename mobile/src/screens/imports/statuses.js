/** How each thing that an import can do with a row looks. */
export const STATUSES = {
  new: { icon: "plus-circle-outline", tone: "success" },
  revived: { icon: "restore", tone: "success" },
  fills: { icon: "pencil-plus-outline", tone: "accent" },
  present: { icon: "check", tone: "neutral" },
  deleted: { icon: "trash-can-outline", tone: "neutral" },
};

export const FLAGGED = { icon: "alert-outline", tone: "warning" };

export const SKIPPED = { icon: "cancel", tone: "danger" };

export const countByStatus = (rows) => {
  const counts = {};
  for (const { status } of rows) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
};

export const countAdded = (counts) => (counts.new ?? 0) + (counts.revived ?? 0);
