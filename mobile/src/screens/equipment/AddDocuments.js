import { EQUIPMENT_DOCUMENT_TYPES } from "@tendbook/domain/features/equipment/entities/documents.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Row, Sheet, Text } from "../../components/Common";
import PhotoSources from "../../components/Common/PhotoSources";
import RejectedFiles from "../../components/Common/RejectedFiles";
import { usePickedFiles } from "../../components/Fields/usePickedFiles";
import { useClient } from "../../context/RecordsContext";
import { pickDocuments } from "../../device/pickers";
import { useFormat } from "../../hooks/useFormat";
import { useToday } from "../../hooks/useToday";
import { DOCUMENT_ICONS } from "../../styles/equipmentIcons";

export const getDocumentTypeOptions = (t) =>
  EQUIPMENT_DOCUMENT_TYPES.map((value) => ({
    value,
    label: t(`document.types.${value}`),
    icon: DOCUMENT_ICONS[value],
  }));

function DocumentTypeSheet({ itemId, picked: { files, rejected, clearFiles, confirmDiscard } }) {
  const { t } = useTranslation();
  const client = useClient();
  const date = useFormat().date(useToday());

  const saveAs = async ({ value: type, label }) => {
    // The camera's file name is a generated id.
    const photoName = t("document.photoName", { type: label, date });
    const toRequest = (file) => ({
      name: "addDocument",
      input: { itemId, type, name: file.isFromCamera ? photoName : undefined, mediaKey: file.key },
      files: [file],
    });
    await client.runAll(files.map(toRequest));
    await clearFiles();
  };

  return (
    <Sheet title={t("document.whatIsIt")} onClose={confirmDiscard}>
      <RejectedFiles rejected={rejected} />
      <Text tone="muted">{t("draft.files", { count: files.length })}</Text>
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
  const picked = usePickedFiles(t("item.tabs.documents"));
  return (
    <View style={styles.buttons}>
      <Button
        icon="paperclip"
        label={t("document.chooseFile")}
        onPress={() => picked.pickWith(pickDocuments)}
      />
      <PhotoSources onChoose={picked.pickWith} />
      {picked.files.length > 0 ? (
        <DocumentTypeSheet itemId={itemId} picked={picked} />
      ) : (
        <RejectedFiles rejected={picked.rejected} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: 8 } });
