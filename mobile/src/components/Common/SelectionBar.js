import Button from "./Button";
import Inline from "./Inline";

/** The footer of a list whose `rows` are being ticked. `action` is the props of its main Button. */
export default function SelectionBar({ rows, ticks, action, children }) {
  return (
    <Inline>
      <Button kind="tonal" size="small" {...ticks.allButtonOf(rows)} />
      <Button grow size="small" {...action} />
      {children}
    </Inline>
  );
}
