export const userAudience = (id) => `user:${id}`;
export const propertyAudience = (id) => `property:${id}`;
export const businessAudience = (id) => `business:${id}`;

/** Those who rent a unit together. They own no rows, and see the landlord's only as guests. */
export const tenancyAudience = (id) => `tenancy:${id}`;

const SCOPE_OF = {
  users: userAudience,
  properties: propertyAudience,
  businesses: businessAudience,
};

/** True for the row that a scope is named after. */
export const foundsScope = (table, row) =>
  table in SCOPE_OF && row.scope === SCOPE_OF[table](row.id);

/** Whoever signs in with an address, today or years from now. */
export const addressAudience = (email) => `address:${email}`;

/** The audience that a membership admits its member to. */
const audienceOfMembership = ({ role, scope, tenancyId }) =>
  role === "tenant" ? tenancyAudience(tenancyId) : scope;

/**
 * A user as the access rules know them, given all their memberships. They see what their
 * `audiences` see, and may change the rows of their `scopes`.
 */
export const toViewer = (user, memberships) => {
  const active = memberships.filter(({ status }) => status === "active");
  const managing = active.filter(({ role, readOnly }) => role !== "tenant" && !readOnly);
  return {
    user,
    memberships,
    scopes: [userAudience(user.id), ...managing.map(({ scope }) => scope)],
    audiences: [
      userAudience(user.id),
      addressAudience(user.email),
      ...active.map(audienceOfMembership),
    ],
  };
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
