import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Common";
import { useRecords, useSyncStatus } from "../../context/RecordsContext";
import { selectOrphanedRecordings } from "../../services/recordings";

export default function OrphanedRecordingsNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recordings = useRecords(selectOrphanedRecordings);
  // Just after a sign-in, no job is on the device yet.
  const isConnecting = useSyncStatus(({ connection }) => connection === "connecting");
  if (isConnecting || recordings.length === 0) return null;
  const review = () => navigation.navigate("OrphanedRecordings");
  return (
    <Notice
      tone="warning"
      icon="microphone-message"
      title={t("dictation.orphaned")}
      message={t("dictation.orphanedHelp")}
      actions={[{ label: t("dictation.review"), onPress: review }]}
    />
  );
}
