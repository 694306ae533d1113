import { useTranslation } from "react-i18next";
import { Card, Notice } from "../../../components/Common";
import { SwitchField, TextField, useRecordForm } from "../../../components/Fields";
import { FormScreen } from "../../../components/Page";
import { useClient } from "../../../context/RecordsContext";
import { useConfirmedRun } from "../../../hooks/useConfirmedRun";
import { withJobPart } from "./withJobPart";

function NoteEditor({ job, row: note }) {
  const { t } = useTranslation();
  const client = useClient();
  const confirmedRun = useConfirmedRun();
  const form = useRecordForm({ text: "", internal: false }, note);
  const save = (values, { changes, seen }) =>
    note
      ? client.run("editJobNote", { ...changes, id: note.id }, { seen })
      : client.run("addJobNote", { ...values, jobId: job.id });
  const remove = () =>
    confirmedRun("deleteJobNote", { id: note.id }, { title: t("jobNote.deleteQuestion") });

  return (
    <FormScreen
      form={form}
      title={t(note ? "jobNote.edit" : "jobNote.add")}
      onSave={save}
      onDelete={note && remove}
    >
      {job.status === "invoiced" && <Notice message={t("jobNote.afterInvoice")} />}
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
