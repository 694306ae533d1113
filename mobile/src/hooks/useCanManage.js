import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { useViewer } from "../context/RecordsContext";

/** False for a row that is only shared with the user. */
export const useCanManage = (row) => {
  const viewer = useViewer();
  return Boolean(row) && isPermitted(viewer, "edit", row);
};
