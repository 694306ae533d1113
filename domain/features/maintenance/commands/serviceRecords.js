import { z } from "zod";
import { inheritConsents } from "../../../access/disclosures.js";
import { checkPermitted, loadPermitted } from "../../../access/permissions.js";
import { defineCreateCommand, defineUpdateCommand } from "../../../commands/define.js";
import {
  checkLink,
  createRow,
  mergeFields,
  putAsAuthor,
  withoutPhoto,
  withPhoto,
} from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { id, ids, optional } from "../../../schema/fieldRules.js";
import { MAX_PHOTOS } from "../../../schema/fieldTypes.js";
import { ENTITIES } from "../../../schema/registry.js";
import { defineMoveCommand } from "../../equipment/commands/moveRecord.js";
import { currencyAt } from "../../properties/commands/workspaces.js";
import { withDisclosures } from "../../sharing/commands/withDisclosures.js";
import { deferLink } from "../../trash/commands/links.js";
import { defineTrashCommand } from "../../trash/commands/trashRecord.js";
import { isSameWork } from "../taskState.js";
import { afterEntryChange } from "./entryEffects.js";

const TABLE = "serviceRecords";

const newRecord = ENTITIES.serviceRecords.inputSchema.extend({
  itemId: id,
  taskId: optional(id),
  photoKeys: ids(MAX_PHOTOS).default([]),
});

/** A cost keeps the currency that it was entered in, whatever the property uses later. */
const save = async (ctx, record) => {
  const { propertyId } = await ctx.db.get("items", record.itemId);
  const currency = record.cost ? (record.currency ?? (await currencyAt(ctx.db, propertyId))) : null;
  const before = await ctx.db.get(TABLE, record.id);
  const after = await putAsAuthor(ctx, TABLE, { ...record, currency });
  await afterEntryChange(ctx, { before, after });
  return after;
};

/** Logs work on an item. With a `taskId`, this is how a task is marked done. */
export const logService = withDisclosures(
  defineCreateCommand({
    table: TABLE,
    capability: "logWork",
    input: newRecord,
    run: async (ctx, input) => {
      const { scope } = await loadPermitted(ctx, "items", input.itemId);
      const taskId = await checkLink(ctx, {
        table: "tasks",
        field: "taskId",
        row: input,
        sharing: "itemId",
      });
      if (!taskId)
        await deferLink(ctx.db, { table: TABLE, field: "taskId", row: input }, input.taskId);
      const kind = input.kind ?? (input.taskId ? "maintenance" : "repair");
      const createdBy = ctx.viewer.user.id;
      const record = { ...createRow(ctx, TABLE, input), scope, taskId, kind, createdBy };
      return save(
        ctx,
        inheritConsents(record, "summary", await ctx.db.get("tasks", taskId), "title"),
      );
    },
  }),
);

/** Only its job may change a record that has a `jobId`, and a maintainer changes only their own. */
const loadEditable = async (ctx, table, recordId) => {
  const record = await loadPermitted(ctx, table, recordId);
  if (record.jobId) throw refused("read_only");
  if (record.createdBy !== ctx.viewer.user.id) checkPermitted(ctx.viewer, "edit", record);
  return record;
};

export const editService = withDisclosures(
  defineUpdateCommand({
    table: TABLE,
    capability: "logWork",
    input: ENTITIES.serviceRecords.inputSchema.partial(),
    load: loadEditable,
    run: (ctx, row, changes) => save(ctx, mergeFields(ctx, row, changes)),
  }),
);

export const deleteService = defineTrashCommand(TABLE);

/** Returns the task of `item` that `record` completes there: the like of the one that it did. */
const findEquivalentTask = async (db, record, item) => {
  const doneTask = (await db.get("tasks", record.taskId)) ?? { title: record.summary };
  return (await db.find("tasks", { itemId: item.id })).find((task) => isSameWork(task, doneTask));
};

/** A customer may move a firm's entry. In the firm's own records, its job says where it belongs. */
export const moveService = defineMoveCommand(TABLE, async (ctx, record, item) => {
  const { businessId } = await ctx.db.get("properties", item.propertyId);
  if (record.jobId && businessId) throw refused("read_only");
  return { taskId: (await findEquivalentTask(ctx.db, record, item))?.id ?? null };
});

const photo = z.object({ mediaKey: id });

export const addServicePhoto = withDisclosures(
  defineUpdateCommand({
    table: TABLE,
    capability: "logWork",
    input: photo,
    load: loadEditable,
    run: (ctx, row, { mediaKey }) => putAsAuthor(ctx, TABLE, withPhoto(row, mediaKey)),
  }),
);

export const removeServicePhoto = defineUpdateCommand({
  table: TABLE,
  capability: "logWork",
  input: photo,
  load: loadEditable,
  run: (ctx, row, { mediaKey }) => ctx.db.put(TABLE, withoutPhoto(row, mediaKey)),
});
