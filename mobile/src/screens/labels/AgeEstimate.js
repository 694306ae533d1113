import { estimateManufactureDates } from "@tendbook/domain/features/labels/manufactureDate.js";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Common";
import { useLook } from "../../context/LookContext";
import { useClient } from "../../context/RecordsContext";
import { usePermission } from "../../hooks/usePermission";
import { useToday } from "../../hooks/useToday";

const MONTH = { year: "numeric", month: "long", timeZone: "UTC" };

/** Offers the date in the serial, for an item that has no other date to tell its age. */
export default function AgeEstimate({ item }) {
  const { t } = useTranslation();
  const client = useClient();
  const { locale } = useLook();
  const dates = estimateManufactureDates(item, useToday());
  const undated = !item.installDate && !item.purchaseDate && !item.manufactureDate;
  if (!usePermission("edit", item) || !undated || !dates.length) return null;

  const precision = { ...item.precision, manufactureDate: "month" };
  const actions = dates.map((manufactureDate) => ({
    label: t("scan.useDate", { date: new Date(manufactureDate).toLocaleDateString(locale, MONTH) }),
    onPress: () => client.run("editItem", { id: item.id, manufactureDate, precision }),
  }));
  return (
    <Notice
      icon="timer-sand"
      title={t("scan.estimate")}
      message={t(dates.length > 1 ? "scan.estimateRepeats" : "scan.estimateHelp")}
      actions={actions}
    />
  );
}
