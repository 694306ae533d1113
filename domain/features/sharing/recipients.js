import { getReader } from "../../access/roles.js";
import { findAll } from "../../store/queries.js";
import { getLinkStatus } from "../links/status.js";
import { findLinksInScope, isLinkBacked } from "./linkAccess.js";

// A share is `{ recipient, itemIds, extras }`: one recipient, and what it is given. Without
// `itemIds`, the entities' policies alone say which items those are. A handover also has
// `documentIds`.

export const getLinkShare = ({ id, itemIds }) => ({ recipient: `link:${id}`, itemIds });

export const getHandoverShare = ({ id, itemIds, documentIds, extras }) => ({
  recipient: `handover:${id}`,
  itemIds,
  documentIds,
  extras,
});

const isMaintainer = (membership) =>
  getReader(membership) === "maintainer" && membership.status !== "removed";

/** Returns the shares that stand at `now`, given one scope's `memberships` and `handovers`. */
export const listShares = ({ memberships, handovers, shareLinks }, now) => [
  ...(memberships.some(({ scopeType }) => scopeType === "property")
    ? [{ recipient: "tenant" }]
    : []),
  ...(memberships.some(isMaintainer) ? [{ recipient: "maintainer" }] : []),
  ...shareLinks
    .filter((link) => getLinkStatus(link, now) === "open" && isLinkBacked(link, memberships))
    .map(getLinkShare),
  ...handovers.filter(({ status }) => status === "offered").map(getHandoverShare),
];

export const loadShares = async (db, scope, now) => {
  const records = await findAll(db, {
    memberships: { scope, tenancyId: null },
    handovers: { scope, status: "offered" },
  });
  return listShares({ ...records, shareLinks: await findLinksInScope(db, scope) }, now);
};
