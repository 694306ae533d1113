import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import { CheckRow, IconButton, Photos, Text } from "../Common";
import { useInputStyle } from "../Fields/useInputStyle";

const getRewordingError = ({ table, field }, rewording) =>
  ENTITIES[table].fields[field].rule.safeParse(rewording).error?.issues[0].message;

function RewordingInput({ disclosure, value, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const error = value.trim() && getRewordingError(disclosure, value);
  return (
    <>
      <TextInput
        multiline
        aria-label={t("disclosure.rewording")}
        value={value}
        onChangeText={onChange}
        style={[useInputStyle(error), styles.input]}
      />
      <Text variant="small" tone={error ? "danger" : "muted"}>
        {error ? format.errorCode(error) : t("disclosure.rewordingHint")}
      </Text>
    </>
  );
}

/** One typed text or photo, to tick or reword. `context` says where it is, or who would read it. */
export default function DisclosureRow({ disclosure, choices, context }) {
  const { t } = useTranslation();
  const { table, field, value } = disclosure;
  const { shown, rewording } = choices.getChoice(disclosure);
  const isPhoto = ENTITIES[table].fields[field].disclosure === "photos";
  const label = t(`disclosure.fields.${table}.${field}`);
  // An emptied rewording must not fall back to the text that it was to replace.
  const reword = (text) =>
    choices.setChoice(disclosure, { shown: text.trim() !== "", rewording: text });
  const rewordButton = !isPhoto && rewording === null && (
    <IconButton
      icon="pencil-outline"
      tone="link"
      label={t("disclosure.reword", { value })}
      onPress={() => choices.setChoice(disclosure, { shown, rewording: value })}
    />
  );

  return (
    <View>
      <CheckRow
        title={isPhoto ? disclosure.row.summary : value}
        subtitle={joinDetails(label, context)}
        lines={0}
        trailing={rewordButton}
        checked={shown}
        onChange={(checked) => choices.setChoice(disclosure, { shown: checked, rewording: null })}
      />
      {(isPhoto || rewording !== null) && (
        <View style={styles.detail}>
          {isPhoto ? (
            <Photos keys={[value]} />
          ) : (
            <RewordingInput disclosure={disclosure} value={rewording} onChange={reword} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { gap: 6, paddingStart: 50, paddingEnd: 10, paddingBottom: 10 },
  input: { paddingVertical: 14 },
});
