import { z } from "zod";
import { loadManaged, loadVisible } from "../../../access/permissions.js";
import { visibleTo } from "../../../access/visibility.js";
import { changing, creating, noInput } from "../../../commands/define.js";
import { insert, purge } from "../../../commands/rows.js";
import { invalidField, refused } from "../../../errors/refusal.js";
import { serviceRecord } from "../../../records/household.js";
import { problem, room } from "../../../records/rentals.js";
import { id, optional } from "../../../schema/fieldRules.js";
import { newId } from "../../../utils/ids.js";
import { logService } from "../../maintenance/commands/serviceRecords.js";
import { roomNamed } from "../inspections.js";
import { mayWithdraw, membershipAt } from "../parties.js";

// A problem that a tenant reports belongs to their tenancy. A landlord's own is a repair to do,
// which no tenant sees.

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

export const reportProblem = creating(
  TABLE,
  problem.extend({ unitId: id, itemId: optional(id) }),
  async (ctx, input) => {
    const tenancyId = membershipAt(ctx.viewer, input.unitId)?.tenancyId;
    const unit = await (tenancyId ? loadVisible : loadManaged)(ctx, "units", input.unitId);
    if (tenancyId) await notifyLandlords(ctx, unit.scope, input.id);
    const itemId = await knownItemId(ctx, unit, input.itemId);
    return open(ctx, unit, { ...input, tenancyId, itemId });
  },
);

/** Turns an inspected room into a repair to do, once. */
export const planRepair = creating(
  TABLE,
  z.object({ inspectionId: id, room: room.shape.room }),
  async (ctx, input) => {
    const inspection = await loadManaged(ctx, "inspections", input.inspectionId);
    const unit = await loadManaged(ctx, "units", inspection.unitId);
    const found = roomNamed(inspection, input.room);
    if (!found) throw invalidField("room", "not_found");
    const [planned] = await ctx.db.find(TABLE, { inspectionId: inspection.id, room: input.room });
    const { note, photoKeys } = found;
    return planned ?? open(ctx, unit, { ...input, description: note ?? input.room, photoKeys });
  },
);

const resolution = serviceRecord.extend({
  itemId: optional(id),
  photoKeys: problem.shape.photoKeys,
  serviceRecordId: id.default(newId),
});

/** Work on no equipment, such as a wall, has no history to go in: the problem is its record. */
const logRepair = async (ctx, row, { itemId = row.itemId, serviceRecordId, ...entry }) => {
  if (!itemId) {
    const { cost, provider, notes, photoKeys } = entry;
    if (cost || provider || notes || photoKeys.length) throw invalidField("itemId", "item_needed");
    return null;
  }
  const { propertyId } = await loadManaged(ctx, "items", itemId);
  if (propertyId !== row.propertyId) throw invalidField("itemId", "not_found");
  return (await logService.run(ctx, { ...entry, id: serviceRecordId, itemId })).id;
};

/** Logs the repair. Of the entry, the tenant sees the date and the summary. */
export const resolveProblem = changing(TABLE, resolution, async (ctx, row, entry) => {
  if (row.status === "resolved") throw refused("problem_resolved");
  if (row.tenancyId) ctx.emit("problemResolved", { problemId: row.id });
  return ctx.db.put(TABLE, {
    ...row,
    status: "resolved",
    resolvedDate: entry.date,
    resolution: entry.summary,
    serviceRecordId: await logRepair(ctx, row, entry),
  });
});

export const withdrawProblem = changing(
  TABLE,
  noInput,
  (ctx, row) => {
    if (!mayWithdraw(ctx.viewer, row)) throw refused("read_only");
    if (row.status === "resolved") throw refused("problem_resolved");
    return purge(ctx, TABLE, [row]);
  },
  loadVisible,
);
