import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { MAX_SHARED_ITEMS } from "@tendbook/domain/features/sharing/links.js";
import { getLinkShare } from "@tendbook/domain/features/sharing/recipients.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { useDraftChoices } from "../../components/Sharing/useChoices";
import { useRecords, useViewer } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useTicks } from "../../hooks/useTicks";
import { useToday } from "../../hooks/useToday";
import { alphabetical, findItems, selectPlace } from "../../selectors/equipment";
import { selectDisclosures } from "../../selectors/sharing";

/** Stands for the link until the server has made it. */
export const NEW_LINK = { id: "new" };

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

/** `joinedIds` is a string, so that an unchanged selection is not selected again. */
const selectLinkDisclosures = (view, joinedIds, today) => {
  const items = view.find("items", { id: joinedIds.split(",") });
  return selectDisclosures(view, { items }, getLinkShare(NEW_LINK), today);
};

/**
 * Holds a selection among the items of `propertyId`, or else of the workspace. With an `itemId`,
 * it lists the items of that item's property and preselects the item.
 */
export const useItemChoice = ({ itemId, propertyId } = {}) => {
  const choices = useDraftChoices();
  const { scopes } = useWorkspace().workspace;
  const items = useRecords(selectShareableItems, useViewer(), scopes, itemId, propertyId);
  const selection = useTicks([{ id: itemId }]);
  const chosenIds = selection.among(items).map(({ id }) => id);
  const tooMany = chosenIds.length > MAX_SHARED_ITEMS;
  const disclosures = useRecords(selectLinkDisclosures, chosenIds.join(), useToday());
  return {
    items,
    selection,
    chosenIds,
    disclosures,
    choices,
    tooMany,
    isReady: chosenIds.length > 0 && !tooMany,
    getInput: () => ({ itemIds: chosenIds, disclosures: choices.listDecisions(disclosures) }),
  };
};
