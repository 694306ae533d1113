import { bindInspectionWording } from "@tendbook/domain/features/rentals/renterRecords.js";
import { useTranslation } from "react-i18next";

/** Returns `t`, in a renter's words if `inspection` is their own record. */
export const useInspectionWording = (inspection) =>
  bindInspectionWording(useTranslation().t, inspection);
