import { createContext, useContext, useMemo } from "react";
import { useStored } from "../hooks/useStored";
import { useRecords, useViewer } from "./RecordsContext";
import { NO_WORKSPACE, selectWorkspaces } from "./workspaces";

const WorkspaceContext = createContext(null);

// As text, an unchanged list is the same value, and no screen selects its rows again.
const selectAsText = (view, viewer) => JSON.stringify(selectWorkspaces(view, viewer));

/** The workspace that the tabs show. The app reopens the last one. */
export function WorkspaceProvider({ children }) {
  const viewer = useViewer();
  const listed = useRecords(selectAsText, viewer);
  const [chosenId, switchTo] = useStored(`workspace/${viewer.user.id}`);

  const value = useMemo(() => {
    const workspaces = JSON.parse(listed);
    const workspace = workspaces.find(({ id }) => id === chosenId) ?? workspaces[0] ?? NO_WORKSPACE;
    return { workspaces, workspace, switchTo };
  }, [listed, chosenId, switchTo]);

  return chosenId === undefined ? null : (
    <WorkspaceContext value={value}>{children}</WorkspaceContext>
  );
}

export const useWorkspace = () => useContext(WorkspaceContext);
