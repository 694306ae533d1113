import { unstable_createElement as createElement } from "react-native-web";

/** An HH:mm time of day, or "" while it is half typed. */
export default function TimeInput({ label, value, onChange, style }) {
  return createElement("input", {
    type: "time",
    "aria-label": label,
    value,
    onChange: ({ target }) => onChange(target.value),
    style: [style, { boxSizing: "border-box", borderStyle: "solid", width: "100%" }],
  });
}
