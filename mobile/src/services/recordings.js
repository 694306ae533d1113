import { newId } from "@tendbook/domain/utils/ids.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";

/**
 * Dictation that has yet to become a note. These rows stay on the device. One is "waiting" for
 * its transcript, a "draft" with its `text`, or "failed" with the `failure`'s code.
 */
export const RECORDINGS = "recordings";

export const selectRecordings = (view, jobId) =>
  sortedBy(view.find(RECORDINGS, { jobId }), ({ createdAt }) => createdAt);

export const keepRecording = (client, { jobId, seconds, content, mime }) => {
  const id = newId();
  // iOS judges a sound by its extension.
  const fileKey = `${id}.${mime.includes("mp4") ? "m4a" : "webm"}`;
  const createdAt = new Date().toISOString();
  const row = { id, jobId, createdAt, seconds, fileKey, mime, status: "waiting" };
  return client.putLocal(RECORDINGS, row, [{ key: fileKey, content }]);
};

/** Changes a recording, unless it was accepted or discarded meanwhile. */
export const updateRecording = async (client, id, changes) => {
  const row = client.view.get(RECORDINGS, id);
  if (row) await client.putLocal(RECORDINGS, { ...row, ...changes });
};

const transcriptOf = async ({ api, fileStore }, { fileKey, mime }) => {
  try {
    const part = await fileStore.formPart({ key: fileKey, name: fileKey, mime });
    const { text } = await api.upload("/transcribe", part);
    return text ? { status: "draft", text } : { status: "failed", failure: "no_speech" };
  } catch (error) {
    if (["offline", "busy", "signed_out"].includes(error.code)) throw error;
    return { status: "failed", failure: String(error.code) };
  }
};

/** Never rejects: what could not be transcribed now still waits, for the next sync. */
export const transcribeWaiting = async (client) => {
  for (const recording of client.view.find(RECORDINGS, { status: "waiting" })) {
    await transcriptOf(client, recording)
      .then((outcome) => updateRecording(client, recording.id, outcome))
      .catch(() => {});
  }
};

export const asClock = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
