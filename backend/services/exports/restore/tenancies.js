import { startTenancy } from "@tendbook/domain/features/rentals/commands/occupancy.js";
import { refreshCheckOuts } from "@tendbook/domain/features/rentals/commands/revision.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";

/** Splits a unit's inspections by tenant: a group begins at a check-in, or after a signed check-out. */
const groupByTenant = (inspections) => {
  const groups = [];
  for (const inspection of sortedBy(inspections, ({ createdAt }) => createdAt)) {
    const previous = groups.at(-1)?.at(-1);
    const isVacated = !previous || (previous.kind === "check_out" && previous.lockedAt);
    if (isVacated || inspection.kind === "check_in") groups.push([]);
    groups.at(-1).push(inspection);
  }
  return groups;
};

const addEndedTenancy = async (ctx, inspections) => {
  const [{ id: seed, unitId, createdAt }] = inspections;
  const dates = inspections.map(({ date }) => date).sort();
  const signerName = inspections.map(({ tenantSigning }) => tenantSigning?.name).find(Boolean);
  const { id: tenancyId } = await startTenancy(ctx, await ctx.db.get("units", unitId), {
    seed,
    createdAt,
    name: signerName && [...signerName].slice(0, 80).join(""),
    startDate: dates[0],
    endDate: dates.at(-1),
  });
  for (const inspection of inspections) ctx.db.put("inspections", { ...inspection, tenancyId });
  await refreshCheckOuts(ctx, { tenancyId });
};

/** An inspection has no tenancy if an older export gave it none, or if that was deleted with it. */
export const addMissingTenancies = async (ctx, unitId) => {
  const inspections = await ctx.db.find("inspections", { unitId, tenancyId: null });
  for (const group of groupByTenant(inspections)) await addEndedTenancy(ctx, group);
};
