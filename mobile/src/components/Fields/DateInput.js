import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fromLocalDate, toLocalDate } from "@tendbook/domain/utils/dates.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import { useLook } from "../../context/LookContext";
import { useFormat } from "../../hooks/useFormat";
import { useToday } from "../../hooks/useToday";
import Button from "../Common/Button";
import Icon from "../Common/Icon";
import IconButton from "../Common/IconButton";
import Text from "../Common/Text";
import Touchable from "../Common/Touchable";

/** A YYYY-MM-DD date, or "" for none. */
export default function DateInput({ label, value, onChange, style }) {
  const { t } = useTranslation();
  const { colors, language, scheme } = useLook();
  const format = useFormat();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const shown = value ? format.date(value) : t("common.chooseDate");

  const picker = {
    value: toLocalDate(value || today),
    onValueChange: (event, date) => onChange(fromLocalDate(date)),
  };

  const toggle = () => {
    Keyboard.dismiss();
    if (Platform.OS === "ios") setOpen(!open);
    else DateTimePickerAndroid.open(picker);
  };
  const clear = () => {
    setOpen(false);
    onChange("");
  };

  return (
    <>
      <View style={[style, styles.box]}>
        <Touchable aria-label={`${label}: ${shown}`} onPress={toggle} style={styles.value}>
          <Icon name="calendar-outline" tone="muted" />
          <Text tone={value ? "text" : "muted"}>{shown}</Text>
        </Touchable>
        {value ? <IconButton icon="close" label={t("common.clear")} onPress={clear} /> : null}
      </View>
      {open && (
        <DateTimePicker
          {...picker}
          display="inline"
          themeVariant={scheme}
          accentColor={colors.link}
          locale={language}
        />
      )}
      {/* The inline calendar opens on today, and reports only a move away from it. */}
      {open && !value && (
        <Button
          kind="tonal"
          size="small"
          label={t("common.today")}
          onPress={() => onChange(today)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center", paddingEnd: 4 },
  value: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10, minHeight: 54 },
});
