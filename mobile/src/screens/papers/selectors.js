import { listPermittedScopes } from "@tendbook/domain/access/permissions.js";
import { pickParent } from "@tendbook/domain/features/equipment/recordParent.js";
import { matchItems } from "@tendbook/domain/features/papers/matching.js";
import { proposeAdditions, proposeValues } from "@tendbook/domain/features/papers/proposal.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { listHouseholdScopes } from "../../context/workspaces";
import { findItems } from "../../selectors/equipment";
import { selectParent } from "../../selectors/recordParents";

/** In the order of picking, so that the photos of one paper stand together. Keys are time-ordered. */
export const selectPapers = (view) => sortedBy(view.find("papers"), ({ files }) => files[0].key);

/**
 * Returns the items that `reading` `matches` best, and the `parentId` to propose: that of the only
 * match, or with no match that of the workspace's property, or else "".
 */
export const selectDestination = (view, viewer, { workspace, workspaces }, reading) => {
  const editableScopes = listPermittedScopes(viewer, "edit");
  const findEditableItems = (scopes) =>
    findItems(view, {
      scope: scopes.filter((scope) => editableScopes.includes(scope)),
      retiredDate: null,
    });
  const matches = reading.text
    ? matchItems(
        reading,
        findEditableItems(workspace.scopes),
        findEditableItems(listHouseholdScopes(workspaces)),
      )
    : [];
  if (matches.length) return { matches, parentId: matches.length === 1 ? matches[0].item.id : "" };
  const isEditableProperty = view.get("properties", workspace.id) && !workspace.readOnly;
  return { matches, parentId: isEditableProperty ? workspace.id : "" };
};

/** Returns the proposal for filing `reading` on the item or property `parentId`, which may be "". */
export const selectProposal = (view, reading, parentId) => {
  const parent = selectParent(view, parentId);
  const property = view.get("properties", parent?.propertyId);
  const { currency } = view.get("businesses", property?.businessId) ?? property ?? {};
  const records = parent && {
    item: parent.item,
    warranties: parent.item ? view.find("warranties", { itemId: parentId }) : [],
    entries: view.find("serviceRecords", pickParent(parent)),
  };
  return {
    parentId,
    ...proposeValues(reading, currency),
    ...proposeAdditions(reading, records ?? {}),
  };
};
