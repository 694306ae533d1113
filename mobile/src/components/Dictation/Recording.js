import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useClient, useSyncStatus } from "../../context/RecordsContext";
import { useFormat } from "../../hooks/useFormat";
import { asClock, RECORDINGS, updateRecording } from "../../services/recordings";
import { acceptRecording } from "../../services/reportRequests";
import { Button, Inline, Notice, Text, Toggle } from "../Common";
import { Form, FormError, TextField, useRecordForm } from "../Fields";
import PlayButton from "./PlayButton";

/** A browser's field does not grow with its text, and three minutes of speech is long. */
const rowsFor = (text) => Math.min(12, 4 + Math.floor(text.length / 50));

/** It asks in place: this may be in a dialog already, and iOS shows only one at a time. */
function Choices({ id, children }) {
  const { t } = useTranslation();
  const client = useClient();
  const [asking, setAsking] = useState(false);
  const button = { grow: true, size: "gloved", kind: "tonal", label: t("form.discard") };
  if (!asking) {
    return (
      <Inline>
        <Button {...button} onPress={() => setAsking(true)} />
        {children}
      </Inline>
    );
  }
  return (
    <>
      <Text role="alert" variant="strong">
        {t("dictation.discardQuestion")}
      </Text>
      <Inline>
        <Button {...button} label={t("common.cancel")} onPress={() => setAsking(false)} />
        <Button {...button} kind="danger" onPress={() => client.removeLocal(RECORDINGS, id)} />
      </Inline>
    </>
  );
}

function Draft({ recording }) {
  const { t } = useTranslation();
  const client = useClient();
  const { id, text = "", internal = false } = recording;
  const form = useRecordForm({ text });
  const { setValue } = form;
  // The same draft may be open on the screen behind, or in another tab.
  useEffect(() => setValue("text", text), [setValue, text]);

  const keep = (changes) => updateRecording(client, id, { ...form.getValues(), ...changes });
  // On a phone, Back unmounts the input without blurring it.
  const keepIfEdited = useEffectEvent(() => {
    if (form.getValues("text") !== text) keep();
  });
  useEffect(() => () => keepIfEdited(), []);
  const accept = () =>
    form.attempt((typed) => acceptRecording(client, recording, { ...typed, internal }));

  return (
    <Form form={form}>
      <TextField
        name="text"
        kind="multiline"
        rows={rowsFor(text)}
        label={t("dictation.transcript")}
        onBlur={() => keep()}
      />
      <Toggle
        label={t("dictation.internal")}
        value={internal}
        onChange={(value) => keep({ internal: value })}
      />
      <FormError />
      <Choices id={id}>
        <Button grow size="gloved" icon="check" label={t("dictation.accept")} onPress={accept} />
      </Choices>
    </Form>
  );
}

/** `muted` keeps it from playing into a recording that is under way. */
export default function Recording({ recording, muted }) {
  const { t } = useTranslation();
  const client = useClient();
  const format = useFormat();
  const online = useSyncStatus(({ connection }) => connection === "online");
  const { id, status, seconds, fileKey, failure } = recording;
  const state = status === "waiting" && !online ? "offline" : status;
  const retry = {
    label: t("common.retry"),
    onPress: () => updateRecording(client, id, { status: "waiting" }).then(client.sync),
  };

  return (
    <>
      <View style={styles.head}>
        <PlayButton fileKey={fileKey} disabled={muted} />
        <View style={styles.text}>
          <Text variant="strong">{t("dictation.recording", { length: asClock(seconds) })}</Text>
          <Text role="status" variant="small" tone="muted">
            {t(`dictation.states.${state}`)}
          </Text>
        </View>
      </View>
      {status === "failed" && (
        <Notice tone="warning" message={format.errorCode(failure)} actions={[retry]} />
      )}
      {status === "waiting" ? <Choices id={id} /> : <Draft recording={recording} />}
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1, gap: 2 },
});
