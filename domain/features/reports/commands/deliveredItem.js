import { insert } from "../../../commands/rows.js";
import { selectFields } from "../../../schema/selectRecords.js";
import { derivedId } from "../../../utils/ids.js";
import { deriveFiledId, deriveRecordId } from "../placements.js";

const insertWarranty = (ctx, { id: itemId, scope }, warranty) =>
  insert(ctx, "warranties", {
    ...warranty,
    id: derivedId("deliveredWarranty", itemId),
    scope,
    itemId,
  });

const insertTasks = (ctx, { id: itemId, scope }, delivery, piece) => {
  const placed = { ...delivery, placements: { [piece.itemId]: itemId } };
  // `nextDueDate` already counts this job, so `move` excludes its records from the schedule.
  const entryIds = piece.tasksDone.map((_, index) => deriveRecordId(placed, piece.itemId, index));
  for (const [index, task] of piece.dueNext.entries()) {
    insert(ctx, "tasks", {
      ...task,
      id: derivedId("deliveredTask", itemId, index),
      scope,
      itemId,
      firstDueDate: task.nextDueDate,
      move: { to: task.nextDueDate, on: delivery.sheet.date, entryIds },
    });
  }
};

/** Inserts a report's `piece` of equipment into `home`, with its warranty and upcoming tasks. */
export const insertDeliveredItem = (ctx, { delivery, home }, piece) => {
  const item = insert(ctx, "items", {
    ...selectFields("items", piece, "delivery"),
    id: deriveFiledId(delivery, piece.itemId, "deliveredItem", delivery.id, home.id, piece.itemId),
    scope: home.scope,
    propertyId: home.id,
    sharedWithTenant: false,
    createdBy: delivery.claimedBy,
  });
  if (piece.warranty) insertWarranty(ctx, item, piece.warranty);
  insertTasks(ctx, item, delivery, piece);
  return item;
};
