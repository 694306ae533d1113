import Microphone from "../../device/Microphone";
import Transcriber from "./Transcriber";

export default {
  slots: { background: [Microphone, Transcriber] },
};
