import { z } from "zod";
import { defineUpdateCommand } from "../../../commands/define.js";
import { mergeFields } from "../../../commands/rows.js";
import { invalidField, refused } from "../../../errors/refusal.js";
import { id } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { removeMember } from "../../members/commands/removeMember.js";
import { findCheckInSource } from "../tenancies.js";
import {
  closeTenancy,
  loadTenancies,
  purgeUnusedTenancy,
  shareLockedInspection,
} from "./occupancy.js";
import { updateRentedHome } from "./rentedHome.js";
import { refreshCheckOuts } from "./revision.js";
import { refreshTenantNames } from "./tenantNames.js";

const checkDates = ({ startDate, endDate }) => {
  if (endDate && endDate < startDate) throw invalidField("endDate", "ends_before_start");
};

/** Corrects the name and dates. It neither ends a tenancy nor opens one again. */
export const editTenancy = defineUpdateCommand({
  table: "tenancies",
  capability: "edit",
  input: ENTITIES.tenancies.inputSchema.partial(),
  run: async (ctx, row, changes) => {
    const edited = mergeFields(ctx, row, changes);
    if (row.endDate && !edited.endDate) throw invalidField("endDate", "required");
    if (!row.endDate && edited.endDate) throw invalidField("endDate", "tenancy_open");
    checkDates(edited);
    ctx.db.put("tenancies", edited);
    await refreshTenantNames(ctx, row.id);
    return edited;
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
    const where = { tenancyId: row.id, status: ["invited", "active"] };
    for (const person of await ctx.db.find("memberships", where)) {
      await removeMember(ctx, person);
      if (person.userId) await updateRentedHome(ctx, person.userId);
    }
    return closeTenancy(ctx, row, endDate ?? undefined);
  },
});

const moveCheckIn = async (ctx, checkIn, { id: tenancyId, people }) => {
  const moved = ctx.db.put("inspections", { ...checkIn, tenancyId });
  const userIds = people.map(({ userId }) => userId).filter(Boolean);
  if (moved.lockedAt) await shareLockedInspection(ctx, moved, userIds);
  await refreshTenantNames(ctx, tenancyId);
  await refreshCheckOuts(ctx, moved);
  await purgeUnusedTenancy(ctx, checkIn);
};

/** Gives an open tenancy the check-in that its tenant had under another. Its content is unchanged. */
export const assignCheckIn = defineUpdateCommand({
  table: "tenancies",
  capability: "edit",
  input: z.object({ inspectionId: id }),
  run: async (ctx, row, { inspectionId }) => {
    const tenancies = await loadTenancies(ctx.db, row.unitId);
    const target = tenancies.find((tenancy) => tenancy.id === row.id);
    if (target.checkIn?.id === inspectionId) return row;
    const checkIn = findCheckInSource(tenancies, target)?.checkIn;
    if (checkIn?.id !== inspectionId) throw refused("check_in_not_assignable");
    await moveCheckIn(ctx, checkIn, target);
    return row;
  },
});
