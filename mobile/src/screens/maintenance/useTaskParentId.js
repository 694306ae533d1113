import { getParentId } from "@tendbook/domain/features/equipment/recordParent.js";
import { useState } from "react";
import { useDraftStore } from "../../context/DraftsContext";
import { filterByRoute } from "../../services/drafts/draftValues";

const findDraftParentId = (store, route) =>
  route.params?.taskId &&
  filterByRoute(store.getAll(), route).find(({ opensWithRoute }) => opensWithRoute)?.pinnedValues
    .parentId;

/**
 * Returns the id of the item or property of the `task` that `route` marks done. It outlasts the
 * task, after a restart through the draft, so that the work can be saved if someone deletes that.
 */
export const useTaskParentId = (route, task) => {
  const store = useDraftStore();
  const [parentId, setParentId] = useState(() => findDraftParentId(store, route));
  if (task && getParentId(task) !== parentId) setParentId(getParentId(task));
  return parentId;
};
