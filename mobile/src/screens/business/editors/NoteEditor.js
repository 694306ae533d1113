import { isSigned } from "@tendbook/domain/features/business/jobStatus.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card, Notice } from "../../../components/Common";
import { SwitchField, TextField, useRecordForm } from "../../../components/Fields";
import { FormScreen } from "../../../components/Page";
import { useClient, useRecords, useSyncStatus } from "../../../context/RecordsContext";
import { useConfirmedRun } from "../../../hooks/useConfirmedRun";
import { requeueReport, selectSending, unsentReports } from "../../../services/reportRequests";
import { withJobPart } from "./withJobPart";

function NoteEditor({ job, row: note }) {
  const { t } = useTranslation();
  const client = useClient();
  const confirmedRun = useConfirmedRun();
  const form = useRecordForm("note", { text: "", internal: false }, note);
  const isInternal = useWatch({ control: form.control, name: "internal" });
  const { report } = useRecords(selectSending, job);
  const isReportWaiting = useSyncStatus((status) => unsentReports(status, job.id).length > 0);
  const reportState = isReportWaiting ? "waiting" : report?.status;

  const save = async (values, { changes, seen }) => {
    if (note) await client.run("editJobNote", { ...changes, id: note.id }, { seen });
    else await client.run("addJobNote", { ...values, jobId: job.id });
    await requeueReport(client, job);
  };
  const remove = async () => {
    const question = { title: t("jobNote.deleteQuestion") };
    const isDeleted = await confirmedRun("deleteJobNote", { id: note.id }, question);
    await requeueReport(client, job);
    return isDeleted;
  };

  return (
    <FormScreen
      form={form}
      title={t(note ? "jobNote.edit" : "jobNote.add")}
      onSave={save}
      onDelete={note && remove}
    >
      {isSigned(job) && !isInternal && (
        <Notice message={t("jobNote.afterSigning", { context: reportState })} />
      )}
      <Card>
        <TextField name="text" kind="multiline" label={t("jobNote.one")} autoFocus />
        <SwitchField
          name="internal"
          label={t("jobNote.internal")}
          hint={t("jobNote.internalHint")}
        />
      </Card>
    </FormScreen>
  );
}

export default withJobPart("jobNotes", NoteEditor);
