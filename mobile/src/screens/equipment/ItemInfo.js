import { useNavigation } from "@react-navigation/native";
import { warrantyStatus } from "@tendbook/domain/features/equipment/warranty.js";
import { useTranslation } from "react-i18next";
import { RowCard, WarrantyRow } from "../../components/Cards";
import { Card, Section, Text } from "../../components/Common";
import { useRecords } from "../../context/RecordsContext";
import { Slot } from "../../context/SlotContext";
import { useToday } from "../../hooks/useToday";
import { selectWarranties } from "../../selectors/equipment";
import ItemActions from "./ItemActions";
import ItemDetails from "./ItemDetails";
import ItemFacts from "./ItemFacts";
import ItemStats from "./ItemStats";

function Warranties({ item, editable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  // Each visit of a firm may leave a warranty on its work, and those that ended would pile up.
  const warranties = useRecords(selectWarranties, item.id).filter(
    (warranty) => !warranty.coversWork || warrantyStatus(warranty, today) !== "expired",
  );
  const add = {
    label: t("warranty.add"),
    icon: "plus",
    onPress: () => navigation.navigate("WarrantyEditor", { itemId: item.id }),
  };
  if (!editable && !warranties.length) return null;
  return (
    <Section title={t("warranty.many")} action={editable && add}>
      <RowCard rows={warranties} Row={WarrantyRow} />
      {!warranties.length && (
        <Card>
          <Text tone="muted">{t("warranty.empty")}</Text>
        </Card>
      )}
    </Section>
  );
}

export default function ItemInfo({ item, editable }) {
  return (
    <>
      <ItemStats item={item} />
      <Slot name="itemCards" item={item} />
      <ItemFacts item={item} />
      <ItemDetails item={item} editable={editable} />
      <Slot name="itemSections" item={item} />
      <Warranties item={item} editable={editable} />
      {editable && <ItemActions item={item} />}
    </>
  );
}
