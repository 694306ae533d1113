import { unstable_createElement as createElement } from "react-native-web";

/** The browser reports a half-typed date as empty, which would be saved as "no date". */
const UNFINISHED = "unfinished";

/** A YYYY-MM-DD date, or "" for none. */
export default function DateInput({ ref, label, value, onChange, style }) {
  const reportChange = ({ target }) => {
    const newValue = target.validity.badInput ? UNFINISHED : target.value;
    if (newValue !== value) onChange(newValue);
  };
  return createElement("input", {
    ref,
    type: "date",
    max: "9999-12-31",
    "aria-label": label,
    value: value === UNFINISHED ? "" : value,
    onChange: reportChange,
    onBlur: reportChange,
    style: [style, { boxSizing: "border-box", borderStyle: "solid", width: "100%" }],
  });
}
