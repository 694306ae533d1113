import { z } from "zod";
import { edit } from "../../../commands/rows.js";
import { text, timeZone } from "../../../schema/fieldRules.js";
import { LANGUAGES } from "../signIn.js";

export const editProfile = {
  table: "users",
  input: z.object({ displayName: text(80), language: z.enum(LANGUAGES), timeZone }).partial(),
  run: async (ctx, changes) => {
    const user = edit(ctx, "users", await ctx.db.get("users", ctx.viewer.user.id), changes);
    for (const membership of ctx.viewer.memberships.filter(({ status }) => status === "active")) {
      ctx.db.put("memberships", { ...membership, displayName: user.displayName });
    }
    return user;
  },
};
