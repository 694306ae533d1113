import { z } from "zod";
import { defineUpdateCommand } from "../../../commands/define.js";
import { mergeFields } from "../../../commands/rows.js";
import { invalidField, refused } from "../../../errors/refusal.js";
import { id } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { removeMember } from "../../members/commands/removeMember.js";
import { findUnassignedCheckIn } from "../inspections.js";
import { closeTenancy, peopleOf, shareLockedInspection } from "./occupancy.js";

const checkDates = ({ startDate, endDate }) => {
  if (endDate && endDate < startDate) throw invalidField("endDate", "ends_before_start");
};

/** Corrects the dates. It neither ends a tenancy nor opens one again. */
export const editTenancy = defineUpdateCommand({
  table: "tenancies",
  capability: "edit",
  input: ENTITIES.tenancies.inputSchema.partial(),
  run: (ctx, row, changes) => {
    const edited = mergeFields(ctx, row, changes);
    if (row.endDate && !edited.endDate) throw invalidField("endDate", "required");
    if (!row.endDate && edited.endDate) throw invalidField("endDate", "tenancy_open");
    checkDates(edited);
    return ctx.db.put("tenancies", edited);
  },
});

/** Removes all of a tenancy's people at once. */
export const endTenancy = defineUpdateCommand({
  table: "tenancies",
  capability: "edit",
  input: ENTITIES.tenancies.inputSchema.pick({ endDate: true }),
  run: async (ctx, row, { endDate }) => {
    if (row.endDate) return row;
    checkDates({ ...row, endDate });
    for (const person of await peopleOf(ctx.db, row.id)) removeMember(ctx, person);
    return closeTenancy(ctx, row, endDate ?? undefined);
  },
});

/** Links a check-in that predates the invitation to an open tenancy. Its content is unchanged. */
export const assignCheckIn = defineUpdateCommand({
  table: "tenancies",
  capability: "edit",
  input: z.object({ inspectionId: id }),
  run: async (ctx, row, { inspectionId }) => {
    const unitInspections = await ctx.db.find("inspections", { unitId: row.unitId });
    const checkIn = findUnassignedCheckIn(unitInspections, row.id);
    if (row.endDate || checkIn?.id !== inspectionId) throw refused("check_in_not_assignable");

    const assigned = ctx.db.put("inspections", { ...checkIn, tenancyId: row.id });
    if (assigned.lockedAt) {
      const tenants = await ctx.db.find("memberships", { tenancyId: row.id, status: "active" });
      const userIds = tenants.map(({ userId }) => userId);
      shareLockedInspection(ctx, assigned, userIds);
    }
    return row;
  },
});
