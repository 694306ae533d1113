import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { RowCard, WarrantyRow } from "../../components/Cards";
import { Card, Facts, Row, Section, Text } from "../../components/Common";
import { useClose } from "../../components/Page";
import { useClient, useRecords } from "../../context/RecordsContext";
import { Slot } from "../../context/SlotContext";
import { useFeedback } from "../../hooks/useFeedback";
import { useFormat } from "../../hooks/useFormat";
import { selectWarranties } from "../../selectors/equipment";
import ItemStats from "./ItemStats";

function Warranties({ item, editable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const warranties = useRecords(selectWarranties, item.id);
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

function Links({ item }) {
  const { t } = useTranslation();
  const client = useClient();
  const { toast } = useFeedback();
  const close = useClose();
  const { id, name } = item;

  const trash = async () => {
    await client.run("trashItem", { id });
    close();
    toast(t("trash.moved", { name }), {
      label: t("common.undo"),
      onPress: () => client.run("restoreItem", { id }),
    });
  };

  return (
    <Card rows>
      <Slot name="itemLinks" item={item} />
      <Row
        icon="trash-can-outline"
        tone="danger"
        title={t("common.delete")}
        subtitle={t("trash.keeps")}
        trailing={null}
        onPress={trash}
      />
    </Card>
  );
}

export default function ItemInfo({ item, editable }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dated = (field) => ({
    label: t(`item.${field}`),
    value: item[field] && format.date(item[field]),
  });
  return (
    <>
      <ItemStats item={item} />
      <Slot name="itemCards" item={item} />
      <Facts
        facts={[
          { label: t("item.brand"), value: item.brand },
          { label: t("item.model"), value: item.model, code: true },
          { label: t("item.serial"), value: item.serial, code: true },
          dated("installDate"),
          dated("purchaseDate"),
          { label: t("item.price"), value: item.price && format.money(item.price, item.currency) },
          { label: t("common.notes"), value: item.notes },
        ]}
      />
      <Warranties item={item} editable={editable} />
      {editable && <Links item={item} />}
    </>
  );
}
