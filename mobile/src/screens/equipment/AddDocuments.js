import { DOCUMENT_TYPES } from "@tendbook/domain/features/equipment/entities/documents.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, Inline, Row, Sheet } from "../../components/Common";
import { useDiscardGuard } from "../../components/Fields";
import { useClient } from "../../context/RecordsContext";
import { pickDocuments, pickPhotos, takePhoto } from "../../device/pickers";
import { useFormat } from "../../hooks/useFormat";
import { useToday } from "../../hooks/useToday";
import { DOCUMENT_ICONS } from "../../styles/equipmentIcons";

export const getDocumentTypeOptions = (t) =>
  DOCUMENT_TYPES.map((value) => ({
    value,
    label: t(`document.types.${value}`),
    icon: DOCUMENT_ICONS[value],
  }));

function DocumentTypeSheet({ itemId, files, isFromCamera, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const date = useFormat().date(useToday());
  // A photo from the camera is stored nowhere else.
  const confirmDiscard = useDiscardGuard(isFromCamera);

  const saveAs = async ({ value: type, label }) => {
    // The camera's file name is a generated id.
    const name = isFromCamera ? t("document.photoName", { type: label, date }) : undefined;
    const toRequest = (file) => ({
      name: "addDocument",
      input: { itemId, type, name, mediaKey: file.key },
      files: [file],
    });
    await client.runAll(files.map(toRequest));
    onClose();
  };
  const requestClose = async () => (await confirmDiscard()) && onClose();

  return (
    <Sheet title={t("document.whatIsIt")} onClose={requestClose}>
      <View>
        {getDocumentTypeOptions(t).map((option) => (
          <Row
            key={option.value}
            icon={option.icon}
            title={option.label}
            trailing={null}
            onPress={() => saveAs(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** Buttons that pick files, ask for their document type, and attach them to the item `itemId`. */
export default function AddDocuments({ itemId }) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(null);
  const pickWith = async (picker) => {
    const files = await picker();
    if (files.length) setSelection({ files, isFromCamera: picker === takePhoto });
  };

  return (
    <Inline>
      <Button
        icon="paperclip"
        label={t("document.chooseFile")}
        onPress={() => pickWith(pickDocuments)}
        style={{ width: "100%" }}
      />
      <Button
        grow
        kind="tonal"
        size="small"
        icon="camera-outline"
        label={t("photos.take")}
        onPress={() => pickWith(takePhoto)}
      />
      <Button
        grow
        kind="tonal"
        size="small"
        icon="image-outline"
        label={t("photos.choose")}
        onPress={() => pickWith(pickPhotos)}
      />
      {selection && (
        <DocumentTypeSheet itemId={itemId} {...selection} onClose={() => setSelection(null)} />
      )}
    </Inline>
  );
}
