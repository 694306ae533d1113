import { useRecords, useViewer } from "../context/RecordsContext";
import { useWorkspace } from "../context/WorkspaceContext";
import { listHouseholdScopes } from "../context/workspaces";
import { selectShoppingList } from "../selectors/supplies";
import { useToday } from "./useToday";

const selectWorkspaceList = (view, viewer, { workspace, workspaces }, today) => {
  const scopes = workspace.kind === "business" ? workspace.scopes : listHouseholdScopes(workspaces);
  return selectShoppingList(view, viewer, scopes, today);
};

/** The shopping list of the current business, or else of all the user's homes and buildings. */
export const useShoppingList = () =>
  useRecords(selectWorkspaceList, useViewer(), useWorkspace(), useToday());
