import Microphone from "../../device/Microphone";
import Dictation from "./Dictation";
import Transcriber from "./Transcriber";
import UnreadTranscripts from "./UnreadTranscripts";

export default {
  slots: {
    background: [Microphone, Transcriber],
    homeNotices: [UnreadTranscripts],
    jobNoteControls: [Dictation],
  },
};
