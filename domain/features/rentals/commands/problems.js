import { z } from "zod";
import { loadPermitted } from "../../../access/permissions.js";
import { visibleTo } from "../../../access/visibility.js";
import { defineCreateCommand, defineUpdateCommand } from "../../../commands/define.js";
import { insert, purge } from "../../../commands/rows.js";
import { invalidField, refused } from "../../../errors/refusal.js";
import { id, ids, optional } from "../../../schema/fieldRules.js";
import { MAX_PHOTOS } from "../../../schema/fieldTypes.js";
import { ENTITIES } from "../../../schema/registry.js";
import { newId } from "../../../utils/ids.js";
import { logService } from "../../maintenance/commands/serviceRecords.js";
import { currencyAt } from "../../properties/commands/workspaces.js";
import { withDisclosures } from "../../sharing/commands/withDisclosures.js";
import { roomRule } from "../entities/inspectionRules.js";
import { replyRule } from "../entities/problemSteps.js";
import { roomNamed } from "../inspections.js";
import { mayWithdraw, membershipAt } from "../parties.js";
import { listProblemRepairs } from "../problemRepairs.js";
import { isAnswered } from "../problemTimeline.js";
import { addReply } from "./addStep.js";
import { findLandlordIds, queueMails } from "./mails.js";
import { loadRentedHome } from "./rentedHome.js";
import { checkRepairDate, markOpen, markResolved, saveStatus } from "./repairs.js";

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

const notifyLandlords = async (ctx, scope, problemId) => {
  const landlordIds = await findLandlordIds(ctx.db, scope);
  const userIds = landlordIds.filter((userId) => userId !== ctx.viewer.user.id);
  for (const userId of userIds) ctx.emit("problemReported", { problemId, userId });
  await queueMails(ctx, { kind: "problem", scope, problemId }, userIds);
};

/** Returns the unit, or for a renter's own request the same fields of their home, with no `id`. */
const loadReportedPlace = async (ctx, { unitId, propertyId }) => {
  if (unitId) return loadPermitted(ctx, "units", unitId);
  if (!propertyId) throw invalidField("unitId", "required");
  const { scope } = await loadRentedHome(ctx, propertyId);
  return { id: null, scope, propertyId };
};

export const reportProblem = defineCreateCommand({
  table: TABLE,
  capability: "reportProblems",
  input: ENTITIES.problems.inputSchema.extend({
    unitId: optional(id),
    propertyId: optional(id),
    itemId: optional(id),
  }),
  run: async (ctx, input) => {
    const tenancyId = membershipAt(ctx.viewer, input.unitId)?.tenancyId;
    const unit = await loadReportedPlace(ctx, input);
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

const resolution = ENTITIES.serviceRecords.inputSchema
  .omit({ billKey: true, doneBy: true })
  .extend({
    itemId: optional(id),
    photoKeys: ids(MAX_PHOTOS).default([]),
    serviceRecordId: id.default(newId),
  });

/** Work on no equipment, such as a wall, has no history to go in: the problem is its record. */
const buildRepairDetails = async (ctx, row, { cost, provider, notes, photoKeys }) => {
  if (photoKeys.length) throw invalidField("itemId", "item_needed");
  const currency = cost ? await currencyAt(ctx.db, row.propertyId) : null;
  return { cost: cost ?? null, currency, provider: provider ?? null, notes: notes ?? null };
};

/** If the reported item has been replaced, only the caller knows which of the two was repaired. */
const checkRepairedItem = async (ctx, row, { itemId, isChosen }) => {
  const { propertyId, deletedAt, retiredDate } = await loadPermitted(ctx, "items", itemId);
  if (propertyId !== row.propertyId) throw invalidField("itemId", "not_found");
  if (deletedAt || (retiredDate && !isChosen)) throw invalidField("itemId", "item_out_of_use");
};

/** Returns the fields that record the repair on the problem. */
const logRepair = async (ctx, row, { itemId: chosenId, serviceRecordId, ...entry }) => {
  const isChosen = chosenId !== undefined;
  const itemId = isChosen ? chosenId : row.itemId;
  if (!itemId) return buildRepairDetails(ctx, row, entry);
  await checkRepairedItem(ctx, row, { itemId, isChosen });
  await logService.run(ctx, { ...entry, id: serviceRecordId, itemId, disclosures: [] });
  return { serviceRecordId };
};

/** Logs the repair. Of the entry, the tenant sees the date and the summary. */
export const resolveProblem = withDisclosures(
  defineUpdateCommand({
    table: TABLE,
    capability: "logWork",
    input: resolution,
    run: async (ctx, row, entry) => {
      if (row.status === "resolved") throw refused("problem_resolved");
      checkRepairDate(ctx, row, entry.date);
      const repair = await logRepair(ctx, row, entry);
      return saveStatus(ctx, row, { ...markResolved(row, entry), ...repair });
    },
  }),
);

/**
 * The repair that did not help stays in its item's history or, with no item, on the problem. If
 * someone else has reopened it first, `text` is kept as a reply.
 */
export const reopenProblem = defineUpdateCommand({
  table: TABLE,
  capability: "reportProblems",
  input: z.object({ text: optional(replyRule) }),
  run: async (ctx, row, { text }) => {
    if (row.status === "open") {
      if (text) await addReply(ctx, row, { text });
      return row;
    }
    const reopened = {
      ...markOpen(row),
      serviceRecordId: null,
      earlierRepairs: listProblemRepairs(row),
      cost: null,
      currency: null,
      provider: null,
      notes: null,
    };
    return saveStatus(ctx, row, reopened, text);
  },
});

export const withdrawProblem = defineUpdateCommand({
  table: TABLE,
  capability: "reportProblems",
  run: async (ctx, row) => {
    if (!mayWithdraw(ctx.viewer, row)) throw refused("read_only");
    if (row.status === "resolved") throw refused("problem_resolved");
    const steps = await ctx.db.find("problemSteps", { problemId: row.id });
    if (isAnswered(row, steps)) throw refused("problem_answered");
    return purge(ctx, TABLE, [row]);
  },
});
