import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { GUTTER } from "../../styles/theme";
import { Button, Text } from "../Common";
import Field from "../Fields/Field";
import { useInputStyle } from "../Fields/useInputStyle";

/** Asks for a PDF's password. It is not a form, since a form would keep the password as a draft. */
export default function PasswordPrompt({ isWrong, onSubmit }) {
  const { t } = useTranslation();
  const [password, setPassword] = useState("");
  const submit = () => password && onSubmit(password);
  return (
    <View style={styles.prompt}>
      <Text variant="heading">{t("reader.locked")}</Text>
      <Field label={t("reader.password")} error={isWrong && t("reader.wrongPassword")}>
        <TextInput
          aria-label={t("reader.password")}
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={submit}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="off"
          style={useInputStyle(isWrong)}
        />
      </Field>
      <Button label={t("viewer.openPdf")} disabled={!password} onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { alignSelf: "center", gap: 12, width: "100%", maxWidth: 400, padding: GUTTER },
});
