import { inheritConsents } from "@tendbook/domain/access/disclosures.js";
import { getParentId, pickParent } from "@tendbook/domain/features/equipment/recordParent.js";
import { SERVICE_KINDS } from "@tendbook/domain/features/maintenance/entities/serviceRecords.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ENTRY_LOOKS } from "../../components/Cards";
import CoverageNotice from "../../components/Claims/CoverageNotice";
import { Card, Notice, Row } from "../../components/Common";
import ParentField, { useChosenParent } from "../../components/Equipment/ParentField";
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
import { describeCompletion } from "../../components/Maintenance/describeCompletion";
import { FormScreen, PermissionGate } from "../../components/Page";
import { useFormDisclosures } from "../../components/Sharing/useFormDisclosures";
import { useClient, useRecords, useRow, useViewer } from "../../context/RecordsContext";
import { useCurrency } from "../../hooks/useCurrency";
import { useFeedback } from "../../hooks/useFeedback";
import { useFormat } from "../../hooks/useFormat";
import { useParentLabel } from "../../hooks/useParentLabel";
import { useToday } from "../../hooks/useToday";
import { selectParent } from "../../selectors/recordParents";
import BillField from "./BillField";
import { DoneByField } from "./MemberFields";
import { useTaskParentId } from "./useTaskParentId";

const BLANK = {
  parentId: "",
  date: "",
  summary: "",
  kind: "repair",
  notes: "",
  cost: "",
  provider: "",
  doneBy: "",
  billKey: "",
  newBills: [],
  photoKeys: [],
  newPhotos: [],
};

/** Defaults that a resumed draft keeps, since the day changes and the task may be deleted. */
const PINNED_FIELDS = ["parentId", "date", "summary", "kind"];

const PHOTO_COMMANDS = { add: "addServicePhoto", remove: "removeServicePhoto" };

/** Returns the input that follows from the form's other values. */
const deriveInput = ({ provider, newBills: [bill] }) => ({
  ...(provider.trim() && { doneBy: null }),
  ...(bill && { billKey: bill.key }),
});

const editsOf = (opened, values, { changes, seen }, disclosures) => [
  {
    name: "editService",
    input: { ...changes, ...deriveInput(values), id: opened.id, disclosures },
    seen,
    files: values.newBills,
  },
  ...photoEdits({ ...PHOTO_COMMANDS, target: { id: opened.id }, opened }, values),
];

/** The problem that an entry resolved repeats its summary, even if the item is not shared. */
const selectProblemTargets = (view, serviceRecordId = []) =>
  view
    .find("problems", { serviceRecordId })
    .map((row) => ({ table: "problems", row, fieldMap: { resolution: "summary" } }));

function ParentCard({ parent, supplies }) {
  const { icon } = useParentLabel(pickParent(parent));
  return (
    <Card rows>
      <Row icon={icon} title={parent.name} subtitle={supplies ?? parent.item?.room} />
    </Card>
  );
}

function EntryForm({ parentId, asksParent, task, entry, isTaskDeleted }) {
  const { t } = useTranslation();
  const client = useClient();
  const format = useFormat();
  const { toast } = useFeedback();
  const today = useToday();
  const { displayName, email } = useViewer().user;
  // As it was on opening: a photo that arrives from another device meanwhile was not removed.
  const [opened] = useState(entry);
  const defaults = {
    date: today,
    summary: task?.title,
    kind: task && "maintenance",
    doneBy: displayName ?? email,
  };
  const pinnedFields = entry ? [] : PINNED_FIELDS;
  const form = useRecordForm(
    "entry",
    BLANK,
    { ...(entry ?? defaults), parentId },
    { pinnedFields },
  );
  const { parent, newRow, getParentInput } = useChosenParent(form);
  const currency = useCurrency(parent?.propertyId);

  const newEntry = { ...newRow, summary: task?.title };
  const row = entry ?? inheritConsents(newEntry, "summary", task, "title");
  const problemTargets = useRecords(selectProblemTargets, entry?.id);
  const { notice, listDecisions } = useFormDisclosures(
    form,
    { table: "serviceRecords", row },
    ...problemTargets,
  );

  const edit = (values, edits) => client.runAll(editsOf(opened, values, edits, listDecisions()));
  const add = async (values) => {
    const { newPhotos, newBills } = values;
    const input = {
      ...values,
      ...deriveInput(values),
      ...getParentInput(),
      taskId: task?.id,
      photoKeys: newPhotos.map(({ key }) => key),
      disclosures: listDecisions(),
    };
    await client.run("logService", input, { files: [...newPhotos, ...newBills] });
    const doneTask = client.view.get("tasks", task?.id);
    if (doneTask) toast(describeCompletion(t, format, doneTask));
  };
  const save = (values, edits) => {
    if (values.date !== opened?.date) checkWorkDate(values.date, today);
    return entry ? edit(values, edits) : add(values);
  };

  return (
    <FormScreen form={form} title={t(entry ? "entry.edit" : "entry.add")} onSave={save}>
      {isTaskDeleted && <Notice tone="warning" message={t("draft.taskDeleted")} />}
      {entry?.origin && (
        <Notice
          tone="warning"
          message={t("origin.editWarning", { origin: t(`origin.${entry.origin}`) })}
        />
      )}
      {!asksParent && parent && <ParentCard parent={parent} supplies={task?.supplies} />}
      {!entry && parent?.item && <CoverageNotice itemId={parent.item.id} />}
      <Card>
        {asksParent && <ParentField parent={parent} capability="logWork" />}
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
        <CostFields scope={row.scope} currency={entry?.currency ?? currency} />
        <DoneByField scope={row.scope} />
        <BillField form={form} />
      </Card>
    </FormScreen>
  );
}

/**
 * Edits the entry `id`, marks the task `taskId` done, or logs other work on `itemId`. With none of
 * them, the form asks what the work was for, and starts with `propertyId`.
 */
export default function LogEntry({ route }) {
  const { params = {} } = route;
  const entry = useRow("serviceRecords", params.id);
  const task = useRow("tasks", params.taskId);
  const parentId = useTaskParentId(route, task) ?? getParentId(entry ?? params);
  const parent = useRecords(selectParent, parentId);
  const asksParent = !params.id && !params.taskId && !params.itemId;
  const isTaskDeleted = Boolean(params.taskId) && !task;
  const form = (
    <EntryForm key={parentId} {...{ parentId, asksParent, task, entry, isTaskDeleted }} />
  );
  if (asksParent) return form;
  return (
    <PermissionGate capability="logWork" row={parent}>
      {form}
    </PermissionGate>
  );
}
