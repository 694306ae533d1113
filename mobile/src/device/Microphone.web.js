// expo-audio wraps the same MediaRecorder, but gives no audio until it stops: a reload loses it all.

const TIMESLICE_MS = 250;
const BITS_PER_SECOND = 64_000;

const openMicrophone = () =>
  navigator.mediaDevices.getUserMedia({ audio: true }).catch((error) => {
    if (["NotAllowedError", "NotFoundError", "NotReadableError"].includes(error.name)) return null;
    throw error;
  });

/** Resolves to a capture (see `recordingSession.js`), or to null if the microphone is denied. */
export const startAudioCapture = async () => {
  const stream = await openMicrophone();
  if (!stream) return null;
  const mime = MediaRecorder.isTypeSupported("audio/webm") ? "audio/webm" : "audio/mp4";
  const recorder = new MediaRecorder(stream, {
    mimeType: mime,
    audioBitsPerSecond: BITS_PER_SECOND,
  });
  const chunks = [];
  recorder.addEventListener("dataavailable", ({ data }) => data.size && chunks.push(data));
  const stopped = new Promise((resolve) => recorder.addEventListener("stop", resolve));
  recorder.start(TIMESLICE_MS);

  return {
    isActive: () => recorder.state === "recording",
    read: () =>
      chunks.length ? { audio: { content: { bytes: new Blob(chunks), mime }, mime } } : {},
    stop: async () => {
      recorder.stop();
      await stopped;
      for (const track of stream.getTracks()) track.stop();
    },
  };
};

/** A browser's recorder does not depend on a mounted component. */
export default function Microphone() {
  return null;
}
