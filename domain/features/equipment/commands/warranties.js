import { loadManaged } from "../../../access/permissions.js";
import { changing, creating, purging } from "../../../commands/define.js";
import { checkLink, insert, merged } from "../../../commands/rows.js";
import { invalidField } from "../../../errors/refusal.js";
import { warranty } from "../../../records/household.js";
import { id } from "../../../schema/fieldRules.js";

const checked = async (ctx, row) => {
  const link = { table: "documents", field: "documentId", row, sharing: "itemId" };
  const documentId = await checkLink(ctx, link);
  if (row.lifetime) return { ...row, documentId, endDate: null };
  if (!row.endDate) throw invalidField("endDate", "required");
  if (row.endDate < row.startDate) throw invalidField("endDate", "ends_before_start");
  return { ...row, documentId, lifetime: false };
};

export const addWarranty = creating(
  "warranties",
  warranty.extend({ itemId: id }),
  async (ctx, input) => {
    const { scope } = await loadManaged(ctx, "items", input.itemId);
    return insert(ctx, "warranties", await checked(ctx, { ...input, scope }));
  },
);

export const editWarranty = changing(
  "warranties",
  warranty.partial(),
  async (ctx, row, changes) => {
    const lifetime = changes.lifetime ?? (changes.endDate ? false : undefined);
    return ctx.db.put("warranties", await checked(ctx, merged(ctx, row, { ...changes, lifetime })));
  },
);

export const deleteWarranty = purging("warranties");
