import { useFocusEffect } from "@react-navigation/native";
import { MAX_DICTATION_MINUTES } from "@tendbook/domain/features/dictation/limits.js";
import { useCallback, useRef, useState } from "react";
import { useClient } from "../context/RecordsContext";
import { microphone } from "../device/Microphone";
import { keepRecording } from "../services/recordings";
import { useFeedback } from "./useFeedback";

// A little short of the server's limit, since stopping takes a moment.
const LAST_SECOND = MAX_DICTATION_MINUTES * 60 - 2;
const TICK_MS = 250;

const secondsSince = (start) => Math.floor((Date.now() - start) / 1000);

// The device has one microphone, so at most one recording is active.
let stopActiveRecording = null;

/** Stops and stores the active recording, if any, so that a report queued next waits for it. */
export const saveActiveRecording = async () => stopActiveRecording?.();

/** `seconds` is null unless recording. Leaving the screen stops the recording, and keeps it. */
export const useDictation = (jobId) => {
  const client = useClient();
  const { showError } = useFeedback();
  const [seconds, setSeconds] = useState(null);
  const [denied, setDenied] = useState(false);
  const take = useRef(null);
  const inView = useRef(false);

  const stop = useCallback(async () => {
    if (!take.current) return;
    const { recorder, startedAt, timer } = take.current;
    take.current = null;
    stopActiveRecording = null;
    clearInterval(timer);
    setSeconds(null);
    const length = Math.max(1, secondsSince(startedAt));
    await keepRecording(client, { jobId, seconds: length, ...(await recorder.stop()) });
    client.sync();
  }, [client, jobId]);

  const start = async () => {
    const recorder = microphone.current;
    const allowed = await recorder.start();
    setDenied(!allowed);
    if (!allowed) return;
    // The user may have left while the device asked for permission.
    if (!inView.current) return recorder.stop();
    const startedAt = Date.now();
    const tick = () => {
      const elapsed = secondsSince(startedAt);
      // A call or an alarm pauses the recorder, and may never resume it.
      const isInterrupted = elapsed > 0 && !recorder.isRecording();
      if (elapsed < LAST_SECOND && !isInterrupted) setSeconds(elapsed);
      else stop().catch(showError);
    };
    take.current = { recorder, startedAt, timer: setInterval(tick, TICK_MS) };
    stopActiveRecording = stop;
    tick();
  };

  useFocusEffect(
    useCallback(() => {
      inView.current = true;
      return () => {
        inView.current = false;
        stop().catch(showError);
      };
    }, [stop, showError]),
  );

  return { seconds, denied, start, stop };
};
