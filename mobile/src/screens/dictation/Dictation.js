import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Notice } from "../../components/Common";
import Recording from "../../components/Dictation/Recording";
import { useRecords } from "../../context/RecordsContext";
import { useDictation } from "../../hooks/useDictation";
import { useFeedback } from "../../hooks/useFeedback";
import { selectRecordings } from "../../services/recordings";
import RecordControls from "./RecordControls";
import RecordingGuard from "./RecordingGuard";
import { useDictationEngine } from "./useDictationEngine";

export default function Dictation({ job }) {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const engine = useDictationEngine();
  const { progress, isDenied, start, stop } = useDictation(job, engine);
  const isRecording = progress !== null;
  const recordings = useRecords(selectRecordings, job.id).filter(
    ({ status }) => !isRecording || status !== "recording",
  );
  if (engine.isLoading) return null;

  return (
    <View style={styles.dictation}>
      {isRecording && <RecordingGuard onBackground={() => stop().catch(showError)} />}
      {engine.language || isRecording ? (
        <RecordControls engine={engine} progress={progress} onStart={start} onStop={stop} />
      ) : (
        <Notice
          icon="microphone-off"
          title={t("dictation.unavailable")}
          message={t("dictation.unavailableHelp")}
        />
      )}
      {isDenied && (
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
