import Chips from "../Common/Chips";
import Field from "./Field";
import { useField } from "./useField";

/** One of a few `options`, all in view. */
export default function ChoiceField({ name, label, hint, options, onChange }) {
  const { value, error, change } = useField(name, onChange);
  return (
    <Field label={label} hint={hint} error={error}>
      <Chips label={label} options={options} value={value} onChange={change} />
    </Field>
  );
}
