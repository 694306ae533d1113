import { useNavigation } from "@react-navigation/native";
import { dueAfterSkip, isRecurring } from "@tendbook/domain/features/maintenance/dueDates.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Inline } from "../../components/Common";
import { DateField, FormSheet, useRecordForm } from "../../components/Fields";
import { useClient } from "../../context/RecordsContext";
import { useConfirmedRun } from "../../hooks/useConfirmedRun";
import { useFormat } from "../../hooks/useFormat";
import { useToday } from "../../hooks/useToday";

function Reschedule({ task, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const form = useRecordForm("reschedule", { nextDueDate: "" }, task);
  const save = (values, { changes, seen }) =>
    client.run("editTask", { ...changes, id: task.id }, { seen });
  return (
    <FormSheet form={form} title={t("task.reschedule")} onSave={save} onClose={onClose}>
      <DateField name="nextDueDate" label={t("task.nextDue")} />
    </FormSheet>
  );
}

function SkipButton({ task }) {
  const { t } = useTranslation();
  const confirmedRun = useConfirmedRun();
  const date = useFormat().date(dueAfterSkip(task, useToday()));
  const question = {
    title: t("task.skipQuestion"),
    message: t("task.skipHelp", { date }),
    action: t("task.skip"),
    danger: false,
  };
  const skip = () => confirmedRun("skipTask", { id: task.id, dueDate: task.nextDueDate }, question);
  return <Button grow kind="tonal" icon="debug-step-over" label={t("task.skip")} onPress={skip} />;
}

export default function TaskButtons({ task, editable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [rescheduling, setRescheduling] = useState(false);
  return (
    <>
      <Button
        icon="check"
        label={t("task.markDone")}
        onPress={() => navigation.navigate("LogEntry", { taskId: task.id })}
      />
      {editable && (
        <Inline>
          {isRecurring(task) && <SkipButton task={task} />}
          <Button
            grow
            kind="tonal"
            icon="calendar-edit-outline"
            label={t("task.reschedule")}
            onPress={() => setRescheduling(true)}
          />
        </Inline>
      )}
      {rescheduling && <Reschedule task={task} onClose={() => setRescheduling(false)} />}
    </>
  );
}
