import { z } from "zod";
import { CAPABILITIES } from "../../access/roles.js";
import { defineEntity } from "../../schema/defineEntity.js";
import { NO_COPIES, NO_READERS } from "../../schema/destinations.js";
import { id, instant, optional } from "../../schema/fieldRules.js";

/** Field → table, for the records that a link can be about. */
const LINK_PARENTS = {
  jobId: "jobs",
  customerId: "customers",
  inspectionId: "inspections",
  serviceRequestId: "serviceRequests",
};

const parentFields = Object.keys(LINK_PARENTS).map((name) => [name, { rule: optional(id) }]);

/** Devices hold a link with its record. No screen shows those of a customer. */
const isArchived = async (db, { jobId, customerId }) =>
  jobId ? (await db.get("jobs", jobId))?.archived : Boolean(customerId);

/**
 * Lets someone with no account read or answer one thing. Its `kind` names a declaration on the
 * server, which also keeps the hashes of its tokens: see `backend/services/links/`.
 */
export const publicLinks = defineEntity({
  parents: { ...LINK_PARENTS, membershipId: "memberships" },
  links: { createdBy: "users" },
  readers: NO_READERS,
  copies: NO_COPIES,
  exported: true,
  fields: {
    kind: { rule: z.string() },
    ...Object.fromEntries(parentFields),
    params: { rule: z.looseObject({}) },
    createdBy: { rule: optional(id) },
    // The link works while this membership of its maker grants this capability.
    membershipId: { rule: optional(id) },
    capability: { rule: optional(z.enum(CAPABILITIES)) },
    mailId: { rule: optional(id) },
    expiresAt: { rule: optional(instant) },
    revokedAt: { rule: optional(instant) },
    usedAt: { rule: optional(instant) },
  },
  isArchived,
});
