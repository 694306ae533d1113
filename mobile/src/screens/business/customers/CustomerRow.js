import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconButton, Row, SyncMark, Text } from "../../../components/Common";
import { useRecords } from "../../../context/RecordsContext";
import { selectSites } from "../../../selectors/business";
import { callPhone } from "../../../services/contactLinks";

export default function CustomerRow({ row: customer, buttonSize, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, phone } = customer;
  const sites = useRecords(selectSites, id);
  const callButton = (
    <IconButton
      icon="phone-outline"
      tone="link"
      size={buttonSize}
      label={t("customer.callThis", { name })}
      onPress={() => callPhone(phone)}
    />
  );
  return (
    <Row
      icon="account-outline"
      title={name}
      subtitle={
        sites.length > 1 ? t("customer.siteCount", { count: sites.length }) : sites[0]?.address
      }
      trailing={phone ? callButton : undefined}
      onPress={() => navigation.navigate("Customer", { id })}
      {...props}
    >
      {phone && (
        <Text variant="small" tone="muted" ltr>
          {phone}
        </Text>
      )}
      <SyncMark id={id} />
    </Row>
  );
}
