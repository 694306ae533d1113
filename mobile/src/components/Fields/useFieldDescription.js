import { useContext, useLayoutEffect } from "react";
import { FormContext } from "./Form";

/**
 * Describes the field `name` to its form's draft as `{ label, format, isSecret }`. `format(value)`
 * returns readable text. A form with a secret field keeps no draft.
 */
export const useFieldDescription = (name, description) => {
  const { draft } = useContext(FormContext).form;
  useLayoutEffect(() => draft.describeField(name, description));
};

export const describeOptions = (label, options) => ({
  label,
  format: (value) => options.find((option) => option.value === value)?.label,
});
