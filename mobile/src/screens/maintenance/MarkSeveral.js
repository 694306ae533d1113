import { pickParent } from "@tendbook/domain/features/equipment/recordParent.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DuePill } from "../../components/Cards";
import { CheckRow, Text } from "../../components/Common";
import SelectionBar from "../../components/Common/SelectionBar";
import ProviderField from "../../components/Contacts/ProviderField";
import { DateField, FormSheet, TextField, useRecordForm } from "../../components/Fields";
import { checkWorkDate } from "../../components/Maintenance/checkWorkDate";
import { useClient, useRecords } from "../../context/RecordsContext";
import { useFeedback } from "../../hooks/useFeedback";
import { useParentLabel } from "../../hooks/useParentLabel";
import { useToday } from "../../hooks/useToday";
import { findOfItems } from "../../selectors/equipment";

export function TaskChoice({ task, ticks }) {
  const { label } = useParentLabel(task);
  return (
    <CheckRow title={task.title} subtitle={label} {...ticks.boxOf(task)}>
      <DuePill task={task} />
    </CheckRow>
  );
}

export function LogSheet({ tasks, onDone, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const { toast } = useFeedback();
  const today = useToday();
  const form = useRecordForm("markSeveral", { date: today, provider: "", cost: "" }, null, {
    pinnedFields: ["date"],
  });
  const count = tasks.length;

  const save = async (values) => {
    checkWorkDate(values.date, today);
    const entryOf = (task) => ({
      ...values,
      ...pickParent(task),
      taskId: task.id,
      summary: task.title,
    });
    await client.runAll(tasks.map((task) => ({ name: "logService", input: entryOf(task) })));
    toast(t("several.done", { count }));
    onDone?.();
  };

  return (
    <FormSheet form={form} title={t("several.mark", { count })} onSave={save} onClose={onClose}>
      <Text tone="muted">{t("several.help")}</Text>
      <DateField name="date" label={t("entry.date")} />
      <ProviderField scope={tasks[0]?.scope} />
      <TextField name="cost" kind="decimal" label={t("several.costEach")} />
    </FormSheet>
  );
}

const selectAllTasks = (view) => findOfItems(view, "tasks", { active: true });

/** The buttons under `shownTasks`. A ticked task counts even while a search or filter hides it. */
export default function MarkSeveral({ shownTasks, ticks, onDone }) {
  const { t } = useTranslation();
  const [logging, setLogging] = useState(false);
  const chosen = ticks.among(useRecords(selectAllTasks));
  const count = chosen.length;
  const action = {
    disabled: !count,
    label: count ? t("several.mark", { count }) : t("task.markDone"),
    onPress: () => setLogging(true),
  };
  return (
    <SelectionBar rows={shownTasks} ticks={ticks} action={action}>
      {logging && <LogSheet tasks={chosen} onDone={onDone} onClose={() => setLogging(false)} />}
    </SelectionBar>
  );
}
