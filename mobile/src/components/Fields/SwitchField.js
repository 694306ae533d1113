import { useTranslation } from "react-i18next";
import Toggle from "../Common/Toggle";
import { useField } from "./useField";
import { useFieldDescription } from "./useFieldDescription";

export default function SwitchField({ name, label, hint }) {
  const { t } = useTranslation();
  const { value, change } = useField(name);
  useFieldDescription(name, {
    label,
    format: (isOn) => t(isOn ? "draft.switchOn" : "draft.switchOff"),
  });
  return <Toggle label={label} hint={hint} value={value} onChange={change} />;
}
