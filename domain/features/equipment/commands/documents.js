import { defineCreateCommand, defineUpdateCommand } from "../../../commands/define.js";
import { createRow, mergeFields } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { id } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { findRecordCurrency } from "../../properties/commands/workspaces.js";
import { withDisclosures } from "../../sharing/commands/withDisclosures.js";
import { defineTrashCommand } from "../../trash/commands/trashRecord.js";
import { loadParentFields, PARENT_INPUT } from "./loadParent.js";
import { defineMoveCommand } from "./moveRecord.js";

const saveDocument = async (ctx, document) => {
  const currency = document.amount ? await findRecordCurrency(ctx.db, document) : null;
  return ctx.db.put("documents", { ...document, currency });
};

export const addDocument = withDisclosures(
  defineCreateCommand({
    table: "documents",
    capability: "edit",
    input: ENTITIES.documents.inputSchema.extend({ ...PARENT_INPUT, mediaKey: id }),
    run: async (ctx, input) => {
      const parent = await loadParentFields(ctx, input);
      const file = await ctx.db.get("media", input.mediaKey);
      if (!file) throw refused("media_missing");
      const { mime, sizeBytes } = file;
      const values = { ...input, ...parent, name: input.name ?? file.name, mime, sizeBytes };
      return saveDocument(ctx, createRow(ctx, "documents", values));
    },
  }),
);

export const editDocument = withDisclosures(
  defineUpdateCommand({
    table: "documents",
    capability: "edit",
    input: ENTITIES.documents.inputSchema.partial(),
    run: (ctx, row, changes) => saveDocument(ctx, mergeFields(ctx, row, changes)),
  }),
);

export const deleteDocument = defineTrashCommand("documents");

export const moveDocument = defineMoveCommand("documents");
