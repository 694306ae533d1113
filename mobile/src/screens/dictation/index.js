import Microphone from "../../device/Microphone";
import Dictation from "./Dictation";
import OrphanedRecordings from "./OrphanedRecordings";
import OrphanedRecordingsNotice from "./OrphanedRecordingsNotice";
import RecordingRecovery from "./RecordingRecovery";
import Transcriber from "./Transcriber";
import UnreadTranscripts from "./UnreadTranscripts";

export default {
  screens: { OrphanedRecordings: { component: OrphanedRecordings, path: "recordings" } },
  slots: {
    background: [Microphone, RecordingRecovery, Transcriber],
    homeNotices: [UnreadTranscripts, OrphanedRecordingsNotice],
    missingNotices: [OrphanedRecordingsNotice],
    jobNoteControls: [Dictation],
  },
};
