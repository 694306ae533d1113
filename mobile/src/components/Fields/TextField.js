import { useContext } from "react";
import { StyleSheet, TextInput } from "react-native";
import { useLook } from "../../context/LookContext";
import { TYPE } from "../Common/Text";
import Field from "./Field";
import { SubmitContext } from "./Form";
import { useField } from "./useField";
import { useInputStyle } from "./useInputStyle";

const LITERAL = { autoCorrect: false, spellCheck: false };

const KINDS = {
  text: {},
  multiline: { multiline: true },
  code: { ...LITERAL, autoCapitalize: "characters" },
  email: { ...LITERAL, inputMode: "email", autoCapitalize: "none" },
  phone: { inputMode: "tel" },
  decimal: { inputMode: "decimal" },
  integer: { inputMode: "numeric" },
};

/** `kind` chooses the keypad. All kinds but prose read left to right in any language. */
export default function TextField({ name, label, hint, kind = "text", onChange, ...props }) {
  const { colors } = useLook();
  const submit = useContext(SubmitContext);
  const { value, error, change, attach } = useField(name, onChange);
  const look = [
    useInputStyle(error),
    kind === "multiline" ? styles.multiline : kind !== "text" && TYPE.ltr,
  ];
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        ref={attach}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value}
        onChangeText={change}
        onSubmitEditing={kind === "multiline" ? undefined : () => submit?.()}
        placeholderTextColor={colors.muted}
        style={look}
        {...KINDS[kind]}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 112, paddingVertical: 14, textAlignVertical: "top" },
});
