import { useTranslation } from "react-i18next";
import { Inline, Pill, Row, Text } from "../../components/Common";
import { describeKind } from "../../components/Equipment/describeKind";
import { dotted, useFormat } from "../../hooks/useFormat";
import { iconOfItem } from "../../styles/equipmentIcons";
import { FLAGGED, STATUSES } from "./statuses";

const describeItem = (item, { t, format, currency }) => {
  const date = item.installDate ?? item.purchaseDate;
  const termOf = ({ endDate }) =>
    endDate ? t("warranty.until", { date: format.date(endDate) }) : t("warranty.lifetime");
  return {
    icon: iconOfItem(item),
    lines: [
      dotted(describeKind(t, item), item.room),
      dotted(item.brand, item.model, item.serial),
      dotted(date && format.date(date), item.price && format.money(item.price, currency)),
    ],
    pills: item.warranties.map((one) => ({ icon: "shield-check-outline", label: termOf(one) })),
  };
};

const describeCustomer = ({ email, phone, properties }) => ({
  icon: "account-outline",
  lines: [email, phone, dotted(...properties.map(({ address }) => address))],
  pills: [],
});

/** A row of the sheet as the record that it would become. */
export default function RecordRow({ row: { record, status, flagged }, kind, place: { currency } }) {
  const { t } = useTranslation();
  const describe = kind === "customers" ? describeCustomer : describeItem;
  const { icon, lines, pills } = describe(record, { t, format: useFormat(), currency });
  if (status !== "new") pills.push({ ...STATUSES[status], label: t(`sheets.status.${status}`) });
  if (flagged) pills.push({ ...FLAGGED, label: t("sheets.flagged") });
  return (
    <Row icon={icon} title={record.name}>
      {lines.filter(Boolean).map((line, index) => (
        <Text key={index} variant="small" tone="muted" lines={3}>
          {line}
        </Text>
      ))}
      <Inline>
        {pills.map((pill) => (
          <Pill key={pill.icon} {...pill} />
        ))}
      </Inline>
    </Row>
  );
}
