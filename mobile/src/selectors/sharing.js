import { getDestination } from "@tendbook/domain/access/disclosures.js";
import { listPermittedScopes } from "@tendbook/domain/access/permissions.js";
import { getLinkStatus } from "@tendbook/domain/features/links/status.js";
import { linkShows } from "@tendbook/domain/features/sharing/linkAccess.js";
import {
  buildRootQueries,
  filterSharedRoots,
  isShownByDefault,
  listDisclosures,
} from "@tendbook/domain/features/sharing/listDisclosures.js";
import { listShares } from "@tendbook/domain/features/sharing/recipients.js";
import { buildItemQueries } from "@tendbook/domain/schema/selectRecords.js";
import { findAllSync, mergeRecords } from "@tendbook/domain/store/queries.js";

/** Returns the shares of `scope`. A link counts through the day on which it expires. */
export const selectShares = (view, scope, today) =>
  listShares(
    findAllSync(view, { memberships: { scope }, handovers: { scope }, shareLinks: {} }),
    today,
  );

/** Returns the disclosures that `share` makes of `roots` and the rows of the items among them. */
export const selectDisclosures = (view, roots, share, today) => {
  const shared = filterSharedRoots(roots, share);
  const records = mergeRecords(shared, findAllSync(view, buildItemQueries(shared.items)));
  return listDisclosures(records, share, today);
};

/** Like `selectDisclosures`, for all of one property, or of a list of them. */
export const selectPropertyDisclosures = (view, propertyId, share) =>
  selectDisclosures(view, findAllSync(view, buildRootQueries(propertyId)), share);

const selectRoots = (view, scope, { recipient, itemIds }) => {
  if (getDestination(recipient) === "link")
    return { items: view.find("items", { id: itemIds, scope }) };
  const propertyIds = view.find("properties", { scope }).map(({ id }) => id);
  return findAllSync(view, buildRootQueries(propertyIds));
};

/** Returns the disclosures of every current share that `viewer` may decide about. */
export const selectCurrentDisclosures = (view, viewer, today) =>
  listPermittedScopes(viewer, "share").flatMap((scope) =>
    selectShares(view, scope, today).flatMap((share) =>
      selectDisclosures(view, selectRoots(view, scope, share), share, today),
    ),
  );

export const isPending = ({ decision }) => decision === undefined;

/** True for an item's own name or room, which its row in a list shows, if it starts ticked. */
export const isPlainItemText = (disclosure) =>
  disclosure.table === "items" && isShownByDefault(disclosure);

/** Returns the item that the text of `disclosure` is about, or null. */
export const selectDisclosedItem = (view, { table, row }) =>
  table === "items" ? row : view.get("items", row.itemId);

/** Returns `link` with its `status`, the `items` that this device knows, and those still `shown`. */
export const selectLinkState = (view, link, now) => {
  const items = view.find("items", { id: link.itemIds });
  const memberships = view.find("memberships", { id: link.membershipIds });
  const shown = items.filter((item) => linkShows(link, memberships, item));
  return { ...link, items, shown, maker: memberships[0], status: getLinkStatus(link, now) };
};
