import { useTranslation } from "react-i18next";
import { DuePill } from "../../../components/Cards";
import { Card } from "../../../components/Common";
import ItemLink from "../../../components/Equipment/ItemLink";
import { TextField, useRecordForm } from "../../../components/Fields";
import { FormScreen, Missing } from "../../../components/Page";
import { useClient, useRecords, useRow } from "../../../context/RecordsContext";
import { useConfirmedRun } from "../../../hooks/useConfirmedRun";
import { selectItemTasks } from "../../../selectors/equipment";
import ChecklistField from "./ChecklistField";
import WarrantyField from "./WarrantyField";

const BLANK = { summary: "", taskIds: [], equipmentWarrantyMonths: "" };

const selectWork = (view, jobId, itemId) => view.find("jobWork", { jobId, itemId })[0];

function WorkForm({ job, item }) {
  const { t } = useTranslation();
  const client = useClient();
  const confirmedRun = useConfirmedRun();
  const tasks = useRecords(selectItemTasks, item.id);
  const form = useRecordForm("work", BLANK, useRecords(selectWork, job.id, item.id));
  const ids = { id: job.id, itemId: item.id };
  const save = (values, { changes, seen }) =>
    client.run("recordWork", { ...changes, ...ids }, { seen });
  const remove = () =>
    confirmedRun("removeJobItem", ids, {
      title: t("jobWork.removeQuestion", { name: item.name }),
      message: t("jobWork.removeHelp"),
      action: t("jobWork.remove"),
    });

  return (
    <FormScreen form={form} title={t("jobWork.title")} onSave={save} onDelete={remove}>
      <ItemLink id={item.id} />
      <Card>
        <TextField
          name="summary"
          kind="multiline"
          label={t("entry.summary")}
          placeholder={t("entry.summaryExample")}
          hint={t("jobWork.summaryHint")}
        />
        <ChecklistField
          name="taskIds"
          label={t("jobWork.tasks")}
          hint={t("jobWork.tasksHint")}
          options={tasks.map((task) => ({
            id: task.id,
            title: task.title,
            children: <DuePill task={task} />,
          }))}
        />
        <WarrantyField
          name="equipmentWarrantyMonths"
          label={t("jobWarranty.equipment")}
          hint={t("jobWarranty.equipmentHint")}
        />
      </Card>
    </FormScreen>
  );
}

/** What was done to the item `itemId` on the job `jobId`. */
export default function WorkEditor({ route: { params = {} } }) {
  const job = useRow("jobs", params.jobId);
  const item = useRow("items", params.itemId);
  return job && item ? <WorkForm job={job} item={item} /> : <Missing />;
}
