import { useEffect } from "react";
import { useClient, useRecords } from "../../context/RecordsContext";
import { useFeedback } from "../../hooks/useFeedback";
import { RECORDINGS } from "../../services/recordings";
import { CHECKPOINT_INTERVAL_MS, recoverRecording } from "../../services/recordingSession";

// A recording that another tab is still making has a new checkpoint well within this time.
const ABANDONED_AFTER_MS = 2 * CHECKPOINT_INTERVAL_MS;

const selectUnfinished = (view) => view.find(RECORDINGS, { status: "recording" });

/** Finishes the recordings that a crash, a force-quit or a reload cut short. */
export default function RecordingRecovery() {
  const client = useClient();
  const { showError } = useFeedback();
  const recordings = useRecords(selectUnfinished);

  useEffect(() => {
    const timeouts = recordings.map(({ id }) =>
      setTimeout(() => recoverRecording(client, id).catch(showError), ABANDONED_AFTER_MS),
    );
    return () => timeouts.forEach(clearTimeout);
  }, [client, recordings, showError]);

  return null;
}
