import Toggle from "../Common/Toggle";
import { useField } from "./useField";

export default function SwitchField({ name, label, hint }) {
  const { value, change } = useField(name);
  return <Toggle label={label} hint={hint} value={value} onChange={change} />;
}
