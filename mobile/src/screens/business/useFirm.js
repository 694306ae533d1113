import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { useRecords, useViewer } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useToday } from "../../hooks/useToday";
import { selectStartupJobLists } from "../../selectors/business";

/** The scope of the firm whose tabs are in view. */
export const useFirmScope = () => useWorkspace().workspace.scopes[0];

export const useIsAdmin = (row) => isPermitted(useViewer(), "administer", row);

export const useStartupJobLists = (scope) =>
  useRecords(selectStartupJobLists, scope, useViewer().user.id, useToday());
