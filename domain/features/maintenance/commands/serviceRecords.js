import { z } from "zod";
import { loadManaged } from "../../../access/permissions.js";
import { changing, creating, noInput } from "../../../commands/define.js";
import {
  checkLink,
  createRow,
  merged,
  purge,
  withoutPhoto,
  withPhoto,
} from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { MAX_PHOTOS, serviceRecord } from "../../../records/household.js";
import { id, ids, optional } from "../../../schema/fieldRules.js";
import { currencyAt } from "../../properties/commands/workspaces.js";
import { refreshSchedule } from "./schedule.js";

const TABLE = "serviceRecords";

const newRecord = serviceRecord.extend({
  itemId: id,
  taskId: optional(id),
  photoKeys: ids(MAX_PHOTOS).default([]),
});

/** A cost keeps the currency that it was entered in, whatever the property uses later. */
const save = async (ctx, record) => {
  const { propertyId } = await ctx.db.get("items", record.itemId);
  const currency = record.cost ? (record.currency ?? (await currencyAt(ctx.db, propertyId))) : null;
  const row = ctx.db.put(TABLE, { ...record, currency });
  await refreshSchedule(ctx, row.taskId);
  return row;
};

/** Logs work on an item. With a `taskId`, this is how a task is marked done. */
export const logService = creating(TABLE, newRecord, async (ctx, input) => {
  const { scope } = await loadManaged(ctx, "items", input.itemId);
  const taskId = await checkLink(ctx, {
    table: "tasks",
    field: "taskId",
    row: input,
    sharing: "itemId",
  });
  const kind = input.kind ?? (input.taskId ? "maintenance" : "repair");
  return save(ctx, { ...createRow(ctx, TABLE, input), scope, taskId, kind });
});

/** Rejects a record that has a `jobId`: only its job may change it. */
const loadEditable = async (ctx, table, recordId) => {
  const record = await loadManaged(ctx, table, recordId);
  if (record.jobId) throw refused("read_only");
  return record;
};

export const editService = changing(
  TABLE,
  serviceRecord.partial(),
  (ctx, row, changes) => save(ctx, merged(ctx, row, changes)),
  loadEditable,
);

export const deleteService = changing(TABLE, noInput, async (ctx, row) => {
  await purge(ctx, TABLE, [row]);
  await refreshSchedule(ctx, row.taskId);
});

const photo = z.object({ mediaKey: id });

export const addServicePhoto = changing(
  TABLE,
  photo,
  (ctx, row, { mediaKey }) => ctx.db.put(TABLE, withPhoto(row, mediaKey)),
  loadEditable,
);

export const removeServicePhoto = changing(
  TABLE,
  photo,
  (ctx, row, { mediaKey }) => ctx.db.put(TABLE, withoutPhoto(row, mediaKey)),
  loadEditable,
);
