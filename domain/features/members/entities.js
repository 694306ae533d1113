import { z } from "zod";
import { addressAudience, maintainerAudience, userAudience } from "../../access/audiences.js";
import { defineEntity } from "../../schema/defineEntity.js";
import { NO_COPIES, NO_READERS } from "../../schema/destinations.js";
import { email, id, instant, optional } from "../../schema/fieldRules.js";
import { copiedName } from "../../schema/fieldTypes.js";
import { findLinksInScope } from "../sharing/linkAccess.js";

const findMember = (db, { status, inviteEmail, userId }) => [
  { audience: status === "invited" ? addressAudience(inviteEmail) : userAudience(userId) },
];

/** A maintainer's feed starts from the property, and an owner's has the links to its items. */
const findDependents = async (db, { scope, scopeType, scopeId }) => {
  if (scopeType === "unit") return {};
  return {
    properties: await db.find("properties", { id: scopeId }),
    shareLinks: await findLinksInScope(db, scope),
  };
};

/** A restored membership only names a former tenant. It admits nobody. */
const RESTORE = {
  filter: ({ tenancyId }) => Boolean(tenancyId),
  requires: { scopeId: "units" },
  override: ({ endedAt }, { exportedAt }) => ({
    scopeType: "unit",
    role: "tenant",
    status: "removed",
    endedAt: endedAt ?? exportedAt,
  }),
};

const RESTORED = { readers: ["addressee"], copies: ["restore"] };
const NOT_RESTORED = { readers: ["addressee"], copies: [] };

export const memberships = defineEntity({
  parents: { tenancyId: "tenancies" },
  links: { invitedBy: "users" },
  readers: { ...NO_READERS, addressee: { filter: ({ status }) => status !== "removed" } },
  copies: { ...NO_COPIES, restore: RESTORE },
  exported: true,
  fields: {
    userId: { rule: optional(id), ...NOT_RESTORED },
    scopeType: { rule: z.enum(["property", "unit", "business"]), input: true, ...NOT_RESTORED },
    scopeId: { rule: id, mapIds: (unitId, mapId) => mapId("units", unitId), ...RESTORED },
    scopeName: { rule: copiedName, ...RESTORED },
    role: { rule: z.string(), input: true, ...NOT_RESTORED },
    status: { rule: z.enum(["invited", "active", "removed"]), ...NOT_RESTORED },
    inviteEmail: { rule: email, input: true, ...RESTORED },
    displayName: { rule: optional(copiedName), ...RESTORED },
    // The memberships of one invitation to several properties have the same `invitationId`.
    invitationId: { rule: optional(id), ...NOT_RESTORED },
    invitedBy: { rule: optional(id), readers: [], copies: [] },
    invitedByName: { rule: optional(copiedName), ...NOT_RESTORED },
    invitedAt: { rule: optional(instant), ...RESTORED },
    endedAt: { rule: optional(instant), ...RESTORED },
    tenancyId: { rule: optional(id), ...RESTORED },
    readOnly: { rule: optional(z.boolean()), ...NOT_RESTORED },
  },
  findAddressees: findMember,
  findDependents,
  listOwnAudiences: (membership) => [maintainerAudience(membership.id)],
});
