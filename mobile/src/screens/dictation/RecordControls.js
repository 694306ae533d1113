import { MAX_DICTATION_MINUTES } from "@tendbook/domain/features/dictation/limits.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Card, Chips, Text } from "../../components/Common";
import { asClock } from "../../services/recordings";

export default function RecordControls({ engine, progress, onStart, onStop }) {
  const { t } = useTranslation();
  const { languages, language, locale, chooseLanguage } = engine;
  const button = progress
    ? {
        kind: "danger",
        icon: "stop-circle",
        label: t("dictation.stopAt", { length: asClock(progress.seconds) }),
        onPress: onStop,
      }
    : { kind: "tonal", icon: "microphone", label: t("dictation.start"), onPress: onStart };
  const minutes = MAX_DICTATION_MINUTES;
  const getLanguageName = (code) => t(`dictation.languages.${code}`);
  const hint = locale
    ? t("dictation.onDeviceHint", { language: getLanguageName(language), minutes })
    : t("dictation.hint", { minutes });

  return (
    <>
      <Button size="gloved" {...button} />
      <Text variant="small" tone="muted" center>
        {hint}
      </Text>
      {progress?.text !== undefined && (
        <Card>
          <Text tone={progress.text ? "text" : "muted"}>
            {progress.text || t("dictation.listening")}
          </Text>
        </Card>
      )}
      {!progress && languages.length > 1 && (
        <View style={styles.languages}>
          <Chips
            label={t("dictation.language")}
            options={languages.map((value) => ({ value, label: getLanguageName(value) }))}
            value={language}
            onChange={chooseLanguage}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ languages: { alignItems: "center" } });
