import { groupByRoom, sumPrices } from "@tendbook/domain/features/outlook/rooms.js";
import { useTranslation } from "react-i18next";
import { Button, CheckRow, Headline, Notice, Section, Text } from "../../components/Common";
import { ListScreen, Screen, withRecord } from "../../components/Page";
import OfflineNotice from "../../components/Sync/OfflineNotice";
import { useRecords } from "../../context/RecordsContext";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import { usePdf } from "../../hooks/usePdf";
import { useTicks } from "../../hooks/useTicks";
import { findItems } from "../../selectors/equipment";
import NoEquipment from "./NoEquipment";

export const INVENTORY_ICON = "shield-home-outline";

const selectRooms = (view, propertyId, language) => {
  const items = findItems(view, { propertyId }).filter(({ retiredDate }) => !retiredDate);
  return groupByRoom({ items, units: view.find("units", { propertyId }) }, language);
};

/** The handbook's version for an insurer: the ticked rooms, with prices and receipts. */
function Inventory({ row: property }) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const sharePdf = usePdf();
  const { id, name } = property;
  const rooms = useRecords(selectRooms, id, i18n.language);
  const ticks = useTicks(rooms);
  const title = t("inventory.title");

  if (!rooms.length) {
    return (
      <Screen title={title}>
        <NoEquipment property={property} icon={INVENTORY_ICON} message={t("inventory.help")} />
      </Screen>
    );
  }

  const chosenItems = ticks.among(rooms).flatMap(({ items }) => items);
  const unpricedCount = chosenItems.filter(({ price }) => !price).length;
  const describeItems = (items) =>
    joinDetails(
      t("handbook.items", { count: items.length }),
      ...sumPrices(items).map((total) => format.totals([total])),
    );
  const makePdf = () => {
    const itemIds = chosenItems.map((item) => item.id);
    return sharePdf(`/properties/${id}/inventory`, `${title} - ${name}.pdf`, {}, { itemIds });
  };
  const header = (
    <>
      <Headline icon={INVENTORY_ICON} title={name} subtitle={describeItems(chosenItems)} />
      <Text tone="muted">{t("inventory.help")}</Text>
      <Section title={t("inventory.rooms")} action={ticks.allButtonOf(rooms)} />
    </>
  );
  const footer = (
    <>
      <OfflineNotice />
      <Button
        icon="file-pdf-box"
        label={t("handbook.make")}
        disabled={!chosenItems.length}
        onPress={makePdf}
      />
    </>
  );

  return (
    <ListScreen
      {...{ title, header, footer }}
      rows={rooms}
      renderRow={(room) => (
        <CheckRow
          title={room.name || t("inventory.noRoom")}
          subtitle={describeItems(room.items)}
          {...ticks.boxOf(room)}
        />
      )}
      after={
        unpricedCount > 0 && (
          <Notice tone="warning" message={t("inventory.unpriced", { count: unpricedCount })} />
        )
      }
    />
  );
}

export default withRecord("properties", Inventory, { capability: "printHandbook" });
