import DateInput from "./DateInput";
import Field from "./Field";
import { useField } from "./useField";
import { useInputStyle } from "./useInputStyle";

export default function DateField({ name, label, hint, warning, onChange }) {
  const { value, error, change, attach } = useField(name, onChange);
  return (
    <Field label={label} hint={hint} error={error} warning={warning}>
      <DateInput
        ref={attach}
        label={label}
        value={value}
        onChange={change}
        style={useInputStyle(error)}
      />
    </Field>
  );
}
