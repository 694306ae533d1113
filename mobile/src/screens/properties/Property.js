import { useNavigation } from "@react-navigation/native";
import { urgencyOn } from "@tendbook/domain/features/maintenance/dueDates.js";
import { useTranslation } from "react-i18next";
import { Card, Headline, Pill, Row, Stats, SyncMark } from "../../components/Common";
import AccessPill from "../../components/Members/AccessPill";
import { Screen, useDeleteAction, withRecord } from "../../components/Page";
import { tenureOf } from "../../components/Properties/tenures";
import { useRecords } from "../../context/RecordsContext";
import { Slot } from "../../context/SlotContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { WORKSPACE_ICONS } from "../../context/workspaces";
import { useFormat } from "../../hooks/useFormat";
import { usePermission } from "../../hooks/usePermission";
import { useToday } from "../../hooks/useToday";
import { openTab } from "../../navigation/tabs";
import { findItemsAt } from "../../selectors/equipment";
import PropertyRecords, { AddRecordRow } from "./PropertyRecords";

const selectCounts = (view, workspaces, propertyId, today) => {
  const itemId = findItemsAt(view, workspaces, propertyId).map(({ id }) => id);
  const urgencyOf = urgencyOn(today);
  const due = [{ itemId }, { propertyId }]
    .flatMap((parent) => view.find("tasks", { ...parent, active: true }))
    .filter(({ nextDueDate }) => urgencyOf(nextDueDate) !== "later");
  return { items: itemId.length, due: due.length };
};

function Property({ row: property }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { id, businessId, soldAt } = property;
  const own = usePermission("edit", property);
  const tenure = businessId ? "site" : tenureOf(property);
  const counts = useRecords(selectCounts, useWorkspace().workspaces, id, useToday());

  const remove = useDeleteAction(soldAt ? "deleteSoldHome" : "deleteProperty", id, property.name);
  const openItems = () => navigation.navigate("PropertyItems", { id });
  const openTasks = businessId ? undefined : () => openTab(navigation, "Tasks", { place: id });
  const edit = {
    icon: "pencil-outline",
    label: t("property.edit"),
    onPress: () => navigation.navigate("PropertyEditor", { id }),
  };
  const fab = {
    label: t("item.add"),
    onPress: () => navigation.navigate("ItemEditor", { propertyId: id }),
  };

  return (
    <Screen
      title={t("property.one")}
      actions={own ? [edit, counts.items === 0 && remove] : [soldAt && remove]}
      fab={own && fab}
    >
      <Headline
        icon={WORKSPACE_ICONS[property.kind === "rental" ? "landlord" : "home"]}
        title={property.name}
        subtitle={property.address}
      >
        {own ? <Pill label={t(`property.tenures.${tenure}`)} /> : <AccessPill propertyId={id} />}
        <SyncMark id={id} />
      </Headline>
      <Stats
        stats={[
          {
            icon: "toolbox-outline",
            label: t("property.items"),
            value: format.number(counts.items),
            onPress: openItems,
          },
          !soldAt && {
            icon: "clock-outline",
            label: t("property.tasksDue"),
            value: format.number(counts.due),
            onPress: openTasks,
          },
        ]}
      />
      <Slot name="propertyCards" property={property} />
      <Card rows>
        <Row icon="toolbox-outline" title={t("tabs.Equipment")} onPress={openItems} />
        <AddRecordRow property={property} />
        {own && <Slot name="propertyLinks" property={property} />}
      </Card>
      <PropertyRecords property={property} />
    </Screen>
  );
}

export default withRecord("properties", Property);
