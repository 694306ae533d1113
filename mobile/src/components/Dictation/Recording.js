import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSyncStatus } from "../../context/RecordsContext";
import { getSyncProblem } from "../../offline/status";
import { asClock } from "../../services/recordings";
import { Text } from "../Common";
import PlayButton from "./PlayButton";
import RecordingActions from "./RecordingActions";
import TranscriptForm from "./TranscriptForm";

const getStateName = (status, { syncProblem, isOrphaned }) => {
  if (status === "waiting" && syncProblem) return syncProblem;
  return status === "draft" && isOrphaned ? "orphaned" : status;
};

/**
 * `muted` keeps it from playing into a recording that is under way. With `onMove`, it is offered
 * to another job instead of being accepted.
 */
export default function Recording({ recording, muted, onMove }) {
  const { t } = useTranslation();
  const syncProblem = useSyncStatus(getSyncProblem);
  const { id, status, seconds, fileKey, text } = recording;
  const state = getStateName(status, { syncProblem, isOrphaned: Boolean(onMove) });
  const isFinished = status !== "recording";
  const isEditable = isFinished && (status !== "waiting" || Boolean(text?.trim()));

  return (
    <>
      <View style={styles.head}>
        {fileKey && <PlayButton fileKey={fileKey} disabled={muted || !isFinished} />}
        <View style={styles.text}>
          <Text variant="strong">{t("dictation.recording", { length: asClock(seconds) })}</Text>
          <Text role="status" variant="small" tone="muted">
            {t(`dictation.states.${state}`)}
          </Text>
        </View>
      </View>
      {isEditable && <TranscriptForm recording={recording} onMove={onMove} />}
      {isFinished && !isEditable && <RecordingActions id={id} onMove={onMove} />}
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1, gap: 2 },
});
