import { z } from "zod";
import { loadPermitted } from "../../../access/permissions.js";
import { visibleTo } from "../../../access/visibility.js";
import { defineCreateCommand, defineUpdateCommand } from "../../../commands/define.js";
import { insert, purge, putAsAuthor } from "../../../commands/rows.js";
import { invalidField, refused } from "../../../errors/refusal.js";
import { id, ids, optional } from "../../../schema/fieldRules.js";
import { MAX_PHOTOS } from "../../../schema/fieldTypes.js";
import { ENTITIES } from "../../../schema/registry.js";
import { newId } from "../../../utils/ids.js";
import { logService } from "../../maintenance/commands/serviceRecords.js";
import { withDisclosures } from "../../sharing/commands/withDisclosures.js";
import { roomRule } from "../entities/inspections.js";
import { roomNamed } from "../inspections.js";
import { mayWithdraw, membershipAt } from "../parties.js";

const TABLE = "problems";

const open = (ctx, { id: unitId, scope, propertyId }, values) => {
  const { user } = ctx.viewer;
  const reporter = { reportedBy: user.id, reporterName: user.displayName ?? user.email };
  return insert(ctx, TABLE, { ...values, ...reporter, scope, propertyId, unitId, status: "open" });
};

/** An item that was unshared or deleted while the report waited offline is left out of it. */
const knownItemId = async ({ db, viewer }, unit, itemId) => {
  const item = await visibleTo(db, viewer, "items", await db.get("items", itemId));
  return item?.propertyId === unit.propertyId ? item.id : null;
};

/** Emits one event per landlord, so a retry after a failed mail does not resend to the others. */
const notifyLandlords = async (ctx, scope, problemId) => {
  const owners = await ctx.db.find("memberships", { scope, role: "owner", status: "active" });
  for (const { userId } of owners) {
    if (userId !== ctx.viewer.user.id) ctx.emit("problemReported", { problemId, userId });
  }
};

export const reportProblem = defineCreateCommand({
  table: TABLE,
  capability: "reportProblems",
  input: ENTITIES.problems.inputSchema.extend({ unitId: id, itemId: optional(id) }),
  run: async (ctx, input) => {
    const tenancyId = membershipAt(ctx.viewer, input.unitId)?.tenancyId;
    const unit = await loadPermitted(ctx, "units", input.unitId);
    if (tenancyId) await notifyLandlords(ctx, unit.scope, input.id);
    const itemId = await knownItemId(ctx, unit, input.itemId);
    return open(ctx, unit, { ...input, tenancyId, itemId });
  },
});

/** Turns an inspected room into a repair to do, once. */
export const planRepair = defineCreateCommand({
  table: TABLE,
  capability: "edit",
  input: z.object({ inspectionId: id, room: roomRule.shape.room }),
  run: async (ctx, input) => {
    const inspection = await loadPermitted(ctx, "inspections", input.inspectionId);
    const unit = await loadPermitted(ctx, "units", inspection.unitId);
    const found = roomNamed(inspection, input.room);
    if (!found) throw invalidField("room", "not_found");
    const [planned] = await ctx.db.find(TABLE, { inspectionId: inspection.id, room: input.room });
    const { note, photoKeys } = found;
    return planned ?? open(ctx, unit, { ...input, description: note ?? input.room, photoKeys });
  },
});

const resolution = ENTITIES.serviceRecords.inputSchema.extend({
  itemId: optional(id),
  photoKeys: ids(MAX_PHOTOS).default([]),
  serviceRecordId: id.default(newId),
});

/** Work on no equipment, such as a wall, has no history to go in: the problem is its record. */
const logRepair = async (ctx, row, { itemId = row.itemId, serviceRecordId, ...entry }) => {
  if (!itemId) {
    const { cost, provider, notes, photoKeys } = entry;
    if (cost || provider || notes || photoKeys.length) throw invalidField("itemId", "item_needed");
    return null;
  }
  const { propertyId } = await loadPermitted(ctx, "items", itemId);
  if (propertyId !== row.propertyId) throw invalidField("itemId", "not_found");
  return (await logService.run(ctx, { ...entry, id: serviceRecordId, itemId, disclosures: [] })).id;
};

/** Logs the repair. Of the entry, the tenant sees the date and the summary. */
export const resolveProblem = withDisclosures(
  defineUpdateCommand({
    table: TABLE,
    capability: "logWork",
    input: resolution,
    run: async (ctx, row, entry) => {
      if (row.status === "resolved") throw refused("problem_resolved");
      if (row.tenancyId) ctx.emit("problemResolved", { problemId: row.id });
      return putAsAuthor(ctx, TABLE, {
        ...row,
        status: "resolved",
        resolvedDate: entry.date,
        resolution: entry.summary,
        serviceRecordId: await logRepair(ctx, row, entry),
      });
    },
  }),
);

export const withdrawProblem = defineUpdateCommand({
  table: TABLE,
  capability: "reportProblems",
  run: (ctx, row) => {
    if (!mayWithdraw(ctx.viewer, row)) throw refused("read_only");
    if (row.status === "resolved") throw refused("problem_resolved");
    return purge(ctx, TABLE, [row]);
  },
});
