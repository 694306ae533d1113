import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Common";
import { useClient, useRecords } from "../../context/RecordsContext";
import { selectOffers } from "../../selectors/handovers";

export default function WaitingOffers() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useRecords(selectOffers, useClient().user).map(({ id, sellerName, propertyName }) => (
    <Notice
      key={id}
      icon="home-import-outline"
      title={t("handover.waiting", { sellerName, propertyName })}
      actions={[
        { label: t("handover.see"), onPress: () => navigation.navigate("Handover", { id }) },
      ]}
    />
  ));
}
