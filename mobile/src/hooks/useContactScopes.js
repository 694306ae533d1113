import { propertyAudience } from "@tendbook/domain/access/audiences.js";
import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { useMemo } from "react";
import { useViewer } from "../context/RecordsContext";
import { useWorkspace } from "../context/WorkspaceContext";

/**
 * Returns the scopes that share one address book with `scope`, such as a landlord's buildings.
 * It is empty for a tenant or a maintainer.
 */
export const useContactScopes = (scope) => {
  const viewer = useViewer();
  const { workspaces } = useWorkspace();
  return useMemo(() => {
    const canRead = (one) => isPermitted(viewer, "readAll", { scope: one });
    const workspace = workspaces.find(({ id }) => propertyAudience(id) === scope);
    return (workspace?.kind === "landlord" ? workspace.scopes : [scope]).filter(canRead);
  }, [viewer, workspaces, scope]);
};
