import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card, Row } from "../../components/Common";
import ItemLink from "../../components/Equipment/ItemLink";
import { useParentLabel } from "../../hooks/useParentLabel";

/** The item or the property that `record` belongs to. */
export default function ParentLink({ record }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, label } = useParentLabel(record);
  if (record.itemId) return <ItemLink id={record.itemId} />;
  return (
    <Card rows>
      <Row
        icon={icon}
        title={label}
        subtitle={t("property.whole")}
        onPress={() => navigation.navigate("Property", { id: record.propertyId })}
      />
    </Card>
  );
}
