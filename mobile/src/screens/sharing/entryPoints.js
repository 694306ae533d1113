import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Row } from "../../components/Common";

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

export function MyLinksLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="link-variant"
      title={t("links.title")}
      subtitle={t("links.hint")}
      onPress={() => navigation.navigate("ShareLinks")}
    />
  );
}
