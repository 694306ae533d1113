import { defineUpdateCommand } from "../../../commands/define.js";
import { purge } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { withdrawRequests } from "../../serviceRequests/commands/withdrawal.js";
import { checkRestorable } from "../retention.js";

export const trashItem = defineUpdateCommand({
  table: "items",
  capability: "delete",
  run: async (ctx, row) => {
    await withdrawRequests(ctx, { itemId: row.id });
    // The 30 days start when the others can see it, however long this device was offline.
    return ctx.db.put("items", { ...row, deletedAt: row.deletedAt ?? ctx.receivedAt });
  },
});

export const restoreItem = defineUpdateCommand({
  table: "items",
  capability: "delete",
  run: (ctx, row) => {
    checkRestorable(ctx, row);
    return ctx.db.put("items", { ...row, deletedAt: null });
  },
});

export const purgeItem = defineUpdateCommand({
  table: "items",
  capability: "administer",
  run: (ctx, row) => {
    if (!row.deletedAt) throw refused("not_in_trash");
    return purge(ctx, "items", [row]);
  },
});
