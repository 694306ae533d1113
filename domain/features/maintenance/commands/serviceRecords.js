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
import { invalidField, refused } from "../../../errors/refusal.js";
import { id, ids, optional } from "../../../schema/fieldRules.js";
import { MAX_PHOTOS } from "../../../schema/fieldTypes.js";
import { ENTITIES } from "../../../schema/registry.js";
import { loadParentFields, PARENT_INPUT } from "../../equipment/commands/loadParent.js";
import { defineMoveCommand, moveRecord } from "../../equipment/commands/moveRecord.js";
import { isInHome } from "../../equipment/moves.js";
import { pickParent } from "../../equipment/recordParent.js";
import { PDF } from "../../media/files.js";
import { findRecordCurrency } from "../../properties/commands/workspaces.js";
import { withDisclosures } from "../../sharing/commands/withDisclosures.js";
import { deferLink } from "../../trash/commands/links.js";
import { defineTrashCommand } from "../../trash/commands/trashRecord.js";
import { keepsOriginOnMove, reviseOrigin } from "../origin.js";
import { isSameWork } from "../taskState.js";
import { afterEntryChange } from "./entryEffects.js";

const TABLE = "serviceRecords";

const newRecord = ENTITIES.serviceRecords.inputSchema.extend({
  ...PARENT_INPUT,
  taskId: optional(id),
  photoKeys: ids(MAX_PHOTOS).default([]),
});

const checkBill = async (db, billKey) => {
  const file = await db.get("media", billKey);
  if (file && file.mime !== PDF) throw invalidField("billKey", "bill_not_pdf");
};

const save = async (ctx, record) => {
  const currency = record.cost ? await findRecordCurrency(ctx.db, record) : null;
  const before = await ctx.db.get(TABLE, record.id);
  if (record.billKey !== before?.billKey) await checkBill(ctx.db, record.billKey);
  const after = await putAsAuthor(ctx, TABLE, { ...record, currency });
  await afterEntryChange(ctx, { before, after });
  return after;
};

/** Work with no provider was done by whoever logs it, unless they say otherwise. */
const getDoneBy = ({ displayName, email }, { doneBy, provider }) =>
  doneBy === undefined && !provider ? (displayName ?? email) : doneBy;

/** Logs work on an item or a property. With a `taskId`, this is how a task is marked done. */
export const logService = withDisclosures(
  defineCreateCommand({
    table: TABLE,
    capability: "logWork",
    input: newRecord,
    run: async (ctx, input) => {
      const parent = await loadParentFields(ctx, input);
      const taskId = await checkLink(ctx, {
        table: "tasks",
        field: "taskId",
        row: input,
        sharing: parent.itemId ? "itemId" : "propertyId",
      });
      if (!taskId)
        await deferLink(ctx.db, { table: TABLE, field: "taskId", row: input }, input.taskId);
      const kind = input.kind ?? (input.taskId ? "maintenance" : "repair");
      const { user } = ctx.viewer;
      const author = { createdBy: user.id, doneBy: getDoneBy(user, input) };
      const record = createRow(ctx, TABLE, { ...input, ...parent, ...author, taskId, kind });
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
    run: (ctx, row, changes) => save(ctx, reviseOrigin(row, mergeFields(ctx, row, changes))),
  }),
);

export const deleteService = defineTrashCommand(TABLE);

/** Returns the task of `parent` that `record` completes there: the like of the one that it did. */
const findEquivalentTask = async (db, record, parent) => {
  const doneTask = (await db.get("tasks", record.taskId)) ?? { title: record.summary };
  return (await db.find("tasks", pickParent(parent))).find((task) => isSameWork(task, doneTask));
};

const loadPlace = async (db, { scope, itemId }) => ({ scope, item: await db.get("items", itemId) });

/** A customer may move a firm's entry. In the firm's own records, its job says where it belongs. */
const getMoveChanges = async ({ db }, record, parent) => {
  if (record.jobId && !isInHome(parent)) throw refused("read_only");
  const taskId = (await findEquivalentTask(db, record, parent))?.id ?? null;
  const keepsOrigin = keepsOriginOnMove(await loadPlace(db, record), await loadPlace(db, parent));
  return keepsOrigin ? { taskId } : { taskId, origin: null };
};

/** The warranties that a job gave follow the last of its entries to leave an item. */
const moveJobWarranties = async (ctx, { jobId, itemId }, parent) => {
  if (!jobId || !itemId || !parent.itemId) return;
  if ((await ctx.db.find(TABLE, { itemId, jobId })).length) return;
  const destination = { itemId: parent.itemId, scope: parent.scope };
  for (const warranty of await ctx.db.find("warranties", { itemId, jobId })) {
    await moveRecord(ctx, "warranties", warranty, {
      parent: destination,
      changes: { documentId: null },
    });
  }
};

export const moveService = defineMoveCommand(TABLE, getMoveChanges, moveJobWarranties);

const photo = z.object({ mediaKey: id });

export const addServicePhoto = withDisclosures(
  defineUpdateCommand({
    table: TABLE,
    capability: "logWork",
    input: photo,
    load: loadEditable,
    run: (ctx, row, { mediaKey }) =>
      putAsAuthor(ctx, TABLE, reviseOrigin(row, withPhoto(row, mediaKey))),
  }),
);

export const removeServicePhoto = defineUpdateCommand({
  table: TABLE,
  capability: "logWork",
  input: photo,
  load: loadEditable,
  run: (ctx, row, { mediaKey }) =>
    ctx.db.put(TABLE, reviseOrigin(row, withoutPhoto(row, mediaKey))),
});
