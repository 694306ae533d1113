import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { inTurn } from "@tendbook/domain/utils/turns.js";

/**
 * Dictation that has yet to become a note. These rows stay on the device. The `status` is
 * "recording", "waiting" for the server's transcript, "draft", or "failed" with a `failure` code.
 * `text` is the note so far. A transcript that arrives after the user has typed is `transcript`.
 */
export const RECORDINGS = "recordings";

const RETRY_DELAY_MS = 10_000;

// iOS judges a sound by its extension.
const EXTENSIONS = {
  "audio/aac": "aac",
  "audio/mp4": "m4a",
  "audio/wav": "wav",
  "audio/webm": "webm",
};

// Each write replaces the whole row, so an update must read it after the write before.
const runExclusive = inTurn();

const sortOldestFirst = (recordings) => sortedBy(recordings, ({ createdAt }) => createdAt);

export const selectRecordings = (view, jobId) => sortOldestFirst(view.find(RECORDINGS, { jobId }));

export const canTakeRecording = (job) => Boolean(job) && !job.archived;

/** Recordings whose job was deleted or archived, or is no longer shared with this user. */
export const selectOrphanedRecordings = (view) =>
  sortOldestFirst(
    view.find(RECORDINGS).filter(({ jobId }) => !canTakeRecording(view.get("jobs", jobId))),
  );

/** Stores `row`, with its `audio` as `{ content, mime }` if there is any. */
export const saveRecording = (client, row, audio) =>
  runExclusive(() => {
    if (!audio) return client.putLocal(RECORDINGS, row);
    const { content, mime } = audio;
    const fileKey = `${row.id}.${EXTENSIONS[mime]}`;
    return client.putLocal(RECORDINGS, { ...row, fileKey, mime }, [{ key: fileKey, content }]);
  });

/** Applies `changes`, or `changes(row)`, unless the recording was accepted or discarded meanwhile. */
export const updateRecording = (client, id, changes) =>
  runExclusive(async () => {
    const row = client.view.get(RECORDINGS, id);
    if (!row) return;
    const values = typeof changes === "function" ? changes(row) : changes;
    await client.putLocal(RECORDINGS, { ...row, ...values });
  });

export const removeRecording = (client, id) =>
  runExclusive(() => client.removeLocal(RECORDINGS, id));

const requestTranscript = async ({ api, fileStore }, { fileKey, mime }) => {
  try {
    const part = await fileStore.formPart({ key: fileKey, name: fileKey, mime });
    const { text } = await api.upload("/transcribe", part);
    return text ? { transcript: text } : { failure: "no_speech" };
  } catch (error) {
    if (["offline", "busy", "signed_out"].includes(error.code)) throw error;
    return { failure: String(error.code) };
  }
};

const storeTranscript = (client, id, { transcript, failure }) =>
  updateRecording(client, id, ({ text }) => {
    if (failure) return { status: "failed", failure };
    return text?.trim() ? { status: "draft", transcript } : { status: "draft", text: transcript };
  });

/** Never rejects. Resolves to the milliseconds until a retry is due, or Infinity if nothing waits. */
export const transcribeWaiting = async (client) => {
  for (const recording of client.view.find(RECORDINGS, { status: "waiting" })) {
    await requestTranscript(client, recording)
      .then((outcome) => storeTranscript(client, recording.id, outcome))
      .catch(() => {});
  }
  return client.view.find(RECORDINGS, { status: "waiting" }).length ? RETRY_DELAY_MS : Infinity;
};

export const asClock = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
