import Microphone from "../../device/Microphone";
import Delivery from "./Delivery";
import Transcriber from "./Transcriber";
import UnreadTranscripts from "./UnreadTranscripts";
import WaitingReports from "./WaitingReports";

export default {
  screens: { Delivery: { component: Delivery, path: "deliveries/:id" } },
  slots: {
    background: [Microphone, Transcriber],
    homeNotices: [UnreadTranscripts, WaitingReports],
  },
};
