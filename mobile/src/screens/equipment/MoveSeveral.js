import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CheckRow } from "../../components/Common";
import SelectionBar from "../../components/Common/SelectionBar";
import { joinDetails } from "../../hooks/useFormat";
import { usePlaceName } from "../../hooks/usePlaceName";
import MoveItemsSheet from "./MoveItemsSheet";

export function ItemChoice({ item, ticks }) {
  const subtitle = joinDetails(item.brand, usePlaceName(item), item.room);
  return <CheckRow title={item.name} subtitle={subtitle} {...ticks.boxOf(item)} />;
}

/** The buttons under `items` that are being ticked. A search narrows those to `shownItems`. */
export default function MoveSeveral({ items, shownItems, ticks, onDone }) {
  const { t } = useTranslation();
  // The move takes them out of `items` before the sheet closes.
  const [movingItems, setMovingItems] = useState(null);
  const chosen = ticks.among(items);
  const count = chosen.length;
  const action = {
    disabled: !count,
    label: count ? t("move.items", { count }) : t("move.action"),
    onPress: () => setMovingItems(chosen),
  };
  return (
    <SelectionBar rows={shownItems} ticks={ticks} action={action}>
      {movingItems && (
        <MoveItemsSheet items={movingItems} onMoved={onDone} onClose={() => setMovingItems(null)} />
      )}
    </SelectionBar>
  );
}
