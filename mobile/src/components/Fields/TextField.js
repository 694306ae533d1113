import { useImperativeHandle, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, TextInput } from "react-native";
import { useLook } from "../../context/LookContext";
import { useFormat } from "../../hooks/useFormat";
import { MAX_FONT_SCALE, TYPE } from "../Common/Text";
import Field from "./Field";
import { useField } from "./useField";
import { useFieldDescription } from "./useFieldDescription";
import { useInputStyle } from "./useInputStyle";
import { usePrecisionHint } from "./usePrecisionHint";
import { useReturnKey } from "./useReturnKey";

const LITERAL = { autoCorrect: false, spellCheck: false };

const KINDS = {
  text: {},
  multiline: { multiline: true, submitBehavior: "newline" },
  code: { ...LITERAL, autoCapitalize: "characters" },
  email: { ...LITERAL, inputMode: "email", autoCapitalize: "none" },
  url: { ...LITERAL, inputMode: "url", autoCapitalize: "none" },
  phone: { inputMode: "tel" },
  decimal: { inputMode: "decimal" },
  // A decimal keypad has no minus sign.
  signedDecimal: {
    keyboardType: Platform.select({ android: "numeric", ios: "numbers-and-punctuation" }),
  },
  integer: { inputMode: "numeric" },
};

/**
 * `kind` selects the keypad; all kinds but prose are left to right in any language. `unit`, such as
 * a currency code, is appended to the visible label.
 */
export default function TextField({
  name,
  label,
  unit,
  hint,
  warning,
  kind = "text",
  onChange,
  ...props
}) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const { value, error, change, attach } = useField(name, onChange);
  useFieldDescription(name, { label, isSecret: props.autoComplete === "one-time-code" });
  const precisionHint = usePrecisionHint(name, value, useFormat().moneyOf);
  const inputRef = useRef(null);
  const handleReturnKey = useReturnKey(inputRef);
  useImperativeHandle(attach, () => inputRef.current);
  const style = [
    useInputStyle(error),
    kind === "multiline" ? styles.multiline : kind !== "text" && TYPE.ltr,
  ];
  return (
    <Field
      label={unit ? t("common.labelWithUnit", { label, unit }) : label}
      hint={precisionHint ?? hint}
      error={error}
      warning={warning}
    >
      <TextInput
        ref={inputRef}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value}
        onChangeText={change}
        submitBehavior="submit"
        onSubmitEditing={kind === "multiline" ? undefined : handleReturnKey}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        style={style}
        {...KINDS[kind]}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 112, paddingVertical: 14, textAlignVertical: "top" },
});
