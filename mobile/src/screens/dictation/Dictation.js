import { MAX_DICTATION_MINUTES } from "@tendbook/domain/features/dictation/limits.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Card, Notice, Text } from "../../components/Common";
import Recording from "../../components/Dictation/Recording";
import { useRecords } from "../../context/RecordsContext";
import { useDictation } from "../../hooks/useDictation";
import { useFeedback } from "../../hooks/useFeedback";
import { asClock, selectRecordings } from "../../services/recordings";
import RecordingGuard from "./RecordingGuard";

export default function Dictation({ job }) {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const recordings = useRecords(selectRecordings, job.id);
  const { seconds, denied, start, stop } = useDictation(job.id);
  const isRecording = seconds !== null;
  const button = isRecording
    ? {
        kind: "danger",
        icon: "stop-circle",
        label: t("dictation.stopAt", { length: asClock(seconds) }),
        onPress: stop,
      }
    : { kind: "tonal", icon: "microphone", label: t("dictation.start"), onPress: start };

  return (
    <View style={styles.dictation}>
      {isRecording && <RecordingGuard onBackground={() => stop().catch(showError)} />}
      <Button size="gloved" {...button} />
      <Text variant="small" tone="muted" center>
        {t("dictation.hint", { minutes: MAX_DICTATION_MINUTES })}
      </Text>
      {denied && (
        <Notice
          tone="warning"
          icon="microphone-off"
          title={t("dictation.denied")}
          message={t("dictation.deniedHelp")}
        />
      )}
      {recordings.map((recording) => (
        <Card key={recording.id}>
          <Recording recording={recording} muted={isRecording} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ dictation: { gap: 8 } });
