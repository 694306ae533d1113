import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from "expo-audio";
import { createRef, useImperativeHandle } from "react";
import { deleteTemporaryFile } from "./temporaryFile";

// AAC in ADTS frames, which stay readable wherever the file ends. M4A needs its closing index.
const SPEECH_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  extension: ".aac",
  numberOfChannels: 1,
  bitRate: 64_000,
  android: { outputFormat: "aac_adts", audioEncoder: "aac" },
};

const recorderRef = createRef();

// While it allows recording, an iPhone plays sound through the earpiece.
const allowRecording = (allowsRecording) =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true });

/** Resolves to a capture (see `recordingSession.js`), or to null if the microphone is denied. */
export const startAudioCapture = async () => {
  const recorder = recorderRef.current;
  if (!(await requestRecordingPermissionsAsync()).granted) return null;
  await allowRecording(true);
  // Without options, iOS would reuse the last recording's file.
  await recorder.prepareToRecordAsync(SPEECH_OPTIONS);
  recorder.record();
  const { uri } = recorder;

  return {
    isActive: () => recorder.isRecording,
    read: () => ({ audio: { content: { uri }, mime: "audio/aac" } }),
    stop: async () => {
      await recorder.stop();
      await allowRecording(false);
    },
    release: () => deleteTemporaryFile(uri),
  };
};

/** Always mounted, because a recorder that went with its screen would take the recording along. */
export default function Microphone() {
  const recorder = useAudioRecorder(SPEECH_OPTIONS);
  useImperativeHandle(recorderRef, () => recorder, [recorder]);
  return null;
}
