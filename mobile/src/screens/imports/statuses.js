import { resolveStatus } from "@tendbook/domain/features/imports/statuses.js";

/** How each thing that an import can do with a row looks. */
export const STATUSES = {
  new: { icon: "plus-circle-outline", tone: "success" },
  revived: { icon: "restore", tone: "success" },
  fills: { icon: "pencil-plus-outline", tone: "accent" },
  updated: { icon: "update", tone: "success" },
  present: { icon: "check", tone: "neutral" },
  deleted: { icon: "trash-can-outline", tone: "neutral" },
  skipped: { icon: "checkbox-blank-outline", tone: "neutral" },
};

export const FLAGGED = { icon: "alert-outline", tone: "warning" };

export const SKIPPED = { icon: "cancel", tone: "danger" };

export const countByStatus = (rows, selection) => {
  const counts = {};
  for (const row of rows) {
    const status = resolveStatus(row, selection);
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
};

export const countAdded = (counts) => (counts.new ?? 0) + (counts.revived ?? 0);
