import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { DuePill } from "../../components/Cards";
import { CheckRow, EmptyState, Row, Text } from "../../components/Common";
import { ListScreen } from "../../components/Page";
import { useClient, useRow } from "../../context/RecordsContext";
import { joinDetails } from "../../hooks/useFormat";
import { usePlaceName } from "../../hooks/usePlaceName";
import { useShoppingList } from "../../hooks/useShoppingList";

const ICON = "cart-outline";

function SupplyRow({ row: { text, tasks, stocked } }) {
  const { t } = useTranslation();
  const client = useClient();
  const [firstTask] = tasks;
  const item = useRow("items", firstTask.itemId);
  const place = usePlaceName(item ?? firstTask);
  const count = stocked ? tasks.length : tasks.filter((task) => !task.stocked).length;
  const setStocked = (checked) =>
    client.runAll(
      tasks.map((task) => ({
        name: "markTaskStocked",
        input: { id: task.id, stocked: checked },
        seen: { stocked: task.stocked },
      })),
    );
  return (
    <CheckRow
      title={text}
      subtitle={joinDetails(
        item?.name ?? firstTask.title,
        tasks.length > 1 ? t("shopping.times", { number: count }) : place,
      )}
      lines={0}
      checked={stocked}
      onChange={setStocked}
    >
      <DuePill task={firstTask} />
    </CheckRow>
  );
}

/** A row for More, while there is anything on the list. */
export function ShoppingListLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useShoppingList().length) return null;
  return (
    <Row
      icon={ICON}
      title={t("shopping.title")}
      onPress={() => navigation.navigate("ShoppingList")}
    />
  );
}

export default function ShoppingList() {
  const { t } = useTranslation();
  const rows = useShoppingList();
  return (
    <ListScreen
      title={t("shopping.title")}
      header={rows.length > 0 && <Text tone="muted">{t("shopping.help")}</Text>}
      rows={rows}
      renderRow={(row) => <SupplyRow row={row} />}
      empty={<EmptyState icon={ICON} title={t("shopping.empty")} message={t("shopping.help")} />}
    />
  );
}
