import { loadManaged } from "../../../access/permissions.js";
import { changing, creating, purging } from "../../../commands/define.js";
import { edit, insert } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { document } from "../../../records/household.js";
import { id } from "../../../schema/fieldRules.js";

export const addDocument = creating(
  "documents",
  document.extend({ itemId: id, mediaKey: id }),
  async (ctx, input) => {
    const { scope } = await loadManaged(ctx, "items", input.itemId);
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
);

export const editDocument = changing("documents", document.partial(), (ctx, row, changes) =>
  edit(ctx, "documents", row, changes),
);

export const deleteDocument = purging("documents");
