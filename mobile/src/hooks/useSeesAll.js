import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { useViewer } from "../context/RecordsContext";

/** True for the user's own row, even in a sold home. False for one that a landlord shares. */
export const useSeesAll = (row) => isPermitted(useViewer(), "readAll", row);
