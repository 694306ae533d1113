import { loadPermitted } from "../../../access/permissions.js";
import { defineCreateCommand, defineUpdateCommand } from "../../../commands/define.js";
import { checkLink, insert, mergeFields } from "../../../commands/rows.js";
import { id } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { withDisclosures } from "../../sharing/commands/withDisclosures.js";
import { defineTrashCommand } from "../../trash/commands/trashRecord.js";

const TABLE = "itemDetails";

const saveDetail = async (ctx, row) => {
  const taskId = await checkLink(ctx, { table: "tasks", field: "taskId", row, sharing: "itemId" });
  return insert(ctx, TABLE, { ...row, taskId });
};

export const addItemDetail = withDisclosures(
  defineCreateCommand({
    table: TABLE,
    capability: "edit",
    input: ENTITIES[TABLE].inputSchema.extend({ itemId: id }),
    run: async (ctx, input) => {
      const { scope } = await loadPermitted(ctx, "items", input.itemId);
      return saveDetail(ctx, { ...input, scope });
    },
  }),
);

export const editItemDetail = withDisclosures(
  defineUpdateCommand({
    table: TABLE,
    capability: "edit",
    input: ENTITIES[TABLE].inputSchema.partial(),
    run: (ctx, row, changes) => saveDetail(ctx, mergeFields(ctx, row, changes)),
  }),
);

export const deleteItemDetail = defineTrashCommand(TABLE);
