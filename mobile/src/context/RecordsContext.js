import { toViewer } from "@tendbook/domain/access/viewer.js";
import { entryOf } from "@tendbook/domain/utils/lists.js";
import { createContext, use, useContext, useState, useSyncExternalStore } from "react";
import { createSelection, NOT_LOADED } from "../offline/selection";

export const RecordsContext = createContext(null);

/** How `useRecords` subscribes, where a screen wants fewer changes than all of them. */
export const ChangesContext = createContext(null);

export const useClient = () => useContext(RecordsContext);

/** One plain value, or one member, of the sync status. */
export const useSyncStatus = (pick) => {
  const { status } = useClient();
  return useSyncExternalStore(status.subscribe, () => pick(status.get()));
};

/** Returns `subscribe(listener)`, for the changes of records that this screen should show. */
export const useChangeSubscription = () => {
  const { status } = useClient();
  return useContext(ChangesContext) ?? status.subscribe;
};

const useSelection = (read, select, values) => {
  const { view, load } = useClient();
  const subscribe = useChangeSubscription();
  const result = useSyncExternalStore(subscribe, () => read(view, select, values));
  if (result === NOT_LOADED) use(load());
  return result;
};

/**
 * `select(view, ...values)`, run again only when a value or a table that it read has changed.
 * Define `select` outside the component. It suspends while rows that it reads are still loading.
 */
export const useRecords = (select, ...values) => {
  const [read] = useState(createSelection);
  return useSelection(read, select, values);
};

const selectionsByView = new WeakMap();

/** Like `useRecords`, but all components share one result. For a slow selector of a whole scope. */
export const useSharedRecords = (select, scope) => {
  const selectionsBySelector = entryOf(selectionsByView, useClient().view, () => new Map());
  const selectionsByScope = entryOf(selectionsBySelector, select, () => new Map());
  return useSelection(entryOf(selectionsByScope, scope, createSelection), select, [scope]);
};

const selectRow = (view, table, id) => view.get(table, id);

export const useRow = (table, id) => useRecords(selectRow, table, id);

const selectViewer = (view, user) =>
  toViewer(view.get("users", user.id) ?? user, view.find("memberships", { userId: user.id }));

/** The signed-in user as the access rules know them. */
export const useViewer = () => useRecords(selectViewer, useClient().user);
