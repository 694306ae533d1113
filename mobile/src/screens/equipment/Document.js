import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceField, FormSheet, TextField, useRecordForm } from "../../components/Fields";
import { useDeleteAction, withRecord } from "../../components/Page";
import { useClient } from "../../context/RecordsContext";
import { useCanManage } from "../../hooks/useCanManage";
import FileScreen from "./FileScreen";
import { documentTypeOptions } from "./ItemDocuments";

function DocumentEditor({ document, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const form = useRecordForm({ name: "", type: "" }, document);
  const save = (values, { changes, seen }) =>
    client.run("editDocument", { ...changes, id: document.id }, { seen });
  return (
    <FormSheet form={form} title={t("document.edit")} onSave={save} onClose={onClose}>
      <TextField name="name" label={t("common.name")} />
      <ChoiceField name="type" label={t("item.type")} options={documentTypeOptions(t)} />
    </FormSheet>
  );
}

function Document({ row: document }) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  const edit = {
    icon: "pencil-outline",
    label: t("document.edit"),
    onPress: () => setEditing(true),
  };
  const remove = useDeleteAction("deleteDocument", document.id, document.name);
  return (
    <FileScreen file={document} actions={useCanManage(document) ? [edit, remove] : []}>
      {editing && <DocumentEditor document={document} onClose={() => setEditing(false)} />}
    </FileScreen>
  );
}

export default withRecord("documents", Document);
