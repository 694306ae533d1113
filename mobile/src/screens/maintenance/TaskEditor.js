import { DEFAULT_LEAD_DAYS } from "@tendbook/domain/features/maintenance/dueDates.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/Common";
import {
  ChoiceField,
  DateField,
  FieldPair,
  SwitchField,
  TextField,
  useRecordForm,
} from "../../components/Fields";
import { FormScreen, Missing } from "../../components/Page";
import { useFormDisclosures } from "../../components/Sharing/useFormDisclosures";
import { useClient, useRow } from "../../context/RecordsContext";
import { useDueDateFollower } from "./useDueDateFollower";

const BLANK = {
  title: "",
  repeat: "intervalDays",
  intervalDays: "90",
  intervalMonths: "12",
  nextDueDate: "",
  leadDays: String(DEFAULT_LEAD_DAYS),
  supplies: "",
  active: true,
};

const REPEATS = ["intervalDays", "intervalMonths"];

/** The form holds both intervals, and `repeat` names the one that counts. */
const withChosenInterval = ({ repeat, intervalDays, intervalMonths, ...fields }, values) => {
  const touched = [repeat, intervalDays, intervalMonths].some((value) => value !== undefined);
  return touched ? { ...fields, [values.repeat]: values[values.repeat].trim() || "0" } : fields;
};

function TaskForm({ item, task, start }) {
  const { t } = useTranslation();
  const client = useClient();
  const form = useRecordForm(
    BLANK,
    task ? { ...task, repeat: REPEATS.find((field) => task[field]) } : start,
  );
  const repeat = useWatch({ control: form.control, name: "repeat" });
  const { updateDueDate, getChosenDueDate } = useDueDateFollower(form, task);
  const row = task ?? { itemId: item.id, scope: item.scope };
  const { notice, listDecisions } = useFormDisclosures(form, { table: "tasks", row });
  const repeats = REPEATS.map((value) => ({ value, label: t(`task.${value}.choice`) }));

  const edit = (values, { changes: { nextDueDate, ...changes }, seen }) => {
    const edits = [{ ...withChosenInterval(changes, values), disclosures: listDecisions() }];
    const chosenDate = getChosenDueDate(values);
    // An edit of its own, since it may be the very date that the new interval moves.
    if (chosenDate) edits.push({ nextDueDate: chosenDate });
    return client.runAll(
      edits.map((input) => ({ name: "editTask", input: { ...input, id: task.id }, seen })),
    );
  };
  const add = (values) => {
    const { suggestionKey } = start;
    const input = {
      ...withChosenInterval(values, values),
      itemId: item.id,
      disclosures: listDecisions(),
    };
    return suggestionKey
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
        <TextField name="supplies" label={t("task.supplies")} hint={t("task.suppliesHint")} />
        {notice}
      </Card>
      <Card>
        <ChoiceField
          name="repeat"
          label={t("task.repeat")}
          hint={t(`task.${repeat}.hint`)}
          options={repeats}
          onChange={updateDueDate}
        />
        <FieldPair>
          <TextField
            key={repeat}
            name={repeat}
            kind="integer"
            label={t(`task.${repeat}.label`)}
            onChange={updateDueDate}
          />
          <TextField
            name="leadDays"
            kind="integer"
            label={t("task.leadDays")}
            hint={t("task.leadDaysHint")}
          />
        </FieldPair>
        <DateField
          name="nextDueDate"
          label={t(task ? "task.nextDue" : "task.firstDue")}
          hint={!task && t("task.firstDueHint")}
        />
        {task && <SwitchField name="active" label={t("task.active")} hint={t("task.activeHint")} />}
      </Card>
    </FormScreen>
  );
}

/** Edits the task `id`, or adds one to `itemId`, perhaps from a suggestion's title and interval. */
export default function TaskEditor({ route: { params = {} } }) {
  const task = useRow("tasks", params.id);
  const item = useRow("items", task?.itemId ?? params.itemId);
  return item ? <TaskForm item={item} task={task} start={params} /> : <Missing />;
}
