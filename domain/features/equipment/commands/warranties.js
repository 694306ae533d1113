import { loadPermitted } from "../../../access/permissions.js";
import { defineCreateCommand, defineUpdateCommand } from "../../../commands/define.js";
import { checkLink, createRow, mergeFields } from "../../../commands/rows.js";
import { invalidField } from "../../../errors/refusal.js";
import { id } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { withDisclosures } from "../../sharing/commands/withDisclosures.js";
import { defineTrashCommand } from "../../trash/commands/trashRecord.js";

const checked = async (ctx, row) => {
  const link = { table: "documents", field: "documentId", row, sharing: "itemId" };
  const documentId = await checkLink(ctx, link);
  if (row.lifetime) return { ...row, documentId, endDate: null };
  if (!row.endDate) throw invalidField("endDate", "required");
  if (row.endDate < row.startDate) throw invalidField("endDate", "ends_before_start");
  return { ...row, documentId, lifetime: false };
};

export const addWarranty = withDisclosures(
  defineCreateCommand({
    table: "warranties",
    capability: "edit",
    input: ENTITIES.warranties.inputSchema.extend({ itemId: id }),
    run: async (ctx, input) => {
      const { scope } = await loadPermitted(ctx, "items", input.itemId);
      return ctx.db.put(
        "warranties",
        await checked(ctx, { ...createRow(ctx, "warranties", input), scope }),
      );
    },
  }),
);

export const editWarranty = withDisclosures(
  defineUpdateCommand({
    table: "warranties",
    capability: "edit",
    input: ENTITIES.warranties.inputSchema.partial(),
    run: async (ctx, row, changes) => {
      const lifetime = changes.lifetime ?? (changes.endDate ? false : undefined);
      return ctx.db.put(
        "warranties",
        await checked(ctx, mergeFields(ctx, row, { ...changes, lifetime })),
      );
    },
  }),
);

export const deleteWarranty = defineTrashCommand("warranties");
