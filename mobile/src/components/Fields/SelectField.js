import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import Icon from "../Common/Icon";
import PickerSheet from "../Common/PickerSheet";
import Text from "../Common/Text";
import Touchable from "../Common/Touchable";
import Field from "./Field";
import { useField } from "./useField";
import { describeOptions, useFieldDescription } from "./useFieldDescription";
import { useInputStyle } from "./useInputStyle";

/** One of many `options`, picked in a sheet. */
export default function SelectField({ name, label, hint, options, onChange }) {
  const { t } = useTranslation();
  const { value, error, change } = useField(name, onChange);
  useFieldDescription(name, describeOptions(label, options));
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? t("common.choose");
  const openPicker = () => {
    Keyboard.dismiss();
    setOpen(true);
  };
  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${shown}`}
        onPress={openPicker}
        style={[useInputStyle(error), styles.box]}
      >
        {chosen?.icon && <Icon name={chosen.icon} tone="link" />}
        <Text tone={value ? "text" : "muted"} lines={1} style={styles.value}>
          {shown}
        </Text>
        <Icon name="chevron-down" tone="muted" />
      </Touchable>
      {open && (
        <PickerSheet
          title={label}
          options={options}
          value={value}
          onPick={change}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center", gap: 10 },
  value: { flex: 1 },
});
