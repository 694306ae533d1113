import { getParentId } from "@tendbook/domain/features/equipment/recordParent.js";
import { PDF } from "@tendbook/domain/features/media/files.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, Photos, Text } from "../../components/Common";
import { describeDocumentFacts } from "../../components/Equipment/describeDocument";
import DocumentFields, { BLANK_DOCUMENT } from "../../components/Equipment/DocumentFields";
import MoveRecordSheet from "../../components/Equipment/MoveRecordSheet";
import ReadReceiptButton from "../../components/Equipment/ReadReceiptButton";
import { FormSheet, useRecordForm } from "../../components/Fields";
import { withRecord } from "../../components/Page";
import { useFormDisclosures } from "../../components/Sharing/useFormDisclosures";
import { useTrashAction } from "../../components/Trash/useTrashAction";
import { useClient, useRecords } from "../../context/RecordsContext";
import { useDocumentText, useTextDownload } from "../../hooks/useDocumentText";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import { usePermission } from "../../hooks/usePermission";
import { selectParent } from "../../selectors/recordParents";
import FileScreen from "./FileScreen";

function DocumentEditor({ document, parent, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const form = useRecordForm("document", BLANK_DOCUMENT, document);
  const { notice, listDecisions } = useFormDisclosures(form, { table: "documents", row: document });
  const [suggestions, setSuggestions] = useState();
  const canRead = document.type === "receipt" && !document.amount && !suggestions;
  const save = (values, { changes, seen }) =>
    client.run(
      "editDocument",
      { ...changes, id: document.id, disclosures: listDecisions() },
      { seen },
    );
  return (
    <FormSheet form={form} title={t("document.edit")} onSave={save} onClose={onClose}>
      {canRead && <ReadReceiptButton document={document} onRead={setSuggestions} />}
      <DocumentFields parent={parent} currency={document.currency} suggestions={suggestions} />
      {notice}
    </FormSheet>
  );
}

/** Says why a search does not cover all of a PDF. Nobody expects that of a photo. */
const useSearchNote = ({ mediaKey, mime }) => {
  const { t } = useTranslation();
  const text = useDocumentText(mediaKey);
  useTextDownload();
  if (mime !== PDF || text === undefined) return null;
  const reason = text ? (text.textProblem ?? text.textStatus) : "pending";
  return reason === "ready"
    ? null
    : t(`reader.unsearchable.${reason}`, { last: text?.pages.length });
};

function Document({ row: document }) {
  const { t } = useTranslation();
  const format = useFormat();
  const parent = useRecords(selectParent, getParentId(document));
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
      subtitle={joinDetails(parent?.name, describeDocumentFacts(t, format, document))}
      note={useSearchNote(document)}
      file={document}
      actions={usePermission("edit", document) ? [edit, move, remove] : []}
    >
      {document.pageKeys?.length > 0 && (
        <Card>
          <Text variant="label">{t("document.morePages")}</Text>
          <Photos keys={document.pageKeys} />
        </Card>
      )}
      {editing && (
        <DocumentEditor document={document} parent={parent} onClose={() => setEditing(false)} />
      )}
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
