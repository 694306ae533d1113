import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Row } from "../../components/Common";
import { useRecords, useViewer } from "../../context/RecordsContext";
import { useToday } from "../../hooks/useToday";
import { selectCurrentDisclosures } from "../../selectors/sharing";

function WaysToShare(params) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Row
        icon="share-variant-outline"
        title={t("share.title")}
        subtitle={t("share.hint")}
        onPress={() => navigation.navigate("Share", params)}
      />
      <Row
        icon="qrcode"
        title={t("stickers.title")}
        subtitle={t("stickers.hint")}
        onPress={() => navigation.navigate("Stickers", params)}
      />
    </>
  );
}

export function ItemShareLinks({ item }) {
  return <WaysToShare itemId={item.id} />;
}

export function PropertyShareLinks({ property }) {
  return <WaysToShare propertyId={property.id} />;
}

export function MyLinksLink({ workspace }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (workspace.readOnly) return null;
  return (
    <Row
      icon="link-variant"
      title={t("links.title")}
      subtitle={t("links.hint")}
      onPress={() => navigation.navigate("ShareLinks")}
    />
  );
}

const hasDisclosures = (view, viewer, today) =>
  selectCurrentDisclosures(view, viewer, today).length > 0;

export function SharedTextLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useRecords(hasDisclosures, useViewer(), useToday())) return null;
  return (
    <Row
      icon="eye-outline"
      title={t("disclosure.title")}
      subtitle={t("disclosure.hint")}
      onPress={() => navigation.navigate("SharedText")}
    />
  );
}
