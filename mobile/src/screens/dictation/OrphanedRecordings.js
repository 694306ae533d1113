import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, EmptyState, Text } from "../../components/Common";
import Recording from "../../components/Dictation/Recording";
import { Screen } from "../../components/Page";
import { useClient, useRecords } from "../../context/RecordsContext";
import { openTab } from "../../navigation/tabs";
import { selectOrphanedRecordings, updateRecording } from "../../services/recordings";
import JobPickerSheet from "./JobPickerSheet";

export default function OrphanedRecordings({ navigation }) {
  const { t } = useTranslation();
  const client = useClient();
  const recordings = useRecords(selectOrphanedRecordings);
  const [movingId, setMovingId] = useState(null);

  const moveToJob = async (jobId) => {
    await updateRecording(client, movingId, { jobId });
    if (recordings.length === 1) navigation.replace("Job", { id: jobId });
    else navigation.navigate("Job", { id: jobId });
  };

  return (
    <Screen title={t("dictation.title")}>
      {recordings.length > 0 ? (
        <Text tone="muted">{t("dictation.orphanedHelp")}</Text>
      ) : (
        <EmptyState
          icon="microphone-message"
          title={t("dictation.noneOrphaned")}
          actions={[{ label: t("missing.home"), onPress: () => openTab(navigation, "Home") }]}
        />
      )}
      {recordings.map((recording) => (
        <Card key={recording.id}>
          <Recording recording={recording} onMove={() => setMovingId(recording.id)} />
        </Card>
      ))}
      {movingId && <JobPickerSheet onPick={moveToJob} onClose={() => setMovingId(null)} />}
    </Screen>
  );
}
