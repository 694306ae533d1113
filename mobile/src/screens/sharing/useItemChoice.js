import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { MAX_SHARED_ITEMS } from "@tendbook/domain/features/sharing/links.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { useRecords, useViewer } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useTicks } from "../../hooks/useTicks";
import { alphabetical, findItems, selectPlace } from "../../selectors/equipment";

/** Returns the items that `viewer` manages, each with a `location`, by location and then name. */
const selectShareableItems = (view, viewer, scopes, itemId, routePropertyId) => {
  const propertyId = routePropertyId ?? view.get("items", itemId)?.propertyId;
  const items = findItems(view, propertyId ? { propertyId } : { scope: scopes })
    .filter((item) => isPermitted(viewer, "share", item))
    .map((item) => ({ ...item, location: Object.values(selectPlace(view, item)).join(" ") }));
  const sorted = alphabetical(alphabetical(items), ({ location }) => location);
  const getRank = ({ id, retiredDate }) => (id === itemId ? 0 : retiredDate ? 2 : 1);
  return sortedBy(sorted, getRank);
};

/**
 * Holds a selection among the items of `propertyId`, or else of the workspace. With an `itemId`,
 * it lists the items of that item's property and preselects the item.
 */
export const useItemChoice = ({ itemId, propertyId } = {}) => {
  const { scopes } = useWorkspace().workspace;
  const items = useRecords(selectShareableItems, useViewer(), scopes, itemId, propertyId);
  const selection = useTicks([{ id: itemId }]);
  const chosenIds = selection.among(items).map(({ id }) => id);
  const tooMany = chosenIds.length > MAX_SHARED_ITEMS;
  return { items, selection, chosenIds, tooMany, isReady: chosenIds.length > 0 && !tooMany };
};
