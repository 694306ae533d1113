import { z } from "zod";
import { defineCommand, defineUpdateCommand } from "../../../commands/define.js";
import { edit, insert } from "../../../commands/rows.js";
import { instant } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { DEFAULT_SETTINGS, settingsId } from "../settings.js";

export const editReminderSettings = defineCommand({
  table: "reminderSettings",
  capability: "manageOwnAccount",
  input: ENTITIES.reminderSettings.inputSchema.partial(),
  run: async (ctx, changes) => {
    const { user } = ctx.viewer;
    const id = settingsId(user);
    const settings =
      (await ctx.db.get("reminderSettings", id)) ??
      insert(ctx, "reminderSettings", { ...DEFAULT_SETTINGS, id, scope: user.scope });
    return edit(ctx, "reminderSettings", settings, changes);
  },
});

const markRead = (ctx, notice) =>
  ctx.db.put("notices", { ...notice, readAt: notice.readAt ?? ctx.now });

export const readNotice = defineUpdateCommand({
  table: "notices",
  capability: "manageOwnAccount",
  run: markRead,
});

/** `until` is when the newest notice on screen was made, so one that comes later stays unread. */
export const readNotices = defineCommand({
  table: "notices",
  capability: "manageOwnAccount",
  input: z.object({ until: instant }),
  run: async (ctx, { until }) => {
    const seen = { scope: ctx.viewer.user.scope, readAt: null, createdAt: { lte: until } };
    for (const notice of await ctx.db.find("notices", seen)) markRead(ctx, notice);
  },
});
