import { useNavigation } from "@react-navigation/native";
import { getLinkShare } from "@tendbook/domain/features/sharing/recipients.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, Row, Text } from "../../components/Common";
import { withRecord } from "../../components/Page";
import { toDisclosureRows } from "../../components/Sharing/PlacedDisclosureRow";
import { useRecords } from "../../context/RecordsContext";
import { joinDetails } from "../../hooks/useFormat";
import { usePlaceName } from "../../hooks/usePlaceName";
import { useToday } from "../../hooks/useToday";
import { selectDisclosures, selectLinkState } from "../../selectors/sharing";
import { iconOfItem } from "../../styles/equipmentIcons";
import LinkRow from "./LinkRow";
import { prependHeading } from "./prependHeading";
import ReviewScreen from "./ReviewScreen";

const selectLinkDisclosures = (view, link, today) =>
  link.status === "open"
    ? selectDisclosures(view, { items: link.shown }, getLinkShare(link), today)
    : [];

function LinkedItem({ item }) {
  const navigation = useNavigation();
  return (
    <Row
      icon={iconOfItem(item)}
      title={item.name}
      subtitle={joinDetails(usePlaceName(item), item.room)}
      onPress={() => navigation.navigate("Item", { id: item.id })}
    />
  );
}

/** One link's items, and the typed text on its page. */
function ShareLink({ row }) {
  const { t } = useTranslation();
  const [openedAt] = useState(() => new Date().toISOString());
  const link = useRecords(selectLinkState, row, openedAt);
  const disclosures = useRecords(selectLinkDisclosures, link, useToday());

  return (
    <ReviewScreen
      title={t(`links.kinds.${link.kind}`)}
      header={
        <Card rows>
          <LinkRow link={link} />
        </Card>
      }
      rows={[
        ...prependHeading(t("tabs.Equipment"), link.items),
        ...prependHeading(t("disclosure.titles.link"), toDisclosureRows(disclosures)),
      ]}
      renderRow={(item) => <LinkedItem item={item} />}
      after={
        disclosures.length > 0 && (
          <Text variant="small" tone="muted">
            {t("disclosure.help")}
          </Text>
        )
      }
    />
  );
}

export default withRecord("shareLinks", ShareLink);
