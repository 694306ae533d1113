import { newId } from "@tendbook/domain/utils/ids.js";
import { removeRecording, saveRecording, updateRecording } from "./recordings.js";

export const CHECKPOINT_INTERVAL_MS = 2000;

// A recogniser that fails this soon was never listening, so there is nothing to keep.
const STARTUP_SECONDS = 1;

const activeIds = new Set();

const getFinalStatus = ({ text, failure }) => {
  if (text) return { status: "draft" };
  return failure ? { status: "failed", failure } : { status: "waiting" };
};

/**
 * Stores what `capture` hears as one recording, which has `fields` (`jobId` and `language`).
 *
 * A capture has `isActive()`, `stop()`, optionally `release()` to delete its temporary file, and
 * `read()`, which returns what it has so far: `audio` as `{ content, mime }`, and from a
 * recogniser the `text` and the `failure` code that applies if that stays empty.
 */
export const createRecordingSession = (client, capture, fields) => {
  const id = newId();
  const startedAt = Date.now();
  const createdAt = new Date(startedAt).toISOString();
  let isWriting = false;
  activeIds.add(id);

  const getSeconds = () => Math.floor((Date.now() - startedAt) / 1000);

  const save = ({ text, audio }, state) => {
    const seconds = Math.max(1, getSeconds());
    return saveRecording(client, { ...fields, id, createdAt, seconds, text, ...state }, audio);
  };

  /** Stores what was said so far, in case the app does not get to `finish`. */
  const checkpoint = async () => {
    const captured = capture.read();
    if (isWriting || !(captured.text || captured.audio)) return;
    isWriting = true;
    try {
      await save(captured, { status: "recording" });
    } finally {
      isWriting = false;
    }
  };

  const saveFinal = async () => {
    const captured = capture.read();
    const neverStarted =
      captured.failure === "recognizer_failed" && getSeconds() <= STARTUP_SECONDS;
    if (neverStarted || !(captured.text || captured.audio)) await removeRecording(client, id);
    else await save(captured, getFinalStatus(captured));
    capture.release?.();
  };

  const finish = async () => {
    try {
      await capture.stop();
    } finally {
      await saveFinal().finally(() => activeIds.delete(id));
    }
  };

  return { getSeconds, checkpoint, finish };
};

/** Finishes a recording from its last checkpoint, unless this process is still making it. */
export const recoverRecording = async (client, id) => {
  if (activeIds.has(id)) return;
  await updateRecording(client, id, (row) =>
    row.status === "recording" ? getFinalStatus(row) : {},
  );
};
