import { isInHome } from "@tendbook/domain/features/equipment/moves.js";
import { useTranslation } from "react-i18next";
import Pill from "../Common/Pill";

export const ORIGIN_LOOKS = {
  firm: { icon: "check-decagram-outline", tone: "success" },
  contractor: { icon: "account-wrench-outline", tone: "brand" },
  owner: { icon: "pencil-outline", tone: "neutral" },
};

/** Who stands behind a service record. */
export default function OriginPill({ entry }) {
  const { t } = useTranslation();
  const origin = entry.origin ?? "owner";
  const isByStaff = !entry.origin && !isInHome(entry);
  return <Pill {...ORIGIN_LOOKS[origin]} label={t(`origin.${isByStaff ? "staff" : origin}`)} />;
}
