import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { useRecords, useViewer } from "../context/RecordsContext";

const selectHomes = (view, viewer) =>
  view.find("properties", { businessId: null }).filter((home) => isPermitted(viewer, "edit", home));

/** The properties, other than a firm's sites, to which the user may add records. */
export const useOwnHomes = () => useRecords(selectHomes, useViewer());
