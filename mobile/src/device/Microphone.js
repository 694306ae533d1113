import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from "expo-audio";
import { createRef, useImperativeHandle } from "react";
import { inspectFile } from "./fileStore";

// AAC on phones. The smaller preset is AMR on Android, which the server cannot read.
const SPEECH = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };

/** `start()` resolves to false if the microphone is denied; `stop()` to `{ content, mime }`. */
export const microphone = createRef();

// While it allows recording, an iPhone plays sound through the earpiece.
const allowRecording = (allowsRecording) =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true });

/** Always mounted, because a recorder that went with its screen would take the recording along. */
export default function Microphone() {
  const recorder = useAudioRecorder(SPEECH);

  useImperativeHandle(
    microphone,
    () => ({
      start: async () => {
        if (!(await requestRecordingPermissionsAsync()).granted) return false;
        await allowRecording(true);
        await recorder.prepareToRecordAsync();
        recorder.record();
        return true;
      },
      isRecording: () => recorder.isRecording,
      stop: async () => {
        await recorder.stop();
        await allowRecording(false);
        const { content } = await inspectFile({ uri: recorder.uri });
        return { content, mime: content.mime ?? "audio/mp4" };
      },
    }),
    [recorder],
  );

  return null;
}
