import { useTranslation } from "react-i18next";
import { RowCard } from "../Cards";
import { Section, Text } from "../Common";
import PlacedDisclosureRow, { toDisclosureRows } from "./PlacedDisclosureRow";

/** The texts that are about to go to one `destination`. Nothing if there are none. */
export default function DisclosureSection({ destination, disclosures, choices }) {
  const { t } = useTranslation();
  if (!disclosures.length) return null;
  return (
    <Section title={t(`disclosure.titles.${destination}`)}>
      <Text variant="small" tone="muted">
        {t("disclosure.help")}
      </Text>
      <RowCard rows={toDisclosureRows(disclosures)} Row={PlacedDisclosureRow} choices={choices} />
    </Section>
  );
}
