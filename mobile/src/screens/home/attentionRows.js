import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ItemRow, WarrantyRow } from "../../components/Cards";
import { Card, Row } from "../../components/Common";
import { useRow } from "../../context/RecordsContext";
import { dotted } from "../../hooks/useFormat";
import { useShoppingList } from "../../hooks/useShoppingList";
import { iconOfItem } from "../../styles/equipmentIcons";

export function AgeingRow({ row }) {
  const navigation = useNavigation();
  return <ItemRow row={row} onPress={() => navigation.navigate("Item", { id: row.id })} />;
}

export function ExpiringRow({ row }) {
  const navigation = useNavigation();
  const item = useRow("items", row.itemId);
  return (
    item && (
      <WarrantyRow
        row={row}
        icon={iconOfItem(item)}
        title={item.name}
        onPress={() => navigation.navigate("Item", { id: item.id })}
      />
    )
  );
}

export function ShoppingCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rows = useShoppingList().filter(({ stocked }) => !stocked);
  if (!rows.length) return null;
  return (
    <Card rows>
      <Row
        icon="cart-outline"
        tone="accent"
        title={t("home.toBuy", { count: rows.length })}
        subtitle={dotted(...rows.map(({ text }) => text))}
        onPress={() => navigation.navigate("ShoppingList")}
      />
    </Card>
  );
}
