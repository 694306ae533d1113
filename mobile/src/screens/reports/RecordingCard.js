import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Card, Inline, Notice, Text, Toggle } from "../../components/Common";
import { Form, FormError, TextField, useRecordForm } from "../../components/Fields";
import { useClient, useSyncStatus } from "../../context/RecordsContext";
import { useFeedback } from "../../hooks/useFeedback";
import { useFormat } from "../../hooks/useFormat";
import PlayButton from "./PlayButton";
import { asClock, RECORDINGS, updateRecording } from "./recordings";
import { acceptRecording } from "./requests";

function DiscardButton({ id }) {
  const { t } = useTranslation();
  const client = useClient();
  const { confirm } = useFeedback();
  const discard = async () => {
    const question = {
      title: t("dictation.discardQuestion"),
      message: t("common.cannotUndo"),
      action: t("form.discard"),
      danger: true,
    };
    if (await confirm(question)) await client.removeLocal(RECORDINGS, id);
  };
  return <Button kind="tonal" size="gloved" label={t("form.discard")} onPress={discard} />;
}

function Draft({ recording }) {
  const { t } = useTranslation();
  const client = useClient();
  const form = useRecordForm({ text: "" }, recording);
  const { id, internal = false } = recording;
  const keep = (changes) => updateRecording(client, id, { ...form.getValues(), ...changes });
  const accept = () =>
    form.attempt(({ text }) => acceptRecording(client, recording, { text, internal }));

  return (
    <Form form={form}>
      <TextField
        name="text"
        kind="multiline"
        label={t("dictation.transcript")}
        onBlur={() => keep()}
      />
      <Toggle
        label={t("dictation.internal")}
        value={internal}
        onChange={(value) => keep({ internal: value })}
      />
      <FormError />
      <Inline>
        <DiscardButton id={recording.id} />
        <Button grow size="gloved" icon="check" label={t("dictation.accept")} onPress={accept} />
      </Inline>
    </Form>
  );
}

/** `muted` keeps it from playing into a recording that is under way. */
export default function RecordingCard({ recording, muted }) {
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
    <Card>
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
      {status === "waiting" ? <DiscardButton id={id} /> : <Draft recording={recording} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1, gap: 2 },
});
