import { daysBetween } from "@tendbook/domain/utils/dates.js";
import { useTranslation } from "react-i18next";
import { Pill } from "../../components/Common";
import { useToday } from "../../hooks/useToday";

export const CLAIM_ICON = "shield-edit-outline";

export const CLAIM_LOOKS = {
  draft: { icon: "pencil-outline", tone: "warning" },
  sent: { icon: "clock-outline", tone: "accent" },
  repaired: { icon: "wrench-outline", tone: "success" },
  replaced: { icon: "swap-horizontal", tone: "success" },
  refunded: { icon: "cash-refund", tone: "success" },
  denied: { icon: "close-circle-outline", tone: "danger" },
  withdrawn: { icon: "undo" },
};

/** A claim's status. A sent one says how long it has waited for an answer. */
export default function ClaimPill({ claim: { status, sentDate } }) {
  const { t } = useTranslation();
  const today = useToday();
  const count = status === "sent" && sentDate ? daysBetween(sentDate, today) : 0;
  const label = count > 0 ? t("claim.waiting", { count }) : t(`claim.statuses.${status}`);
  return <Pill {...CLAIM_LOOKS[status]} label={label} />;
}
