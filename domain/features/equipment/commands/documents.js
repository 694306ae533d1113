import { loadPermitted } from "../../../access/permissions.js";
import { defineCreateCommand, defineUpdateCommand } from "../../../commands/define.js";
import { edit, insert } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { id } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { withDisclosures } from "../../sharing/commands/withDisclosures.js";
import { defineTrashCommand } from "../../trash/commands/trashRecord.js";
import { defineMoveCommand } from "./moveRecord.js";

export const addDocument = withDisclosures(
  defineCreateCommand({
    table: "documents",
    capability: "edit",
    input: ENTITIES.documents.inputSchema.extend({ itemId: id, mediaKey: id }),
    run: async (ctx, input) => {
      const { scope } = await loadPermitted(ctx, "items", input.itemId);
      const file = await ctx.db.get("media", input.mediaKey);
      if (!file) throw refused("media_missing");
      const { mime, sizeBytes } = file;
      return insert(ctx, "documents", {
        ...input,
        scope,
        name: input.name ?? file.name,
        mime,
        sizeBytes,
      });
    },
  }),
);

export const editDocument = withDisclosures(
  defineUpdateCommand({
    table: "documents",
    capability: "edit",
    input: ENTITIES.documents.inputSchema.partial(),
    run: (ctx, row, changes) => edit(ctx, "documents", row, changes),
  }),
);

export const deleteDocument = defineTrashCommand("documents");

export const moveDocument = defineMoveCommand("documents");
