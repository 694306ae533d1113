import { SERVER_DICTATION_LANGUAGE } from "@tendbook/domain/features/dictation/limits.js";
import { useEffect, useEffectEvent, useRef } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useClient } from "../../context/RecordsContext";
import { useFeedback } from "../../hooks/useFeedback";
import { useFormat } from "../../hooks/useFormat";
import { updateRecording } from "../../services/recordings";
import { acceptRecording } from "../../services/reportRequests";
import { Notice, Toggle } from "../Common";
import { Form, FormError, TextField, useRecordForm } from "../Fields";
import RecordingActions from "./RecordingActions";

const AUTOSAVE_DELAY_MS = 1000;

/** A browser's field does not grow with its text, and three minutes of speech is long. */
const countRows = (text) => Math.min(12, 4 + Math.floor(text.length / 50));

/** Keeps the form's text and the stored `text` alike. Returns a function that saves at once. */
const useAutosave = (form, { id, text }) => {
  const client = useClient();
  const { showError } = useFeedback();
  const { control, getValues, setValue } = form;
  const typedText = useWatch({ control, name: "text" });
  const savedText = useRef(text);
  const pendingSaves = useRef(0);

  const save = async (changes) => {
    savedText.current = getValues("text");
    pendingSaves.current += 1;
    try {
      await updateRecording(client, id, { text: savedText.current, ...changes });
    } finally {
      pendingSaves.current -= 1;
    }
  };
  const saveIfEdited = useEffectEvent(() => {
    if (getValues("text") !== savedText.current) save().catch(showError);
  });

  // The same draft may be open on the screen behind, or in another tab.
  useEffect(() => {
    if (pendingSaves.current > 0 || text === savedText.current) return;
    savedText.current = text;
    setValue("text", text);
  }, [setValue, text]);

  useEffect(() => {
    const timeout = setTimeout(() => saveIfEdited(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [typedText]);

  useEffect(() => () => saveIfEdited(), []);

  return save;
};

export default function TranscriptForm({ recording, onMove }) {
  const { t } = useTranslation();
  const client = useClient();
  const format = useFormat();
  const { id, status, failure, transcript, text = "", internal = false } = recording;
  const { language = SERVER_DICTATION_LANGUAGE } = recording;
  const form = useRecordForm("transcript", { text });
  const save = useAutosave(form, { id, text });

  const retry = () => save({ status: "waiting" }).then(client.sync);
  const appendTranscript = () => {
    form.setValue("text", `${form.getValues("text")}\n${transcript}`.trim());
    return save({ transcript: null });
  };
  const accept = () =>
    form.attempt((typed) => acceptRecording(client, recording, { ...typed, internal }));
  const canRetry = language === SERVER_DICTATION_LANGUAGE;

  return (
    <Form form={form}>
      {status === "failed" && (
        <Notice
          tone="warning"
          message={format.errorCode(failure)}
          actions={canRetry ? [{ label: t("common.retry"), onPress: retry }] : []}
        />
      )}
      <TextField
        name="text"
        kind="multiline"
        rows={countRows(text)}
        label={t("dictation.transcript")}
        onBlur={() => save()}
      />
      {transcript && (
        <Notice
          icon="microphone-message"
          title={t("dictation.heard")}
          message={transcript}
          actions={[{ label: t("dictation.append"), onPress: appendTranscript }]}
        />
      )}
      <Toggle
        label={t("dictation.internal")}
        value={internal}
        onChange={(value) => save({ internal: value })}
      />
      <FormError />
      <RecordingActions id={id} onAccept={accept} onMove={onMove} />
    </Form>
  );
}
