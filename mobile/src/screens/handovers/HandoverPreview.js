import { EXTRAS } from "@tendbook/domain/features/handovers/extras.js";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../components/Cards";
import { Inline, Pill, Row, Section, Stats, Text } from "../../components/Common";
import { ORIGIN_LOOKS } from "../../components/Maintenance/OriginPill";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import { alphabetical } from "../../selectors/equipment";
import { iconOfItem } from "../../styles/equipmentIcons";

const PART_ICONS = {
  documents: "file-document-outline",
  warranties: "shield-check-outline",
  tasks: "calendar-clock-outline",
  serviceRecords: "history",
};

function OfferedItem({ row: item }) {
  return (
    <Row icon={iconOfItem(item)} title={item.name} subtitle={joinDetails(item.brand, item.room)}>
      {item.model ? (
        <Text variant="label" tone="onTint" ltr>
          {item.model}
        </Text>
      ) : null}
    </Row>
  );
}

/** What the buyer gets. Both sides see the same. */
export default function HandoverPreview({ preview: { items, counts, origins = {} }, extras }) {
  const { t } = useTranslation();
  const format = useFormat();
  const stats = Object.entries(PART_ICONS).map(([table, icon]) => ({
    icon,
    label: t(`handover.parts.${table}`),
    value: format.number(counts[table]),
  }));
  const lookOf = (extra) =>
    extras.includes(extra)
      ? { icon: "check", tone: "success", label: t(`handover.extras.${extra}.with`) }
      : { icon: "minus", tone: "neutral", label: t(`handover.extras.${extra}.without`) };

  return (
    <>
      <Stats stats={stats} />
      <Inline>
        {Object.entries(origins).map(([origin, count]) => (
          <Pill
            key={origin}
            {...ORIGIN_LOOKS[origin]}
            label={t("origin.counted", {
              origin: t(`origin.${origin}`),
              number: format.number(count),
            })}
          />
        ))}
        {EXTRAS.map((extra) => (
          <Pill key={extra} {...lookOf(extra)} />
        ))}
      </Inline>
      <Section title={t("handover.items", { count: items.length })}>
        <RowCard rows={alphabetical(items)} Row={OfferedItem} />
      </Section>
    </>
  );
}
