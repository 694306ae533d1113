import Icon from "./Icon";
import Row from "./Row";

/** A Row that is ticked or not, for choosing several. */
export default function CheckRow({ checked, onChange, ...row }) {
  const box = (
    <Icon
      name={checked ? "checkbox-marked" : "checkbox-blank-outline"}
      size={28}
      tone={checked ? "link" : "inputEdge"}
    />
  );
  return (
    <Row
      role="checkbox"
      aria-checked={checked}
      leading={box}
      trailing={null}
      onPress={() => onChange(!checked)}
      {...row}
    />
  );
}
