import { useNavigation } from "@react-navigation/native";
import { isOpen } from "@tendbook/domain/features/business/jobStatus.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../../components/Cards";
import {
  IconButton,
  Inline,
  PickerSheet,
  Pill,
  Row,
  Section,
  Text,
} from "../../../components/Common";
import { useClient, useRecords } from "../../../context/RecordsContext";
import { Slot } from "../../../context/SlotContext";
import { useFeedback } from "../../../hooks/useFeedback";
import { joinDetails } from "../../../hooks/useFormat";
import { idsOf, selectJobItems, selectSiteItems, selectSites } from "../../../selectors/business";
import { iconOfItem } from "../../../styles/equipmentIcons";
import AddButton, { buttonSizeOn, iconSizeOn } from "./AddButton";
import { ItemWarrantyPills } from "./WarrantyPills";

const NEW_ITEM = "new";

const selectTasksDone = (view, work) => view.find("tasks", { id: work?.taskIds ?? [] });

function WorkRow({ item, file: { job, work } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const done = work.find(({ itemId }) => itemId === item.id);
  const tasks = useRecords(selectTasksDone, done);
  const openItem = () => navigation.navigate("Item", { id: item.id });
  const editable = isOpen(job) && {
    onPress: () => navigation.navigate("JobWorkEditor", { jobId: job.id, itemId: item.id }),
    trailing: (
      <IconButton
        icon="history"
        tone="link"
        size={iconSizeOn(job)}
        label={t("jobWork.openItem", { name: item.name })}
        onPress={openItem}
      />
    ),
  };
  return (
    <Row
      icon={iconOfItem(item)}
      title={item.name}
      subtitle={joinDetails(item.brand, item.model)}
      onPress={openItem}
      {...editable}
    >
      {done?.summary && <Text>{done.summary}</Text>}
      {tasks.map(({ id, title }) => (
        <Pill key={id} label={title} {...(job.startedAt && { tone: "success", icon: "check" })} />
      ))}
      <ItemWarrantyPills job={job} itemId={item.id} work={done} />
      {editable && job.startedAt && !done?.summary && (
        <Text variant="label" tone="link">
          {t("jobWork.describe")}
        </Text>
      )}
    </Row>
  );
}

function ItemRows({ row: item, file }) {
  return (
    <>
      <WorkRow item={item} file={file} />
      <Slot name="jobItemRows" item={item} file={file} />
    </>
  );
}

const siteIdsOf = (view, job) =>
  job.propertyId ? [job.propertyId] : idsOf(selectSites(view, job.customerId));

const selectOthers = (view, job) =>
  selectSiteItems(view, siteIdsOf(view, job)).filter(({ id }) => !job.itemIds.includes(id));

function ItemPicker({ job, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const { showError } = useFeedback();
  const others = useRecords(selectOthers, job);
  const put = (itemIds) =>
    client.runAll(itemIds.map((itemId) => ({ name: "recordWork", input: { id: job.id, itemId } })));

  /** Whatever is entered in the item editor joins the job on the way back. */
  const enterNew = () => {
    const [propertyId] = siteIdsOf(client.view, job);
    if (!propertyId) return navigation.navigate("PropertyEditor", { customerId: job.customerId });
    const stop = navigation.addListener("focus", () => {
      stop();
      const known = idsOf(others);
      put(idsOf(selectOthers(client.view, job)).filter((id) => !known.includes(id))).catch(
        showError,
      );
    });
    navigation.navigate("ItemEditor", { propertyId, returnsOnSave: true });
  };
  const options = [
    { value: NEW_ITEM, icon: "barcode-scan", label: t("jobWork.newItem") },
    ...others.map((item) => ({
      value: item.id,
      icon: iconOfItem(item),
      label: item.name,
      detail: joinDetails(item.room, item.serial),
    })),
  ];

  return (
    <PickerSheet
      title={t("jobWork.add")}
      options={options}
      onPick={(id) => (id === NEW_ITEM ? enterNew() : put([id]))}
      onClose={onClose}
    />
  );
}

export default function JobEquipment({ file }) {
  const { t } = useTranslation();
  const { job } = file;
  const items = useRecords(selectJobItems, job);
  const [picking, setPicking] = useState(false);
  if (!isOpen(job) && !items.length) return null;
  const size = buttonSizeOn(job);
  return (
    <>
      <Section title={t("tabs.Equipment")}>
        <RowCard rows={items} Row={ItemRows} file={file} />
        {!items.length && <Text tone="muted">{t("jobWork.none")}</Text>}
        {isOpen(job) && (
          <Inline>
            <AddButton job={job} label={t("jobWork.add")} onPress={() => setPicking(true)} />
            <Slot name="jobItemControls" job={job} size={size} />
          </Inline>
        )}
        {picking && <ItemPicker job={job} onClose={() => setPicking(false)} />}
      </Section>
      <Slot name="jobItemSections" file={file} size={size} />
    </>
  );
}
