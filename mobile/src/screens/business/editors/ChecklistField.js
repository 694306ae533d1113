import { View } from "react-native";
import { CheckRow } from "../../../components/Common";
import { Field, useField } from "../../../components/Fields";
import { useFieldDescription } from "../../../components/Fields/useFieldDescription";
import { joinDetails } from "../../../hooks/useFormat";

/** Any number of `options`, each an `id` with a Row's props. Nothing if there are none. */
export default function ChecklistField({ name, label, hint, options }) {
  const { value, error, change } = useField(name);
  useFieldDescription(name, {
    label,
    format: (ids) => joinDetails(...options.map(({ id, title }) => ids.includes(id) && title)),
  });
  const toggle = (id, ticked) =>
    change(ticked ? [...value, id] : value.filter((one) => one !== id));
  if (!options.length) return null;
  return (
    <Field label={label} hint={hint} error={error}>
      <View>
        {options.map(({ id, ...row }) => (
          <CheckRow
            key={id}
            checked={value.includes(id)}
            onChange={(ticked) => toggle(id, ticked)}
            {...row}
          />
        ))}
      </View>
    </Field>
  );
}
