import { useNavigation } from "@react-navigation/native";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Row, Section } from "../../components/Common";
import { DETAIL_ICONS } from "../../components/Equipment/detailIcons";
import { useRecords, useRow } from "../../context/RecordsContext";
import { joinDetails } from "../../hooks/useFormat";
import { alphabetical, selectItemTasks } from "../../selectors/equipment";
import DetailSheet from "./DetailSheet";

const selectDetails = (view, itemId) =>
  groupBy(
    alphabetical(view.find("itemDetails", { itemId }), ({ label }) => label),
    ({ kind }) => kind,
  );

export function DetailRow({ row: { kind, label, value, itemId }, alone, ...props }) {
  const item = useRow("items", itemId);
  return (
    <Row
      icon={DETAIL_ICONS[kind]}
      title={value ?? label}
      subtitle={joinDetails(value && label, !alone && item?.name)}
      lines={0}
      {...props}
    />
  );
}

/** What to buy for an item, and the user's own details about it. */
export default function ItemDetails({ item, editable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const details = useRecords(selectDetails, item.id);
  const tasksWithSupplies = useRecords(selectItemTasks, item.id).filter(({ supplies }) => supplies);
  const [editing, setEditing] = useState(null);
  const renderRows = (kind) =>
    details
      .get(kind)
      ?.map((detail) => (
        <DetailRow
          key={detail.id}
          alone
          row={detail}
          onPress={editable ? () => setEditing({ detail }) : undefined}
        />
      ));

  return (
    <>
      {(details.has("supply") || tasksWithSupplies.length > 0) && (
        <Section title={t("detail.supply.many")}>
          <Card rows>
            {tasksWithSupplies.map(({ id, title, supplies }) => (
              <Row
                key={id}
                icon={DETAIL_ICONS.supply}
                title={supplies}
                subtitle={title}
                onPress={() => navigation.navigate("Task", { id })}
              />
            ))}
            {renderRows("supply")}
          </Card>
        </Section>
      )}
      {details.has("detail") && (
        <Section title={t("detail.detail.many")}>
          <Card rows>{renderRows("detail")}</Card>
        </Section>
      )}
      {editable && (
        <Button
          kind="plain"
          size="small"
          icon="plus"
          label={t("detail.add")}
          onPress={() => setEditing({})}
        />
      )}
      {editing && (
        <DetailSheet item={item} detail={editing.detail} onClose={() => setEditing(null)} />
      )}
    </>
  );
}
