import { sortedBy } from "../../utils/lists.js";
import { keyOf, KINDS } from "./kinds.js";

/**
 * The notices that are still true, newest first, each with its `record`. Only a record's latest
 * counts. One whose task is done, or whose record the user can no longer see, is left out.
 */
export const currentNotices = (view, user, today) => {
  const latest = new Map();
  for (const notice of sortedBy(view.find("notices"), ({ createdAt }) => createdAt).reverse()) {
    // A newer server may send a kind that this app does not know.
    const kind = KINDS[notice.kind];
    const record = kind && view.get(kind.table, notice.recordId);
    if (!record || latest.has(record.id)) continue;
    // The key of a recurring occasion has a suffix.
    const isSameOccasion = notice.key.startsWith(keyOf(notice.kind, record));
    if (isSameOccasion && kind.holds(record, view, user) && !kind.hasExpired?.(record, today)) {
      latest.set(record.id, { ...notice, record });
    }
  }
  return [...latest.values()];
};
