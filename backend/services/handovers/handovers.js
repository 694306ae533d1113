import { loadVisible } from "@tendbook/domain/access/permissions.js";
import {
  checkOpen,
  loadBuyerRecords,
  previewOf,
} from "@tendbook/domain/features/handovers/handover.js";
import { readAs } from "../records/lists.js";

/** What an open offer holds today, for its buyer or an owner. */
export const previewHandover = (parts, user, id) =>
  readAs(parts, user, async ({ db, viewer }) => {
    await loadVisible({ db, viewer }, "handovers", id);
    const handover = await db.get("handovers", id);
    await checkOpen(db, handover);
    return previewOf(await loadBuyerRecords(db, handover, user.language));
  });
