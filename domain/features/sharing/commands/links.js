import { loadWholeRow } from "../../../access/permissions.js";
import { defineUpdateCommand } from "../../../commands/define.js";

// Revoking is a command and making a link is not. So after a restore from a backup, devices
// replay their revocations, and nothing that they replay can open a link.
export const revokeShareLink = defineUpdateCommand({
  table: "shareLinks",
  capability: "administer",
  // Only its maker and the admins of its items see a link.
  load: loadWholeRow,
  run: (ctx, link) =>
    ctx.db.put("shareLinks", { ...link, revokedAt: link.revokedAt ?? ctx.receivedAt }),
});
