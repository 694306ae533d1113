import { useTranslation } from "react-i18next";
import { Pill } from "../Common";

export default function SoldPill() {
  const { t } = useTranslation();
  return <Pill icon="lock-outline" tone="accent" label={t("handover.sold")} />;
}
