import { useFormContext, useWatch } from "react-hook-form";
import { Chips } from "../Common";

/** Offers what was read on a paper for the field `name`, unless that is only the value it has. */
export default function SuggestionChips({ name, label, values = [], formatValue = String }) {
  const { setValue, clearErrors } = useFormContext();
  const current = useWatch({ name });
  if (values.every((value) => value === current)) return null;
  const choose = (value) => {
    setValue(name, value, { shouldDirty: true });
    clearErrors([name, "root"]);
  };
  const options = values.map((value) => ({ value, label: formatValue(value) }));
  return <Chips scroll label={label} options={options} value={current} onChange={choose} />;
}
