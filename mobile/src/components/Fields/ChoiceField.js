import Chips from "../Common/Chips";
import Field from "./Field";
import { useField } from "./useField";
import { describeOptions, useFieldDescription } from "./useFieldDescription";

/** One of a few `options`, all in view. */
export default function ChoiceField({ name, label, hint, options, onChange }) {
  const { value, error, change } = useField(name, onChange);
  useFieldDescription(name, describeOptions(label, options));
  return (
    <Field label={label} hint={hint} error={error}>
      <Chips label={label} options={options} value={value} onChange={change} />
    </Field>
  );
}
