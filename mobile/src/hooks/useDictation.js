import { useFocusEffect } from "@react-navigation/native";
import { MAX_DICTATION_MINUTES } from "@tendbook/domain/features/dictation/limits.js";
import { useCallback, useRef, useState } from "react";
import { useClient } from "../context/RecordsContext";
import { startAudioCapture } from "../device/Microphone";
import { startSpeechCapture } from "../device/speechRecognizer";
import { selectSpeechHints } from "../selectors/dictation";
import { logIfUnexpected } from "../services/errorLog";
import { CHECKPOINT_INTERVAL_MS, createRecordingSession } from "../services/recordingSession";
import { useFeedback } from "./useFeedback";

// A little short of the server's limit, since stopping takes a moment.
const LAST_SECOND = MAX_DICTATION_MINUTES * 60 - 2;
const TICK_MS = 200;
// Start takes the place of Stop, where the second half of a double tap would land on it.
const DOUBLE_TAP_MS = 700;

// The device has one microphone, so at most one recording is active.
let stopActiveRecording = null;

/** Stops and stores the active recording, if any, so that a report queued next waits for it. */
export const saveActiveRecording = async () => stopActiveRecording?.();

/**
 * Records in `language`: with the phone's recogniser if there is a `locale`, else for the server.
 * `progress` is `{ seconds, text }` while recording. Leaving the screen stops and keeps it.
 */
export const useDictation = (job, { language, locale, refreshLocales }) => {
  const client = useClient();
  const { showError } = useFeedback();
  const [progress, setProgress] = useState(null);
  const [isDenied, setIsDenied] = useState(false);
  const active = useRef(null);
  const isFocused = useRef(false);
  const stoppedAt = useRef(0);

  const stop = useCallback(async () => {
    if (!active.current) return;
    const { capture, session, timers } = active.current;
    active.current = null;
    stoppedAt.current = Date.now();
    timers.forEach(clearInterval);
    setProgress(null);
    const finishing = session.finish();
    stopActiveRecording = () => Promise.allSettled([finishing]);
    await finishing;
    client.sync();
    const { failure } = capture.read();
    if (failure === "recognizer_failed") showError({ code: failure });
    await refreshLocales();
  }, [client, refreshLocales, showError]);

  const startCapture = async () => {
    if (!locale) return startAudioCapture();
    const hints = selectSpeechHints(client.view, job);
    return startSpeechCapture({ locale, hints }).catch(async (error) => {
      await refreshLocales();
      throw error;
    });
  };

  const start = async () => {
    if (Date.now() - stoppedAt.current < DOUBLE_TAP_MS) return;
    await saveActiveRecording();
    const capture = await startCapture();
    setIsDenied(!capture);
    if (!capture) return;
    // The user may have left while the device asked for permission.
    if (!isFocused.current) return capture.stop().finally(capture.release);

    const session = createRecordingSession(client, capture, { jobId: job.id, language });
    const stopEarly = () => stop().catch(showError);
    const tick = () => {
      const seconds = session.getSeconds();
      // A call or an alarm pauses the recorder, and may never resume it.
      const isInterrupted = seconds > 0 && !capture.isActive();
      if (seconds >= LAST_SECOND || isInterrupted) stopEarly();
      else setProgress({ seconds, text: capture.read().text });
    };
    const checkpoint = () =>
      session.checkpoint().catch((error) => {
        if (error.code === "device_full") stopEarly();
        else logIfUnexpected(error);
      });
    const timers = [setInterval(tick, TICK_MS), setInterval(checkpoint, CHECKPOINT_INTERVAL_MS)];
    active.current = { capture, session, timers };
    stopActiveRecording = stop;
    tick();
  };

  useFocusEffect(
    useCallback(() => {
      isFocused.current = true;
      return () => {
        isFocused.current = false;
        stop().catch(showError);
      };
    }, [stop, showError]),
  );

  return { progress, isDenied, start, stop };
};
