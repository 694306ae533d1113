import { inheritConsents } from "@tendbook/domain/access/disclosures.js";
import { SERVICE_KINDS } from "@tendbook/domain/features/maintenance/entities/serviceRecords.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ENTRY_LOOKS } from "../../components/Cards";
import { Card, Notice, Row } from "../../components/Common";
import {
  ChoiceField,
  DateField,
  PhotosField,
  TextField,
  useRecordForm,
} from "../../components/Fields";
import { photoEdits } from "../../components/Fields/photoEdits";
import { checkWorkDate } from "../../components/Maintenance/checkWorkDate";
import CostFields from "../../components/Maintenance/CostFields";
import { FormScreen, Missing } from "../../components/Page";
import { useFormDisclosures } from "../../components/Sharing/useFormDisclosures";
import { useClient, useRecords, useRow } from "../../context/RecordsContext";
import { useCurrency } from "../../hooks/useCurrency";
import { useFeedback } from "../../hooks/useFeedback";
import { useFormat } from "../../hooks/useFormat";
import { useToday } from "../../hooks/useToday";
import { iconOfItem } from "../../styles/equipmentIcons";

const BLANK = {
  date: "",
  summary: "",
  kind: "repair",
  notes: "",
  cost: "",
  provider: "",
  photoKeys: [],
  newPhotos: [],
};

const PHOTO_COMMANDS = { add: "addServicePhoto", remove: "removeServicePhoto" };

const editsOf = (opened, values, { changes, seen }, disclosures) => [
  { name: "editService", input: { ...changes, id: opened.id, disclosures }, seen },
  ...photoEdits({ ...PHOTO_COMMANDS, target: { id: opened.id }, opened }, values),
];

/** The problem that an entry resolved repeats its summary, even if the item is not shared. */
const selectProblemTargets = (view, serviceRecordId = []) =>
  view
    .find("problems", { serviceRecordId })
    .map((row) => ({ table: "problems", row, fieldMap: { resolution: "summary" } }));

function EntryForm({ item, task, entry, isTaskDeleted }) {
  const { t } = useTranslation();
  const client = useClient();
  const format = useFormat();
  const { toast } = useFeedback();
  const today = useToday();
  const currency = useCurrency(item.propertyId);
  // As it was on opening: a photo that arrives from another device meanwhile was not removed.
  const [opened] = useState(entry);
  const form = useRecordForm(
    BLANK,
    entry ?? { date: today, summary: task?.title, kind: task && "maintenance" },
  );

  const newEntry = { itemId: item.id, scope: item.scope, summary: task?.title };
  const row = entry ?? inheritConsents(newEntry, "summary", task, "title");
  const problemTargets = useRecords(selectProblemTargets, entry?.id);
  const { notice, listDecisions } = useFormDisclosures(
    form,
    { table: "serviceRecords", row },
    ...problemTargets,
  );

  const edit = (values, edits) => client.runAll(editsOf(opened, values, edits, listDecisions()));
  const add = async ({ newPhotos: files, ...values }) => {
    const photoKeys = files.map(({ key }) => key);
    await client.run(
      "logService",
      { ...values, itemId: item.id, taskId: task?.id, photoKeys, disclosures: listDecisions() },
      { files },
    );
    const nextDueDate = client.view.get("tasks", task?.id)?.nextDueDate;
    if (nextDueDate) toast(t("entry.nextDue", { date: format.date(nextDueDate) }));
  };
  const save = (values, edits) => {
    if (values.date !== opened?.date) checkWorkDate(values.date, today);
    return entry ? edit(values, edits) : add(values);
  };

  return (
    <FormScreen form={form} title={t(entry ? "entry.edit" : "entry.add")} onSave={save}>
      {isTaskDeleted && <Notice tone="warning" message={t("draft.taskDeleted")} />}
      <Card rows>
        <Row icon={iconOfItem(item)} title={item.name} subtitle={task?.supplies ?? item.room} />
      </Card>
      <Card>
        <TextField
          name="summary"
          label={t("entry.summary")}
          placeholder={t("entry.summaryExample")}
        />
        {notice}
        <DateField name="date" label={t("entry.date")} />
        {!task && (
          <ChoiceField
            name="kind"
            label={t("entry.kind")}
            options={SERVICE_KINDS.map((value) => ({
              value,
              label: t(`entry.kinds.${value}`),
              icon: ENTRY_LOOKS[value].icon,
            }))}
          />
        )}
        <PhotosField />
      </Card>
      <Card>
        <CostFields currency={entry?.currency ?? currency} />
      </Card>
    </FormScreen>
  );
}

/** Edits the entry `id`, marks the task `taskId` done, or logs other work on `itemId`. */
export default function LogEntry({ route: { params = {} } }) {
  const entry = useRow("serviceRecords", params.id);
  const task = useRow("tasks", params.taskId);
  // Outlasts the task, so that the work can still be saved if someone deletes that.
  const [taskItemId, setTaskItemId] = useState();
  if (task && task.itemId !== taskItemId) setTaskItemId(task.itemId);
  const item = useRow("items", entry?.itemId ?? taskItemId ?? params.itemId);
  if (!item) return <Missing />;
  const isTaskDeleted = Boolean(params.taskId) && !task;
  return <EntryForm {...{ item, task, entry, isTaskDeleted }} />;
}
