import { isInHome } from "@tendbook/domain/features/equipment/moves.js";
import { getDifferingSerial } from "@tendbook/domain/features/maintenance/origin.js";
import { useTranslation } from "react-i18next";
import { useRow } from "../../context/RecordsContext";
import Pill from "../Common/Pill";

export const ORIGIN_LOOKS = {
  firm: { icon: "check-decagram-outline", tone: "success" },
  contractor: { icon: "account-wrench-outline", tone: "brand" },
  owner: { icon: "pencil-outline", tone: "neutral" },
};

/** Who stands behind a service record. */
export default function OriginPill({ entry }) {
  const { t } = useTranslation();
  const serial = getDifferingSerial(entry, useRow("items", entry.itemId));
  if (serial) {
    return (
      <Pill {...ORIGIN_LOOKS.firm} tone="warning" label={t("origin.otherSerial", { serial })} />
    );
  }
  const origin = entry.origin ?? "owner";
  const isByStaff = !entry.origin && !isInHome(entry);
  return <Pill {...ORIGIN_LOOKS[origin]} label={t(`origin.${isByStaff ? "staff" : origin}`)} />;
}
