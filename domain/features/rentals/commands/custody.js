import { userAudience } from "../../../access/audiences.js";
import { refused } from "../../../errors/refusal.js";

// A signed inspection is evidence for both parties, so neither can make it go away.

const findSigned = (ctx, where) =>
  ctx.db.find("inspections", { ...where, lockedAt: { not: null } });

export const checkNothingSigned = async (ctx, where) => {
  if ((await findSigned(ctx, where)).length) throw refused("signed_inspections");
};

/**
 * Call before purging a scope whose account is deleted. Each signed inspection in it passes to
 * one of the tenants who keep it, and the others still see it.
 */
export const passOnInspections = async (ctx, scope) => {
  for (const inspection of await findSigned(ctx, { scope })) {
    const keepers = await ctx.db.find("users", { id: inspection.keeperIds });
    const [heir, ...keeperIds] = keepers.map(({ id }) => id).sort();
    if (heir) ctx.db.put("inspections", { ...inspection, scope: userAudience(heir), keeperIds });
  }
};
