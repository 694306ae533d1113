import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useClient } from "../../context/RecordsContext";
import { removeRecording } from "../../services/recordings";
import { Button, Inline, Text } from "../Common";

/** Discard asks in place: this may be in a dialog already, and iOS shows only one at a time. */
export default function RecordingActions({ id, onAccept, onMove }) {
  const { t } = useTranslation();
  const client = useClient();
  const [isAsking, setIsAsking] = useState(false);
  const button = { grow: true, size: "gloved" };
  const discard = { ...button, kind: "tonal", label: t("form.discard") };

  if (isAsking) {
    return (
      <>
        <Text role="alert" variant="strong">
          {t("dictation.discardQuestion")}
        </Text>
        <Inline>
          <Button {...discard} label={t("common.cancel")} onPress={() => setIsAsking(false)} />
          <Button {...discard} kind="danger" onPress={() => removeRecording(client, id)} />
        </Inline>
      </>
    );
  }
  const primary = onMove
    ? { icon: "swap-horizontal", label: t("dictation.move"), onPress: onMove }
    : { icon: "check", label: t("dictation.accept"), onPress: onAccept };
  return (
    <Inline>
      <Button {...discard} onPress={() => setIsAsking(true)} />
      {primary.onPress && <Button {...button} {...primary} />}
    </Inline>
  );
}
