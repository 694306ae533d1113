import { mergeFields, overwrite } from "../../../commands/rows.js";
import { unique } from "../../../utils/lists.js";

/**
 * Merges an edit of the list `field` into `row`. Only what the editor added to or removed from the
 * list that they saw is applied, so a colleague's concurrent change stays.
 */
export const mergeList = (ctx, row, field, editedIds) => {
  const seenIds = ctx.seen[field];
  if (!editedIds || !Array.isArray(seenIds)) return mergeFields(ctx, row, { [field]: editedIds });
  const keptIds = row[field].filter((id) => editedIds.includes(id) || !seenIds.includes(id));
  const addedIds = editedIds.filter((id) => !seenIds.includes(id));
  return overwrite(ctx, row, { [field]: unique([...keptIds, ...addedIds]) });
};
