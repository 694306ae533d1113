import { invalidField } from "@tendbook/domain/errors/refusal.js";
import { useTranslation } from "react-i18next";
import { Button, Card, IconButton, Row } from "../../components/Common";
import PhotoSources from "../../components/Common/PhotoSources";
import RejectedFiles from "../../components/Common/RejectedFiles";
import DocumentFields, { BLANK_DOCUMENT } from "../../components/Equipment/DocumentFields";
import ParentField, { useChosenParent } from "../../components/Equipment/ParentField";
import { useField, useRecordForm } from "../../components/Fields";
import Field from "../../components/Fields/Field";
import { useFilePicker } from "../../components/Fields/useFilePicker";
import { FormScreen } from "../../components/Page";
import { useFormDisclosures } from "../../components/Sharing/useFormDisclosures";
import { useClient } from "../../context/RecordsContext";
import { pickDocuments } from "../../device/pickers";
import { useFormat } from "../../hooks/useFormat";
import { useToday } from "../../hooks/useToday";

const BLANK = { ...BLANK_DOCUMENT, parentId: "", files: [] };

function FilesField({ form }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { pickWith, rejected } = useFilePicker(form, "files");
  const { value: files, error, change } = useField("files");
  const renderFile = (file) => {
    const name = file.isFromCamera ? t("document.types.photo") : file.name;
    const removeButton = (
      <IconButton
        icon="close"
        label={t("document.removeFile", { name })}
        onPress={() => change(files.filter(({ key }) => key !== file.key))}
      />
    );
    return (
      <Row
        key={file.key}
        icon="paperclip"
        title={name}
        subtitle={format.size(file.sizeBytes)}
        trailing={removeButton}
      />
    );
  };
  return (
    <Field label={t("document.file")} error={!files.length && error}>
      {files.map(renderFile)}
      <Button
        kind="tonal"
        icon="paperclip"
        label={t("document.chooseFile")}
        onPress={() => pickWith(pickDocuments)}
      />
      <PhotoSources onChoose={pickWith} />
      <RejectedFiles rejected={rejected} />
    </Field>
  );
}

/** Adds a document for each picked file, to `propertyId` or to what the user chooses instead. */
export default function NewDocument({ route: { params = {} } }) {
  const { t } = useTranslation();
  const client = useClient();
  const date = useFormat().date(useToday());
  const form = useRecordForm("newDocument", BLANK, { parentId: params.propertyId });
  const { parent, newRow, getParentInput } = useChosenParent(form);
  const { notice, listDecisions } = useFormDisclosures(form, { table: "documents", row: newRow });

  const save = ({ files, parentId, amount, ...values }) => {
    if (!files.length) throw invalidField("files", "required");
    if (!values.type) throw invalidField("type", "required");
    const name = values.name.trim() || undefined;
    const input = { ...values, ...getParentInput(), disclosures: listDecisions() };
    // The camera's file name is a generated id.
    const photoName = t("document.photoName", { type: t(`document.types.${values.type}`), date });
    // The pages of one receipt were paid for once.
    const toRequest = (file, index) => ({
      name: "addDocument",
      input: {
        ...input,
        name: name ?? (file.isFromCamera ? photoName : undefined),
        amount: index === 0 ? amount : null,
        mediaKey: file.key,
      },
      files: [file],
    });
    return client.runAll(files.map(toRequest));
  };

  return (
    <FormScreen form={form} title={t("document.add")} onSave={save}>
      <Card>
        <FilesField form={form} />
      </Card>
      <Card>
        <ParentField parent={parent} capability="edit" />
        <DocumentFields parent={parent} nameHint={t("document.nameHint")} />
        {notice}
      </Card>
    </FormScreen>
  );
}
