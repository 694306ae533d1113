import { canManage } from "@tendbook/domain/access/rights.js";
import { sortedBy } from "@tendbook/domain/rules/lists.js";
import { MAX_SHARED_ITEMS } from "@tendbook/domain/sharing/links.js";
import { useMemo, useState } from "react";
import { useRecords, useViewer } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { alphabetical, findItems } from "../../selectors/equipment";

const selectShareable = (view, viewer, scope, itemId, place) => {
  const propertyId = place ?? view.get("items", itemId)?.propertyId;
  const items = findItems(view, propertyId ? { propertyId } : { scope });
  const rankOf = ({ id, retiredDate }) => (id === itemId ? 0 : retiredDate ? 2 : 1);
  return sortedBy(alphabetical(items.filter((item) => canManage(viewer, item))), rankOf);
};

/**
 * A choice among the items of `propertyId`, or else of the workspace. Given an `itemId`, it is
 * among that item's neighbours, and starts with the item chosen.
 */
export const useItemChoice = ({ itemId, propertyId } = {}) => {
  const { scopes } = useWorkspace().workspace;
  const items = useRecords(selectShareable, useViewer(), scopes, itemId, propertyId);
  const [ticked, setTicked] = useState(() => new Set([itemId]));
  const chosenIds = useMemo(
    () => items.map(({ id }) => id).filter((id) => ticked.has(id)),
    [items, ticked],
  );

  const setChosen = (rows, chosen) =>
    setTicked((before) => {
      const after = new Set(before);
      rows.forEach(({ id }) => (chosen ? after.add(id) : after.delete(id)));
      return after;
    });

  const tooMany = chosenIds.length > MAX_SHARED_ITEMS;
  const isReady = chosenIds.length > 0 && !tooMany;
  return { items, chosenIds, tooMany, isReady, isChosen: ({ id }) => ticked.has(id), setChosen };
};
