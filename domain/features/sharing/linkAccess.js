import { userAudience } from "../../access/audiences.js";
import { hasCapability, listRolesWith } from "../../access/roles.js";
import { groupBy } from "../../utils/lists.js";

// A link rests on the memberships under which it was made, so inviting its maker back does not
// reopen it.

/** True if the maker of `link` may still share under one of `memberships`. */
export const isLinkBacked = (link, memberships) =>
  memberships.some(
    (membership) =>
      link.membershipIds.includes(membership.id) && hasCapability(membership, "share"),
  );

/** True if `link` still shows one of its items. `memberships` must include the link's own. */
export const linkShows = (link, memberships, item) =>
  !item.deletedAt &&
  isLinkBacked(
    link,
    memberships.filter(({ scope }) => scope === item.scope),
  );

/** Returns the links that were made under a membership of `scope`. */
export const findLinksInScope = async (db, scope) => {
  const members = await db.find("memberships", { scope, userId: { not: null }, tenancyId: null });
  const links = await db.find("shareLinks", { createdBy: members.map(({ userId }) => userId) });
  return links.filter(({ membershipIds }) => members.some(({ id }) => membershipIds.includes(id)));
};

/** Returns a guest for each user who administers an item of `link`. Each sees only their own part. */
export const findLinkAdmins = async (db, link) => {
  const makerMemberships = await db.find("memberships", { id: link.membershipIds });
  const members = await db.find("memberships", {
    role: listRolesWith("administer"),
    scope: makerMemberships.map(({ scope }) => scope),
    userId: { not: link.createdBy },
  });
  const admins = members.filter((membership) => hasCapability(membership, "administer"));
  const items = admins.length ? await db.find("items", { id: link.itemIds }) : [];
  return [...groupBy(admins, ({ userId }) => userId)].map(([userId, held]) => {
    const listOwnIds = (rows) =>
      rows
        .filter((row) => held.some(({ scope }) => scope === row.scope))
        .map(({ id }) => id)
        .sort();
    const values = { itemIds: listOwnIds(items), membershipIds: listOwnIds(makerMemberships) };
    return { audience: userAudience(userId), values };
  });
};
