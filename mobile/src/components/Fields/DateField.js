import { date } from "@tendbook/domain/schema/fieldRules.js";
import { useFormat } from "../../hooks/useFormat";
import DateInput from "./DateInput";
import Field from "./Field";
import { useField } from "./useField";
import { useFieldDescription } from "./useFieldDescription";
import { useInputStyle } from "./useInputStyle";
import { usePrecisionHint } from "./usePrecisionHint";

export default function DateField({ name, label, hint, warning, onChange }) {
  const { value, error, change, attach } = useField(name, onChange);
  const { date: formatDate, dateOf } = useFormat();
  const precisionHint = usePrecisionHint(name, value, dateOf);
  useFieldDescription(name, {
    label,
    format: (text) => (date.safeParse(text).success ? formatDate(text) : ""),
  });
  return (
    <Field label={label} hint={precisionHint ?? hint} error={error} warning={warning}>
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
