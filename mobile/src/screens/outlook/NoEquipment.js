import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/Common";
import { useCanManage } from "../../hooks/useCanManage";

export default function NoEquipment({ property, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const add = useCanManage(property) && {
    label: t("item.add"),
    onPress: () => navigation.navigate("ItemEditor", { propertyId: property.id }),
  };
  return <EmptyState title={t("outlook.empty")} actions={[add]} {...props} />;
}
