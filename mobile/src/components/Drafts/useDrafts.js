import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { useDraftStore } from "../../context/DraftsContext";

const NO_DRAFTS = [];

/**
 * The drafts that hold input, except that of an open sheet. A covered screen gets none, so typing
 * does not re-render it.
 */
export const useDrafts = () => {
  const store = useDraftStore();
  const isFocused = useIsFocused();
  const drafts = useSyncExternalStore(store.subscribe, () =>
    isFocused ? store.getAll() : NO_DRAFTS,
  );
  const visibleIds = useSyncExternalStore(store.subscribe, store.getVisibleIds);
  return drafts.filter(
    ({ id, values }) => !visibleIds.includes(id) && Object.keys(values).length > 0,
  );
};
