import { newEmail } from "../support/account.js";
import { tenantOf } from "../support/rental.js";
import { the } from "./household.js";

const build = async ({ account: { create } }) => {
  const building = await create("/properties", { name: "Maple Court", kind: "rental" });
  const unit = await create("/units", { propertyId: building.id, label: "101" });
  const { tenancyId } = await create("/memberships", {
    ...tenantOf(unit),
    inviteEmail: newEmail(),
  });
  return { building, unit, tenancy: { id: tenancyId } };
};

const doors = [
  ["GET /units", null, ({ building }) => ({ propertyId: building.id })],
  ["GET /units/:id", null, the("unit")],
  ["POST /units", "addUnit", ({ building }) => ({ propertyId: building.id, label: "102" })],
  ["PATCH /units/:id", "editUnit", the("unit")],
  ["DELETE /units/:id", "deleteUnit", the("unit")],

  ["GET /tenancies", null, ({ unit }) => ({ unitId: unit.id })],
  ["GET /tenancies/:id", null, the("tenancy")],
  ["PATCH /tenancies/:id", "editTenancy", the("tenancy")],
  ["POST /tenancies/:id/end", "endTenancy", the("tenancy")],
];

export default { build, doors };
