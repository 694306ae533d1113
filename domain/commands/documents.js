import { loadManaged } from "../access/rights.js";
import { refused } from "../errors/refusal.js";
import { id } from "../records/fields.js";
import { document } from "../records/household.js";
import { changing, creating, purging } from "./define.js";
import { edit, insert } from "./rows.js";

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
