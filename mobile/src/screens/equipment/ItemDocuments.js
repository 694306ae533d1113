import { DOCUMENT_TYPES } from "@tendbook/domain/records/household.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DocumentRow, RowCard } from "../../components/Cards";
import { Button, EmptyState, Inline, PickerSheet } from "../../components/Common";
import { useClient, useRecords } from "../../context/RecordsContext";
import { pickDocuments, pickPhotos, takePhoto } from "../../device/pickers";
import { selectDocuments } from "../../selectors/equipment";
import { DOCUMENT_ICONS } from "../../styles/equipmentIcons";

export const documentTypeOptions = (t) =>
  DOCUMENT_TYPES.map((value) => ({
    value,
    label: t(`document.types.${value}`),
    icon: DOCUMENT_ICONS[value],
  }));

function AddDocuments({ itemId }) {
  const { t } = useTranslation();
  const client = useClient();
  const [picked, setPicked] = useState([]);
  const from = (picker) => async () => setPicked(await picker());
  const fileAs = (type) =>
    client.runAll(
      picked.map((file) => ({
        name: "addDocument",
        input: { itemId, type, mediaKey: file.key },
        files: [file],
      })),
    );

  return (
    <Inline>
      <Button
        grow
        icon="paperclip"
        label={t("document.chooseFile")}
        onPress={from(pickDocuments)}
      />
      <Button
        grow
        kind="tonal"
        icon="camera-outline"
        label={t("photos.take")}
        onPress={from(takePhoto)}
      />
      <Button
        grow
        kind="tonal"
        icon="image-outline"
        label={t("photos.choose")}
        onPress={from(pickPhotos)}
      />
      {picked.length > 0 && (
        <PickerSheet
          title={t("document.whatIsIt")}
          options={documentTypeOptions(t)}
          onPick={fileAs}
          onClose={() => setPicked([])}
        />
      )}
    </Inline>
  );
}

export default function ItemDocuments({ item, editable }) {
  const { t } = useTranslation();
  const documents = useRecords(selectDocuments, item.id);
  return (
    <>
      <RowCard rows={documents} Row={DocumentRow} alone />
      {!documents.length && (
        <EmptyState
          icon="file-document-outline"
          title={t("document.empty")}
          message={editable && t("document.emptyHelp")}
        />
      )}
      {editable && <AddDocuments itemId={item.id} />}
    </>
  );
}
