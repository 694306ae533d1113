import { z } from "zod";
import { text, timeZone } from "../records/fields.js";
import { LANGUAGES } from "../records/signIn.js";
import { edit } from "./rows.js";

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
