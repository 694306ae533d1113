import { useState } from "react";
import { useTranslation } from "react-i18next";
import MoveRecordSheet from "../../components/Equipment/MoveRecordSheet";
import { ChoiceField, FormSheet, TextField, useRecordForm } from "../../components/Fields";
import { withRecord } from "../../components/Page";
import { useFormDisclosures } from "../../components/Sharing/useFormDisclosures";
import { useTrashAction } from "../../components/Trash/useTrashAction";
import { useClient, useRow } from "../../context/RecordsContext";
import { dotted, useFormat } from "../../hooks/useFormat";
import { usePermission } from "../../hooks/usePermission";
import { getDocumentTypeOptions } from "./AddDocuments";
import FileScreen from "./FileScreen";

function DocumentEditor({ document, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const form = useRecordForm({ name: "", type: "" }, document);
  const { notice, listDecisions } = useFormDisclosures(form, { table: "documents", row: document });
  const save = (values, { changes, seen }) =>
    client.run(
      "editDocument",
      { ...changes, id: document.id, disclosures: listDecisions() },
      { seen },
    );
  return (
    <FormSheet form={form} title={t("document.edit")} onSave={save} onClose={onClose}>
      <TextField name="name" label={t("common.name")} />
      <ChoiceField name="type" label={t("item.type")} options={getDocumentTypeOptions(t)} />
      {notice}
    </FormSheet>
  );
}

function Document({ row: document }) {
  const { t } = useTranslation();
  const format = useFormat();
  const item = useRow("items", document.itemId);
  const [editing, setEditing] = useState(false);
  const [isMoving, setIsMoving] = useState(false);
  const edit = {
    icon: "pencil-outline",
    label: t("document.edit"),
    onPress: () => setEditing(true),
  };
  const move = {
    icon: "file-move-outline",
    label: t("move.toItem"),
    onPress: () => setIsMoving(true),
  };
  const remove = useTrashAction("deleteDocument", { id: document.id, name: document.name });
  return (
    <FileScreen
      title={t(`document.types.${document.type}`)}
      subtitle={dotted(item?.name, format.size(document.sizeBytes))}
      file={document}
      actions={usePermission("edit", document) ? [edit, move, remove] : []}
    >
      {editing && <DocumentEditor document={document} onClose={() => setEditing(false)} />}
      {isMoving && (
        <MoveRecordSheet
          command="moveDocument"
          record={document}
          onClose={() => setIsMoving(false)}
        />
      )}
    </FileScreen>
  );
}

export default withRecord("documents", Document);
