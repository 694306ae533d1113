import { loadPermitted, loadWholeRow } from "../../../access/permissions.js";
import { defineUpdateCommand } from "../../../commands/define.js";
import { needsAttention } from "../mails.js";
import { applyMailLimits } from "../queueMail.js";

/** Queues a failed mail again, under the same Message-ID. Any other mail is left as it is. */
export const retryMail = defineUpdateCommand({
  table: "mails",
  capability: "edit",
  run: async (ctx, mail) => {
    if (mail.status !== "failed") return mail;
    ctx.emit("mailQueued", { mailId: mail.id });
    return ctx.db.put("mails", {
      ...mail,
      senderId: ctx.viewer.user.id,
      status: "queued",
      failure: await applyMailLimits(ctx, mail, { isRefusable: true }),
      reason: null,
      dismissedAt: null,
    });
  },
});

/** Loads a mail that the viewer sent, or that is in their own scope. */
const loadOwnMail = async (ctx, table, id) => {
  const mail = await loadWholeRow(ctx, table, id);
  return mail.senderId === ctx.viewer.user.id ? mail : loadPermitted(ctx, table, id);
};

/** Takes a failed mail off its sender's Home. Its record still shows the failure. */
export const dismissMail = defineUpdateCommand({
  table: "mails",
  capability: "manageOwnAccount",
  load: loadOwnMail,
  run: (ctx, mail) =>
    needsAttention(mail) ? ctx.db.put("mails", { ...mail, dismissedAt: ctx.now }) : mail,
});
