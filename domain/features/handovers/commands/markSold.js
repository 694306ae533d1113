import { removeMember } from "../../members/commands/removeMember.js";
import { findLandlordIds } from "../../rentals/commands/mails.js";
import { closeTenancy } from "../../rentals/commands/occupancy.js";
import { detachTenancyHomes, ensureRentedHomes } from "../../rentals/commands/rentedHome.js";
import { withdrawRequests } from "../../serviceRequests/commands/withdrawal.js";

/** Turns a property into its sellers' read-only copy, in which nothing is due, open or shared. */
export const markSold = async (ctx, property, soldAt) => {
  const { db } = ctx;
  const { scope } = property;
  await withdrawRequests(ctx, { scope });
  db.put("properties", { ...property, soldAt });
  for (const task of await db.find("tasks", { scope, active: true })) {
    db.put("tasks", { ...task, active: false });
  }
  await detachTenancyHomes(ctx, scope);
  for (const tenancy of await db.find("tenancies", { scope, endDate: null })) {
    closeTenancy(ctx, tenancy);
  }
  for (const member of await db.find("memberships", { scope, status: ["invited", "active"] })) {
    const stays = member.role === "owner" && member.status === "active";
    if (stays) db.put("memberships", { ...member, readOnly: true });
    else await removeMember(ctx, member);
  }
  await ensureRentedHomes(ctx, await findLandlordIds(db, scope));
};
