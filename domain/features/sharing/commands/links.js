import { changing, noInput } from "../../../commands/define.js";

// Revoking is a command and making a link is not. So after a restore from a backup, devices
// replay their revocations, and nothing that they replay can open a link.
export const revokeShareLink = changing("shareLinks", noInput, (ctx, link) =>
  ctx.db.put("shareLinks", { ...link, revokedAt: link.revokedAt ?? ctx.receivedAt }),
);
