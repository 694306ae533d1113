import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Row, SyncMark, Text } from "../../components/Common";
import CallButton from "../../components/Contacts/CallButton";
import { getTradeIcon } from "../../components/Contacts/tradeIcons";
import { joinDetails, useFormat } from "../../hooks/useFormat";

export default function ContactRow({ row: contact, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { id, name, trade, phone, email, entries } = contact;
  const work =
    entries.length > 0 &&
    t("contact.workCount", { count: entries.length, date: format.dateOf(entries[0], "date") });
  return (
    <Row
      icon={getTradeIcon(trade)}
      title={name}
      subtitle={joinDetails(trade && t(`contact.trades.${trade}`), work)}
      trailing={phone ? <CallButton name={name} phone={phone} /> : undefined}
      onPress={() => navigation.navigate("Contact", { id })}
      {...props}
    >
      {(phone ?? email) && (
        <Text variant="small" tone="muted" ltr>
          {phone ?? email}
        </Text>
      )}
      <SyncMark id={id} />
    </Row>
  );
}
