import { useNavigation } from "@react-navigation/native";
import { unique } from "@tendbook/domain/utils/lists.js";
import { useTranslation } from "react-i18next";
import { ItemRow, WarrantyRow } from "../../components/Cards";
import { Card, Row } from "../../components/Common";
import { useRecords, useRow } from "../../context/RecordsContext";
import { joinDetails } from "../../hooks/useFormat";
import { useShoppingList } from "../../hooks/useShoppingList";
import { selectItemsAndTasks, selectUnplannedItems } from "../../selectors/setup";
import { iconOfItem } from "../../styles/equipmentIcons";

export function AgeingRow({ row }) {
  const navigation = useNavigation();
  return <ItemRow row={row} onPress={() => navigation.navigate("Item", { id: row.id })} />;
}

export function ExpiringRow({ row }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const item = useRow("items", row.itemId);
  return (
    item && (
      <WarrantyRow
        row={row}
        icon={iconOfItem(item)}
        title={row.coversWork ? t("warranty.workOn", { name: item.name }) : item.name}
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
        subtitle={joinDetails(...rows.map(({ text }) => text))}
        onPress={() => navigation.navigate("ShoppingList")}
      />
    </Card>
  );
}

/** Until a home has any task, its first steps offer the plan instead. */
const selectItemsToPlan = (view, { id, kind }) =>
  kind === "home" && !selectItemsAndTasks(view, id).tasks.length
    ? []
    : selectUnplannedItems(view, id);

export function UnplannedCard({ workspace }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useRecords(selectItemsToPlan, workspace);
  if (!items.length) return null;
  return (
    <Card rows>
      <Row
        icon="calendar-plus"
        title={t("home.unplanned", { count: items.length })}
        subtitle={joinDetails(...unique(items.map(({ name }) => name)))}
        onPress={() => navigation.navigate("HousePlan", { id: workspace.id })}
      />
    </Card>
  );
}
