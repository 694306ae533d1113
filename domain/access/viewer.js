import { groupBy, unique } from "../utils/lists.js";
import { addressAudience, maintainerAudience, tenancyAudience, userAudience } from "./audiences.js";
import { getReader, hasCapability, listCapabilities, OWN_CAPABILITIES } from "./roles.js";

const READER_AUDIENCES = {
  tenant: ({ tenancyId }) => tenancyAudience(tenancyId),
  maintainer: ({ id }) => maintainerAudience(id),
};

export const getMemberAudience = (membership) =>
  hasCapability(membership, "readAll")
    ? membership.scope
    : READER_AUDIENCES[getReader(membership)]?.(membership);

/**
 * Returns the acting user as the access rules know them, given all their `memberships`. They see
 * what their `audiences` see, and `capabilities` maps each scope to what they may do in it.
 */
export const toViewer = (user, memberships) => {
  const active = memberships.filter(({ status }) => status === "active");
  const capabilities = new Map([[userAudience(user.id), OWN_CAPABILITIES]]);
  for (const [scope, held] of groupBy(active, (membership) => membership.scope)) {
    capabilities.set(scope, held.flatMap(listCapabilities));
  }
  const memberAudiences = unique(active.map(getMemberAudience)).filter(Boolean);
  const audiences = [userAudience(user.id), addressAudience(user.email), ...memberAudiences];
  return { user, memberships, capabilities, audiences };
};

export const loadViewer = async (db, user) =>
  toViewer(user, await db.find("memberships", { userId: user.id }));

/** The tables that `reloadViewer` reads. */
export const VIEWER_TABLES = ["users", "memberships"];

/** Like `loadViewer`, but with the user's row as `db` has it now. */
export const reloadViewer = async (db, user) => {
  const [currentUser, memberships] = await Promise.all([
    db.get("users", user.id),
    db.find("memberships", { userId: user.id }),
  ]);
  return toViewer(currentUser ?? user, memberships);
};

/** Returns `viewer` with only the memberships that grant `capability`. */
export const restrictViewer = ({ user, memberships }, capability) =>
  toViewer(
    user,
    memberships.filter((membership) => hasCapability(membership, capability)),
  );
