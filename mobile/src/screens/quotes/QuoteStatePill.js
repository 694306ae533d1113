import { useTranslation } from "react-i18next";
import { Pill } from "../../components/Common";

export const QUOTE_ICON = "file-sign";

const STATE_LOOKS = {
  unsent: { tone: "warning", icon: "email-outline" },
  undelivered: { tone: "danger", icon: "email-alert-outline" },
  waiting: { tone: "brand", icon: "clock-outline" },
  approved: { tone: "success", icon: "check-circle-outline" },
  declined: { tone: "danger", icon: "close-circle-outline" },
  outdated: { tone: "warning", icon: "alert-outline" },
  expired: { tone: "warning", icon: "calendar-alert-outline" },
  withdrawn: { tone: "neutral", icon: "cancel" },
  cancelled: { tone: "neutral", icon: "cancel" },
  started: { tone: "neutral", icon: "play-outline" },
};

export default function QuoteStatePill({ state }) {
  const { t } = useTranslation();
  return <Pill {...STATE_LOOKS[state]} label={t(`quote.states.${state}`)} />;
}
