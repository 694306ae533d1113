import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/Common";
import { usePermission } from "../../hooks/usePermission";

export default function NoEquipment({ property, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const add = usePermission("edit", property) && {
    label: t("item.add"),
    onPress: () => navigation.navigate("ItemEditor", { propertyId: property.id }),
  };
  return <EmptyState title={t("outlook.empty")} actions={[add]} {...props} />;
}
