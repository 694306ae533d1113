import { getParentId } from "@tendbook/domain/features/equipment/recordParent.js";
import { DEFAULT_LEAD_DAYS } from "@tendbook/domain/features/maintenance/dueDates.js";
import { isTaskCompleted } from "@tendbook/domain/features/maintenance/taskState.js";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/Common";
import ParentField, { useChosenParent } from "../../components/Equipment/ParentField";
import { SwitchField, TextField, useRecordForm } from "../../components/Fields";
import { FormScreen, PermissionGate } from "../../components/Page";
import { useFormDisclosures } from "../../components/Sharing/useFormDisclosures";
import { useClient, useRecords, useRow } from "../../context/RecordsContext";
import { selectParent } from "../../selectors/recordParents";
import { AssigneeField } from "./MemberFields";
import ScheduleFields, { getRepeat, withChosenInterval } from "./ScheduleFields";
import { useDueDateFollower } from "./useDueDateFollower";

const BLANK = {
  parentId: "",
  title: "",
  repeat: "intervalDays",
  intervalDays: "90",
  intervalMonths: "12",
  nextDueDate: "",
  leadDays: String(DEFAULT_LEAD_DAYS),
  supplies: "",
  assigneeId: "",
  active: true,
};

function TaskForm({ task, start }) {
  const { t } = useTranslation();
  const client = useClient();
  const initialValues = task ? { ...task, repeat: getRepeat(task) } : start;
  const form = useRecordForm("task", BLANK, {
    ...initialValues,
    parentId: getParentId(initialValues),
  });
  const { parent, newRow, getParentInput } = useChosenParent(form);
  const { updateDueDate, getChosenDueDate } = useDueDateFollower(form, task);
  const row = task ?? newRow;
  const { notice, listDecisions } = useFormDisclosures(form, { table: "tasks", row });

  const edit = (values, { changes: { nextDueDate, ...changes }, seen }) => {
    const edits = [{ ...withChosenInterval(changes, values), disclosures: listDecisions() }];
    const chosenDate = getChosenDueDate(values);
    // An edit of its own, since it may be the very date that the new interval moves.
    if (chosenDate) edits.push({ nextDueDate: chosenDate });
    return client.runAll(
      edits.map((input) => ({ name: "editTask", input: { ...input, id: task.id }, seen })),
    );
  };
  const add = ({ parentId, ...values }) => {
    const { suggestionKey } = start;
    const input = {
      ...withChosenInterval(values, values),
      ...getParentInput(),
      disclosures: listDecisions(),
    };
    // Doing a suggested task just once does not put it in the plan.
    return suggestionKey && !input.oneOff
      ? client.run("acceptSuggestion", { ...input, suggestionKey })
      : client.run("addTask", input);
  };
  const save = task ? edit : add;

  return (
    <FormScreen form={form} title={t(task ? "task.edit" : "task.add")} onSave={save}>
      <Card>
        <TextField
          name="title"
          label={t("task.title")}
          placeholder={t("suggestions.replaceFilter")}
        />
        {start.propertyId && <ParentField parent={parent} capability="edit" />}
        <TextField name="supplies" label={t("task.supplies")} hint={t("task.suppliesHint")} />
        {notice}
      </Card>
      <Card>
        <ScheduleFields isNew={!task} onIntervalChange={updateDueDate} />
        <AssigneeField scope={row?.scope} />
        {task && !isTaskCompleted(task) && (
          <SwitchField name="active" label={t("task.active")} hint={t("task.activeHint")} />
        )}
      </Card>
    </FormScreen>
  );
}

/**
 * Edits the task `id`, or adds one to `itemId`, perhaps from a suggestion's title and interval.
 * With `propertyId` instead, the form asks what the task is for.
 */
export default function TaskEditor({ route: { params = {} } }) {
  const task = useRow("tasks", params.id);
  const parent = useRecords(selectParent, getParentId(task ?? params));
  return (
    <PermissionGate capability="edit" row={parent}>
      <TaskForm task={task} start={params} />
    </PermissionGate>
  );
}
