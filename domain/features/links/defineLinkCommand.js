import { defineCreateCommand } from "../../commands/define.js";
import { refused } from "../../errors/refusal.js";

/**
 * Defines a command that inserts the public link `input.id`. If a database restore lost that link,
 * its replay is refused, so that the sender learns that the URL which went out no longer works.
 */
export const defineLinkCommand = (options) => {
  const command = defineCreateCommand({ ...options, table: "publicLinks" });
  return {
    ...command,
    run: async (ctx, input) => {
      if (await ctx.db.get("tombstones", input.id)) throw refused("link_lost");
      return command.run(ctx, input);
    },
  };
};
