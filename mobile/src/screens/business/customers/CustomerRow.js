import { useNavigation } from "@react-navigation/native";
import { asciiDigits } from "@tendbook/domain/utils/numbers.js";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { IconButton, Row, SyncMark, Text } from "../../../components/Common";
import { useRecords } from "../../../context/RecordsContext";
import { selectSites } from "../../../selectors/business";

/** Dials the first number in what was typed, leaving out an extension or a remark. */
export const call = (phone) => {
  const [number = ""] = /\+?[\d(][\d\s().\-–/]*/.exec(asciiDigits(phone)) ?? [];
  return Linking.openURL(`tel:${number.replace(/[^+\d]/g, "")}`);
};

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
      onPress={() => call(phone)}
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
