import { loadPermitted } from "../../../access/permissions.js";
import { defineCreateCommand, defineUpdateCommand } from "../../../commands/define.js";
import { edit, insert, purge } from "../../../commands/rows.js";
import { id } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";

const TABLE = "checklists";

export const addChecklist = defineCreateCommand({
  table: TABLE,
  capability: "administer",
  input: ENTITIES.checklists.inputSchema.extend({ businessId: id }),
  run: async (ctx, input) => {
    const { scope } = await loadPermitted(ctx, "businesses", input.businessId);
    return insert(ctx, TABLE, { ...input, scope });
  },
});

export const editChecklist = defineUpdateCommand({
  table: TABLE,
  capability: "administer",
  input: ENTITIES.checklists.inputSchema.partial(),
  run: (ctx, row, changes) => edit(ctx, TABLE, row, changes),
});

export const deleteChecklist = defineUpdateCommand({
  table: TABLE,
  capability: "administer",
  run: (ctx, row) => purge(ctx, TABLE, [row]),
});
