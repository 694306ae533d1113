import { useNavigation } from "@react-navigation/native";
import { PDF } from "@tendbook/domain/features/media/files.js";
import { useTranslation } from "react-i18next";
import { Row } from "../Common";

export default function BillRow({ mediaKey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = t("entry.bill");
  return (
    <Row
      icon="receipt-text-outline"
      title={name}
      subtitle="PDF"
      onPress={() => navigation.navigate("Viewer", { mediaKey, name, mime: PDF })}
    />
  );
}
