import { defineCommand } from "../../../commands/define.js";
import { edit } from "../../../commands/rows.js";
import { ENTITIES } from "../../../schema/registry.js";

export const editProfile = defineCommand({
  table: "users",
  capability: "manageOwnAccount",
  input: ENTITIES.users.inputSchema.partial(),
  run: async (ctx, changes) => {
    const user = edit(ctx, "users", await ctx.db.get("users", ctx.viewer.user.id), changes);
    for (const membership of ctx.viewer.memberships.filter(({ status }) => status === "active")) {
      ctx.db.put("memberships", { ...membership, displayName: user.displayName });
    }
    return user;
  },
});
